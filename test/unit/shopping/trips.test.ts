import { amendExpense } from '@/db/ledger/expenses';
import { followExpenses } from '@/db/linked-expenses/follow';
import { listLinesToShare } from '@/db/shopping/list';
import { listPurchases } from '@/db/shopping/trip-records';
import { finishTrip, listTripLines } from '@/db/shopping/trips';
import { getPriceHistory } from '@/db/stock/prices';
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

  await home.buy('Milk', 1, 'L');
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
  expect(await home.finish({}, expense)).toMatchObject({ expense: null });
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

test('a long trip takes as many statements as a short one, and scans no long table', async () => {
  const finishing = async (size) => {
    for (const number of range(size)) await home.buy(`Thing ${number}`, 1, '', priced(100));
    const trip = await home.trip({ 'Thing 0': { expiryDate: '2027-02-01' } });
    return () => Promise.all([home.read(listTripLines), home.write(finishTrip, trip)]);
  };
  const short = await statementsOf(home, await finishing(2));
  expect(await statementsOf(home, await finishing(45))).toHaveLength(short.length);
  expect(await tablesScannedBy(home, await finishing(3))).toEqual(['people', 'settings']);
});

test('a trip’s day and shop go to its purchases, and its expense shows them', async () => {
  const shopOn = async (date, shop) => {
    await home.buy('Milk', 2, 'L', priced(119));
    return home.write(finishTrip, { ...(await home.trip({}, { note: 'for the party' })), date, shop });
  };
  const paid = async () => (await home.read(getPriceHistory, (await home.item('Milk', 'L')).id)).latest;
  await shopOn('2027-01-02', 'Aldi');
  const { expense } = await shopOn('2027-01-05', 'ALDI');
  expect(expense).toMatchObject({ date: '2027-01-05', note: 'Aldi · for the party' });
  expect(await paid()).toMatchObject([{ day: '2027-01-05', shop: 'Aldi' }, { day: '2027-01-02' }]);
  expect(await home.read(listPurchases, expense.id)).toMatchObject([
    { name: 'Milk', quantity: 2000, price: 119 },
  ]);

  await home.write(amendExpense, expense.id, { date: '2027-01-06' });
  await home.write(followExpenses, [expense.id]);
  expect((await paid())[0].day).toBe('2027-01-06');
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
