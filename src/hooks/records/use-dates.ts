import { useTranslation } from 'react-i18next';

import { deleteDateEvent, getDateEvent, listCountedDates, saveDateEvent } from '@/db/records/dates';
import { restoreRows } from '@/db/removal';
import type { CountedDate, DateEvent } from '@/domain/records/date-event';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';

export const useDates = (): CountedDate[] | undefined => useRead(listCountedDates);

export const useDateEvent = (id: string): DateEvent | null | undefined => useRead(getDateEvent, id);

export const useSaveDateEvent = (): ActionOf<typeof saveDateEvent> => useWrite(saveDateEvent);

export function useDeleteDateEvent(): ActionOf<typeof deleteDateEvent> {
  const { t } = useTranslation();
  return useWrite(deleteDateEvent, {
    message: (_, { title }) => t('actions.deleted', { name: title }),
    undo: restoreRows,
  });
}
