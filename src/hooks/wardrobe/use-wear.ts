import { addWear, listDaysWorn, removeWear, restoreWear } from '@/db/wardrobe/wear';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import type { Day, Month } from '@/utils/days';

export const useDaysWorn = (pieceIds: string[], month: Month): Day[] | undefined =>
  useRead(listDaysWorn, pieceIds, month);

export function useAddWear(name: string): ActionOf<typeof addWear> {
  const format = useFormat();
  return useWrite(addWear, {
    message: ({ day }) => i18n.t('wear.added', { name, day: format.day(day) }),
    undo: removeWear,
  });
}

export function useRemoveWear(name: string): ActionOf<typeof removeWear> {
  const format = useFormat();
  return useWrite(removeWear, {
    message: ({ day }) => i18n.t('wear.removed', { name, day: format.day(day) }),
    undo: restoreWear,
  });
}
