import type { BudgetOverview } from '@/domain/budgets/pace';
import { lastDayOf, monthOf } from '@/utils/days';

import { listBillsDue } from '../bills/due';
import type { Reader } from '../database';
import { listBudgets } from './budgets';

export async function getBudgetOverview(reader: Reader): Promise<BudgetOverview> {
  const month = monthOf(reader.today);
  const [budgets, due] = await Promise.all([
    listBudgets(reader, month),
    listBillsDue(reader, lastDayOf(month)),
  ]);
  return { budgets, bills: due.filter((bill) => bill.month === month) };
}
