import { setFavourite } from '@/db/stock/marks';
import { addPurchases, takeBackPurchases } from '@/db/stock/purchases';
import { setItemQuantity } from '@/db/stock/quantities';
import { settlePurchases } from '@/db/stock/settle';
import { takeStock, undoStocktake } from '@/db/stock/stocktake';
import { range } from '@/utils/collections';

import { dump } from '../../support/household';
import { statementsOf } from '../../support/query-plans';
import { openPantry } from '../../support/stock';

let home;
beforeEach(async () => {
  home = await openPantry();
});

const takeBack = (id) => home.write(takeBackPurchases, [id]);

test('Milk 1, tick 2, tick 3, undo is 3, though each is fired twice', async () => {
  await home.add('Milk', 'L', 1000);
  for (const [id, quantity] of [
    ['a', 2000],
    ['a', 2000],
    ['b', 3000],
    ['b', 3000],
  ])
    await home.buy(id, 'milk', 'l', quantity);
  await takeBack('b');
  await takeBack('b');
  expect((await home.item('Milk')).quantity).toBe(3000);
});

test('from 0: tick 2, use 1.5, undo is 0, and the item stays', async () => {
  const id = (await home.buy('a', 'Milk', 'L', 2000)).get('a');
  await home.write(setItemQuantity, id, 500);
  await takeBack('a');
  expect((await home.item(id)).quantity).toBe(0);
});

test.each(['L', 'bottle'])('a tick of Milk %s and its Undo leave every table as it was', async (unit) => {
  await home.add('Milk', 'L', 1000, { expiryDate: '2027-01-10' });
  const before = await dump(home);
  await home.buy('a', 'Milk', unit, 2000);
  await takeBack('a');
  expect(await dump(home)).toEqual(before);
});

test('Undo keeps an item that the user has touched since the tick made it', async () => {
  const id = (await home.buy('a', 'Milk', 'L', 2000)).get('a');
  await home.write(setFavourite, id, true);
  await takeBack('a');
  expect(await home.item(id)).toMatchObject({ quantity: 0, favourite: true });
});

test('settling gives the price, one dated pack and a missing category', async () => {
  await home.add('Milk', 'L', 3000);
  await home.add('Rice', 'kg', 0, { price: 219, priceQuantity: 1000, categoryId: 'staples' });
  await home.buy('milk', 'Milk', 'L', 2000);
  await home.buy('rice', 'Rice', 'kg', 1000);
  const settlements = [
    { id: 'milk', price: 119, priceQuantity: 1000, expiryDate: '2027-01-15', categoryId: 'dairy' },
    { id: 'rice', price: null, priceQuantity: null, expiryDate: null, categoryId: 'dairy' },
    { id: 'deleted', price: 1, priceQuantity: 1000, expiryDate: '2027-01-15', categoryId: null },
  ];
  await home.write(settlePurchases, settlements, '2027-01-08');
  expect(await home.list()).toMatchObject([
    {
      quantity: 5000,
      price: 119,
      categoryId: 'dairy',
      packs: [{ quantity: 2000, expiryDate: '2027-01-15' }],
    },
    { quantity: 1000, price: 219, categoryId: 'staples', packs: [] },
  ]);
});

test('a stocktake sets quantities, changes nothing the second time, and can be undone', async () => {
  await home.add('Milk', 'L', 3000, { expiryDate: '2027-01-10' });
  await home.add('Rice', 'kg', 1000);
  const before = await dump(home);
  const counted = [
    { name: 'Eggs', unit: '', quantity: 6000 },
    { name: 'milk', unit: 'l', quantity: 1000 },
    { name: 'Rice', unit: 'kg', quantity: 2000 },
  ];
  const stocktake = await home.write(takeStock, counted);
  expect(await home.write(takeStock, counted)).toEqual({ raised: [], lowered: [] });
  expect((await home.list()).map(({ quantity }) => quantity)).toEqual([6000, 1000, 2000]);
  await home.write(undoStocktake, stocktake);
  await home.write(undoStocktake, stocktake);
  expect(await dump(home)).toEqual(before);
});

test('a thousand purchases take as many statements as one', async () => {
  const statementsFor = async (count) => {
    const purchases = range(count).map((n) => ({
      id: `${count} ${n}`,
      name: `${count} ${n}`,
      unit: '',
      quantity: 1000,
      expiryDate: '2027-02-01',
    }));
    const job = async () => {
      await home.write(addPurchases, purchases);
      await home.write(settlePurchases, purchases, '2027-01-08');
      await home.write(
        takeBackPurchases,
        purchases.map(({ id }) => id),
      );
    };
    return (await statementsOf(home, job)).length;
  };
  expect(await statementsFor(1000)).toBe(await statementsFor(1));
});
