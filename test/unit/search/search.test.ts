import { saveExpense } from '@/db/ledger/expenses';
import { trashExpense } from '@/db/ledger/trash';
import { saveChore } from '@/db/records/chores';
import { saveDateEvent } from '@/db/records/dates';
import { saveNote } from '@/db/records/notes';
import { saveRepair } from '@/db/records/repairs';
import { saveCraving } from '@/db/savings/cravings';
import { listHits, searchHousehold } from '@/db/search/search';
import { addLines } from '@/db/shopping/add-lines';
import { findOrCreateItems } from '@/db/stock/items';
import { savePiece } from '@/db/wardrobe/pieces';
import { excerptOf } from '@/domain/search';
import { switchLanguage } from '@/i18n/i18n';
import { range } from '@/utils/collections';

import { openHousehold } from '../../support/household';
import { statementsOf } from '../../support/query-plans';

const groupsFor = async (home, typed) =>
  (await home.read(searchHousehold, typed)).groups.map(({ group }) => group);

const stock = (home, ...names) =>
  home.write(
    findOrCreateItems,
    names.map((name) => ({ name, unit: '' })),
  );

const spend = (home, id, fields) =>
  home.write(saveExpense, {
    id,
    amount: 1000,
    refund: false,
    categoryId: 'groceries',
    date: '2027-01-04',
    note: 'Market',
    source: 'manual',
    ...fields,
  });

async function gardeners() {
  const home = await openHousehold();
  const [tags, date] = [['Spring'], '2027-01-04'];
  await stock(home, 'Garden twine');
  await home.write(addLines, [{ name: 'Garden peas', unit: '', quantity: 1000 }]);
  await home.write(savePiece, {
    id: 'a',
    name: 'Clogs',
    type: 'shoes',
    brand: 'Gardena',
    colour: null,
    photo: null,
    tags,
  });
  await home.write(saveDateEvent, {
    id: 'a',
    title: 'Garden party',
    date,
    yearly: false,
    pinned: false,
    warnDays: null,
    tags,
  });
  await home.write(saveChore, {
    id: 'a',
    title: 'Water the garden',
    cycle: 'daily',
    every: 1,
    weekdays: [],
    monthDay: null,
    startsOn: date,
  });
  await home.write(saveNote, {
    id: 'a',
    kind: 'note',
    title: 'Seeds',
    body: 'For the\ngarden',
    pinned: false,
    date,
    tags,
  });
  await home.write(saveRepair, {
    id: 'a',
    title: 'Gate',
    vendor: null,
    location: 'Garden',
    cost: null,
    status: 'open',
    openedOn: date,
    closedOn: null,
  });
  await home.write(saveCraving, {
    id: 'a',
    name: 'Garden swing',
    price: null,
    threshold: 3,
    tags: ['wait_sale'],
  });
  await spend(home, 'a', { note: 'Garden centre' });
  return home;
}

beforeEach(() => switchLanguage('en'));

test.each([
  ['eponge', ['Éponge']],
  ['乳', ['牛乳']],
  ['パン', ['食パン']],
  ['ﾊﾝ', ['ハンドソープ']],
  ['%', ['Milch 3,5%']],
  [' ÄPFEL ', ['äpfel']],
  ['_', []],
  ["' OR 1 --", []],
  [' ', []],
])('"%s" finds %j', async (typed, names) => {
  const home = await openHousehold();
  await stock(home, 'Éponge', '牛乳', '食パン', 'ハンドソープ', 'Milch 3,5%', 'äpfel');
  const { groups } = await home.read(searchHousehold, typed);
  expect(groups.flatMap(({ hits }) => hits.map(({ record }) => record.name))).toEqual(names);
});

test('one word is found in every part of the household, by name, text or tag', async () => {
  const home = await gardeners();
  expect(String(await groupsFor(home, 'garden'))).toBe(
    'stock,shopping,wardrobe,dates,chores,notes,repairs,cravings,ledger',
  );
  expect(await groupsFor(home, '#spring')).toEqual(['wardrobe', 'dates', 'notes']);
  expect(await groupsFor(home, 'spring party')).toEqual(['dates']);
});

test('a category and a craving’s tag are found by their names in the current language', async () => {
  const home = await gardeners();
  expect(await groupsFor(home, 'sale')).toEqual(['cravings']);
  expect(await groupsFor(home, 'groceries centre')).toEqual(['ledger']);
  switchLanguage('de');
  expect(await groupsFor(home, 'groceries')).toEqual([]);
  expect(await groupsFor(home, 'lebensmittel')).toEqual(['ledger']);
});

test('all matching expenses are counted, totalled less refunds, and can be paged through', async () => {
  const home = await openHousehold();
  for (const index of range(50)) await spend(home, `e${index}`);
  await spend(home, 'refund', { amount: 250, refund: true });
  await spend(home, 'other', { note: 'Bakery' });
  await home.write(trashExpense, 'e0');

  const { groups, total } = await home.read(searchHousehold, 'market');
  expect([groups[0].count, groups[0].hits.length, total]).toEqual([50, 12, 48_750]);
  const pages = await Promise.all(
    [0, 40].map((offset) => home.read(listHits, { limit: 40, offset }, 'ledger', 'market')),
  );
  expect(new Set(pages.flat().map(({ record }) => record.id)).size).toBe(50);
});

test('a group with no match costs no statement of its own', async () => {
  const home = await gardeners();
  expect(await statementsOf(home, () => home.read(searchHousehold, 'nowhere'))).toHaveLength(3);
  // The labels are not read a second time.
  expect(await statementsOf(home, () => home.read(searchHousehold, 'nothing'))).toHaveLength(2);
  expect(await statementsOf(home, () => home.read(searchHousehold, 'twine'))).toHaveLength(3);
});

test('a note is shown by the words around its match', () => {
  expect(excerptOf('Router\nPassword: Été2027\nGuests', 'ete')).toBe('Password: Été2027');
  expect(excerptOf('\nFirst line\nSecond', 'title')).toBe('First line');
  expect(excerptOf(`${'a'.repeat(200)} key ${'z'.repeat(200)}`, 'key')).toMatch(/^…a{23} key z{52}…$/);
});
