import { range } from '@/utils/collections';
import {
  addMonths,
  type Day,
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
  monthsBetween,
  yearOf,
} from '@/utils/days';

export const TREND_LENGTH = 6;

/** From one day to another, both included. */
export interface Span {
  from: Day;
  to: Day;
}

/** A month, or the year that holds it. */
export interface Period {
  unit: 'month' | 'year';
  month: Month;
}

export const monthSpan = (first: Month, last: Month = first): Span => ({
  from: firstDayOf(first),
  to: lastDayOf(last),
});

export const spanOf = ({ unit, month }: Period): Span =>
  unit === 'month' ? monthSpan(month) : monthSpan(`${yearOf(month)}-01`, `${yearOf(month)}-12`);

export const shifted = ({ unit, month }: Period, count: number): Period => ({
  unit,
  month: addMonths(month, unit === 'month' ? count : 12 * count),
});

export const monthsUpTo = (last: Month, count: number): Month[] =>
  range(count, 1 - count).map((offset) => addMonths(last, offset));

/**
 * The months that a period's bars show. The past is cut into sixes, counted back from the present
 * month, so the bars hold still when one of them is tapped.
 */
export function trendMonthsOf(period: Period, today: Day): Month[] {
  if (period.unit === 'year') return monthsUpTo(monthOf(spanOf(period).to), 12);
  const age = Math.max(0, monthsBetween(period.month, monthOf(today)));
  return monthsUpTo(addMonths(period.month, age % TREND_LENGTH), TREND_LENGTH);
}

/** The shortest span that holds all the given months. */
export const spanAround = (months: readonly Month[]): Span =>
  monthSpan(
    months.reduce((a, b) => (a < b ? a : b)),
    months.reduce((a, b) => (a > b ? a : b)),
  );
