import { deleteCategory } from '@/db/categories';
import { findAlike, refileAlike, undoRefileAlike } from '@/db/payees/alike';
import { listPayeeSuggestions } from '@/db/payees/suggestions';
import { nameOf } from '@/domain/csv/groups';
import { payeeOf } from '@/domain/payees/payee';
import { CHAINS, SPENDING_WORDS } from '@/domain/payees/shops';

import { dump, openHousehold } from '../../support/household';
import {
  commit,
  decided,
  entriesOf,
  groupsIn,
  importText,
  preview,
  reasonsOf,
  record,
  sheet,
} from '../csv/importing';

let home;
beforeEach(async () => (home = await openHousehold()));

const filed = async () => (await entriesOf(home)).map(({ categoryId }) => categoryId);
const month = (number, ...rows) => sheet(...rows.map((row, index) => `2026-${number}-1${index},${row}`));

test.each([
  ['STORES 3021 LEEDS', 'stores', undefined],
  ['CARD PAYMENT TO Stores #5544 ON 14-12', 'stores', undefined],
  ['SQ *CORNER CAFÉ', 'corner cafe', 'eating_out'],
  ['PAYPAL *UBER EATS', 'uber eats', 'eating_out'],
  ['UBER *TRIP', 'uber', 'transport'],
  ['Kartenzahlung REWE SAGT DANKE 4140', 'rewe', 'groceries'],
  ['Sea shell lamp', 'sea shell lamp', undefined],
  ['Business rates', 'business rates', undefined],
  ['ﾛｰｿﾝ 板橋店', 'ローソン', 'groceries'],
  ['财付通-老王面馆(张江店)', '老王面馆', 'eating_out'],
  ['GS25강남점', 'gs25', 'groceries'],
])('"%s" is the payee "%s"', (note, key, expense) => expect(payeeOf(note)).toMatchObject({ key, expense }));

test('every chain and word is spelled so that it is found', () => {
  const missed = [CHAINS, SPENDING_WORDS]
    .flatMap(Object.entries)
    .flatMap(([id, list]) => list.split(/,\s*/).filter((term) => payeeOf(term).expense !== id));
  expect(missed).toEqual([]);
});

test('a category comes from its name in any language, the payee’s past, a chain or a plain word', async () => {
  await record(home, { note: 'Café Rex', categoryId: 'gifts', date: '2026-01-01' });
  await record(home, { note: 'Café Rex', categoryId: 'leisure', date: '2026-02-01' });
  const rows = [
    'a,GROCERIES',
    'b,Everyday: Health',
    'c,Geschenke',
    'CAFE REX 22,Dining',
    'IKEA 12,',
    'd,Dining',
    'e,Boats',
  ];
  await importText(home, month(12, ...rows.map((row) => `1,${row}`)));
  expect((await filed()).slice(2)).toEqual([
    'groceries',
    'health',
    'gifts',
    'leisure',
    'household',
    'eating_out',
    'uncategorized',
  ]);
});

test('one choice files a payee’s rows, in this file, in the next and on the keypad', async () => {
  const first = await preview(
    home,
    month(11, '-5,STORES 3021,', '-6,STORES 5544,', '-7,Club 1,', '-8,Club 2,', '9,Ann,', '900,Salary,'),
  );
  expect(groupsIn(first).map(nameOf)).toEqual(['STORES', 'Club', 'Ann', 'Salary']);
  const choices = {
    STORES: { categories: { expense: 'groceries' } },
    Club: { included: false },
    Ann: { included: true, kind: 'refund', categories: { expense: 'travel' } },
  };
  await commit(home, decided(first, choices));

  const second = await preview(home, month(12, '-1,POS STORES 77,', '-2,Club 3,', '3,Ann,', '901,Salary,'));
  expect(reasonsOf(second)).toEqual(['new', 'dismissed', 'new', 'new']);
  await commit(home, second);
  expect((await entriesOf(home)).slice(4)).toMatchObject([
    { categoryId: 'groceries' },
    { categoryId: 'travel', refund: true },
    { categoryId: 'salary', income: true },
  ]);
  expect((await home.read(listPayeeSuggestions, 'sto', 'expense'))[0]).toEqual({
    note: 'STORES',
    categoryId: 'groceries',
  });
  expect((await home.read(listPayeeSuggestions, 'Stores', 'expense'))[0]).toEqual({
    note: 'Stores',
    categoryId: 'groceries',
  });
  expect(await home.read(listPayeeSuggestions, 'Stores', 'income')).toEqual([]);

  await commit(home, decided(await preview(home, month(10, '-4,Club 4,')), { 'Club 4': { included: true } }));
  expect(reasonsOf(await preview(home, month('09', '-3,Club 5,')))).toEqual(['new']);
});

test('a choice for one of the file’s categories is remembered, and follows a deleted category to its heir', async () => {
  const first = await preview(home, month(11, '1,a,Boats', '2,b,Boats'));
  await commit(home, decided(first, { Boats: { categories: { expense: 'leisure' } } }, 'category'));
  await home.write(deleteCategory, { id: 'leisure', scope: 'expense' }, 'travel');
  await importText(home, month(12, '3,c,BOATS'));
  expect(await filed()).toEqual(['travel', 'travel', 'travel']);
});

test('the payee’s other entries can follow one to its new category, except those filed elsewhere', async () => {
  for (const note of ['STORES 1', 'STORES 2', 'Corner stores']) await record(home, { note });
  await record(home, { note: 'STORES 3', categoryId: 'gifts' });
  const moved = { note: 'STORES 4', categoryId: 'health' };
  await record(home, moved);
  const before = await dump(home);

  const alike = await home.read(findAlike, moved, 'transport');
  expect(alike).toMatchObject({ entries: { length: 2 }, rule: { name: 'STORES', categoryId: 'health' } });
  const refiled = await home.write(refileAlike, alike);
  expect((await filed()).sort()).toEqual(['gifts', 'health', 'health', 'health', 'transport']);
  expect(await home.read(findAlike, moved, 'transport')).toBeNull();
  await home.write(undoRefileAlike, refiled);
  expect(await dump(home)).toEqual(before);
});
