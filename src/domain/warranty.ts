import { addDays, addMonths, clampedDay, type Day, dayOfMonth, monthOf } from '@/utils/days';

export const WARRANTY_YEARS = [1, 2, 3, 5] as const;

/** So many days before its end, a warranty is mentioned. */
export const WARRANTY_NOTICE = 30;

export interface Warranty {
  /** The item's. */
  id: string;
  name: string;
  until: Day;
}

/** What one needs of an item when it breaks. */
export interface Papers {
  name: string;
  note: string | null;
  warrantyUntil: Day | null;
  /** Its own photos, then those of the trip on which it was last bought. */
  photos: string[];
}

export const hasPapers = ({ note, warrantyUntil, photos }: Papers): boolean =>
  note !== null || warrantyUntil !== null || photos.length > 0;

export const yearsAfter = (day: Day, years: number): Day =>
  clampedDay(addMonths(monthOf(day), 12 * years), dayOfMonth(day));

export const noticeDayOf = ({ until }: Warranty): Day => addDays(until, -WARRANTY_NOTICE);
