import { restoreSnapshot } from '@/db/snapshot';
import { addPack, editPortion, movePortion, openPortion } from '@/db/stock/packs';
import { opened } from '@/domain/stock/keeping';
import { useFormat, useToday } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useAddPack = (): ActionOf<typeof addPack> => useWrite(addPack);

export const useEditPortion = (): ActionOf<typeof editPortion> => useWrite(editPortion);

export function useMovePortion(move: 'freeze' | 'thaw'): ActionOf<typeof movePortion> {
  const format = useFormat();
  return useWrite(movePortion, {
    message: (_, _itemId, _from, to) => i18n.t(`stock.${move}.done`, { date: format.day(to.expiryDate) }),
    undo: restoreSnapshot,
    untilNextWrite: true,
  });
}

export function useOpenPortion(): ActionOf<typeof openPortion> {
  const format = useFormat();
  const today = useToday();
  return useWrite(openPortion, {
    message: (_, _itemId, from, { days }) =>
      i18n.t('stock.open.done', { date: format.day(opened(from, today, days).expiryDate) }),
    undo: restoreSnapshot,
    untilNextWrite: true,
  });
}
