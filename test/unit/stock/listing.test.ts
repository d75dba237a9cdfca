import { readAgenda } from '@/db/reminder/agenda';
import { updateSettings } from '@/db/settings';
import { addLines } from '@/db/shopping/add-lines';
import { getStockCounts, listExpiries } from '@/db/stock/alerts';
import { listItemsInDoubt, listOverdueItems } from '@/db/stock/check';
import { listFinished } from '@/db/stock/listing';
import { addPack } from '@/db/stock/packs';
import { getPriceHistory, getUsualPrice } from '@/db/stock/prices';
import { takeBackPurchases } from '@/db/stock/purchases';
import { finishItem, stepItem, undoTaking } from '@/db/stock/quantities';
import { addAllLow } from '@/db/stock/restock';
import { settlePurchases } from '@/db/stock/settle';
import { getWaste } from '@/db/stock/waste';
import { clearingAmount, likelyAmounts, restockAmount } from '@/domain/stock/restock';

import { planOf, tablesScannedBy } from '../../support/query-plans';
import { openPantry } from '../../support/stock';

let home;
beforeEach(async () => {
  home = await openPantry();
});

test.each([
  ['eponge', ['Éponge']],
  ['乳', ['牛乳']],
  ['パン', []],
  ['%', ['Milch 3,5%']],
  ['KUCHE', ['Éponge']],
  ['', ['Éponge', 'Milch 3,5%', 'Zucker', 'ハン', '牛乳']],
])('searching for "%s" finds %j', async (text, names) => {
  await home.add('Éponge', '', 0, { tags: ['Küche'] });
  for (const name of ['Zucker', '牛乳', 'ハン', 'Milch 3,5%']) await home.add(name, '', 0);
  expect(await home.names('all', { text })).toEqual(names);
});

test('0.1 + 0.2 with minimum 0.3 is low, and with no minimum nothing is', async () => {
  await home.add('Saffron', 'oz', 100, { minStock: 300 });
  await home.add('Salt', 'kg', 0);
  await home.buy('a', 'Saffron', 'oz', 200);
  expect(await home.names('low')).toEqual(['Saffron']);
  await home.buy('b', 'Saffron', 'oz', 1);
  expect(await home.names('low')).toEqual([]);
});

test("the filters and Home's counts follow the earliest pack and the window", async () => {
  for (const day of ['07', '08', '11', '15', '16'])
    await home.add(day, '', 1000, { expiryDate: `2027-01-${day}` });
  await home.buy('fresh', '07', '', 1000);
  await home.write(settlePurchases, [{ id: 'fresh', expiryDate: '2027-01-09' }], '2027-01-08');
  await home.write(addLines, [{ name: 'Bread', unit: '', quantity: 1000 }]);
  expect(await home.names('expired')).toEqual(['07']);
  expect(await home.names('expiring')).toEqual(['08', '11', '15']);
  expect(await home.read(getStockCounts)).toEqual({
    toBuy: 1,
    low: 0,
    expiring: 3,
    expired: 1,
    hasStock: true,
  });
  expect(await home.read(listExpiries, '2027-01-09')).toMatchObject([
    { name: '07', low: false },
    { name: '08' },
  ]);

  await home.write(updateSettings, { expiryWindow: 3 });
  expect(await home.names('expiring')).toEqual(['08', '11']);
});

test('Upcoming lists a later pack although the first has expired', async () => {
  await home.add('Milk', 'L', 1000, { expiryDate: '2027-01-05' });
  await home.write(addPack, 'Milk', { quantity: 2000, expiryDate: '2027-01-15' }, 'fresh');
  expect((await home.read(readAgenda)).entries).toMatchObject([
    { day: '2027-01-15', item: { quantity: 2000 } },
  ]);
});

test('Finished empties an item, which folds away unless it has a minimum, and Undo brings back its date', async () => {
  await home.add('Milk', 'L', 2000, { expiryDate: '2027-01-05' });
  await home.add('Rice', 'kg', 0, { minStock: 1000 });
  const taken = await home.write(finishItem, { id: 'Milk' });
  expect(await home.names('all', { finished: false })).toEqual(['Rice']);
  expect(await home.names('all', { finished: true })).toEqual(['Milk']);
  expect((await home.history('Milk'))[0]).toEqual(['used', -2000]);
  await home.write(undoTaking, taken);
  expect(await home.names('expired')).toEqual(['Milk']);
});

test('category, place and favourites narrow the list together', async () => {
  await home.add('Milk', 'L', 0, { categoryId: 'dairy', placeId: 'fridge', favourite: true });
  await home.add('Eggs', '', 0, { categoryId: 'dairy' });
  await home.add('Jam', '', 0, { placeId: 'fridge' });
  expect(await home.names('all', { categoryId: 'dairy' })).toEqual(['Eggs', 'Milk']);
  expect(await home.names('all', { categoryId: null, placeId: 'fridge' })).toEqual(['Jam']);
  expect(await home.names('favourites', { placeId: 'fridge' })).toEqual(['Milk']);
});

test.each([
  ['kg', 1, 3, 2, 3],
  ['kg', 3, 3, 1, 1],
  ['kg', 2.5, 3, 1, 1],
  ['g', 500, 500, 50, 50],
  ['g', 200, 500, 300, 350],
])(
  '%s at %d with minimum %d is listed as %d, and cleared by %s',
  (unit, quantity, minimum, amount, clearing) => {
    const item = {
      unit,
      quantity: quantity * 1000,
      minStock: minimum * 1000,
      priceQuantity: null,
      lastBought: 7000,
    };
    expect(restockAmount(item)).toBe(amount * 1000);
    expect(clearingAmount(item)).toBe(clearing * 1000);
    expect(likelyAmounts(item)).toEqual(expect.arrayContaining([amount * 1000, clearing * 1000, 7000]));
  },
);

test('"Add all low" lists enough of what is shown and not listed yet, once', async () => {
  await home.add('Milk', 'L', 0, { minStock: 1000, placeId: 'fridge' });
  await home.add('Rice', 'kg', 1000, { minStock: 3000 });
  await home.add('Salt', 'kg', 0, { minStock: 1000 });
  await home.add('Tea', '', 2000, { minStock: 1000 });
  await home.write(addLines, [{ name: 'salt', unit: 'kg', quantity: 5000 }]);
  await home.write(addAllLow, { text: '', placeId: null });
  await home.write(addAllLow, { text: '', placeId: null });
  expect((await home.list()).map(({ onList }) => onList)).toEqual([null, 3000, 5000, null]);
});

describe('query plans', () => {
  test.each([
    ['all', {}, 'items_in_order'],
    ['low', {}, 'items_low'],
    ['favourites', {}, 'items_favourite'],
    ['expiring', {}, 'packs_by_expiry'],
    ['expired', {}, 'packs_by_expiry'],
    ['all', { categoryId: 'dairy' }, 'items_by_category'],
    ['all', { placeId: 'fridge' }, 'items_by_place'],
  ])('%s %j reads %s', async (filter, search, index) => {
    expect((await planOf(home, () => home.list(filter, search))).join()).toContain(index);
  });

  test('no everyday read or write scans a table of more than one row', async () => {
    await home.add('Milk', 'L', 3000, { expiryDate: '2027-01-10' });
    const job = async () => {
      await home.buy('a', 'Milk', 'L', 1000);
      await home.write(stepItem, 'Milk', -1);
      await home.write(settlePurchases, [{ id: 'a', expiryDate: '2027-01-15' }], '2027-01-08');
      await home.write(takeBackPurchases, ['a']);
      await home.list();
      await home.read(listFinished, { limit: 40, offset: 0 }, { text: '' }, true);
      await home.read(listItemsInDoubt);
      await home.read(listOverdueItems);
      await home.history('Milk');
      await home.read(getStockCounts);
      await home.read(listExpiries, '2027-02-01');
      await home.read(getPriceHistory, 'Milk');
      await home.read(getUsualPrice, 'Milk');
      await home.read(getWaste, '2027-01');
    };
    expect((await tablesScannedBy(home, job)).filter((table) => table !== 'settings')).toEqual([]);
  });
});
