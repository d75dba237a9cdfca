import { addDays, type Day, daysBetween } from '@/utils/days';

import type { Entry } from './expense';

export const TRASH_DAYS = 30;

export interface TrashedEntry extends Entry {
  deletedOn: Day;
}

/** Whatever was deleted before this day is purged. */
export const oldestKeptDay = (today: Day): Day => addDays(today, -TRASH_DAYS);

/** 0 on an entry's last day in the trash. */
export const daysLeftInTrash = (deletedOn: Day, today: Day): number =>
  Math.min(TRASH_DAYS, daysBetween(oldestKeptDay(today), deletedOn));
