import { addLines } from '@/db/shopping/add-lines';
import { listLines } from '@/db/shopping/list';
import { restoreSnapshot } from '@/db/snapshot';
import { deleteItem, restoreItem } from '@/db/stock/delete-item';
import { countUse, uncountUse } from '@/db/stock/marks';
import { takeBackPurchases } from '@/db/stock/purchases';
import { mergeItem, saveItem } from '@/db/stock/save-item';
import { daysInUse } from '@/domain/stock/item';

import { dump } from '../../support/household';
import { itemDraft, openPantry } from '../../support/stock';

let home;
beforeEach(async () => {
  home = await openPantry();
});

describe('identity', () => {
  test.each([
    ['Äpfel', 'kg', ' äpfel ', 'KG'],
    ['Milk', 'Ｌ', 'milk', 'ℓ'],
    ['Bananas', '', 'banana', ''],
    ['Milk', 'L', 'Milk', 'litres'],
    ['ミルク', '', 'ﾐﾙｸ', ''],
  ])('%s %s is %s %s, and saving it changes nothing', async (name, unit, otherName, otherUnit) => {
    await home.add(name, unit, 1000);
    const before = await dump(home);
    expect(await home.add(otherName, otherUnit, 2000, { id: 'other' })).toMatchObject({ name });
    expect(await dump(home)).toEqual(before);
  });

  test('two spellings that are two items already can each still be edited', async () => {
    await home.add('Bananas', '', 1000);
    await home.buy('tick', 'banana', '', 1000);
    expect(await home.edit('Bananas', { minStock: 2000 })).toBeNull();
  });

  test('another unit, even a blank one, is another item', async () => {
    for (const unit of ['g', 'kg', '']) await home.add('Flour', unit, 1000, { id: `flour ${unit}` });
    expect(await home.names()).toHaveLength(3);
  });

  test('saving twice makes one item with one row of history', async () => {
    await Promise.all([home.add('Rice', 'kg', 1000), home.add('Rice', 'kg', 1000)]);
    expect(await home.history('Rice')).toEqual([['corrected', 1000]]);
  });

  test('renaming tea to Tea saves, and an open line follows a rename', async () => {
    await home.add('tea', 'box', 1000);
    await home.write(addLines, [{ name: 'tea', unit: 'box', quantity: 2000 }]);
    expect(await home.edit('tea', { name: 'Tea' })).toBeNull();
    await home.edit('tea', { name: 'Green tea' });
    expect(await home.item('tea')).toMatchObject({ name: 'Green tea', onList: 2000 });
  });
});

describe('merging', () => {
  test('a rename onto another item keeps the stock, dates, tags, history and lines of both', async () => {
    await home.add('Milk', 'L', 1000, {
      expiryDate: '2027-01-10',
      minStock: 2000,
      tags: ['Kids'],
      usageCount: 1,
    });
    await home.add('Mlk', 'l', 2000, {
      expiryDate: '2027-01-15',
      tags: ['kids', 'tea'],
      usageCount: 2,
      favourite: true,
    });
    await home.buy('tick', 'Milk', 'L', 500);
    await home.write(
      addLines,
      ['Milk', 'Mlk'].map((name) => ({ name, unit: 'L', quantity: 1000 })),
    );

    const draft = await home.edited('Mlk', { name: 'milk' });
    expect(await home.write(saveItem, draft)).toMatchObject({ id: 'Milk' });
    await Promise.all([home.write(mergeItem, draft), home.write(mergeItem, draft)]);

    expect(await home.list()).toMatchObject([
      {
        ...{ id: 'Milk', name: 'Milk', unit: 'L', quantity: 3500, minStock: 2000, onList: 2000 },
        ...{ tags: ['Kids', 'tea'], usageCount: 3, favourite: true },
        packs: [
          { expiryDate: '2027-01-10', quantity: 1000 },
          { expiryDate: '2027-01-15', quantity: 2000 },
        ],
      },
    ]);
    expect(await home.history('Milk')).toHaveLength(3);
    await home.write(takeBackPurchases, ['tick']);
    expect((await home.item('Milk')).quantity).toBe(3000);
  });

  test('the survivor keeps its minimum, price and category, and Undo parts the two again', async () => {
    const own = { minStock: 2000, price: 119, priceQuantity: 1000, categoryId: 'dairy' };
    await home.add('Milk', 'L', 1000, { ...own, expiryDate: '2027-01-10' });
    await home.add('Oat', 'L', 3000, {
      minStock: 0,
      price: 249,
      priceQuantity: 1000,
      categoryId: 'drinks',
      placeId: 'pantry',
    });
    await home.write(
      addLines,
      ['Milk', 'Oat'].map((name) => ({ name, unit: 'L', quantity: 1000 })),
    );
    const before = await dump(home);

    const merged = await home.write(mergeItem, await home.edited('Oat', { name: 'Milk', quantity: 2000 }));
    expect(await home.list()).toMatchObject([{ ...own, quantity: 3000, placeId: 'pantry', onList: 2000 }]);
    await home.write(restoreSnapshot, merged);
    expect(await dump(home)).toEqual(before);
  });

  test('a new item with a known name adds to it', async () => {
    await home.add('Rice', 'kg', 1000, { price: 219, priceQuantity: 1000, categoryId: 'staples' });
    await home.write(mergeItem, itemDraft('rice', 'kg', 2000), true);
    expect(await home.list()).toMatchObject([
      { name: 'Rice', quantity: 3000, price: 219, categoryId: 'staples' },
    ]);
  });

  test('a sum past the limit is refused and changes nothing', async () => {
    await home.add('Rice', 'g', 1e9);
    const before = await dump(home);
    await expect(home.write(mergeItem, itemDraft('rice', 'g', 1), true)).rejects.toThrow(
      'stock.errors.tooMuch',
    );
    expect(await dump(home)).toEqual(before);
  });
});

describe('a new unit', () => {
  const addFlour = async (unit, quantity) => {
    await home.add('Flour', unit, quantity, { expiryDate: '2027-06-01' });
    await home.buy('tick', 'Flour', unit, quantity, { price: 129, priceQuantity: quantity });
    await home.write(addLines, [{ name: 'Flour', unit, quantity }]);
  };

  test.each([
    ['g', 500_000, 'kg', 500],
    ['kg', 1500, 'grams', 1_500_000],
    ['ml', 250_000, 'L', 250],
    ['bag', 2000, 'kg', 2000],
  ])('%s %i becomes %s %i in its packs, history, prices and line', async (from, was, unit, quantity) => {
    await addFlour(from, was);
    await home.edit('Flour', { unit, quantity: 2 * quantity });
    expect(await home.item('Flour')).toMatchObject({ packs: [{ quantity }], onList: quantity });
    expect(await home.sql('SELECT amount, price_quantity FROM stock_changes')).toEqual([
      [quantity, null],
      [quantity, quantity],
    ]);
  });

  test('one that cannot hold a quantity exactly is refused', async () => {
    await addFlour('g', 500);
    await expect(home.edit('Flour', { unit: 'kg' })).rejects.toThrow('stock.errors.cannotConvert');
  });
});

describe('deleting', () => {
  test('its open line keeps the category and price that it showed, until Undo', async () => {
    await home.add('Tea', '', 0);
    await home.write(addLines, [{ name: 'Tea', unit: '', quantity: 1000 }]);
    const shown = { categoryId: 'staples', price: 250, priceQuantity: 1000, shop: 'Market' };
    await home.edit('Tea', shown);
    const before = await dump(home);
    const deleted = await home.write(deleteItem, 'Tea');
    expect(await home.read(listLines)).toMatchObject([shown]);
    await home.write(restoreItem, deleted);
    expect(await dump(home)).toEqual(before);
  });

  test('Undo, even twice, brings back the item with its packs, history and lines', async () => {
    await home.add('Milk', 'L', 1000, { expiryDate: '2027-01-10', tags: ['kids'], favourite: true });
    await home.write(addLines, [{ name: 'Milk', unit: 'L', quantity: 1000 }]);
    await home.sql(`UPDATE list_lines SET item_id = 'Milk'`);
    const before = await dump(home);

    const deleted = await home.write(deleteItem, 'Milk');
    expect(await home.write(deleteItem, 'Milk')).toBeNull();
    expect(await home.names()).toEqual([]);
    await home.write(restoreItem, deleted);
    await home.write(restoreItem, deleted);
    expect(await dump(home)).toEqual(before);
  });

  test('Undo says so when the name has been taken since', async () => {
    await home.add('Milk', 'L', 1000);
    const deleted = await home.write(deleteItem, 'Milk');
    await home.buy('tick', 'milk', 'l', 1000);
    await expect(home.write(restoreItem, deleted)).rejects.toThrow('stock.errors.addedAgain');
  });
});

test('"Used" raises the usage count only, and its Undo counts once', async () => {
  await home.add('Kettle', '', 1000);
  await home.write(countUse, 'Kettle');
  const second = await home.write(countUse, 'Kettle');
  expect(await home.item('Kettle')).toMatchObject({ usageCount: 2, quantity: 1000 });
  await home.write(uncountUse, second);
  await home.write(uncountUse, second);
  expect((await home.item('Kettle')).usageCount).toBe(1);
});

test.each([
  ['2027-03-27', 2],
  ['2027-03-29', 0],
  ['2027-03-30', null],
  [null, null],
])('bought on %s, it has %s days in use on 29 March', (purchaseDate, days) => {
  expect(daysInUse({ purchaseDate }, '2027-03-29')).toBe(days);
});

test('a form that uses up an old pack and is saved twice leaves the fresh rest undated', async () => {
  await home.add('Milk', 'L', 1000, { expiryDate: '2027-01-05' });
  await home.buy('fresh', 'Milk', 'L', 2000);
  const changes = { quantity: 2000, expiryDate: undefined };
  await Promise.all([home.edit('Milk', changes), home.edit('Milk', changes)]);
  expect(await home.item('Milk')).toMatchObject({ quantity: 2000, packs: [] });
});
