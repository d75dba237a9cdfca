import { undoTrip } from '@/db/shopping/trips';
import { saveItem } from '@/db/stock/save-item';

import { dump } from '../../support/household';
import { priced } from '../../support/shopper';
import { openTripper } from '../../support/trips';

const MILK = ['Milk', 2, 'L'];

let home;
beforeEach(async () => {
  home = await openTripper();
});

const paid = async () =>
  (await home.sql(`SELECT price FROM stock_changes WHERE reason = 'bought' ORDER BY rowid`)).flat();

test.each([
  ['2.38 for 2 L is 1.19 per L', MILK, '2.38', priced(119), 238],
  ['3.29 for 12 eggs stays so', ['Eggs', 12, ''], '3,29', priced(329, 12), 329],
  ['5.00 for 500 g stays so', ['Ham', 500, 'g'], '5', priced(500, 500), 500],
])('a line’s total: %s', async (_, [name, units, unit], price, kept, amount) => {
  const typed = { lineTotals: true, edits: { [name]: { price } } };
  expect((await home.shopOn('2027-01-08', [[name, units, unit]], typed)).expense.amount).toBe(amount);
  expect(await home.item(name, unit)).toMatchObject(kept);
});

test('last time’s price counts as paid only where it makes up the expense', async () => {
  await home.shopOn('2027-01-02', [MILK], { edits: { Milk: { price: '1.19' } } });
  await home.shopOn('2027-01-09', [MILK], { receipt: '40' });
  await home.shopOn('2027-01-16', [MILK], { recordsExpense: false });
  await home.shopOn('2027-01-23', [MILK]);
  await home.shopOn('2027-01-30', [MILK], { receipt: '40', edits: { Milk: { price: '1.25' } } });
  expect(await paid()).toEqual([119, null, null, 119, 125]);
});

test('a price that cannot be read names its line, unless that is left out', async () => {
  const shopping = home.shopOn('2027-01-08', [MILK, ['Jam']], { edits: { Jam: { price: '1..2' } } });
  await expect(shopping).rejects.toMatchObject({
    key: 'trip.badPrice',
    details: { values: { name: 'Jam' } },
  });
  await home.save({ edits: { Jam: { price: '1..2', leftOut: true } } });
  expect(await home.sql('SELECT name FROM list_lines WHERE trip_id IS NULL')).toEqual([['Jam']]);
});

test('an item takes its aisle and usual place at Finish trip, unless the user took those away', async () => {
  await home.buy(...MILK);
  expect(await home.item('Milk', 'L')).toMatchObject({ categoryId: null, placeId: null });
  await home.save();
  const milk = await home.item('Milk', 'L');
  expect(milk).toMatchObject({ categoryId: 'dairy', placeId: 'fridge' });

  await home.write(saveItem, { ...milk, categoryId: null, placeId: null });
  await home.shopOn('2027-01-09', [MILK]);
  expect(await home.item('Milk', 'L')).toMatchObject({ categoryId: null, placeId: null });
});

test('Undo, even twice, leaves everything as it was before Save', async () => {
  await home.shopOn('2027-01-02', [MILK], { usualDates: true });
  home.clock.set('2027-01-30');
  await home.buy(...MILK);
  await home.buy('Bread');
  const before = await dump(home);
  const trip = await home.save({
    usualDates: true,
    date: '2027-01-29',
    shop: 'Aldi',
    edits: { Milk: { price: '1' } },
  });
  expect(await home.inStock('Milk', 'L')).toBe(2);
  await home.write(undoTrip, trip);
  await home.write(undoTrip, trip);
  expect(await dump(home)).toEqual(before);
});
