import { and, eq, inArray } from 'drizzle-orm';

import { type AnyBudget, categoryIdOf } from '@/domain/budgets/budget';
import type { BudgetRule } from '@/domain/budgets/history';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { dayWithin } from '@/domain/months';
import { sumOf } from '@/utils/collections';
import { type Day, FIRST_DAY, type Month } from '@/utils/days';

import type { Writer } from '../database';
import { type BudgetChange, replaceRule, undoBudgetChange } from './rules';
import { type BudgetHistories, readHistories, readStandings } from './standing';
import { budgets } from '../schema/budgets';

export interface MergedBudget extends BudgetChange {
  categoryId: string;
  /** The rules that were added for earlier months. */
  pastIds: number[];
}

/** The one rule that allows, from a day on, what these budgets allowed together. */
function jointRule(joined: readonly AnyBudget[], since: Day): Omit<BudgetRule, 'until'> {
  const together = (figure: 'monthlyLimit' | 'carried'): Money => {
    const sum = sumOf(joined, (budget) => budget[figure]);
    return Math.max(-LIMITS.amount, Math.min(LIMITS.amount, sum));
  };
  return {
    since,
    monthlyLimit: together('monthlyLimit'),
    carriedSince: joined.some((budget) => budget.carryOver) ? since : null,
    opening: together('carried'),
  };
}

/** Adds a joint rule for each earlier month in which one of the budgets changed. Being newer, these win. */
async function mergePast(writer: Writer, both: BudgetHistories, heirId: string): Promise<number[]> {
  const { db, today } = writer;
  const { months, histories } = both;
  const startOf = (month: Month): Day => dayWithin({ from: FIRST_DAY, to: today }, months.span(month).from);
  const edges = histories.flatMap(({ terms }) => terms.flatMap(({ first, end }) => [first, end]));
  const changes = [...new Set(edges)].filter((month) => month < months.of(today)).sort();

  const added: { id: number }[] = [];
  for (const [index, month] of changes.entries()) {
    const joined = await readStandings(writer, both, month);
    if (joined.length === 0) continue;
    const next = changes[index + 1];
    const rule = {
      ...jointRule(joined, startOf(month)),
      categoryId: heirId,
      until: next ? startOf(next) : today,
    };
    added.push(...(await db.insert(budgets).values(rule).returning()));
  }
  return added.map(({ id }) => id);
}

/**
 * Before a category's entries go to its heir: adds its budget to the heir's, in every month, if asked to.
 * It also settles what the heir has carried so far, which those old entries would otherwise use up.
 */
export async function mergeBudget(
  writer: Writer,
  categoryId: string,
  heirId: string,
  moves: boolean,
): Promise<MergedBudget | null> {
  const { months, histories } = await readHistories(writer);
  const ids = moves ? [categoryId, heirId] : [heirId];
  const both = {
    months,
    histories: histories.filter(({ category }) => category && ids.includes(category.id)),
  };
  const joined = await readStandings(writer, both, months.of(writer.today));
  const hasOwn = joined.some((budget) => categoryIdOf(budget) === categoryId);
  if (!hasOwn && !joined.some((budget) => budget.carryOver)) return null;

  const pastIds = hasOwn ? await mergePast(writer, both, heirId) : [];
  const change = await replaceRule(writer, heirId, jointRule(joined, writer.today));
  return { ...change, categoryId: heirId, pastIds };
}

export async function undoMergeBudget(writer: Writer, merged: MergedBudget): Promise<void> {
  await undoBudgetChange(writer, merged);
  await writer.db
    .delete(budgets)
    .where(and(eq(budgets.categoryId, merged.categoryId), inArray(budgets.id, merged.pastIds)));
}
