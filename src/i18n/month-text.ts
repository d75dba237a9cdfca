import type { Months } from '@/domain/months';
import { addMonths, type Month } from '@/utils/days';

import type { Format } from './format';

/** `January 2027`, or `25 Dec – 24 Jan` for a month that is not the calendar's. */
export function monthTitle(format: Format, months: Months, month: Month): string {
  const { from, to } = months.span(month);
  return months.calendar ? format.month(month) : format.dayRange(from, to);
}

/** Where there is no room for its title: `Jan`, or `Dec–Jan` for a month that is not the calendar's. */
export function shortMonthName(format: Format, months: Months, month: Month): string {
  const touched = months.calendar ? [month] : [month, addMonths(month, 1)];
  return touched.map((each) => format.monthName(each, 'short')).join('–');
}
