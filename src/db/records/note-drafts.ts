import { between, eq } from 'drizzle-orm';

import { type Note, titleOf } from '@/domain/records/note';
import { withinLimits } from '@/domain/records/note-limits';
import { shortened } from '@/utils/text';

import type { Writer } from '../database';
import { getNote, type NoteRow, saveNote } from './notes';
import { notes } from '../schema/notes';

// An editor stores its text when the app is left, since the system may then end it unannounced.
// That is a draft until the user saves or discards it.

export interface Draft {
  id: string;
  noteId: string;
  /** The note before the editor stored anything. Null if it is new. */
  before: NoteRow | null;
}

const SEQUEL_TITLE_LENGTH = 60;

/** The notes that hold a draft's overflow have its id, a colon and a number. */
async function dropSequels({ db }: Writer, draftId: string): Promise<void> {
  await db.delete(notes).where(between(notes.id, `${draftId}:`, `${draftId};`));
}

/** Stores all that was typed, however long. */
export async function keepDraft(writer: Writer, typed: Note, draftId: string): Promise<Draft> {
  const before = await getNote(writer, typed.id);
  const [note, ...sequels] = withinLimits(typed);
  await finishDraft(writer, note, draftId);
  for (const [index, body] of sequels.entries()) {
    const title = `${shortened(titleOf(note), SEQUEL_TITLE_LENGTH)} (${index + 2})`;
    await saveNote(writer, { ...note, id: `${draftId}:${index}`, title, body, photos: [] });
  }
  return { id: draftId, noteId: typed.id, before };
}

export async function finishDraft(writer: Writer, note: Note, draftId: string): Promise<void> {
  await dropSequels(writer, draftId);
  await saveNote(writer, note);
}

export async function discardDraft(writer: Writer, { id, noteId, before }: Draft): Promise<void> {
  await dropSequels(writer, id);
  const change = before
    ? writer.db.update(notes).set({ ...before, openCount: undefined })
    : writer.db.delete(notes);
  await change.where(eq(notes.id, noteId));
}
