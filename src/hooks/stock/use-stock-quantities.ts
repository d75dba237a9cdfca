import type { Write } from '@/db/database';
import {
  addPack,
  editPortion,
  setItemQuantity,
  stepItem,
  type TakenGoods,
  throwOut,
  throwOutPack,
  undoTaking,
} from '@/db/stock/quantities';
import { useFormat } from '@/hooks/use-settings';
import { type Action, type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

/** A write that may take stock away, with a toast that can put it back. */
function useTaking<Args extends unknown[]>(
  write: Write<Args, TakenGoods | null>,
  words: 'stock.packs.usedUp' | 'stock.thrownOut',
): Action<Args, TakenGoods | null> {
  const format = useFormat();
  return useWrite(write, {
    message: (...[taken]) =>
      i18n.t(words, { name: taken.name, quantity: format.quantity(taken.quantity, taken.unit) }),
    undo: undoTaking,
  });
}

export const useStepItem = (): ActionOf<typeof stepItem> => useTaking(stepItem, 'stock.packs.usedUp');

export const useSetItemQuantity = (): ActionOf<typeof setItemQuantity> =>
  useTaking(setItemQuantity, 'stock.packs.usedUp');

export const useThrowOut = (): ActionOf<typeof throwOut> => useTaking(throwOut, 'stock.thrownOut');

export const useThrowOutPack = (): ActionOf<typeof throwOutPack> =>
  useTaking(throwOutPack, 'stock.thrownOut');

export const useAddPack = (): ActionOf<typeof addPack> => useWrite(addPack);

export const useEditPortion = (): ActionOf<typeof editPortion> => useWrite(editPortion);
