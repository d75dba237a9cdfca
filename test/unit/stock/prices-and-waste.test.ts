import { updateSettings } from '@/db/settings';
import { deleteItem, restoreItem } from '@/db/stock/delete-item';
import { amendChange } from '@/db/stock/history';
import { getPriceHistory, getUsualPrice } from '@/db/stock/prices';
import { throwOut } from '@/db/stock/quantities';
import { getWaste } from '@/db/stock/waste';
import { costPerUse, isWellAbove, pricedFor, usualPrice } from '@/domain/stock/prices';

import { openPantry } from '../../support/stock';

const at = (price, per = 1) => ({ price, priceQuantity: per * 1000 });
const UNPRICED = { price: null, priceQuantity: null };

describe('prices', () => {
  test('1.29 typed on Flour 500 g is for 500 g, and on Milk 2 L for 1 L', () => {
    expect(pricedFor({ ...UNPRICED, price: 129, unit: 'g', quantity: 500_000 })).toEqual(at(129, 500));
    expect(pricedFor({ ...UNPRICED, price: 129, unit: 'L', quantity: 2000 })).toEqual(at(129));
    expect(pricedFor({ ...at(null), unit: 'L', quantity: 2000 })).toEqual(UNPRICED);
  });

  test('the usual price needs three purchases and ignores an outlier', () => {
    expect(usualPrice([at(119), at(119)])).toBeNull();
    expect(usualPrice([at(11_900), at(119), at(109)])).toEqual(at(119));
  });

  test.each([
    [at(124, 500), false],
    [at(125, 500), true],
    [at(199, 1000), false],
    [at(70, 250), true],
    [UNPRICED, false],
  ])('%j is well above 1.00 per 500: %s', (paid, expected) => {
    expect(isWellAbove(paid, at(100, 500))).toBe(expected);
    expect(isWellAbove(paid, null)).toBe(false);
  });

  test('the usual price follows the last seven purchases', async () => {
    const home = await openPantry();
    await home.add('Milk', 'L', 0);
    await home.add('Rice', 'kg', 0);
    await home.buy('rice', 'Rice', 'kg', 1000, at(219));
    for (const [n, price] of [80, 80, 80, 80, 80, 80, 120, 120, 120, 120].entries())
      await home.buy(`milk ${n}`, 'Milk', 'L', 2000, at(price));

    expect(await home.read(getUsualPrice, 'Milk')).toEqual(at(120));
    expect(await home.read(getUsualPrice, 'Rice')).toBeNull();
    const { latest, bought } = await home.read(getPriceHistory, 'Milk');
    expect(latest.map(({ price }) => price)).toEqual([120, 120, 120, 120, 80, 80, 80]);
    expect(costPerUse({ usageCount: 40 }, bought)).toEqual({ total: 1920, each: 48 });
  });

  test("cost per use falls back on the item's price, and needs one and two uses", () => {
    const kettle = { ...at(4900), quantity: 1000, usageCount: 140 };
    expect(costPerUse(kettle, [])).toEqual({ total: 4900, each: 35 });
    expect(costPerUse({ ...kettle, usageCount: 1 }, [])).toBeNull();
    expect(costPerUse({ ...kettle, ...UNPRICED }, [])).toBeNull();
  });
});

describe('waste', () => {
  let home;
  const january = () => home.read(getWaste, '2027-01');
  beforeEach(async () => {
    home = await openPantry();
    await home.add('Herbs', '', 1000);
    await home.add('Milk', 'L', 5000, at(119));
    await home.add('Salmon', 'g', 300_000, at(699, 300));
    await home.write(throwOut, 'Herbs', 1000, 'herbs');
    await home.write(throwOut, 'Milk', 1000, 'milk');
    await home.write(throwOut, 'Salmon', 200_000, 'salmon');
  });

  test('the worst comes first and the unpriced last', async () => {
    expect(await january()).toMatchObject({
      total: 585,
      unpriced: 1,
      items: [
        { name: 'Salmon', quantity: 200_000, cost: 466 },
        { name: 'Milk', cost: 119 },
        { name: 'Herbs', cost: null },
      ],
    });
  });

  test('deleting an item, and its Undo, leave the figures alone', async () => {
    const deleted = await home.write(deleteItem, 'Salmon');
    expect(await january()).toMatchObject({
      total: 585,
      items: [{ id: null, name: 'Salmon', cost: 466 }, {}, {}],
    });
    await home.write(restoreItem, deleted);
    expect((await january()).total).toBe(585);
  });

  test('it follows the household’s month', async () => {
    await home.write(updateSettings, { monthStart: 25 });
    expect([(await home.read(getWaste, '2026-12')).total, (await january()).total]).toEqual([585, 0]);
  });

  test('a month with none is silent', async () => {
    expect(await home.read(getWaste, '2026-12')).toEqual({ items: [], total: 0, unpriced: 0 });
  });

  test('a later price values only what had none, and no more is wasted than was there', async () => {
    await home.edit('Milk', at(200));
    await home.edit('Herbs', at(99));
    await home.write(throwOut, 'Milk', 999_000, 'the rest');
    expect((await january()).items).toMatchObject([
      { name: 'Milk', quantity: 5000, cost: 919 },
      { cost: 466 },
      { cost: 99 },
    ]);
  });

  test('a row of the history can be corrected to "used"', async () => {
    await home.write(amendChange, { id: 'salmon', reason: 'used', ...UNPRICED });
    expect((await january()).total).toBe(119);
  });
});

describe('119 corrected to 1.19', () => {
  let home;
  const correct = (id, reason) => home.write(amendChange, { id, reason, ...at(119) });
  const figures = async () => [(await home.item('Milk')).price, (await home.read(getWaste, '2027-01')).total];
  beforeEach(async () => {
    home = await openPantry();
    await home.add('Milk', 'L', 0, at(11_900));
    await home.buy('bought', 'Milk', 'L', 2000, at(11_900));
    await home.write(throwOut, 'Milk', 2000, 'thrown_out');
  });

  test.each(['bought', 'thrown_out'])('on the row "%s" reaches the item and the waste', async (row) => {
    await correct(row, row);
    expect(await figures()).toEqual([119, 238]);
    expect((await home.read(getPriceHistory, 'Milk')).latest).toMatchObject([at(119)]);
  });

  test('stops at the next purchase, even one at the same price', async () => {
    await home.buy('later', 'Milk', 'L', 1000, at(11_900));
    await home.write(throwOut, 'Milk', 1000, 'sour');
    await correct('bought', 'bought');
    expect(await figures()).toEqual([11_900, 12_138]);
  });
});
