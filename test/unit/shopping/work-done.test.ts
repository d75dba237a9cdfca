import { readAgainstStock } from '@/db/paste/paste';
import { addMissingLines } from '@/db/shopping/add-lines';
import { listOffers } from '@/db/shopping/bought-before';
import { stepLine } from '@/db/shopping/edit-lines';
import { getGroceryBudget } from '@/db/shopping/estimate';
import { pageOfLines, summariseList } from '@/db/shopping/list';
import { suggestGoods } from '@/db/shopping/suggestions';
import { tickLine } from '@/db/shopping/ticks';
import { listTripLines } from '@/db/shopping/trips';
import { listItemsInDoubt } from '@/db/stock/check';
import { sumOf } from '@/utils/collections';

import { makeHousehold } from '../../../dev/bench/data/household';
import { insertRows } from '../../../dev/bench/data/tables';
import { openHousehold } from '../../support/household';
import { planOf, statementsOf } from '../../support/query-plans';
import { writtenIn } from '../paste/written-in';

const ROWS = makeHousehold(10_000, 1, '2027-01-08');
const OPEN = ROWS.lines.filter(({ status }) => status === 'open');

let home;
beforeAll(async () => {
  home = await openHousehold();
  await home.write(insertRows, { ...ROWS, expenses: [], choreTasks: [] });
});

async function rowsReturnedTo(job) {
  const selects = (await statementsOf(home, job)).filter(([statement]) =>
    /^\s*(select|with)/i.test(statement),
  );
  const answers = await Promise.all(selects.map(([statement, params]) => home.sql(statement, params)));
  return sumOf(answers, (rows) => rows.length);
}

test('after a step and a tick, the list is a page and one row of figures, and its budget stands', async () => {
  await home.read(getGroceryBudget);
  home.database.takeChanges();
  await home.write(stepLine, OPEN[0].id, 1000);
  await home.write(tickLine, OPEN[0].id);
  expect(home.database.takeChanges()(getGroceryBudget)).toBe(false);
  const list = () =>
    Promise.all([home.read(pageOfLines, { limit: 40, offset: 0 }), home.read(summariseList)]);
  expect(await rowsReturnedTo(list)).toBe(41);
});

test('first letters bring back their six suggestions, and not all that begins with them', async () => {
  const reading = (text) => rowsReturnedTo(() => home.read(readAgainstStock, writtenIn('en', text)));
  expect(await reading('cof')).toBe(await reading('xyz'));
  expect(await rowsReturnedTo(() => home.read(suggestGoods, 'cof'))).toBe(6);
  expect(await planOf(home, () => home.read(suggestGoods, 'cof'))).toContain(
    'SCAN items USING COVERING INDEX items_in_order',
  );
});

test('listing something bought before looks up only itself, and the purchases are not read again', async () => {
  const list = ({ name, unit, quantity }) =>
    home.write(addMissingLines, [{ name, unit, quantity, exact: true }]);
  const [first, second] = await home.read(listOffers);
  await list(first);
  expect((await statementsOf(home, () => home.read(listOffers))).join()).not.toContain('stock_changes');
  expect((await home.read(listOffers))[0]).toEqual(second);
  expect(await rowsReturnedTo(() => list(second))).toBeLessThan(20);
});

test('Finish trip reads two rows a line, however often each was bought', async () => {
  const { length } = await home.read(listTripLines);
  expect(await rowsReturnedTo(() => home.read(listTripLines))).toBeLessThanOrEqual(2 * length);
});

test('the quick check opens on the answer that its offer had', async () => {
  expect(await home.read(listItemsInDoubt)).not.toEqual([]);
  expect(await statementsOf(home, () => home.read(listItemsInDoubt))).toEqual([]);
});
