import { restoreSnapshot } from '@/db/snapshot';
import { getStockCounts } from '@/db/stock/alerts';
import { saveAnswers } from '@/db/stock/check';
import { editPortion, movePortion } from '@/db/stock/packs';
import { setItemQuantity, stepItem } from '@/db/stock/quantities';
import { answerTo } from '@/domain/stock/check';
import { range } from '@/utils/collections';
import { addDays } from '@/utils/days';

import { dump } from '../../support/household';
import { openTripper } from '../../support/trips';

const [MILK, BREAD, EGGS, RICE] = [
  ['Milk', 4, 'pints'],
  ['Bread', 1, ''],
  ['Eggs', 12, ''],
  ['Rice', 1, 'bag'],
];
const CHICKEN = ['Chicken', 800, 'g'];
const saturday = (week, days = 0) => addDays('2027-01-02', 7 * week + days);

let home;
beforeEach(async () => {
  home = await openTripper();
});

const itemOf = ([name, , unit]) => home.item(name, unit);
const held = (...basket) => Promise.all(basket.map(([name, , unit]) => home.inStock(name, unit)));
const asked = async (day) => (await home.doubtsOn(day)).map(({ item }) => item.name);

describe('the old one is gone', () => {
  test.each([false, true])(
    'milk, bread and eggs stay at a week’s worth from the third shop (usual dates: %s)',
    async (usualDates) => {
      for (const week of range(6)) {
        await home.shopOn(saturday(week, week === 4 ? -2 : 0), [MILK, BREAD, EGGS], { usualDates });
        if (week >= 2) expect(await held(MILK, BREAD, EGGS)).toEqual([4, 1, 12]);
      }
    },
  );

  test('two bags of rice a week apart make two, and stocking up is no rhythm', async () => {
    for (const week of range(2)) await home.shopOn(saturday(week), [RICE]);
    expect(await held(RICE)).toEqual([2]);
    for (const day of range(3, 1)) await home.shopOn(saturday(1, day), [RICE]);
    expect(await held(RICE)).toEqual([5]);
  });

  test('yesterday’s top-up stays', async () => {
    await home.shopOn(saturday(0), [MILK]);
    await home.shopOn(saturday(3, -1), [['Milk', 1, 'pints']], { gone: { Milk: false } });
    await home.shopOn(saturday(3), [MILK]);
    expect(await held(MILK)).toEqual([5]);
  });

  test.each([
    ['lowered', ({ id }) => home.write(stepItem, id, -1), 7],
    ['typed as it was', ({ id }) => home.write(setItemQuantity, id, 4000), 8],
    ['pasted as it was', () => home.count(...MILK), 8],
    [
      'stepped by a slip',
      ({ id }) => home.write(stepItem, id, -1).then(() => home.write(stepItem, id, 1)),
      4,
    ],
  ])('milk that was %s since it was bought', async (_, touch, pints) => {
    await home.shopOn(saturday(0), [MILK]);
    await touch(await itemOf(MILK));
    await home.shopOn(saturday(4), [MILK]);
    expect(await held(MILK)).toEqual([pints]);
  });

  test('a reserve that was counted by hand stays, however regularly more is bought', async () => {
    home.clock.set(saturday(-1));
    await home.count('Rice', 5, 'bag');
    for (const week of range(12)) await home.shopOn(saturday(week), [RICE]);
    expect(await held(RICE)).toEqual([6]);
  });

  test('a typed date that is still ahead stays, and so does what is not used up', async () => {
    const PAN = ['Frying pan', 1, ''];
    for (const week of range(4)) {
      await home.shopOn(saturday(week), [EGGS, PAN], { edits: { Eggs: { expiryDate: saturday(week + 5) } } });
    }
    expect(await held(EGGS, PAN)).toEqual([48, 4]);
  });

  test('what was frozen stays when the rest goes', async () => {
    await home.shopOn(saturday(0), [CHICKEN]);
    const frozen = { quantity: 400_000, expiryDate: saturday(30), placeId: 'freezer' };
    await home.write(
      movePortion,
      (await itemOf(CHICKEN)).id,
      { quantity: 800_000, expiryDate: null },
      frozen,
    );
    await home.shopOn(saturday(1), [CHICKEN]);
    expect(await itemOf(CHICKEN)).toMatchObject({ quantity: 1_200_000, packs: [frozen] });
  });

  test('the user’s answer wins either way', async () => {
    await home.shopOn(saturday(0), [MILK, RICE]);
    await home.shopOn(saturday(3), [MILK, RICE], { gone: { Milk: false, Rice: true } });
    expect(await held(MILK, RICE)).toEqual([8, 1]);
    expect(await asked(saturday(3, 1))).toEqual([]);
  });
});

describe('the quick check', () => {
  const answer = async (day, isGone) =>
    home.write(
      saveAnswers,
      (await home.doubtsOn(day)).map((doubt) => answerTo(doubt, isGone)),
    );
  const expired = async () => (await home.read(getStockCounts)).expired;
  beforeEach(() => home.shopOn(saturday(0), [MILK, CHICKEN, RICE], { usualDates: true }));

  test('asks about what has not kept, and "All gone" clears it until Undo', async () => {
    expect(await asked(saturday(0, 1))).toEqual([]);
    expect(await asked(saturday(3))).toEqual(['Chicken', 'Milk']);
    const before = await dump(home);
    const saved = await answer(saturday(3), true);
    expect([await held(MILK, CHICKEN, RICE), await expired()]).toEqual([[0, 0, 1], 0]);
    await home.write(restoreSnapshot, saved);
    expect(await dump(home)).toEqual(before);
  });

  test('what is confirmed loses its estimate, and is left in peace for a while', async () => {
    await answer(saturday(3), false);
    expect([await held(MILK), await expired()]).toEqual([[4], 0]);
    expect(await asked(saturday(4, 6))).toEqual([]);
    await home.shopOn(saturday(4, 6), [MILK]);
    expect(await held(MILK)).toEqual([8]);
    expect(await asked(saturday(8))).toEqual(['Chicken', 'Milk']);
  });
});

test('usual dates go by the catalogue for fresh goods, until the household types one', async () => {
  await home.shopOn(saturday(0), [MILK, RICE], { usualDates: true });
  const { id, packs } = await itemOf(MILK);
  expect([packs, (await itemOf(RICE)).packs]).toMatchObject([[{ quantity: 4000, estimated: true }], []]);

  await home.write(editPortion, id, packs[0], { quantity: 4000, expiryDate: saturday(0, 19) });
  expect((await itemOf(MILK)).packs).toMatchObject([{ estimated: false }]);
  await home.shopOn(saturday(3), [MILK], { usualDates: true });
  expect((await itemOf(MILK)).packs).toMatchObject([{ expiryDate: saturday(3, 19), estimated: true }]);
});
