import { type Budget, crossedBudget } from '@/domain/budgets/budget';
import { monthOf } from '@/utils/days';

import type { Write, Writer } from '../database';
import { listBudgets } from './budgets';

/** Runs a write, and tells which of this month's budgets it took past a threshold. */
export async function watchingBudgets<Args extends unknown[], Result>(
  writer: Writer,
  write: Write<Args, Result>,
  ...args: Args
): Promise<{ result: Result; crossed: Budget | null }> {
  const month = monthOf(writer.today);
  const before = await listBudgets(writer, month);
  const result = await write(writer, ...args);
  const after = before.length > 0 ? await listBudgets(writer, month) : [];
  return { result, crossed: crossedBudget(before, after) };
}
