import { and, inArray, notInArray, or } from 'drizzle-orm';

import { among } from '../conditions';
import type { Reader } from '../database';
import { expenses } from '../schema/expenses';

export type Part = typeof expenses.$inferSelect;

/** Those of these expenses that a record made, with all that was split from them, trashed or not. */
export function listParts({ db }: Reader, ids: readonly string[]): Promise<Part[]> {
  const named = among(expenses.id, ids);
  const splits = db.select({ id: expenses.splitId }).from(expenses).where(named);
  return db
    .select()
    .from(expenses)
    .where(and(or(named, inArray(expenses.splitId, splits)), notInArray(expenses.source, ['manual', 'import'])))
    .orderBy(expenses.createdAt, expenses.id);
}

export const liveAmong = (parts: readonly Part[]): Part[] => parts.filter(({ deletedOn }) => deletedOn === null);
