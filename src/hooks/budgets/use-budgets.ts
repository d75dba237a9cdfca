import { deleteBudget, saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview, listBillsToCome } from '@/db/budgets/overview';
import type { Reader } from '@/db/database';
import { restoreRows } from '@/db/removal';
import { listRecentTotals } from '@/db/stats/stats';
import type { Budget } from '@/domain/budgets/budget';
import type { ComingBill } from '@/domain/budgets/outlook';
import type { MonthTotal } from '@/domain/stats/totals';
import { useRead, useReadLater } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { categoryName } from '@/i18n/category-name';
import { i18n } from '@/i18n/i18n';

export const useBudgets = (): Budget[] | undefined => useRead(getBudgetOverview)?.budgets;

/** Undefined for a moment after the first figures show, and null in a household with no bills. */
export type BillsToCome = ComingBill[] | null | undefined;

/** For Budgets, whose rows would jump if the bills came after them. */
export const useBillsToCome = (): ComingBill[] | undefined => useRead(listBillsToCome);

const stampedBills = async (
  reader: Reader,
  stamp: string,
): Promise<{ stamp: string; bills: ComingBill[] }> => ({ stamp, bills: await listBillsToCome(reader) });

/**
 * For Home, whose first figures must not wait. Bills read before the budgets last changed are
 * withheld, or one just confirmed would count both as spent and as still to come.
 */
export function useBillsToComeLater(): BillsToCome {
  const overview = useRead(getBudgetOverview);
  const stamp = JSON.stringify(overview ?? null);
  const read = useReadLater(stampedBills, stamp);
  if (!overview?.hasBills) return null;
  return read?.stamp === stamp ? read.bills : undefined;
}

export const useRecentTotals = (categoryId: string): MonthTotal[] | undefined =>
  useRead(listRecentTotals, categoryId);

export const useSaveBudget = (): ActionOf<typeof saveBudget> => useWrite(saveBudget);

export const useDeleteBudget = (): ActionOf<typeof deleteBudget> =>
  useWrite(deleteBudget, {
    message: (_, category) => i18n.t('budgets.deleted', { name: categoryName(i18n.t, category) }),
    undo: restoreRows,
  });
