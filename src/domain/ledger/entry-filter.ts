import { type Day, FIRST_DAY, firstDayOf, isDay, LAST_DAY, lastDayOf } from '@/utils/days';

/** Which entries a list shows. */
export interface EntryFilter {
  span: 'day' | 'month' | 'year' | 'all';
  from: Day;
  to: Day;
  categoryId?: string;
}

export const ALL_ENTRIES: EntryFilter = { span: 'all', from: FIRST_DAY, to: LAST_DAY };

type Asked = Partial<Record<'day' | 'month' | 'year' | 'categoryId', string>>;

/** The narrowest span that was asked for. A link can hold anything, so one that is no date is passed over. */
export function entryFilterOf({ day = '', month = '', year = '', categoryId }: Asked = {}): EntryFilter {
  if (isDay(day)) return { span: 'day', from: day, to: day, categoryId };
  if (isDay(firstDayOf(month)))
    return { span: 'month', from: firstDayOf(month), to: lastDayOf(month), categoryId };
  if (isDay(`${year}-01-01`)) return { span: 'year', from: `${year}-01-01`, to: `${year}-12-31`, categoryId };
  return { ...ALL_ENTRIES, categoryId };
}

/** The date for an entry added to this list: today, or the nearest day that the list shows. */
export function dayWithin({ from, to }: EntryFilter, today: Day): Day {
  if (today < from) return from;
  return today > to ? to : today;
}
