import { deleteCategory } from '@/db/categories';
import { restoreSnapshot } from '@/db/snapshot';
import { getStockCounts, listExpiries } from '@/db/stock/alerts';
import { listItemsIn } from '@/db/stock/check';
import { movePortion, openPortion } from '@/db/stock/packs';
import { portionsOf } from '@/domain/stock/holding';
import { likelyParts } from '@/domain/stock/keeping';

import { dump } from '../../support/household';
import { openPantry } from '../../support/stock';

let home;
beforeEach(async () => {
  home = await openPantry();
});

const portions = async (id) => portionsOf(await home.item(id));

test.each([
  ['a later date gives way', '2027-01-20', '2027-01-11'],
  ['an earlier date stays', '2027-01-09', '2027-01-09'],
  ['what had no date gets one', null, '2027-01-11'],
])('opened today for 3 days, %s, and the item remembers', async (_, expiryDate, until) => {
  await home.add('Cream', 'pot', 2000, { expiryDate });
  await home.write(openPortion, 'Cream', (await portions('Cream'))[0], { quantity: 1000, days: 3 });
  expect(await portions('Cream')).toMatchObject([
    { quantity: 1000, expiryDate: until, openedOn: '2027-01-08' },
    { quantity: 1000, expiryDate },
  ]);
  expect((await home.item('Cream')).keepsOpened).toBe(3);
  expect((await home.read(getStockCounts)).expiring).toBe(1);
});

describe('800 g of chicken until the 11th', () => {
  const freeze = async (quantity) =>
    home.write(movePortion, 'Chicken', (await portions('Chicken'))[0], {
      quantity,
      expiryDate: '2027-10-05',
      placeId: 'freezer',
    });
  const namesIn = (placeId) => home.names('all', { placeId });
  beforeEach(() => home.add('Chicken', 'g', 800_000, { expiryDate: '2027-01-11', placeId: 'fridge' }));

  test('freezing 400 g leaves 400 g expiring, and the item is in both places', async () => {
    const before = await dump(home);
    const frozen = await freeze(400_000);
    expect(await home.read(listExpiries, '2027-01-15')).toMatchObject([{ quantity: 400_000 }]);
    expect([await namesIn('fridge'), await namesIn('freezer')]).toEqual([['Chicken'], ['Chicken']]);
    await home.write(restoreSnapshot, frozen);
    expect(await dump(home)).toEqual(before);
  });

  test('frozen whole it leaves the fridge, and thawed it is back', async () => {
    await expect(freeze(900_000)).rejects.toThrow('errors.tooLarge');
    await freeze(800_000);
    expect([await namesIn('fridge'), await home.names('expiring')]).toEqual([[], []]);
    const [pack] = await portions('Chicken');
    await home.write(movePortion, 'Chicken', pack, { ...pack, expiryDate: '2027-01-10', placeId: 'fridge' });
    expect([await namesIn('fridge'), await home.read(listItemsIn, 'freezer')]).toEqual([['Chicken'], []]);
  });

  test('a pack follows its place when that is deleted', async () => {
    await freeze(400_000);
    await home.write(deleteCategory, { id: 'freezer', scope: 'place' }, 'pantry');
    expect(await namesIn('pantry')).toEqual(['Chicken']);
  });
});

test.each([
  [800, 'g', [400, 800]],
  [5, '', [1, 2, 5]],
  [1, 'loaf', [0.5, 1]],
])('the likely parts of %d %s are %j', (units, unit, parts) => {
  expect(likelyParts(units * 1000, unit)).toEqual(parts.map((part) => part * 1000));
});
