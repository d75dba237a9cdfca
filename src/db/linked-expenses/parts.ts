import { and, eq, inArray, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Money } from '@/domain/money';

import { among } from '../conditions';
import type { Reader } from '../database';
import { incomeTotal, isLive, netTotal } from '../ledger/sums';
import { expenses } from '../schema/expenses';

export type Part = typeof expenses.$inferSelect;

/** Those of these expenses that a record made, with all that was split from them, trashed or not. */
export function listParts({ db }: Reader, ids: readonly string[]): Promise<Part[]> {
  const named = among(expenses.id, ids);
  const splits = db.select({ id: expenses.splitId }).from(expenses).where(named);
  return db
    .select()
    .from(expenses)
    .where(
      and(or(named, inArray(expenses.splitId, splits)), notInArray(expenses.source, ['manual', 'import'])),
    )
    .orderBy(expenses.createdAt, expenses.id);
}

export const liveAmong = (parts: readonly Part[]): Part[] =>
  parts.filter(({ deletedOn }) => deletedOn === null);

/** For a query on records: what the ledger holds for each, in all its parts. Null if nothing. */
export function ledgerTotalOf(link: SQLiteColumn): SQL<Money | null> {
  const isLinked = eq(expenses.id, link);
  const itsSplit = sql`(SELECT ${expenses.splitId} FROM ${expenses} WHERE ${isLinked})`;
  return sql`(SELECT iif(count(*), ${netTotal} + ${incomeTotal}, NULL) FROM ${expenses}
    WHERE ${and(isLive, or(isLinked, eq(expenses.splitId, itsSplit)))})`;
}
