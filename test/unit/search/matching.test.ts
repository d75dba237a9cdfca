import { getTableName } from 'drizzle-orm';

import { saveExpense } from '@/db/ledger/expenses';
import { saveNote } from '@/db/records/notes';
import { TABLES } from '@/db/schema/all';
import { TRAITS } from '@/db/schema/traits';
import { SEARCHED } from '@/db/search/conditions';
import { searchHousehold } from '@/db/search/search';
import { tidyTags } from '@/domain/field-rules';
import { switchLanguage } from '@/i18n/i18n';

import { openFullHousehold } from '../../support/full-household';
import { openHousehold } from '../../support/household';

const idsFor = async (home, typed, wanted?) =>
  (await home.read(searchHousehold, typed)).groups.flatMap(({ group, hits }) =>
    (wanted ?? group) === group ? hits.map(({ record }) => record.id) : [],
  );

beforeEach(() => switchLanguage('en'));

describe('words', () => {
  const TITLES = [
    '妈妈的生日',
    '爸爸生日',
    '买两瓶牛奶',
    '牛肉和奶酪',
    '母の誕生日',
    'パソコン',
    'きのこ',
    '엄마 생일',
    'Wi-Fi',
    'Email',
    'Carpet',
    'Car',
    'Order #12',
    '1.5 kg',
  ];
  const TAGGED = { Tyres: ['CAR'], Rug: ['carpet'], Beach: ['Été 2027', 'Spaß'], Insurance: ['汽车'] };
  let home;
  beforeAll(async () => {
    home = await openHousehold();
    for (const [title, tags] of [...TITLES.map((each) => [each, ['all']]), ...Object.entries(TAGGED)]) {
      await home.write(saveNote, {
        id: title,
        kind: 'note',
        title,
        body: '',
        date: '2027-01-08',
        pinned: false,
        tags,
      });
    }
  });

  test.each([
    ['妈妈生日', ['妈妈的生日']],
    ['生日妈妈', ['妈妈的生日']],
    ['爸爸的生日', ['爸爸生日']],
    ['买牛奶', ['买两瓶牛奶']],
    ['牛奶', ['买两瓶牛奶']],
    ['母誕生日', ['母の誕生日']],
    ['パン', []],
    ['きのこ', ['きのこ']],
    ['엄마생일', ['엄마 생일']],
    ['wifi', ['Wi-Fi']],
    ['wi-fi', ['Wi-Fi']],
    ['e-mail', ['Email']],
    ['15', []],
    ['#car', ['Tyres']],
    ['＃汽车', ['Insurance']],
    ['#ete 2027', ['Beach']],
    ['#spaß', ['Beach']],
    ['#12', ['Order #12']],
    ['#*', []],
    ['#[', []],
  ])('%s finds %j', async (typed, titles) => expect((await idsFor(home, typed)).sort()).toEqual(titles));

  test('a flood of words is still one query', async () => {
    expect(await idsFor(home, `${'牛奶'.repeat(9)} `.repeat(400))).toEqual(['买两瓶牛奶']);
  });
});

test('typing "#red #blue" makes two tags', () => {
  expect(tidyTags(['#red #blue', '#红#蓝', 'C#, dark green'])).toEqual([
    'red',
    'blue',
    '红',
    '蓝',
    'C#',
    'dark green',
  ]);
});

test('every table of records that the user would miss is searched, or found through one that is', () => {
  const FOUND_THROUGH = {
    budgets: 'budgets',
    jar_moves: 'savings',
    repayments: 'people',
    stock_changes: 'stock',
  };
  const leftOut = TABLES.filter((table) => table[TRAITS].records && !Object.values(SEARCHED).includes(table));
  expect(leftOut.map(getTableName).filter((name) => !SEARCHED[FOUND_THROUGH[name]])).toEqual([]);
});

test.each([
  ['bills', `UPDATE bills SET name = 'Zoë’s Ärger' RETURNING id`],
  ['outfits', `UPDATE outfits SET name = 'Zoë’s Ärger' RETURNING id`],
  ['savings', `UPDATE jars SET name = 'Zoë’s Ärger' WHERE kind = 'goal' RETURNING id`],
  ['savings', `UPDATE jar_moves SET note = 'Zoë’s Ärger' WHERE craving_id IS NULL RETURNING jar_id`],
  [
    'budgets',
    `UPDATE categories SET name = 'Zoë’s Ärger' WHERE id = (SELECT max(category_id) FROM budgets) RETURNING id`,
  ],
])('%s are found after %s', async (group, statement) => {
  const home = await openFullHousehold();
  const ids = (await home.sql(statement)).flat();
  expect(ids).not.toEqual([]);
  expect(new Set(await idsFor(home, 'zoes arger', group))).toEqual(new Set(ids));
});

test('an item is found by its place', async () => {
  const home = await openFullHousehold();
  const [[id]] = await home.sql(`UPDATE items SET place_id = 'freezer' WHERE rowid = 1 RETURNING id`);
  await home.sql('UPDATE packs SET place_id = NULL WHERE rowid = 1');
  expect(await idsFor(home, 'freezer', 'stock')).toContain(id);
});

test('an entry is found by its amount, however that is typed, and income is never in the total', async () => {
  const home = await openHousehold();
  const entry = {
    amount: 123_450,
    refund: false,
    categoryId: 'groceries',
    date: '2027-01-04',
    note: null,
    source: 'manual',
  };
  await home.write(saveExpense, { ...entry, id: 'spent' });
  await home.write(saveExpense, { ...entry, id: 'other', amount: 1200 });
  await home.write(saveExpense, { ...entry, id: 'earned', income: true, categoryId: 'salary' });
  for (const typed of ['1234.50', '1234,5', '€1,234.50', '1.234,50 €', '１２３４.５']) {
    expect(await home.read(searchHousehold, typed)).toMatchObject({
      typed,
      groups: [{ count: 2 }],
      total: 123_450,
      incomeCount: 1,
    });
  }
  expect(await idsFor(home, 'groceries 12')).toEqual(['other']);
  expect(await idsFor(home, 'salary')).toEqual(['earned']);
});
