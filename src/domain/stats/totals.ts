import { sumOf } from '@/utils/collections';
import { clampedDay, type Day, dayOfMonth, daysBetween, type Month, monthOf } from '@/utils/days';

import { divideRounded, type Money } from '../money';
import { dayWithin, type Months, type Span } from '../months';
import { type Period, shifted, spanOf } from './period';

/** What some entries spent, less their refunds, and what they brought in. */
export interface Sums {
  total: Money;
  income: Money;
}

export interface DayTotal extends Sums {
  day: Day;
}

export interface MonthTotal {
  month: Month;
  total: Money;
}

export interface Summary extends Sums {
  /** Null before the period has begun. */
  dailyAverage: Money | null;
  /** Against the whole period before. Null when nothing was spent then, or this one has not begun. */
  change: number | null;
  /** Whether today falls in the period. */
  running: boolean;
  /** Up to today, against the same days of the period before. Null also when the period is not running. */
  changeSoFar: number | null;
}

export const leftOverOf = ({ income, total }: Sums): Money => income - total;

export const addSums = (sums: readonly Sums[]): Sums => ({
  total: sumOf(sums, ({ total }) => total),
  income: sumOf(sums, ({ income }) => income),
});

const sumsIn = (days: readonly DayTotal[], { from, to }: Span): Sums =>
  addSums(days.filter(({ day }) => day >= from && day <= to));

export const totalsByMonth = (
  days: readonly DayTotal[],
  shown: readonly Month[],
  months: Months,
): (MonthTotal & Sums)[] => shown.map((month) => ({ month, ...sumsIn(days, months.span(month)) }));

// Against a total that refunds took below zero, a rise would read as a fall.
const changeOf = ({ total }: Sums, { total: before }: Sums): number | null =>
  before > 0 ? (total - before) / before : null;

/** A period's figures. `days` must cover it and the period before. Today counts as elapsed. */
export function summarise(period: Period, days: readonly DayTotal[], months: Months, today: Day): Summary {
  const span = spanOf(period, months);
  const spanBefore = spanOf(shifted(period, -1), months);
  const sums = sumsIn(days, span);
  const begun = today >= span.from;
  const running = begun && today <= span.to;
  const elapsed = daysBetween(span.from, running ? today : span.to) + 1;
  const sameDayBefore = clampedDay(
    shifted({ ...period, month: monthOf(today) }, -1).month,
    dayOfMonth(today),
  );
  const sameDaysBefore = { ...spanBefore, to: dayWithin(spanBefore, sameDayBefore) };

  return {
    ...sums,
    dailyAverage: begun ? divideRounded(sums.total, elapsed) : null,
    change: begun ? changeOf(sums, sumsIn(days, spanBefore)) : null,
    running,
    changeSoFar: running
      ? changeOf(sumsIn(days, { ...span, to: today }), sumsIn(days, sameDaysBefore))
      : null,
  };
}
