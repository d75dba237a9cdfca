import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { BudgetRule } from '@/domain/budgets/history';

import type { Reader, Writer } from '../database';
import { budgets } from '../schema/budgets';

/** What Undo needs of a change to a budget. */
export interface BudgetChange {
  categoryId: string | null;
  endedId?: number;
  begunId?: number;
}

const inForce = (categoryId: string | null): SQL =>
  sql`${isNull(budgets.until)} AND ${budgets.categoryId} IS ${categoryId}`;

export const getRule = ({ db }: Reader, categoryId: string | null): Promise<BudgetRule | undefined> =>
  db.select().from(budgets).where(inForce(categoryId)).get();

/** Ends a budget's rule today, and begins the next unless that is null. Earlier months keep the old one. */
export async function replaceRule(
  { db, today }: Writer,
  categoryId: string | null,
  next: Pick<BudgetRule, 'monthlyLimit' | 'carriedSince' | 'opening'> | null,
): Promise<BudgetChange> {
  const { id } = budgets;
  const [ended] = await db.update(budgets).set({ until: today }).where(inForce(categoryId)).returning({ id });
  const [begun] = next
    ? await db
        .insert(budgets)
        .values({ ...next, categoryId, since: today })
        .returning({ id })
    : [];
  return { categoryId, endedId: ended?.id, begunId: begun?.id };
}

/** It yields to a rule that was saved since. */
export async function undoBudgetChange(
  writer: Writer,
  { categoryId, endedId, begunId }: BudgetChange,
): Promise<void> {
  const { db } = writer;
  if (begunId) await db.delete(budgets).where(and(eq(budgets.id, begunId), inForce(categoryId)));
  if (!endedId || (await getRule(writer, categoryId))) return;
  await db
    .update(budgets)
    .set({ until: null })
    .where(sql`${budgets.id} = ${endedId} AND ${budgets.categoryId} IS ${categoryId}`);
}
