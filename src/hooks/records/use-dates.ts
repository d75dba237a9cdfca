import {
  deleteDateEvent,
  getDateEvent,
  listCountedDates,
  listNextDates,
  saveDateEvent,
} from '@/db/records/dates';
import { restoreRows } from '@/db/removal';
import type { CountedDate, DateEvent } from '@/domain/records/date-event';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useDates = (): CountedDate[] | undefined => useRead(listCountedDates);

export const useNextDates = (): CountedDate[] | null | undefined => useRead(listNextDates);

export const useDateEvent = (id = ''): DateEvent | null | undefined => useRead(getDateEvent, id);

export const useSaveDateEvent = (): ActionOf<typeof saveDateEvent> => useWrite(saveDateEvent);

export const useDeleteDateEvent = (): ActionOf<typeof deleteDateEvent> =>
  useWrite(deleteDateEvent, {
    message: (_, { title }) => i18n.t('actions.deleted', { name: title }),
    undo: restoreRows,
  });
