import { deleteBudget, saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview } from '@/db/budgets/overview';
import { restoreRows } from '@/db/removal';
import { listRecentTotals } from '@/db/stats/stats';
import type { BudgetOverview } from '@/domain/budgets/pace';
import type { MonthTotal } from '@/domain/stats/totals';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { categoryName } from '@/i18n/names';

export const useBudgetOverview = (): BudgetOverview | undefined => useRead(getBudgetOverview);

export const useRecentTotals = (categoryId: string): MonthTotal[] | undefined =>
  useRead(listRecentTotals, categoryId);

export const useSaveBudget = (): ActionOf<typeof saveBudget> => useWrite(saveBudget);

export const useDeleteBudget = (): ActionOf<typeof deleteBudget> =>
  useWrite(deleteBudget, {
    message: (_, category) => i18n.t('budgets.deleted', { name: categoryName(i18n.t, category) }),
    undo: restoreRows,
  });
