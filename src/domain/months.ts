import { addDays, addMonths, clampedDay, type Day, type Month, monthOf } from '@/utils/days';
import { memoize } from '@/utils/memoize';

/** From one day to another, both included. */
export interface Span {
  from: Day;
  to: Day;
}

/** The day itself, or the nearest that the span holds. */
export function dayWithin({ from, to }: Span, day: Day): Day {
  if (day < from) return from;
  return day > to ? to : day;
}

/**
 * The household's months, which every figure of money follows. Each goes by the calendar month in
 * which it begins: with a start on the 25th, `2026-12` runs from 25 December to 24 January.
 */
export interface Months {
  /** Whether they are the calendar's own. */
  calendar: boolean;
  /** The one that holds a day. */
  of(day: Day): Month;
  /** The days of one, or of several in a row. */
  span(first: Month, last?: Month): Span;
}

/** A calendar month that lacks the starting day begins the household's on its last. */
export const monthsStartingOn = memoize((startDay: number): Months => {
  const startOf = (month: Month): Day => clampedDay(month, startDay);
  return {
    calendar: startDay === 1,
    of: (day) => (day < startOf(monthOf(day)) ? addMonths(monthOf(day), -1) : monthOf(day)),
    span: (first, last = first) => ({ from: startOf(first), to: addDays(startOf(addMonths(last, 1)), -1) }),
  };
});
