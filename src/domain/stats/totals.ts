import { sumOf } from '@/utils/collections';
import { clampedDay, type Day, dayOfMonth, daysBetween, type Month, monthOf } from '@/utils/days';

import { divideRounded, type Money } from '../money';
import { monthSpan, type Period, shifted, type Span, spanOf } from './period';

export interface DayTotal {
  day: Day;
  total: Money;
}

export interface MonthTotal {
  month: Month;
  total: Money;
}

export interface Summary {
  total: Money;
  /** Null before the period has begun. */
  dailyAverage: Money | null;
  /** Against the whole period before. Null when nothing was spent then. */
  change: number | null;
  /** Whether today falls in the period. */
  running: boolean;
  /** Up to today, against the same days of the period before. Null also when the period is not running. */
  changeSoFar: number | null;
}

const totalIn = (days: readonly DayTotal[], { from, to }: Span): Money =>
  sumOf(days, ({ day, total }) => (day >= from && day <= to ? total : 0));

export const totalsByMonth = (days: readonly DayTotal[], months: readonly Month[]): MonthTotal[] =>
  months.map((month) => ({ month, total: totalIn(days, monthSpan(month)) }));

// Against a total that refunds took below zero, a rise would read as a fall.
const changeOf = (total: Money, before: Money): number | null =>
  before > 0 ? (total - before) / before : null;

/** A period's figures. `days` must cover it and the period before. Today counts as elapsed. */
export function summarise(period: Period, days: readonly DayTotal[], today: Day): Summary {
  const span = spanOf(period);
  const spanBefore = spanOf(shifted(period, -1));
  const total = totalIn(days, span);
  const running = today >= span.from && today <= span.to;
  const elapsed = daysBetween(span.from, running ? today : span.to) + 1;
  const sameDayBefore = clampedDay(
    shifted({ ...period, month: monthOf(today) }, -1).month,
    dayOfMonth(today),
  );

  return {
    total,
    dailyAverage: today < span.from ? null : divideRounded(total, elapsed),
    change: changeOf(total, totalIn(days, spanBefore)),
    running,
    changeSoFar: running
      ? changeOf(totalIn(days, { ...span, to: today }), totalIn(days, { ...spanBefore, to: sameDayBefore }))
      : null,
  };
}
