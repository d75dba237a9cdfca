import { type AnyBudget, crossedBudget } from '@/domain/budgets/budget';
import { termIn } from '@/domain/budgets/history';

import type { Write, Writer } from '../database';
import { readHistories, readSpending, readStandings } from './standing';

/** Runs a write, and tells which budget it took past a threshold by adding to this month's spending. */
export async function watchingBudgets<Args extends unknown[], Result>(
  writer: Writer,
  write: Write<Args, Result>,
  ...args: Args
): Promise<{ result: Result; crossed: AnyBudget | null }> {
  const { months, histories } = await readHistories(writer);
  const month = months.of(writer.today);
  const inForce = histories.filter(({ terms }) => termIn(terms, month));
  if (inForce.length === 0) return { result: await write(writer, ...args), crossed: null };

  // The first is mostly remembered, from a screen or from the write before.
  const spentBefore = await readSpending(writer, months, month);
  const result = await write(writer, ...args);
  const spentAfter = await readSpending(writer, months, month);

  // Carry-over sums years of entries, so it is read once, and only for the budgets that the write touched.
  const touched = inForce.filter(({ category }) => spentAfter(category) > spentBefore(category));
  const after = await readStandings(writer, { months, histories: touched }, month);
  const before = after.map((budget) => ({ ...budget, spent: spentBefore(budget.category) }));
  return { result, crossed: crossedBudget(before, after) };
}
