import fc from 'fast-check';

import { discardDraft, finishDraft, keepDraft } from '@/db/records/note-drafts';
import { getNote, listHomeNotes, saveNote, tickNoteLines, untickNote } from '@/db/records/notes';
import { afterEnter, noteLinesOf, withBoxes } from '@/domain/records/checklist';
import { checklistOf, excerptOf, isEchoOf, typedTitleOf } from '@/domain/records/note';

import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';

const BLANK = { id: 'n', kind: 'note', title: '', body: '', date: '2027-01-08', pinned: false, tags: [] };

/** A note written on 8 January, seen on the 20th. `edit` saves it as its editor would. */
async function withNote(fields) {
  const home = await openHousehold();
  await home.write(saveNote, { ...BLANK, ...fields });
  home.clock.set('2027-01-20');
  const saved = () => home.read(getNote, 'n');
  async function edit(changes) {
    const note = await saved();
    await home.write(saveNote, {
      ...note,
      title: typedTitleOf(note),
      date: note.happenedOn ?? note.date,
      ...changes,
    });
    return saved();
  }
  return { home, saved, edit };
}

test('a heading that was not typed follows the text, and a typed one stays', async () => {
  const [body, changed] = ['Door code 1234', { body: 'Door code 9876' }];
  expect((await (await withNote({ body })).edit(changed)).title).toBe('Door code 9876');
  expect((await (await withNote({ title: body, body })).edit(changed)).title).toBe(body);
});

test('what does not fit in the title opens the body', async () => {
  const { saved } = await withNote({ title: `${'word '.repeat(15)}overflowing title`, body: 'Text' });
  expect(await saved()).toMatchObject({ title: 'word '.repeat(15).trim(), body: 'overflowing title\nText' });
});

test('too long a text is refused above Save, with how much too long it is', async () => {
  const { edit } = await withNote({ body: 'Diary' });
  const { key, details } = await edit({ body: 'x'.repeat(20_003) }).catch((error) => error);
  expect([key, details]).toEqual(['notes.tooLong', { values: { limit: 20_000, excess: 3 } }]);
});

test('only new words change a note’s date', async () => {
  const { edit } = await withNote({ body: 'Sizes' });
  expect((await edit({ pinned: true, tags: ['kids'] })).date).toBe('2027-01-08');
  expect((await edit({ body: 'New sizes' })).date).toBe('2027-01-20');
});

test('a moment keeps its day through being a note', async () => {
  const { edit } = await withNote({ kind: 'moment', body: 'Snow', date: '2020-02-02' });
  expect((await edit({ kind: 'note' })).date).toBe('2020-02-02');
  await edit({ body: 'Deep snow' });
  expect((await edit({ kind: 'moment' })).date).toBe('2020-02-02');
});

test('a draft keeps all that was typed, and Discard leaves no trace of it', async () => {
  const { home } = await withNote({ body: 'Before' });
  const before = await dump(home);
  const text = (times) =>
    fc.string({ unit: 'grapheme', maxLength: 30, size: 'max' }).map((part) => part.repeat(times));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('n', 'new'),
      text(9),
      text(1500),
      fc.array(text(4), { maxLength: 30, size: 'max' }),
      async (id, title, rest, tags) => {
        const body = `Dear ${rest}`;
        const draft = await home.write(keepDraft, { ...BLANK, id, title, body, tags }, 'draft');
        const stored = await home.sql('SELECT body FROM notes ORDER BY rowid');
        expect(stored.join('').endsWith(body)).toBe(true);
        await home.write(discardDraft, draft);
        expect(await dump(home)).toEqual(before);
      },
    ),
    runs(15),
  );
});

test('saving takes away the notes that held a draft’s overflow', async () => {
  const { home } = await withNote({ title: 'Diary' });
  await home.write(keepDraft, { ...BLANK, title: 'Diary', body: 'x'.repeat(20_001) }, 'draft');
  expect(await home.sql('SELECT title FROM notes ORDER BY 1')).toEqual([['Diary'], ['Diary (2)']]);
  await home.write(finishDraft, { ...BLANK, title: 'Diary' }, 'draft');
  expect(await home.sql('SELECT title FROM notes')).toEqual([['Diary']]);
});

test.each([
  ['- [ ] passports', false],
  ['  * [X] passports', true],
  ['-[]passports', false],
  ['－［ｘ］passports\r', true],
  ['- passports', null],
])('%j has the box %s', (line, ticked) => {
  expect(noteLinesOf(line, false)).toEqual([{ index: 0, text: 'passports', ticked }]);
});

test('a tick changes one letter and nothing else, and "Untick all" can be undone', async () => {
  const { home, saved } = await withNote({ body: 'Pack:\n\n- [ ] socks\n- [ ] socks' });
  const before = await saved();
  const [, second] = checklistOf((await home.read(listHomeNotes))[0]);
  await home.write(tickNoteLines, { id: 'n', lines: [second, { index: 2, text: 'since rewritten' }] }, true);
  expect((await saved()).body).toBe('Pack:\n\n- [ ] socks\n- [x] socks');
  const unticked = await home.write(untickNote, 'n');
  expect(await saved()).toEqual(before);
  await home.write(tickNoteLines, unticked);
  expect((await saved()).body).toBe('Pack:\n\n- [ ] socks\n- [x] socks');
});

test('a wishlist’s plain lines tick off', async () => {
  const { home, saved } = await withNote({ kind: 'wishlist', body: 'Lisbon\n• Porto' });
  await home.write(tickNoteLines, { id: 'n', lines: checklistOf((await home.read(listHomeNotes))[0]) }, true);
  expect(await saved()).toMatchObject({ title: 'Lisbon', body: '- [x] Lisbon\n- [x] Porto' });
});

test.each([
  ['|', '- [ ] |'],
  ['Pack:\nsocks\n- hat|\n\nBye', 'Pack:\n- [ ] socks\n- [ ] hat|\n\nBye'],
  ['- [x] so|cks', '- [x] socks\n- [ ] |'],
  ['Some prose\n|', 'Some prose\n- [ ] |'],
  ['a\n|b|\nc', 'a\n- [ ] b|\nc'],
])('the Checklist button makes %j into %j', (marked, result) => {
  const [start, end] = [marked.indexOf('|'), marked.replace(/\|(?=.*\|)/, '').indexOf('|')];
  expect(withBoxes(marked.replaceAll('|', ''), { start, end })).toEqual({
    body: result.replace('|', ''),
    caret: result.indexOf('|'),
  });
});

test.each([
  ['- [x] towel|', '- [x] towel\n- [ ] |'],
  ['- [ ] towel|\n- [ ] cap', '- [ ] towel\n- [ ] |\n- [ ] cap'],
  ['- [ ] sun|hat', '- [ ] sun\n- [ ] |hat'],
  ['- [ ] towel\n- [ ] |', '- [ ] towel\n|'],
  ['- [ ] towel\n|', null],
  ['- [ ] towel\n|Later', null],
  ['towel|', null],
])('Enter in %j gives %j', (text, expected) => {
  const before = { body: text.replace('|', ''), caret: text.indexOf('|') };
  const edit = afterEnter(before, text.replace('|', '\n'));
  expect(edit && `${edit.body.slice(0, edit.caret)}|${edit.body.slice(edit.caret)}`).toBe(expected);
  expect(afterEnter(before, text.replace('|', 's'))).toBeNull();
});

test.each([
  ['', 'The password for the guest network upstairs is marmalade42', true],
  ['', '- [ ] passports\n- [ ] tickets', true],
  ['', 'Door code\n9876', false],
  ['Trip', '- [ ] passports', false],
])('whether the title %j only echoes %j', async (title, body, echoes) => {
  const { home } = await withNote({ title, body });
  const [note] = await home.read(listHomeNotes);
  expect(isEchoOf(note.title, excerptOf(note)[0])).toBe(echoes);
});
