import { listNoteSuggestions } from '@/db/ledger/habits';
import { trashExpense } from '@/db/ledger/trash';
import { typedInFull } from '@/domain/ledger/likely-category';

import { spend } from './spend';
import { openHousehold } from '../../support/household';
import { planOf } from '../../support/query-plans';

let home;
beforeEach(async () => {
  home = await openHousehold();
});

const record = (note, ...categories) =>
  spend(home, ...categories.map((categoryId) => ({ note, categoryId })));
const offered = (typed) => home.read(listNoteSuggestions, typed);

test('typing part of a note offers it once, with its category, whatever the case and accents', async () => {
  await record('cafe luna', 'eating_out');
  await record('Café Luna', 'eating_out');
  await record('Bus', 'transport');
  expect(await offered('CAFE')).toEqual([{ note: 'Café Luna', categoryId: 'eating_out' }]);
});

test('thin data: nothing typed, nothing alike or only trash offers nothing', async () => {
  await record(null, 'groceries');
  const [{ id }] = await record('Coffee', 'eating_out');
  expect([await offered(' '), await offered('tea'), await offered('%')]).toEqual([[], [], []]);
  await home.write(trashExpense, id);
  expect(await offered('cof')).toEqual([]);
});

test('thin data: a note with no clear category is offered without one', async () => {
  await record('Market', 'groceries', 'gifts');
  expect(await offered('mar')).toEqual([{ note: 'Market', categoryId: null }]);
});

test('an outlier does not change the category, even as the latest use', async () => {
  await record('Coffee', 'eating_out', 'eating_out', 'gifts');
  expect(await offered('cof')).toEqual([{ note: 'Coffee', categoryId: 'eating_out' }]);
});

test('a changed habit wins on its third use', async () => {
  await record('Coffee', ...Array(10).fill('eating_out'), 'groceries', 'groceries', 'groceries');
  expect(await offered('cof')).toEqual([{ note: 'Coffee', categoryId: 'groceries' }]);
});

test('only the end of the table is read', async () => {
  expect((await planOf(home, () => offered('cof')))[0]).toBe(
    'SEARCH expenses USING INTEGER PRIMARY KEY (rowid>?)',
  );
});

test('the note itself leads, then those that begin so, the most used first', async () => {
  await record('Tea', 'groceries');
  await record('Team lunch', 'eating_out', 'eating_out');
  await record('Teapot', 'household');
  await record('Steak', 'groceries', 'groceries', 'groceries');
  const suggestions = await offered('tea');
  expect(suggestions.map(({ note }) => note)).toEqual(['Tea', 'Team lunch', 'Teapot', 'Steak']);
  expect(typedInFull(suggestions, ' teapot')?.categoryId).toBe('household');
  expect(typedInFull(suggestions, 'team')).toBeUndefined();
});
