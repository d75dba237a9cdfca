import { and, desc, eq, isNotNull, max, type SQL, sql } from 'drizzle-orm';

import type { Exchange } from '@/domain/ledger/exchange';
import type { EntryKind } from '@/domain/ledger/expense';
import {
  type CategoryChoice,
  type NoteSuggestion,
  type PastNote,
  suggestNotes,
} from '@/domain/ledger/likely-category';

import { listCategories } from '../categories';
import { matching } from '../conditions';
import type { Reader } from '../database';
import { isLive, isTagged } from './sums';
import { expenses } from '../schema/expenses';

/** Habits are judged from the entries recorded last, so that ten years cost no more than one. */
const ENTRIES_JUDGED = 5000;
const MATCHES_JUDGED = 200;
/** About a family's year. */
const ENTRIES_IN_USE = 1000;

type PastEntry = PastNote & Pick<CategoryChoice, 'usedMore'>;

/** A part that a split added was not typed in. */
const wasTyped = sql`${expenses.source} = 'manual' AND ifnull(${expenses.splitId} = ${expenses.id}, TRUE)`;

/** In the table's own order: going by the index of dates would fetch a page for each row. */
const lastRecorded = ({ db }: Reader, kind: EntryKind, condition: SQL, limit: number): Promise<PastEntry[]> =>
  db
    .select({
      note: sql<string>`coalesce(${expenses.note}, '')`,
      categoryId: expenses.categoryId,
      usedMore: sql`${isTagged} OR ${isNotNull(expenses.rate)}`.mapWith(Boolean),
    })
    .from(expenses)
    .where(
      and(
        sql`rowid > (SELECT max(rowid) FROM ${expenses}) - ${ENTRIES_JUDGED}`,
        isLive,
        eq(expenses.income, kind === 'income'),
        condition,
      ),
    )
    .orderBy(sql`rowid DESC`)
    .limit(limit);

async function listUsedCategoryIds({ db }: Reader): Promise<string[]> {
  const latest = db
    .select({ id: expenses.categoryId })
    .from(expenses)
    .where(isLive)
    .orderBy(desc(expenses.date))
    .limit(ENTRIES_IN_USE)
    .as('latest');
  return (await db.selectDistinct().from(latest)).map(({ id }) => id);
}

export async function getCategoryChoice(reader: Reader, kind: EntryKind): Promise<CategoryChoice> {
  const [categories, usedIds, [last]] = await Promise.all([
    listCategories(reader, kind),
    listUsedCategoryIds(reader),
    lastRecorded(reader, kind, wasTyped, 1),
  ]);
  return {
    kind,
    categories,
    usedIds,
    lastUsedId: last?.categoryId ?? null,
    usedMore: last?.usedMore ?? false,
  };
}

export async function listNoteSuggestions(
  reader: Reader,
  typed: string,
  kind: EntryKind = 'expense',
): Promise<NoteSuggestion[]> {
  const holdsTyped = matching(expenses.searchText, typed);
  return holdsTyped ? suggestNotes(await lastRecorded(reader, kind, holdsTyped, MATCHES_JUDGED), typed) : [];
}

/** Each foreign currency with the rate that it had last, the last used first. */
export async function listExchanges({ db }: Reader): Promise<Exchange[]> {
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  const latest = max(expenses.createdAt);
  const rows = await db
    .select({
      currency: sql<string>`${expenses.originalCurrency}`,
      rate: sql<string>`${expenses.rate}`,
      latest,
    })
    .from(expenses)
    .where(isNotNull(expenses.originalCurrency))
    .groupBy(expenses.originalCurrency)
    .orderBy(desc(latest));
  return rows.map(({ currency, rate }) => ({ currency, rate }));
}
