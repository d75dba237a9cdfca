import { saveCraving } from '@/db/savings/cravings';
import { getOwnedByCraving, listOwnedAlike } from '@/db/savings/owned-alike';
import { savePiece } from '@/db/wardrobe/pieces';
import { areAlike, goalShareOf } from '@/domain/savings/craving-context';
import { foldKey, searchTextOf } from '@/utils/text';

import { openHousehold } from '../../support/household';

const jar = (id, goal, balance) => ({ id, kind: 'goal' as const, name: id, goal, balance });
const JARS = [
  jar('holiday', 200000, 120000),
  jar('bike', 38000, 28000),
  jar('done', 500, 900),
  jar('open', null, 0),
];

describe('a price against a goal', () => {
  test('is a share of what the nearest larger goal lacks', () => {
    expect(goalShareOf(4000, JARS)).toMatchObject({ jar: { id: 'bike' }, share: 0.4 });
    expect(goalShareOf(20000, JARS)).toMatchObject({ jar: { id: 'holiday' }, share: 0.25 });
  });

  test('is silent with no price, no open goal or a share too small to feel', () => {
    expect(goalShareOf(null, JARS)).toBeNull();
    expect(goalShareOf(4000, JARS.slice(2))).toBeNull();
    expect(goalShareOf(99, JARS)).toBeNull();
  });

  test('completes the largest goal when it is beyond them all', () => {
    expect(goalShareOf(8000000, JARS)).toMatchObject({ jar: { id: 'holiday' }, share: 100 });
  });
});

describe('what is already owned', () => {
  test.each([
    ['Black wool coat', 'Wool coat'],
    ['boots', 'Chelsea Boot'],
    ['Winterjacke', 'Jacke'],
    ['echarpe', 'Écharpe en laine'],
    ['ワイヤレスイヤホン', 'ｲﾔﾎﾝ'],
    ['鞋', '运动鞋'],
    ['무선이어폰', '이어폰'],
  ])('%s is like %s', (one, other) => {
    expect([areAlike(one, other), areAlike(other, one)]).toEqual([true, true]);
  });

  test.each([
    ['Black coat', 'Black tea'],
    ['Steam iron', 'Tea'],
    ['Ice', 'Rice'],
    ['小米手机', '米'],
    ['2027', '2027'],
  ])('%s is not like %s', (one, other) => {
    expect(areAlike(one, other)).toBe(false);
  });

  test('includes a garment in another colour', async () => {
    const home = await openHousehold();
    const owned = {
      'Green raincoat': 'Yellow raincoat',
      'Rote Jacke': 'Schwarze Jacke',
      'Robe blanche': 'Robe noire',
      白色羽绒服: '黑色羽绒服',
      白いシャツ: '青のシャツ',
    };
    for (const name of Object.values(owned))
      await home.write(savePiece, {
        id: name,
        name,
        type: 'tops',
        brand: null,
        colour: null,
        photo: null,
        tags: [],
      });
    for (const [craving, name] of Object.entries(owned))
      expect(await home.read(listOwnedAlike, craving)).toEqual([{ name, wears: 0 }]);
    expect(await home.read(listOwnedAlike, 'Yellow sandals')).toEqual([]);
  });

  test('is looked for in the wardrobe and in what is still in stock', async () => {
    const home = await openHousehold();
    expect(await home.read(listOwnedAlike, 'Boots')).toEqual([]);

    const piece = { type: 'shoes' as const, brand: null, colour: null, photo: null, tags: ['boots'] };
    for (const name of ['Chelsea boots', 'Sandals'])
      await home.write(savePiece, { ...piece, id: name, name });
    for (const [name, quantity] of Object.entries({ 'Rubber boots': 1000, 'Ski boots': 0, 耳机: 1000 })) {
      await home.sql(
        `INSERT INTO items (id, name, unit, name_key, unit_key, quantity, search_text, created_at)
        VALUES (?1, ?1, '', ?2, '', ?3, ?4, 0)`,
        [name, foldKey(name), quantity, searchTextOf(name)],
      );
    }

    await home.sql(
      `INSERT INTO wears VALUES ('Chelsea boots', '2027-01-02'), ('Chelsea boots', '2027-01-03')`,
    );
    expect(await home.read(listOwnedAlike, 'Boots')).toEqual([
      { name: 'Chelsea boots', wears: 2 },
      { name: 'Rubber boots', wears: null },
    ]);
    expect(await home.read(listOwnedAlike, '降噪耳机')).toEqual([{ name: '耳机', wears: null }]);
    expect(await home.read(listOwnedAlike, '%')).toEqual([]);

    for (const name of ['Red sandals', '降噪耳机', 'Drone']) {
      await home.write(saveCraving, { id: name, name, price: null, threshold: 3, tags: [] });
    }
    expect(await home.read(getOwnedByCraving)).toEqual({
      'Red sandals': [{ name: 'Sandals', wears: 0 }],
      降噪耳机: [{ name: '耳机', wears: null }],
      Drone: [],
    });
  });
});
