import { type BoughtBefore, dismissOffer, getBoughtBefore, restoreOffer } from '@/db/shopping/bought-before';
import { getListEstimate, type BudgetedEstimate } from '@/db/shopping/estimate';
import { useReadLater } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useListEstimate = (): BudgetedEstimate | null | undefined => useReadLater(getListEstimate);

export const useBoughtBefore = (): BoughtBefore | undefined => useReadLater(getBoughtBefore);

export const useDismissOffer = (): ActionOf<typeof dismissOffer> =>
  useWrite(dismissOffer, {
    message: ({ name }) => i18n.t('shopping.again.dismissed', { name }),
    undo: restoreOffer,
  });
