import { deleteDateEvent, listDateEvents, saveDateEvent } from '@/db/records/dates';
import { countOpening, deleteNote, listNotes, saveNote } from '@/db/records/notes';
import { restoreRows } from '@/db/removal';
import { NOTE_KINDS } from '@/domain/records/note';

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

const allNotes = (reader) => listNotes(reader, ALL, null, '');

export const RECORDS = [
  ...plainRecord('dates', listDateEvents, {
    save: saveDateEvent,
    deletion: { write: deleteDateEvent },
    form: (user) => ({
      title: user.text(),
      date: user.pick([user.day(-5, 40), user.day(-370, -330), '2024-02-29']),
      yearly: user.chance(0.5),
      pinned: user.chance(0.2),
      warnDays: user.pick([null, 0, 1, 3, 7]),
      tags: [],
    }),
  }),
  ...plainRecord('notes', allNotes, {
    save: saveNote,
    deletion: { write: deleteNote },
    form: (user) => ({
      kind: user.pick(NOTE_KINDS),
      title: '',
      body: user.text(),
      pinned: false,
      date: user.day(),
      tags: ['home'],
    }),
  }),
  {
    write: countOpening,
    everyTapCounts: true,
    odds: 0.3,
    choose: (user) => user.oneOf(allNotes),
    args: byId,
    effect: ({ notes }, { id }) => void (notes[id].openings = (notes[id].openings ?? 0) + 1),
  },
];
