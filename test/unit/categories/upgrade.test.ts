import { readFileSync } from 'node:fs';

import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { PICTURE_GROUPS } from '@/constants/pictures';
import { listCategories, saveCategory } from '@/db/categories';
import { findViolations } from '@/db/invariants/violations';
import { LANGUAGES } from '@/domain/language';
import { CATALOGUES, switchLanguage } from '@/i18n/i18n';
import { categoryIdFor } from '@/i18n/names';

import { memoryConnection } from '../../fakes/database';
import { openHousehold } from '../../support/household';

const ADDED = ['subscriptions', 'travel', 'children', 'pet_care', 'snacks', 'medicine', 'baby', 'pets'];

// prettier-ignore
const SYMBOLS = [
  'pricetag', 'cart', 'basket', 'restaurant', 'cafe', 'wine', 'nutrition', 'egg', 'fish', 'ice-cream', 'home', 'bed',
  'file-tray-stacked', 'cube', 'thermometer', 'snow', 'flash', 'water', 'sparkles', 'hammer', 'leaf', 'paw', 'happy',
  'medkit', 'barbell', 'shirt', 'gift', 'school', 'game-controller', 'phone-portrait', 'bus', 'car', 'airplane',
  'umbrella', 'ellipsis-horizontal',
];

/** Opens format 1's household after these changes to it. */
async function upgraded(...statements) {
  switchLanguage('en');
  const connection = await memoryConnection(readFileSync('test/fixtures/format-1/database.db'));
  for (const statement of statements) await connection.exec(statement);
  return openHousehold({ connection });
}

const own = (scope, name, icon = 'paw') =>
  `INSERT INTO categories VALUES ('own ${scope} ${name}', '${scope}', '${name}', '${icon}', 40)`;

test('a household gets the built-ins and pictures that a new one has', async () => {
  const home = await upgraded(
    ...['expenses', 'bills', 'budgets'].map(
      (table) => `UPDATE ${table} SET category_id = 'mine' WHERE category_id = 'pets'`,
    ),
    `UPDATE categories SET id = 'mine' WHERE id = 'pets'`,
  );
  const builtIns = 'SELECT id, scope, icon FROM categories WHERE name IS NULL ORDER BY id';
  expect(await home.sql(builtIns)).toEqual(await (await openHousehold()).sql(builtIns));
});

test.each(LANGUAGES)('none is added beside its name in %s, and guesses find that one', async (language) => {
  const added = BUILT_IN_CATEGORIES.filter(({ id }) => ADDED.includes(id));
  const nameOf = (id) => CATALOGUES[language]().builtIn[id].toUpperCase();
  const home = await upgraded(...added.map(({ id, scope }) => own(scope, nameOf(id))));
  expect(await home.sql(`SELECT id FROM categories WHERE sort_order > 40 AND scope <> 'income'`)).toEqual([]);
  for (const { id, scope } of added) {
    expect(categoryIdFor(id, await home.read(listCategories, scope))).toBe(`own ${scope} ${nameOf(id)}`);
  }
});

test('the same name in another scope holds none back', async () => {
  const home = await upgraded(own('item', 'Travel'));
  expect(categoryIdFor('travel', await home.read(listCategories, 'expense'))).toBe('travel');
});

test('an own category whose id a built-in took stays its own, and the aisle still comes', async () => {
  const home = await upgraded();
  await home.sql(`DELETE FROM categories WHERE id = 'pet_care'`);
  await home.write(saveCategory, { id: 'pets', scope: 'expense', name: 'Pets', icon: 'paw' });
  expect(await home.sql(`SELECT scope, name FROM categories WHERE id = 'pets'`)).toEqual([
    ['expense', 'Pets'],
  ]);
  expect(categoryIdFor('pets', await home.read(listCategories, 'item'))).toBe('item_pets');
  expect(await home.read(findViolations)).toEqual([]);
});

test('every symbol becomes a picture of its own, also on a built-in that was given it', async () => {
  const home = await upgraded(
    ...SYMBOLS.map((symbol) => own('place', symbol, symbol)),
    `UPDATE categories SET icon = 'cafe' WHERE id = 'drinks'`,
  );
  const pictures = (await home.sql(`SELECT DISTINCT icon FROM categories WHERE id LIKE 'own %'`)).flat();
  expect(pictures).toHaveLength(SYMBOLS.length);
  expect(Object.values(PICTURE_GROUPS).flat()).toEqual(expect.arrayContaining(pictures));
  expect(await home.sql(`SELECT icon FROM categories WHERE id = 'drinks'`)).toEqual([['hot-beverage']]);
});
