import { and, desc, eq, sql } from 'drizzle-orm';

import { type NoteSuggestion, suggestNotes } from '@/domain/ledger/likely-category';

import type { Reader } from '../database';
import { matching } from '../matching';
import { newestFirst } from './entries';
import { isLive } from './sums';
import { expenses } from '../schema/expenses';

/** Habits are judged from this many entries, so that ten years cost no more than one. */
const ENTRIES_JUDGED = 200;

/** The category of the expense that was last typed in, or null before the first. */
export async function lastUsedCategory({ db }: Reader): Promise<string | null> {
  const { categoryId, source, createdAt } = expenses;
  const latest = db
    .select({ categoryId, source, createdAt })
    .from(expenses)
    .where(isLive)
    .orderBy(...newestFirst)
    .limit(ENTRIES_JUDGED)
    .as('latest');
  const [last] = await db
    .select()
    .from(latest)
    .where(eq(latest.source, 'manual'))
    .orderBy(desc(latest.createdAt))
    .limit(1);
  return last?.categoryId ?? null;
}

export async function listNoteSuggestions({ db }: Reader, typed: string): Promise<NoteSuggestion[]> {
  const holdsTyped = matching(expenses.searchText, typed);
  if (!holdsTyped) return [];
  const past = await db
    .select({ note: sql<string>`coalesce(${expenses.note}, '')`, categoryId: expenses.categoryId })
    .from(expenses)
    .where(and(isLive, holdsTyped))
    .orderBy(...newestFirst)
    .limit(ENTRIES_JUDGED);
  return suggestNotes(past, typed);
}
