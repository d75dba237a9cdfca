import { and, eq, type SQL, sql } from 'drizzle-orm';

import { type NoteSuggestion, type PastNote, suggestNotes } from '@/domain/ledger/likely-category';

import { matching } from '../conditions';
import type { Reader } from '../database';
import { isLive } from './sums';
import { expenses } from '../schema/expenses';

/** Habits are judged from the entries recorded last, so that ten years cost no more than one. */
const ENTRIES_JUDGED = 5000;
const MATCHES_JUDGED = 200;

/** In the table's own order: going by the index of dates would fetch a page for each row. */
const lastRecorded = ({ db }: Reader, condition: SQL, limit: number): Promise<PastNote[]> =>
  db
    .select({ note: sql<string>`coalesce(${expenses.note}, '')`, categoryId: expenses.categoryId })
    .from(expenses)
    .where(and(sql`rowid > (SELECT max(rowid) FROM ${expenses}) - ${ENTRIES_JUDGED}`, isLive, condition))
    .orderBy(sql`rowid DESC`)
    .limit(limit);

/** The category of the expense that was last typed in, or null before the first. */
export async function lastUsedCategory(reader: Reader): Promise<string | null> {
  const [last] = await lastRecorded(reader, eq(expenses.source, 'manual'), 1);
  return last?.categoryId ?? null;
}

export async function listNoteSuggestions(reader: Reader, typed: string): Promise<NoteSuggestion[]> {
  const holdsTyped = matching(expenses.searchText, typed);
  return holdsTyped ? suggestNotes(await lastRecorded(reader, holdsTyped, MATCHES_JUDGED), typed) : [];
}
