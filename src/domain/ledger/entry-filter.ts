import { FIRST_DAY, firstDayOf, isDay, LAST_DAY, yearOf } from '@/utils/days';

import type { Months, Span } from '../months';
import { type Period, spanOf } from '../stats/period';

/** Which entries a list shows. */
export interface EntryFilter extends Span {
  span: 'day' | 'month' | 'year' | 'all';
  categoryId?: string;
  /** In any spelling. */
  tag?: string;
}

export const ALL_ENTRIES: EntryFilter = { span: 'all', from: FIRST_DAY, to: LAST_DAY };

type Asked = Partial<Record<'day' | 'month' | 'year' | 'categoryId' | 'tag', string>>;

/** How a link asks for a period's entries. */
export const linkTo = ({ unit, month }: Period): Asked =>
  unit === 'month' ? { month } : { year: String(yearOf(month)) };

/** The narrowest span that was asked for. A link can hold anything, so one that is no date is passed over. */
export function entryFilterOf(
  months: Months,
  { day = '', month = '', year = '', categoryId, tag }: Asked = {},
): EntryFilter {
  const only = { categoryId, tag: typeof tag === 'string' ? tag : undefined };
  if (isDay(day)) return { ...only, span: 'day', from: day, to: day };
  if (isDay(firstDayOf(month))) return { ...only, span: 'month', ...months.span(month) };
  if (isDay(`${year}-01-01`))
    return { ...only, span: 'year', ...spanOf({ unit: 'year', month: `${year}-01` }, months) };
  return { ...only, ...ALL_ENTRIES };
}
