import { range } from '@/utils/collections';
import { addMonths, type Month, monthsBetween, yearOf } from '@/utils/days';

import type { Months, Span } from '../months';

export const TREND_LENGTH = 6;

/** One of the household's months, or the twelve that begin in its year. */
export interface Period {
  unit: 'month' | 'year';
  month: Month;
}

export const spanOf = ({ unit, month }: Period, months: Months): Span =>
  unit === 'month' ? months.span(month) : months.span(`${yearOf(month)}-01`, `${yearOf(month)}-12`);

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
export function trendMonthsOf({ unit, month }: Period, thisMonth: Month): Month[] {
  if (unit === 'year') return monthsUpTo(`${yearOf(month)}-12`, 12);
  const age = Math.max(0, monthsBetween(month, thisMonth));
  return monthsUpTo(addMonths(month, age % TREND_LENGTH), TREND_LENGTH);
}

/** The shortest span that holds all the given ones. */
export const spanAround = (spans: readonly Span[]): Span =>
  spans.reduce((a, b) => ({ from: a.from < b.from ? a.from : b.from, to: a.to > b.to ? a.to : b.to }));
