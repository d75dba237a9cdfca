import {
  findCraving,
  findCravingWithEntries,
  listCravings,
  listCravingsPastThreshold,
} from '@/db/savings/craving-queries';
import {
  addThoughts,
  applyDecision,
  decideCraving,
  deleteCraving,
  recordCravingExpense,
  saveCraving,
  saveResisted,
} from '@/db/savings/cravings';
import { listJars, restoreSavings } from '@/db/savings/jars';
import { saveMove } from '@/db/savings/moves';
import { getResistedTrend, sumResisted } from '@/db/savings/resisted';
import { getHomeSpending } from '@/db/stats/stats';

import { dump, openHousehold } from '../../support/household';
import { planOf, tablesScannedBy } from '../../support/query-plans';

const PAGE = { limit: 40, offset: 0 };

let home;
beforeEach(async () => {
  home = await openHousehold();
});

const details = (id, price) => ({ id, name: id, price, threshold: 3, tags: [] });
const decide = async (id, status) => home.write(decideCraving, await home.read(findCraving, id), status);
const withdraw = (amount) =>
  home.write(saveMove, { id: 'out', jarId: 'nest_egg', amount: -amount, date: '2027-01-08', note: null });
const nestEgg = async () => ({
  ...(await home.read(sumResisted)),
  balance: (await home.read(listJars)).find(({ id }) => id === 'nest_egg').balance,
});
const twice = (job) => Promise.all([job(), job()]);

test('a craving is past its threshold from the third thought until it is decided', async () => {
  await home.write(saveCraving, details('lamp', 4000));
  await home.write(addThoughts, 'lamp', -1);
  await twice(() => home.write(addThoughts, 'lamp', 1));
  expect(await home.read(listCravingsPastThreshold)).toEqual([]);
  await home.write(addThoughts, 'lamp', 1);
  expect(await home.read(listCravingsPastThreshold)).toMatchObject([{ id: 'lamp', thoughtCount: 3 }]);
  await decide('lamp', 'bought');
  expect(await home.read(listCravingsPastThreshold)).toEqual([]);
});

test('the resisted count and amount come from the linked moves, not the balance', async () => {
  await home.write(saveResisted, details('lamp', 4000));
  await home.write(saveResisted, details('laptop', 129900));
  await twice(() => home.write(saveResisted, details('class', null)));
  expect(await nestEgg()).toEqual({ count: 3, amount: 133900, balance: 133900 });
  await decide('laptop', 'bought');
  expect(await nestEgg()).toEqual({ count: 2, amount: 4000, balance: 4000 });
  await withdraw(3000);
  expect(await nestEgg()).toEqual({ count: 2, amount: 4000, balance: 1000 });
});

test('Resist and its Undo each have one effect when fired twice', async () => {
  await home.write(saveCraving, details('lamp', 4000));
  const [before, seen] = [await dump(home), await home.read(findCraving, 'lamp')];
  const [, undo] = await twice(() => home.write(decideCraving, seen, 'resisted'));
  expect(await nestEgg()).toEqual({ count: 1, amount: 4000, balance: 4000 });
  await twice(() => home.write(applyDecision, undo));
  expect(await dump(home)).toEqual(before);
});

test('undoing "Bought after all" puts the money back in the month it was resisted', async () => {
  await home.write(saveResisted, details('lamp', 4000));
  expect((await home.read(getHomeSpending)).resisted).toBe(4000);
  home.clock.set('2027-03-02');
  await home.write(applyDecision, await decide('lamp', 'bought'));
  expect((await home.read(getResistedTrend)).map(({ total }) => total)).toEqual([0, 0, 0, 4000, 0, 0]);
  expect((await home.read(getHomeSpending)).resisted).toBe(0);
});

test('the move follows a resisted craving’s price and day', async () => {
  await home.write(saveResisted, details('lamp', 4000));
  await home.write(saveCraving, details('lamp', 4500), '2026-12-24');
  expect(await home.sql('SELECT amount, date FROM jar_moves')).toEqual([[4500, '2026-12-24']]);
});

test('money that has left the nest egg cannot be taken from it again', async () => {
  await home.write(saveResisted, details('lamp', 4000));
  await withdraw(3000);
  const before = await dump(home);
  for (const attempt of [
    () => decide('lamp', 'bought'),
    () => decide('lamp', 'active'),
    () => home.write(saveCraving, details('lamp', 2999)),
    () => home.write(deleteCraving, { id: 'lamp' }),
  ]) {
    await expect(attempt()).rejects.toThrow('savings.errors.leftNestEgg');
  }
  expect(await dump(home)).toEqual(before);
});

test('deleting a resisted craving takes its move along, and can be undone', async () => {
  await home.write(saveResisted, { ...details('lamp', 4000), tags: ['wait_sale'] });
  const before = await dump(home);
  const removed = await home.write(deleteCraving, { id: 'lamp' });
  expect(await nestEgg()).toEqual({ count: 0, amount: 0, balance: 0 });
  await twice(() => home.write(restoreSavings, removed));
  expect(await dump(home)).toEqual(before);
});

test('a bought craving is an expense only when recorded', async () => {
  await home.write(saveCraving, details('lamp', 4000));
  await decide('lamp', 'bought');
  expect((await home.read(findCravingWithEntries, 'lamp')).entries).toEqual([]);
  const expense = {
    id: 'e',
    amount: 3500,
    refund: false,
    categoryId: 'household',
    date: '2027-01-08',
    note: 'lamp',
  };
  await twice(() => home.write(recordCravingExpense, 'lamp', expense));
  expect((await home.read(findCravingWithEntries, 'lamp')).entries[0]).toMatchObject({
    ...expense,
    source: 'craving',
  });
});

test('the undecided lead the list, and an index gives its order', async () => {
  await home.write(saveCraving, details('old', null));
  await home.write(saveResisted, details('resisted', null));
  await home.write(saveCraving, details('new', null));
  const list = () => home.read(listCravings, PAGE);
  expect((await list()).map(({ id }) => id)).toEqual(['new', 'old', 'resisted']);
  expect(await planOf(home, list)).toEqual(['SCAN cravings USING INDEX cravings_by_decision']);
  expect(await tablesScannedBy(home, () => home.read(listCravingsPastThreshold))).toEqual([]);
});
