import { listBudgets, saveBudget } from '@/db/budgets/budgets';
import type { Writer } from '@/db/database';
import { getMonths } from '@/db/months';

import { daysAgo } from './history';

const LIMITS = {
  groceries: 560_00,
  eating_out: 180_00,
  transport: 220_00,
  utilities: 320_00,
  leisure: 150_00,
};
const STEP = 5_00;

export async function addSampleBudgets(writer: Writer): Promise<void> {
  for (const [categoryId, limit] of Object.entries(LIMITS))
    await saveBudget(daysAgo(writer, 100), categoryId, limit, categoryId === 'leisure');

  // One limit stands just above what is spent, so that a warning shows on any day of the month.
  const budgets = await listBudgets(writer, (await getMonths(writer)).of(writer.today));
  const spent = budgets.find(({ category }) => category.id === 'eating_out')?.spent ?? 0;
  if (spent > 0) await saveBudget(writer, 'eating_out', Math.ceil((spent * 1.08) / STEP) * STEP);
}
