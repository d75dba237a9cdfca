import { receiveBought, undoDelivery } from '@/db/paste/delivery';
import { addTypedLine, pasteToList, pasteToStock, readAgainstStock } from '@/db/paste/paste';
import { undoStocktake } from '@/db/stock/stocktake';
import type { PastedLine } from '@/domain/paste/pasted-line';
import type { ListText } from '@/domain/paste/read-list';
import { useListWrite } from '@/hooks/shopping/use-shopping';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export function useListText(text: string): ListText {
  const { language, marks } = useFormat();
  return { text, language, marks };
}

/** Null for a text past the limit. */
export const useReading = (typed: ListText): PastedLine[] | null | undefined =>
  useRead(readAgainstStock, typed);

export const useAddTypedLine = (): ActionOf<typeof addTypedLine> => useListWrite(addTypedLine);

export const usePasteToList = (): ActionOf<typeof pasteToList> => useListWrite(pasteToList);

export const usePasteToStock = (): ActionOf<typeof pasteToStock> =>
  useWrite(pasteToStock, {
    message: ({ raised, lowered }) => {
      const count = raised.length + lowered.length;
      return count > 0 ? i18n.t('paste.stocked', { count }) : null;
    },
    undo: undoStocktake,
  });

export const useReceiveBought = (): ActionOf<typeof receiveBought> =>
  useWrite(receiveBought, {
    message: (delivery) => i18n.t('paste.stocked', { count: delivery.purchaseIds.length }),
    undo: undoDelivery,
  });
