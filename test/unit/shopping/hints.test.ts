import { saveBudget } from '@/db/budgets/budgets';
import { dismissOffer, listOffers, restoreOffer } from '@/db/shopping/bought-before';
import { getGroceryBudget } from '@/db/shopping/estimate';
import { summariseList } from '@/db/shopping/list';
import { listTripLines } from '@/db/shopping/trips';
import { getUsualPrice } from '@/db/stock/prices';
import { canEstimate, fitOf } from '@/domain/shopping/estimate';
import { isWellAbove } from '@/domain/stock/prices';

import { tablesScannedBy } from '../../support/query-plans';
import { openShopper, priced } from '../../support/shopper';

let home;
beforeEach(async () => {
  home = await openShopper();
});

async function buyMilkOn(day, litres = 2, details = {}) {
  home.clock.set(`2027-${day}`);
  await home.buy('Milk', litres, 'L');
  await home.finish({ Milk: details });
}

describe('what is due', () => {
  const WEEKLY = ['01-02', '01-09', '01-16'];
  const boughtOn = async (days) => {
    for (const day of days) await buyMilkOn(day);
  };
  const offersOn = async (day) => {
    home.clock.set(`2027-${day}`);
    return (await home.read(listOffers)).filter(({ dueEvery }) => dueEvery);
  };

  test('milk bought on 2, 9 and 16 January is offered by the 23rd, every 7 days', async () => {
    await boughtOn(WEEKLY);
    expect(await offersOn('01-20')).toEqual([]);
    expect(await offersOn('01-23')).toMatchObject([{ name: 'Milk', unit: 'L', quantity: 2000, dueEvery: 7 }]);
  });

  test.each([
    ['two purchases', ['01-09', '01-16']],
    ['three on two days', ['01-09', '01-16', '01-16']],
    ['three with no rhythm', ['01-01', '01-02', '01-16']],
  ])('%s are too little to go on', async (_, days) => {
    await boughtOn(days);
    expect(await offersOn('01-23')).toEqual([]);
  });

  test('a holiday does not upset the rhythm', async () => {
    await boughtOn(WEEKLY);
    await buyMilkOn('02-13', 12);
    expect(await offersOn('02-20')).toMatchObject([{ quantity: 12_000, dueEvery: 7 }]);
  });

  test('what is on the list is not offered', async () => {
    await boughtOn(WEEKLY);
    await home.add('milk', 1, 'l');
    expect(await offersOn('01-23')).toEqual([]);
  });

  test('a quantity counts only once it has been lowered since the last purchase', async () => {
    await boughtOn(WEEKLY.slice(0, 2));
    await home.count('Milk', 3, 'L');
    await boughtOn(WEEKLY.slice(2));
    expect(await offersOn('01-23')).toHaveLength(1);
    await home.count('Milk', 4, 'L');
    expect(await offersOn('01-24')).toEqual([]);
    await home.count('Milk', 0.2, 'L');
    expect(await offersOn('01-25')).toHaveLength(1);
  });

  test('stock that the app cleared by a guess is no sign that enough is left', async () => {
    await boughtOn(WEEKLY);
    await home.count('Milk', 2, 'L');
    await home.sql('UPDATE stock_changes SET guessed = 1 WHERE amount < 0');
    expect(await offersOn('01-23')).toHaveLength(1);
  });

  test('a dismissed offer stays away until it is next bought', async () => {
    await boughtOn(WEEKLY);
    const [offer] = await offersOn('01-23');
    await home.write(dismissOffer, offer);
    await home.write(restoreOffer, offer);
    expect(await offersOn('01-23')).toHaveLength(1);

    await Promise.all([home.write(dismissOffer, offer), home.write(dismissOffer, offer)]);
    expect(await offersOn('01-29')).toEqual([]);
    await buyMilkOn('01-30');
    expect(await offersOn('02-06')).toHaveLength(1);
  });

  test('a habit outlasts two months away, and ends after three', async () => {
    await boughtOn(WEEKLY);
    expect(await offersOn('03-20')).toHaveLength(1);
    expect(await offersOn('05-01')).toEqual([]);
  });

  test('a clock set back offers nothing', async () => {
    await boughtOn(WEEKLY);
    expect(await offersOn('01-01')).toEqual([]);
  });

  test('reads only its own groupings from end to end', async () => {
    expect((await tablesScannedBy(home, () => home.read(listOffers))).sort()).toEqual(['days', 'habits']);
  });
});

describe('the list against the budget', () => {
  test('about 74 with 3 unpriced, and 58 left in Groceries', async () => {
    await home.write(saveBudget, 'groceries', 10_000);
    await buyMilkOn('01-08', 2, priced(2100));
    await home.add('Milk', 2, 'L');
    await home.add('Coffee', 500, 'g', priced(600, 250));
    await home.buy('Wine', 1, '', priced(2000));
    for (const name of ['Basil', 'Mint', 'Dill']) await home.add(name);

    const budget = await home.read(getGroceryBudget);
    expect(await home.read(summariseList)).toMatchObject({ estimate: 7400, open: 5, bought: 1, priced: 3 });
    expect(budget).toMatchObject({ limit: 10_000, spent: 4200 });
    expect(fitOf(7400, budget)).toBe('short');
  });

  test('is silent until half of the lines have a price, and needs no budget', async () => {
    expect([canEstimate(0, 0), canEstimate(1, 3), canEstimate(2, 4)]).toEqual([false, false, true]);
    expect(await home.read(getGroceryBudget)).toBeNull();
  });

  test('a large count of grams does not swell it', async () => {
    await home.add('Flour', 5000, 'g', priced(129, 500));
    expect(await home.read(summariseList)).toMatchObject({ estimate: 1290 });
  });

  test.each([
    [5800, 4200, 'fits'],
    [5801, 4200, 'short'],
    [1, 10_001, 'over'],
  ])('%d against 100.00 with %d spent: %s', (total, spent, fit) => {
    expect(fitOf(total, { limit: 10_000, spent })).toBe(fit);
  });
});

describe('in Finish trip', () => {
  const nextMilk = async () => {
    await home.buy('Milk', 2, 'L');
    return (await home.read(listTripLines))[0];
  };

  test('the last shelf life is offered, and never applied unasked', async () => {
    await buyMilkOn('01-01', 2, { expiryDate: '2027-01-11' });
    await buyMilkOn('01-08', 2, { expiryDate: '2027-01-15' });
    await buyMilkOn('01-15');
    expect((await nextMilk()).item.shelfLife).toBe(7);
    await home.finish();
    expect((await home.item('Milk', 'L')).packs).toHaveLength(2);
  });

  test('no shelf life is offered for what was never dated', async () => {
    await buyMilkOn('01-01');
    expect((await nextMilk()).item.shelfLife).toBeNull();
  });

  test.each(['2026-01-15', '2072-01-15'])(
    'a slip such as %s gives way to the shelf life before it',
    async (slip) => {
      await buyMilkOn('01-01', 2, { expiryDate: '2027-01-11' });
      await buyMilkOn('01-08', 2, { expiryDate: slip });
      expect((await nextMilk()).item.shelfLife).toBe(10);
    },
  );

  test('a price well above the usual is marked, and one odd price does not move the usual', async () => {
    for (const [day, price] of [
      ['01-01', 119],
      ['01-08', 999],
      ['01-15', 115],
    ])
      await buyMilkOn(day, 2, priced(price));
    const usualPrice = await home.read(getUsualPrice, (await nextMilk()).itemId);
    expect([129, 179].map((price) => isWellAbove(priced(price), usualPrice))).toEqual([false, true]);
  });

  test('two earlier prices make no usual one, even with this trip', async () => {
    for (const day of ['01-01', '01-08']) await buyMilkOn(day, 2, priced(119));
    await home.buy('Milk', 2, 'L', priced(119));
    expect(await home.read(getUsualPrice, (await home.item('Milk', 'L')).id)).toBeNull();
  });
});
