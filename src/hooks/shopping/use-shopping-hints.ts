import { dismissOffer, listOffers, restoreOffer } from '@/db/shopping/buy-again';
import { getListEstimate, type BudgetedEstimate } from '@/db/shopping/estimate';
import type { Offer } from '@/domain/shopping/buy-again';
import { useReadLater } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useListEstimate = (): BudgetedEstimate | null | undefined => useReadLater(getListEstimate);

export const useOffers = (): Offer[] | undefined => useReadLater(listOffers);

export const useDismissOffer = (): ActionOf<typeof dismissOffer> =>
  useWrite(dismissOffer, {
    message: ({ name }) => i18n.t('shopping.again.dismissed', { name }),
    undo: restoreOffer,
  });
