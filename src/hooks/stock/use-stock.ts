import { restoreSnapshot } from '@/db/snapshot';
import { getStockCounts, type StockCounts } from '@/db/stock/alerts';
import { deleteItem, restoreItem } from '@/db/stock/delete-item';
import { amendChange, listHistory } from '@/db/stock/history';
import { getListedItem } from '@/db/stock/listing';
import { countUse, setFavourite, uncountUse } from '@/db/stock/marks';
import { getPriceHistory } from '@/db/stock/prices';
import { addAllLow } from '@/db/stock/restock';
import { mergeItem, saveItem } from '@/db/stock/save-item';
import { getWaste } from '@/db/stock/waste';
import { type ExpiryState, expiryState, type ListedItem, type StockChange } from '@/domain/stock/item';
import type { PriceHistory } from '@/domain/stock/prices';
import type { Waste } from '@/domain/stock/waste';
import { useListWrite } from '@/hooks/shopping/use-shopping';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';
import { useSettings, useToday } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import type { Day, Month } from '@/utils/days';

export const useStockCounts = (): StockCounts | undefined => useRead(getStockCounts);

export const useItem = (id: string): ListedItem | null | undefined => useRead(getListedItem, id);

export const useItemHistory = (id: string): Paged<StockChange> => usePagedRead(listHistory, id);

export const usePriceHistory = (id: string): PriceHistory | undefined => useRead(getPriceHistory, id);

export const useWaste = (month: Month): Waste | undefined => useRead(getWaste, month);

export const useSaveItem = (): ActionOf<typeof saveItem> => useWrite(saveItem);

export const useMergeItem = (): ActionOf<typeof mergeItem> =>
  useWrite(mergeItem, {
    message: (...[, { name }]) => i18n.t('stock.merge.done', { name }),
    undo: restoreSnapshot,
    untilNextWrite: true,
  });

export const useSetFavourite = (): ActionOf<typeof setFavourite> => useWrite(setFavourite);

export const useAmendChange = (): ActionOf<typeof amendChange> => useWrite(amendChange);

export const useAddAllLow = (): ActionOf<typeof addAllLow> => useListWrite(addAllLow);

export const useCountUse = (): ActionOf<typeof countUse> =>
  useWrite(countUse, {
    message: ({ usageCount }) => i18n.t('stock.use.counted', { count: usageCount }),
    undo: uncountUse,
  });

export const useDeleteItem = (): ActionOf<typeof deleteItem> =>
  useWrite(deleteItem, {
    message: (deleted) => i18n.t('actions.deleted', { name: deleted.item.name }),
    undo: restoreItem,
  });

export function useExpiryState(): (expiryDate: Day | null) => ExpiryState {
  const today = useToday();
  const { expiryWindow } = useSettings();
  return (expiryDate) => expiryState(expiryDate, today, expiryWindow);
}
