import type { Write } from '@/db/database';
import { addMissingLines } from '@/db/shopping/add-lines';
import { restoreSnapshot } from '@/db/snapshot';
import {
  type EmptiedPack,
  finishItem,
  setItemQuantity,
  stepItem,
  type TakenGoods,
  throwOut,
  throwOutPack,
  undoTaking,
} from '@/db/stock/quantities';
import type { ListedItem } from '@/domain/stock/item';
import { clearingAmount } from '@/domain/stock/restock';
import { useListWrite } from '@/hooks/shopping/use-shopping';
import { useFormat } from '@/hooks/use-settings';
import { type Action, type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

const EMPTIED_PACK = {
  message: ({ name }: EmptiedPack) => i18n.t('stock.packs.usedUp', { name }),
  undo: restoreSnapshot,
  untilNextWrite: true,
};

export const useStepItem = (): ActionOf<typeof stepItem> => useWrite(stepItem, EMPTIED_PACK);

export const useSetItemQuantity = (): ActionOf<typeof setItemQuantity> =>
  useWrite(setItemQuantity, EMPTIED_PACK);

function useThrowingOut<Args extends unknown[]>(
  write: Write<Args, TakenGoods | null>,
): Action<Args, TakenGoods | null> {
  const format = useFormat();
  return useWrite(write, {
    message: (...[taken]) =>
      i18n.t('stock.thrownOut', { name: taken.name, quantity: format.quantity(taken.quantity, taken.unit) }),
    undo: undoTaking,
  });
}

export const useThrowOut = (): ActionOf<typeof throwOut> => useThrowingOut(throwOut);

export const useThrowOutPack = (): ActionOf<typeof throwOutPack> => useThrowingOut(throwOutPack);

/** Its toast can list the item again: as much as was last bought, or else as there was, and enough not to be low. */
export function useFinishItem(): Action<[ListedItem], TakenGoods | null> {
  const list = useListWrite(addMissingLines);
  return useWrite<[ListedItem], TakenGoods | null>(finishItem, {
    message: ({ name }) => i18n.t('stock.finished.done', { name }),
    undo: undoTaking,
    action: ({ name, unit, quantity: had }, item) => {
      const least = item.minStock === null ? 0 : clearingAmount({ ...item, quantity: 0 });
      const quantity = Math.max(item.lastBought ?? had, least);
      return { label: i18n.t('stock.addToList'), run: () => list.run([{ name, unit, quantity }]) };
    },
  });
}
