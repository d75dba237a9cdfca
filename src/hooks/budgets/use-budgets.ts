import { deleteBudget, resetCarryOver, saveBudget } from '@/db/budgets/budgets';
import { getBudgetOverview } from '@/db/budgets/overview';
import { undoBudgetChange } from '@/db/budgets/rules';
import { listRecentTotals } from '@/db/stats/stats';
import type { BudgetOverview } from '@/domain/budgets/pace';
import type { MonthTotal } from '@/domain/stats/totals';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { budgetName } from '@/i18n/ledger-text';
import type { Month } from '@/utils/days';

/** Of an earlier month, or with null of the present one. */
export const useBudgetOverview = (earlier: Month | null): BudgetOverview | undefined =>
  useRead(getBudgetOverview, earlier);

export const useRecentTotals = (categoryId: string | null): MonthTotal[] | undefined =>
  useRead(listRecentTotals, categoryId);

export const useSaveBudget = (): ActionOf<typeof saveBudget> => useWrite(saveBudget);

export const useResetCarryOver = (): ActionOf<typeof resetCarryOver> =>
  useWrite(resetCarryOver, { message: () => i18n.t('budgets.carry.wasReset'), undo: undoBudgetChange });

export const useDeleteBudget = (): ActionOf<typeof deleteBudget> =>
  useWrite(deleteBudget, {
    message: (_, category) =>
      i18n.t(category ? 'budgets.deleted' : 'actions.deleted', { name: budgetName(i18n.t, category) }),
    undo: undoBudgetChange,
  });
