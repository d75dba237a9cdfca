import { listLinesToShare } from '@/db/shopping/list';
import { finishTrip, listTripLines } from '@/db/shopping/trips';
import { fieldRules } from '@/domain/field-rules';
import { tallyOf, tripSchema } from '@/domain/shopping/trip-form';
import { range } from '@/utils/collections';

import { dump } from '../../support/household';
import { statementsOf, tablesScannedBy } from '../../support/query-plans';
import { openShopper, priced } from '../../support/shopper';

let home;
beforeEach(async () => {
  home = await openShopper();
});

const expenses = () => home.sql('SELECT amount, category_id, date, source FROM expenses ORDER BY created_at');
const amounts = async () => (await expenses()).map(([amount]) => amount);

test('2 × 1.19 + 2.49 and an unpriced line make one expense of 4.87, however often it is sent', async () => {
  await home.buy('Milk', 2, 'L', priced(119));
  await home.buy('Bread', 1, '', priced(249));
  await home.buy('Parsley');
  const trip = await home.trip();
  await Promise.all([home.write(finishTrip, trip), home.write(finishTrip, trip)]);
  expect(await expenses()).toEqual([[487, 'groceries', '2027-01-08', 'trip']]);
  expect(await home.list()).toEqual([]);
  expect(await home.inStock('Milk', 'L')).toBe(2);
});

test.each([
  ['500 g at 1.29 per 500 g', [['Flour', 500, 'g', priced(129, 500)]], 129],
  ['750 g at that price', [['Flour', 750, 'g', priced(129, 500)]], 194],
  [
    'two lines of 0.5 × 0.99',
    [
      ['Leeks', 0.5, 'kg', priced(99)],
      ['Onions', 0.5, 'kg', priced(99)],
    ],
    99,
  ],
  ['0.35 kg × 3.50', [['Grapes', 0.35, 'kg', priced(350)]], 123],
])('the total is rounded once: %s', async (_, lines, amount) => {
  for (const line of lines) await home.buy(...line);
  await home.finish();
  expect(await amounts()).toEqual([amount]);
});

test('trips of 20 and 30 make 50', async () => {
  await home.buy('Wine', 1, '', priced(2000));
  await home.finish();
  await home.buy('Cheese', 1, '', priced(3000));
  await home.finish();
  expect(await amounts()).toEqual([2000, 3000]);
});

test('a line that is left out waits for the next trip, and open lines stay', async () => {
  await home.add('Tea');
  await home.buy('Wine', 1, '', priced(2000));
  await home.buy('Cheese', 1, '', priced(3000));
  const trip = await home.trip();
  await home.write(finishTrip, { ...trip, lines: trip.lines.filter(({ name }) => name === 'Wine') });
  expect(await amounts()).toEqual([2000]);
  expect(await home.list()).toEqual(['- Tea 1', '- [x] Cheese 1']);
  await expect(home.write(finishTrip, { ...trip, lines: [] })).rejects.toMatchObject({
    key: 'trip.noLines',
  });
});

test('the price, the expiry date and a missing category go to the item', async () => {
  await home.count('Milk', 1, 'L');
  await home.buy('Milk', 2, 'L', { categoryId: 'dairy' });
  await home.finish({ Milk: { ...priced(125), expiryDate: '2027-01-15' } });
  const settled = {
    categoryId: 'dairy',
    ...priced(125),
    packs: [{ quantity: 2000, expiryDate: '2027-01-15' }],
  };
  expect(await home.item('Milk', 'L')).toMatchObject(settled);

  await home.buy('Milk', 1, 'L', { categoryId: 'drinks' });
  expect(await home.read(listTripLines)).toMatchObject([priced(125)]);
  await home.finish();
  expect(await home.item('Milk', 'L')).toMatchObject(settled);
});

test('the total of the receipt replaces the sum', async () => {
  await home.buy('Wine', 1, '', priced(2000));
  await home.finish({}, { receipt: 1850, categoryId: 'gifts' });
  expect(await expenses()).toEqual([[1850, 'gifts', '2027-01-08', 'trip']]);
});

test.each([
  ['when none is wanted', priced(2000), null],
  ['when nothing has a price', {}, {}],
])('a trip finishes with no expense %s', async (_, price, expense) => {
  await home.buy('Wine', 1, '', price);
  expect(await home.finish({}, expense)).toEqual({ expense: null });
  expect([await expenses(), await home.list()]).toEqual([[], []]);
});

test('the date is the day of the last tick', async () => {
  await home.buy('Wine', 1, '', priced(2000));
  home.clock.set('2027-01-09');
  await home.buy('Cheese');
  home.clock.set('2027-01-12');
  await home.finish();
  expect((await expenses())[0][2]).toBe('2027-01-09');
});

test('a total past the limit is refused and changes nothing', async () => {
  await home.buy('Gold', 1_000_000, 'kg', priced(100_000_000_000));
  const before = await dump(home);
  await expect(home.finish()).rejects.toMatchObject({ key: 'trip.tooLarge' });
  expect(await dump(home)).toEqual(before);
});

test('a long trip takes as many statements as a short one, all on indexes', async () => {
  const finishing = async (size) => {
    for (const number of range(size)) await home.buy(`Thing ${number}`, 1, '', priced(100));
    const trip = await home.trip({ 'Thing 0': { expiryDate: '2027-02-01' } });
    return () => Promise.all([home.read(listTripLines), home.write(finishTrip, trip)]);
  };
  const short = await statementsOf(home, await finishing(2));
  expect(await statementsOf(home, await finishing(45))).toHaveLength(short.length);
  expect(await tablesScannedBy(home, await finishing(3))).toEqual([]);
});

describe('the form', () => {
  const rules = fieldRules({ decimal: '.', group: ',' }, 2, ({ key }) => key);
  const line = (id, price, rest = {}) => ({
    id,
    price,
    included: true,
    quantity: 2000,
    priceQuantity: 1000,
    expiryDate: null,
    ...rest,
  });
  const typed = {
    lines: [line('milk', '1,19'), line('parsley', ''), line('wine', '20', { included: false })],
    date: '2027-01-08',
    recordsExpense: true,
    receipt: '',
    categoryId: 'groceries',
    note: '',
  };

  test('totals what is included and readable while it is typed', () => {
    const lines = [...typed.lines, line('jam', '1..2')];
    expect(tallyOf({ lines, receipt: '5' }, rules)).toEqual({
      included: 3,
      unpriced: 2,
      sum: 238,
      receipt: 500,
    });
  });

  test('saves the included lines, and the expense only if one is wanted', () => {
    expect(tripSchema(rules).parse(typed)).toEqual({
      date: '2027-01-08',
      lines: [
        { id: 'milk', ...priced(119), expiryDate: null },
        { id: 'parsley', price: null, priceQuantity: null, expiryDate: null },
      ],
      expense: { categoryId: 'groceries', note: null, receipt: null },
    });
    expect(tripSchema(rules).parse({ ...typed, recordsExpense: false }).expense).toBeNull();
  });
});

test('the last trip can be shared until the next tick, or the end of the next day', async () => {
  const shared = async () => (await home.read(listLinesToShare)).map(({ name }) => name);
  await home.buy('Milk');
  await home.finish();
  expect(await shared()).toEqual(['Milk']);
  await home.buy('Bread');
  expect(await shared()).toEqual(['Bread']);
  await home.finish();
  home.clock.set('2027-01-09');
  expect(await shared()).toEqual(['Bread']);
  home.clock.set('2027-01-10');
  expect(await shared()).toEqual([]);
});
