import { type AnyBudget, crossedBudget } from '@/domain/budgets/budget';

import type { Write, Writer } from '../database';
import { readHistories, readStandings } from './standing';

/** Runs a write, and tells which of this month's budgets it took past a threshold. */
export async function watchingBudgets<Args extends unknown[], Result>(
  writer: Writer,
  write: Write<Args, Result>,
  ...args: Args
): Promise<{ result: Result; crossed: AnyBudget | null }> {
  const all = await readHistories(writer);
  const month = all.months.of(writer.today);
  const before = await readStandings(writer, all, month);
  const result = await write(writer, ...args);
  return { result, crossed: crossedBudget(before, await readStandings(writer, all, month)) };
}
