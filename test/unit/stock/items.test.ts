import { addLines } from '@/db/shopping/add-lines';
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
    ['ミルク', '', 'ﾐﾙｸ', ''],
  ])('%s %s is %s %s, and saving it changes nothing', async (name, unit, otherName, otherUnit) => {
    await home.add(name, unit, 1000);
    const before = await dump(home);
    expect(await home.add(otherName, otherUnit, 2000)).toMatchObject({ name });
    expect(await dump(home)).toEqual(before);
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
        ...{ id: 'Mlk', name: 'Milk', unit: 'L', quantity: 3500, minStock: 2000, onList: 2000 },
        ...{ tags: ['Kids', 'tea'], usageCount: 3, favourite: true },
        packs: [
          { expiryDate: '2027-01-10', quantity: 1000 },
          { expiryDate: '2027-01-15', quantity: 2000 },
        ],
      },
    ]);
    expect(await home.history('Mlk')).toHaveLength(3);
    await home.write(takeBackPurchases, ['tick']);
    expect((await home.item('Mlk')).quantity).toBe(3000);
  });

  test('a new item with a known name adds to it', async () => {
    await home.add('Rice', 'kg', 1000, { price: 219, priceQuantity: 1000, categoryId: 'staples' });
    await home.write(mergeItem, itemDraft('rice', 'kg', 2000));
    expect(await home.list()).toMatchObject([
      { name: 'Rice', quantity: 3000, price: 219, categoryId: 'staples' },
    ]);
  });

  test('a sum past the limit is refused and changes nothing', async () => {
    await home.add('Rice', 'g', 1e9);
    const before = await dump(home);
    await expect(home.write(mergeItem, itemDraft('rice', 'g', 1))).rejects.toThrow('stock.errors.tooMuch');
    expect(await dump(home)).toEqual(before);
  });
});

describe('deleting', () => {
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
