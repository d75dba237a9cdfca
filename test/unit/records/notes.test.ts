import {
  countNotes,
  countOpening,
  findMomentOnThisDay,
  getNote,
  listHomeNotes,
  listNotes,
  saveNote,
} from '@/db/records/notes';
import { listRecentTags } from '@/db/tags';
import { checklistOf, previewOf } from '@/domain/records/note';
import { range } from '@/utils/collections';

import { openHousehold } from '../../support/household';
import { planOf, tablesScannedBy } from '../../support/query-plans';

const PAGE = { limit: 40, offset: 0 };
const note = (title, more?) => ({
  id: title,
  kind: 'note',
  title,
  body: '',
  date: '2027-01-08',
  pinned: false,
  tags: [],
  ...more,
});
const titlesOf = (notes) => notes.map(({ title }) => title);

async function withNotes(...notes) {
  const home = await openHousehold();
  for (const each of notes) await home.write(saveNote, each);
  return home;
}

test('Home shows the pinned, then the most opened, to make three', async () => {
  const home = await withNotes(note('Pinned', { pinned: true }), note('Once'), note('Twice'), note('Never'));
  for (const id of ['Twice', 'Once', 'Twice']) await home.write(countOpening, id);
  expect(titlesOf(await home.read(listHomeNotes))).toEqual(['Pinned', 'Twice', 'Once']);
});

test.each([
  [4, 4],
  [20, 8],
])('of %i pinned notes Home shows %i', async (pinned, shown) => {
  const home = await withNotes(
    note('Loose'),
    ...range(pinned).map((index) => note(`Pinned ${index}`, { pinned: true })),
  );
  expect(await home.read(listHomeNotes)).toHaveLength(shown);
});

test('search finds titles, text and tags within the kind shown', async () => {
  const home = await withNotes(
    note('Éponge'),
    note('Tokyo', { kind: 'wishlist', body: `${'ramen '.repeat(1000)}牛乳` }),
    note('Snow', { kind: 'moment', tags: ['Winter'] }),
  );
  const found = async (kind, typed) => titlesOf(await home.read(listNotes, PAGE, kind, typed));
  expect(await found(null, 'eponge')).toEqual(['Éponge']);
  expect(await found('wishlist', '乳')).toEqual(['Tokyo']);
  expect(await found(null, 'winter')).toEqual(['Snow']);
  expect(await found(null, '#Winter')).toEqual(['Snow']);
  expect(await found('note', 'winter')).toEqual([]);
  expect(await found(null, '%')).toEqual([]);
  expect([await home.read(countNotes, null), await home.read(countNotes, 'moment')]).toEqual([3, 1]);
});

test('an old moment just written leads all notes, takes its place among moments and returns on its day', async () => {
  const home = await withNotes(
    note('Recent', { kind: 'moment' }),
    note('Old', { kind: 'moment', date: '2020-01-09' }),
  );
  expect(titlesOf(await home.read(listNotes, PAGE, null, ''))).toEqual(['Old', 'Recent']);
  expect(titlesOf(await home.read(listNotes, PAGE, 'moment', ''))).toEqual(['Recent', 'Old']);
  expect(await home.read(findMomentOnThisDay)).toBeNull();
  home.clock.set('2027-01-09');
  expect(await home.read(findMomentOnThisDay)).toMatchObject({ title: 'Old' });
});

test('a note with no title takes its first words, and one with nothing at all is refused', async () => {
  const body = '\n- Lisbon\n- Porto\n\n• Faro';
  const home = await withNotes(note('', { id: 'trip', kind: 'wishlist', body }));
  const saved = await home.read(getNote, 'trip');
  expect(saved).toMatchObject({ title: 'Lisbon', body });
  const [listed] = await home.read(listHomeNotes);
  expect(checklistOf(listed).map(({ text }) => text)).toEqual(['Lisbon', 'Porto', 'Faro']);
  await expect(home.write(saveNote, note('', { body: ' \n ' }))).rejects.toMatchObject({
    key: 'notes.blank',
  });
});

test('a preview ends in an ellipsis only when there is more', () => {
  expect(previewOf('a\n\nb')).toBe('a\nb');
  expect(previewOf('a\nb\nc\nd\ne')).toBe('a\nb\nc\nd …');
  expect(previewOf('word '.repeat(100))).toMatch(/^(word )+word…$/);
  expect([...previewOf('🍜'.repeat(500))]).toHaveLength(160);
});

test('lists come in the order of an index and hand over no plain note’s body', async () => {
  const home = await withNotes(note('One', { body: 'Plain' }));
  const lists = () =>
    Promise.all([
      home.read(listHomeNotes),
      home.read(listNotes, PAGE, null, ''),
      home.read(listNotes, PAGE, 'moment', ''),
    ]);
  expect(await tablesScannedBy(home, lists)).toEqual([]);
  expect((await planOf(home, lists)).join()).not.toContain('TEMP B-TREE');
  expect(await home.read(listHomeNotes)).toMatchObject([{ preview: 'Plain', list: null }]);
});

test('the tags on the newest records are offered first', async () => {
  const home = await withNotes(note('Old', { tags: ['food'] }), note('New', { tags: ['school'] }));
  expect(await home.read(listRecentTags)).toEqual(['school', 'food']);
  expect(await tablesScannedBy(home, () => home.read(listRecentTags))).not.toContain('notes');
});
