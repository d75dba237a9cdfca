import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import { type NoteLine, tickedLinesOf, withTicks } from '@/domain/records/checklist';
import {
  type Note,
  type NoteKind,
  type NoteSummary,
  previewOf,
  type SavedNote,
  titleOf,
} from '@/domain/records/note';
import { withTitleFitted } from '@/domain/records/note-limits';
import { found, RuleError } from '@/domain/rule-error';
import { lengthOf } from '@/utils/text';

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
  photos: notes.photos,
  preview: notes.preview,
  list: sql<
    string | null
  >`iif(${notes.kind} = 'wishlist' OR instr(${notes.body}, ']') OR instr(${notes.body}, ${'］'}), ${notes.body}, NULL)`,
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

export type NoteRow = typeof notes.$inferSelect;

export async function getNote({ db }: Reader, id: string): Promise<(SavedNote & NoteRow) | null> {
  return (await db.select().from(notes).where(eq(notes.id, id)).get()) ?? null;
}

/** A body and the columns that follow from it. The refusal names no field, whose end would be far out of view. */
function textColumnsOf(note: Note): Pick<NoteRow, 'body' | 'preview' | 'searchText'> {
  const excess = lengthOf(note.body) - LIMITS.noteBody;
  if (excess > 0) throw new RuleError('notes.tooLong', { values: { limit: LIMITS.noteBody, excess } });
  return { body: note.body, preview: previewOf(note.body), searchText: searchTextFor(notes, note) };
}

/**
 * A note with a blank title takes its first words. A moment has the date that it is given, and keeps it on
 * becoming another kind. Any other note is dated by when its words last changed.
 */
export async function saveNote(writer: Writer, typed: Note): Promise<void> {
  const { db, now, today } = writer;
  const written = withTitleFitted(typed);
  const note = { ...written, title: titleOf(written) };
  if (note.title === '') throw new RuleError('notes.blank', { field: 'title' });

  const before = await getNote(writer, note.id);
  const unchanged = before?.title === note.title && before.body === note.body ? before : null;
  const happenedOn = note.kind === 'moment' ? note.date : (before?.happenedOn ?? null);
  const isOrWasMoment = [note.kind, before?.kind].includes('moment');
  const row = {
    ...note,
    ...textColumnsOf(note),
    titled: written.title !== '',
    happenedOn,
    date: (isOrWasMoment ? happenedOn : unchanged?.date) ?? today,
    updatedAt: unchanged?.updatedAt ?? now,
  };
  await db.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row });
}

interface ChosenLines {
  id: string;
  lines: NoteLine[];
}

/** A tick changes neither the note's date nor its place in the list. */
export async function tickNoteLines(
  writer: Writer,
  { id, lines }: ChosenLines,
  ticked = true,
): Promise<void> {
  const note = found(await getNote(writer, id));
  const body = withTicks(note.body, lines, ticked);
  await writer.db
    .update(notes)
    .set(textColumnsOf({ ...note, body }))
    .where(eq(notes.id, id));
}

/** Gives the lines that were ticked, or null if none was. */
export async function untickNote(writer: Writer, id: string): Promise<ChosenLines | null> {
  const lines = tickedLinesOf(found(await getNote(writer, id)).body);
  await tickNoteLines(writer, { id, lines }, false);
  return lines.length > 0 ? { id, lines } : null;
}

export async function countOpening({ db }: Writer, id: string): Promise<void> {
  await db
    .update(notes)
    .set({ openCount: sql`${notes.openCount} + 1` })
    .where(eq(notes.id, id));
}

export const deleteNote = (writer: Writer, { id }: Pick<Note, 'id' | 'title'>): Promise<Removed | null> =>
  removeRows(writer, [notes, eq(notes.id, id)]);
