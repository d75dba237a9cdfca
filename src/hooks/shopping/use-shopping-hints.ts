import { useTranslation } from 'react-i18next';

import { dismissOffer, listOffers, restoreOffer } from '@/db/shopping/buy-again';
import { getOutlook, type Outlook } from '@/db/shopping/outlook';
import type { Offer } from '@/domain/shopping/buy-again';
import { useReadLater } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';

export const useOutlook = (): Outlook | null | undefined => useReadLater(getOutlook);

export const useOffers = (): Offer[] | undefined => useReadLater(listOffers);

export function useDismissOffer(): ActionOf<typeof dismissOffer> {
  const { t } = useTranslation();
  return useWrite(dismissOffer, {
    message: ({ name }) => t('shopping.again.dismissed', { name }),
    undo: restoreOffer,
  });
}
