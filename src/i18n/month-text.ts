import type { Months } from '@/domain/months';
import type { Month } from '@/utils/days';

import type { Format } from './format';

/** `January 2027`, or `25 Dec – 24 Jan` for a month that is not the calendar's. */
export function monthTitle(format: Format, months: Months, month: Month): string {
  const { from, to } = months.span(month);
  return months.calendar ? format.month(month) : format.dayRange(from, to);
}
