import { addDays, type Day, dayOfMonth, daysBetween, yearOf } from '@/utils/days';

import { nextOccurrence, occurrencesBetween, type Recurrence } from '../recurrence';

/** Days of warning. 0 is none, and a date with no choice (null) takes the look-ahead. */
export const WARN_DAYS = [0, 1, 3, 7] as const;

export interface DateEvent {
  id: string;
  title: string;
  date: Day;
  yearly: boolean;
  pinned: boolean;
  warnDays: number | null;
  tags: string[];
}

type Timing = Pick<DateEvent, 'date' | 'yearly'>;

/** A date as seen from some day. */
export interface Count {
  /** The date itself or, if it is yearly, its next return. */
  day: Day;
  /** Days until then; negative once it is past. */
  days: number;
  /** Which return that is. 0 for the date itself. */
  years: number;
}

export type CountedDate = DateEvent & Count;

const everyYearFrom = (from: Day): Recurrence => ({
  unit: 'month',
  every: 12,
  from,
  monthDay: dayOfMonth(from),
});

const countTo = (day: Day, { date }: Timing, from: Day): Count => ({
  day,
  days: daysBetween(from, day),
  years: yearOf(day) - yearOf(date),
});

export const countOf = (event: Timing, today: Day): Count =>
  countTo(event.yearly ? nextOccurrence(everyYearFrom(event.date), today) : event.date, event, today);

/** Pinned first, then by distance, the future winning ties. */
export const countedDates = (events: readonly DateEvent[], today: Day): CountedDate[] =>
  events
    .map((event) => ({ ...event, ...countOf(event, today) }))
    .sort(
      (a, b) => Number(b.pinned) - Number(a.pinned) || Math.abs(a.days) - Math.abs(b.days) || b.days - a.days,
    );

/** The soonest from today on. */
export const soonestOf = (dates: readonly CountedDate[]): CountedDate | undefined =>
  dates.filter(({ days }) => days >= 0).sort((a, b) => a.days - b.days)[0];

/** Each time that one of the dates falls from `first` to `last`, counted from `first`, soonest first. */
export const datesBetween = (events: readonly DateEvent[], first: Day, last: Day): CountedDate[] =>
  events
    .flatMap((event) =>
      (event.yearly ? occurrencesBetween(everyYearFrom(event.date), first, last) : [event.date])
        .filter((day) => day >= first && day <= last)
        .map((day) => ({ ...event, ...countTo(day, event, first) })),
    )
    .sort((a, b) => a.days - b.days);

/** How many days before a date the reminder begins to name it, or null if it never does. */
const daysOfWarning = (warnDays: number | null, lookAheadDays: number): number | null =>
  warnDays === 0 ? null : (warnDays ?? lookAheadDays);

/** The first day, from today on, on which the reminder names a date. Null if there is none. */
export function firstWarningOf(
  event: Timing & Pick<DateEvent, 'warnDays'>,
  today: Day,
  lookAheadDays: number,
): Day | null {
  const warning = daysOfWarning(event.warnDays, lookAheadDays);
  const { days } = countOf(event, today);
  return warning === null || days < 0 ? null : addDays(today, Math.max(0, days - warning));
}

/** For each of `length` days from `first`, the dates that warn on it, counted from it, soonest first. */
export function dateWarningsByDay(
  events: readonly DateEvent[],
  first: Day,
  length: number,
  lookAheadDays: number,
): CountedDate[][] {
  const byDay = Array.from({ length }, (): CountedDate[] => []);
  const last = addDays(first, length - 1 + Math.max(lookAheadDays, ...WARN_DAYS));
  for (const date of datesBetween(events, first, last)) {
    const warning = daysOfWarning(date.warnDays, lookAheadDays);
    if (warning === null) continue;
    for (let days = 0; days <= warning; days++) byDay[date.days - days]?.push({ ...date, days });
  }
  return byDay;
}
