import { and, desc, eq, gte, isNull, sql } from 'drizzle-orm';

import type { Entry } from '@/domain/ledger/expense';
import type { Craving } from '@/domain/savings/craving';

import { among } from '../conditions';
import type { Page, Reader } from '../database';
import { entriesWhere } from '../ledger/entries';
import { listParts } from '../linked-expenses/parts';
import { expenses } from '../schema/expenses';
import { cravings } from '../schema/savings';

/** The undecided first, then the history. Thoughts do not reorder them, so no row moves under a finger. */
export const listCravings = ({ db }: Reader, page: Page): Promise<Craving[]> =>
  db
    .select()
    .from(cravings)
    .orderBy(sql`${cravings.decidedOn} DESC NULLS FIRST`, desc(cravings.createdAt))
    .limit(page.limit)
    .offset(page.offset);

/** The undecided cravings that have reached their threshold, the most thought about first. */
export const listCravingsPastThreshold = ({ db }: Reader): Promise<Craving[]> =>
  db
    .select()
    .from(cravings)
    .where(and(isNull(cravings.decidedOn), gte(cravings.thoughtCount, cravings.threshold)))
    .orderBy(desc(cravings.thoughtCount), cravings.createdAt);

export const findCraving = async ({ db }: Reader, id: string): Promise<Craving | null> =>
  (await db.select().from(cravings).where(eq(cravings.id, id)).get()) ?? null;

/** A craving with what the ledger holds for it: its expense, or the parts of that. */
export async function findCravingWithEntries(
  reader: Reader,
  id: string,
): Promise<(Craving & { entries: Entry[] }) | null> {
  const craving = await findCraving(reader, id);
  if (!craving?.expenseId) return craving && { ...craving, entries: [] };
  const ids = (await listParts(reader, [craving.expenseId])).map((part) => part.id);
  return {
    ...craving,
    entries: await entriesWhere(reader, { limit: ids.length, offset: 0 }, among(expenses.id, ids)),
  };
}
