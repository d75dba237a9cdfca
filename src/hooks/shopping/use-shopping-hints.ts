import { type BoughtBefore, dismissOffer, getBoughtBefore, restoreOffer } from '@/db/shopping/bought-before';
import { getGroceryBudget } from '@/db/shopping/estimate';
import type { Budget } from '@/domain/budgets/budget';
import { useReadLater } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useGroceryBudget = (): Budget | null | undefined => useReadLater(getGroceryBudget);

export const useBoughtBefore = (): BoughtBefore | undefined => useReadLater(getBoughtBefore);

export const useDismissOffer = (): ActionOf<typeof dismissOffer> =>
  useWrite(dismissOffer, {
    message: ({ name }) => i18n.t('shopping.again.dismissed', { name }),
    undo: restoreOffer,
  });
