import { useTranslation } from 'react-i18next';

import {
  addTypedLine,
  pasteToList,
  pasteToStock,
  readAgainstStock,
  receiveBought,
  undoDelivery,
} from '@/db/paste/paste';
import { undoStocktake } from '@/db/stock/stocktake';
import type { ListText, ReadLine } from '@/domain/paste/read-list';
import { useListWrite } from '@/hooks/shopping/use-shopping';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';

export function useListText(text: string): ListText {
  const { language, marks } = useFormat();
  return { text, language, marks };
}

/** Null for a text past the limit. */
export const useReading = (typed: ListText): ReadLine[] | null | undefined =>
  useRead(readAgainstStock, typed);

export const useAddTypedLine = (): ActionOf<typeof addTypedLine> => useListWrite(addTypedLine);

export const usePasteToList = (): ActionOf<typeof pasteToList> => useListWrite(pasteToList);

export function usePasteToStock(): ActionOf<typeof pasteToStock> {
  const { t } = useTranslation();
  return useWrite(pasteToStock, {
    message: ({ raised, lowered }) => {
      const count = raised.length + lowered.length;
      return count > 0 ? t('paste.stocked', { count }) : null;
    },
    undo: undoStocktake,
  });
}

export function useReceiveBought(): ActionOf<typeof receiveBought> {
  const { t } = useTranslation();
  return useWrite(receiveBought, {
    message: (delivery) => delivery && t('paste.stocked', { count: delivery.purchaseIds.length }),
    undo: undoDelivery,
  });
}
