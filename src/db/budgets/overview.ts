import type { Budget } from '@/domain/budgets/budget';
import type { ComingBill } from '@/domain/budgets/outlook';
import { lastDayOf, monthOf } from '@/utils/days';

import { listBillsDue } from '../bills/due';
import type { Reader } from '../database';
import { listBudgets } from './budgets';
import { bills } from '../schema/bills';

/** This month's budgets. `hasBills` lets a card keep room for what is still to come before it knows the sum. */
export const getBudgetOverview = async (
  reader: Reader,
): Promise<{ budgets: Budget[]; hasBills: boolean }> => ({
  budgets: await listBudgets(reader, monthOf(reader.today)),
  hasBills: (await reader.db.$count(bills)) > 0,
});

/** This month's unconfirmed bills. An older one is left out, since its expense falls in its own month. */
export async function listBillsToCome(reader: Reader): Promise<ComingBill[]> {
  const month = monthOf(reader.today);
  return (await listBillsDue(reader, lastDayOf(month))).filter((bill) => bill.month === month);
}
