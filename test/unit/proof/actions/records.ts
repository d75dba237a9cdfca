import { moveCard, showCard } from '@/db/home';
import { importDates, takeDatesBack } from '@/db/records/date-import';
import { deleteDateEvent, listDateEvents, saveDateEvent } from '@/db/records/dates';
import { discardDraft, finishDraft, keepDraft } from '@/db/records/note-drafts';
import { countOpening, deleteNote, getNote, listNotes, tickNoteLines, untickNote } from '@/db/records/notes';
import { restoreRows } from '@/db/removal';
import { HOME_CARDS } from '@/domain/home';
import { PLAIN_DATE } from '@/domain/records/date-event';
import { checklistOf, NOTE_KINDS } from '@/domain/records/note';

import { remove } from '../reference/basics';
import { ALL, byId } from '../user';

/** Save and Delete, for a kind of record that is kept just as its form has it. */
export const plainRecord = (kind, list, { form, save, deletion }) => [
  {
    write: save,
    choose: async (user) => ({ id: (await user.edited(list))?.id ?? user.newId(), ...(await form(user)) }),
    effect: (ref, record) => void (ref[kind][record.id] = { ...ref[kind][record.id], ...record }),
  },
  {
    undo: restoreRows,
    odds: 0.4,
    choose: (user) => user.oneOf(list),
    effect: (ref, { id }) => remove(ref, kind, id),
    ...deletion,
  },
];

/** The reference does not know the ids that an import makes. */
const typedDates = async (reader) => (await listDateEvents(reader)).filter(({ importKey }) => !importKey);
const allNotes = (reader) => listNotes(reader, ALL, null, '');

export const RECORDS = [
  ...plainRecord('dates', typedDates, {
    save: saveDateEvent,
    deletion: { write: deleteDateEvent },
    form: (user) => ({
      title: user.text(),
      date: user.pick([user.day(-5, 40), user.day(-370, -330), '2024-02-29']),
      yearly: user.chance(0.5),
      pinned: user.chance(0.2),
      warnDays: user.pick([null, 0, 1, 3, 7, 30]),
      tags: [],
    }),
  }),
  {
    write: importDates,
    undo: takeDatesBack,
    odds: 0.4,
    choose: (user) =>
      [user.text(), user.text()].map((title) => ({
        ...PLAIN_DATE,
        title,
        importKey: title,
        date: user.day(-5, 9),
      })),
    effect(ref, dates) {
      for (const date of dates) ref.dates[date.title] = date;
      return () => dates.forEach(({ title }) => delete ref.dates[title]);
    },
  },
  ...[finishDraft, keepDraft].map((write) => ({
    write,
    choose: async (user) => ({
      id: (await user.edited(allNotes))?.id ?? user.newId(),
      kind: user.pick(NOTE_KINDS),
      title: '',
      body: `- [${user.pick([' ', 'x'])}] ${user.text()}`,
      pinned: false,
      date: user.day(),
      tags: ['home'],
    }),
    args: (note) => [note, 'draft'],
    effect: ({ notes }, note) => void (notes[note.id] = { ...notes[note.id], ...note }),
  })),
  {
    write: discardDraft,
    odds: 0.3,
    async choose(user) {
      const { id } = await user.oneOf(allNotes);
      return {
        id: 'draft',
        noteId: id,
        before: { ...(await user.home.read(getNote, id)), body: `- [x] ${user.text()}` },
      };
    },
    effect: ({ notes }, { noteId, before }) => void (notes[noteId].body = before.body),
  },
  {
    write: tickNoteLines,
    choose: (user) => user.oneOf(allNotes),
    args: (note) => [{ id: note.id, lines: checklistOf(note) }, true],
    effect: ({ notes }, { id }) => void (notes[id].body = notes[id].body.replace('[ ]', '[x]')),
  },
  {
    write: untickNote,
    undo: tickNoteLines,
    choose: (user) => user.oneOf(allNotes),
    args: byId,
    effect(ref, { id }) {
      const before = ref.notes[id].body;
      const after = (ref.notes[id].body = before.replace('[x]', '[ ]'));
      return () => ref.notes[id].body === after && (ref.notes[id].body = before);
    },
  },
  {
    write: deleteNote,
    undo: restoreRows,
    odds: 0.4,
    choose: (user) => user.oneOf(allNotes),
    effect: (ref, { id }) => remove(ref, 'notes', id),
  },
  {
    write: moveCard,
    odds: 0.2,
    choose: (user) => [user.pick(HOME_CARDS), user.int(0, 5)],
    args: (chosen) => chosen,
  },
  {
    write: showCard,
    odds: 0.2,
    choose: (user) => [user.pick(HOME_CARDS), user.chance(0.3)],
    args: (chosen) => chosen,
  },
  {
    write: countOpening,
    everyTapCounts: true,
    odds: 0.3,
    choose: (user) => user.oneOf(allNotes),
    args: byId,
    effect: ({ notes }, { id }) => void (notes[id].openings = (notes[id].openings ?? 0) + 1),
  },
];
