import { GROCERIES } from '@/constants/categories';
import type { Budget } from '@/domain/budgets/budget';
import { type Estimate, estimateOf } from '@/domain/shopping/estimate';

import { listBudgets } from '../budgets/budgets';
import type { Reader } from '../database';
import { listLines } from './list';
import { getMonths } from '../months';

export interface BudgetedEstimate extends Estimate {
  budget: Budget | null;
}

/** The list against the grocery budget. Ticked lines count, since the ledger does not have them yet. */
export async function getListEstimate(reader: Reader): Promise<BudgetedEstimate | null> {
  const estimate = estimateOf(await listLines(reader));
  if (!estimate) return null;
  const budgets = await listBudgets(reader, (await getMonths(reader)).of(reader.today));
  return { ...estimate, budget: budgets.find(({ category }) => category.id === GROCERIES) ?? null };
}
