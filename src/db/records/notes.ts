import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';

import { type Note, type NoteKind, type NoteSummary, previewOf, titleOf } from '@/domain/records/note';
import { RuleError } from '@/domain/rule-error';

import { matching } from '../conditions';
import type { Page, Reader, Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { notes } from '../schema/notes';
import { searchTextFor } from '../schema/traits';

const FEWEST_ON_HOME = 3;
const MOST_ON_HOME = 8;

const SUMMARY = {
  id: notes.id,
  kind: notes.kind,
  title: notes.title,
  pinned: notes.pinned,
  date: notes.date,
  tags: notes.tags,
  preview: notes.preview,
};

const ofKind = (kind: NoteKind | null): SQL | undefined => (kind ? eq(notes.kind, kind) : undefined);

/** Pinned first, then the last written. Moments on their own go by when they happened. */
export const listNotes = (
  { db }: Reader,
  page: Page,
  kind: NoteKind | null,
  typed: string,
): Promise<NoteSummary[]> =>
  db
    .select(SUMMARY)
    .from(notes)
    .where(and(ofKind(kind), matching(notes.searchText, typed)))
    .orderBy(desc(notes.pinned), ...(kind ? [desc(notes.date)] : []), desc(notes.updatedAt))
    .limit(page.limit)
    .offset(page.offset);

/** The pinned ones, then the most opened to make three. */
export async function listHomeNotes({ db }: Reader): Promise<NoteSummary[]> {
  const first = await db
    .select(SUMMARY)
    .from(notes)
    .orderBy(desc(notes.pinned), desc(notes.openCount), desc(notes.updatedAt))
    .limit(MOST_ON_HOME);
  return first.filter(({ pinned }, index) => pinned || index < FEWEST_ON_HOME);
}

export const countNotes = async ({ db }: Reader, kind: NoteKind | null): Promise<number> =>
  db.$count(notes, ofKind(kind));

/** The latest moment that happened on this day of an earlier year. */
export async function findMomentOnThisDay({ db, today }: Reader): Promise<NoteSummary | null> {
  const [moment] = await db
    .select(SUMMARY)
    .from(notes)
    .where(and(ofKind('moment'), lt(notes.date, today), sql`substr(${notes.date}, 6) = substr(${today}, 6)`))
    .orderBy(desc(notes.date))
    .limit(1);
  return moment ?? null;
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

/** A note with a blank title takes its first words. Only a moment keeps the date that it is given. */
export async function saveNote({ db, now, today }: Writer, written: Note): Promise<void> {
  const note = {
    ...written,
    title: titleOf(written),
    date: written.kind === 'moment' ? written.date : today,
  };
  if (note.title === '') throw new RuleError('notes.blank', { field: 'title' });
  const row = {
    ...note,
    preview: previewOf(note.body),
    searchText: searchTextFor(notes, note),
    updatedAt: now,
  };
  await db.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row });
}

export async function countOpening({ db }: Writer, id: string): Promise<void> {
  await db
    .update(notes)
    .set({ openCount: sql`${notes.openCount} + 1` })
    .where(eq(notes.id, id));
}

export const deleteNote = (writer: Writer, { id }: Pick<Note, 'id' | 'title'>): Promise<Removed | null> =>
  removeRows(writer, [notes, eq(notes.id, id)]);
