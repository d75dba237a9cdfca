import { GROCERIES } from '@/constants/categories';
import type { Budget } from '@/domain/budgets/budget';

import { listBudgets } from '../budgets/budgets';
import type { Reader } from '../database';
import { getMonths } from '../months';

/** What the list's estimate is set against. */
export async function getGroceryBudget(reader: Reader): Promise<Budget | null> {
  const budgets = await listBudgets(reader, (await getMonths(reader)).of(reader.today));
  return budgets.find(({ category }) => category.id === GROCERIES) ?? null;
}
