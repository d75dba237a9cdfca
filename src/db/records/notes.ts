import { and, count, desc, eq, sql } from 'drizzle-orm';

import { type Note, type NoteKind, type NoteSummary, previewOf } from '@/domain/records/note';
import { searchTextOf } from '@/utils/text';

import type { Reader, Writer } from '../database';
import { matching } from '../matching';
import type { Page } from '../page';
import { type Removed, removeRows } from '../removal';
import { notes } from '../schema/notes';

const SUMMARY = {
  id: notes.id,
  kind: notes.kind,
  title: notes.title,
  pinned: notes.pinned,
  date: notes.date,
  tags: notes.tags,
  preview: notes.preview,
};

export const noteSearchText = ({ title, tags, body }: Pick<Note, 'title' | 'tags' | 'body'>): string =>
  searchTextOf(title, ...tags, body);

/** Pinned first, then the latest. */
export const listNotes = (
  { db }: Reader,
  page: Page,
  kind: NoteKind | null,
  typed: string,
): Promise<NoteSummary[]> =>
  db
    .select(SUMMARY)
    .from(notes)
    .where(and(kind === null ? undefined : eq(notes.kind, kind), matching(notes.searchText, typed)))
    .orderBy(desc(notes.pinned), desc(notes.date), desc(notes.updatedAt))
    .limit(page.limit)
    .offset(page.offset);

export async function countNotes({ db }: Reader): Promise<Partial<Record<NoteKind, number>>> {
  const rows = await db.select({ kind: notes.kind, total: count() }).from(notes).groupBy(notes.kind);
  return Object.fromEntries(rows.map(({ kind, total }) => [kind, total]));
}

export async function getNote({ db }: Reader, id: string): Promise<Note | null> {
  return (
    (await db
      .select({ ...SUMMARY, body: notes.body })
      .from(notes)
      .where(eq(notes.id, id))
      .get()) ?? null
  );
}

export async function saveNote({ db, now }: Writer, note: Note): Promise<void> {
  const row = { ...note, preview: previewOf(note.body), searchText: noteSearchText(note), updatedAt: now };
  await db.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row });
}

export async function countOpening({ db }: Writer, id: string): Promise<void> {
  await db
    .update(notes)
    .set({ openCount: sql`${notes.openCount} + 1` })
    .where(eq(notes.id, id));
}

export const deleteNote = (writer: Writer, { id }: Pick<Note, 'id' | 'title'>): Promise<Removed> =>
  removeRows(writer, [notes, eq(notes.id, id)]);
