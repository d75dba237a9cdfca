import { range } from '@/utils/collections';
import { addDays, clampedDay, compareDays, type Day, dayOfMonth, daysBetween, yearOf } from '@/utils/days';
import type { Time } from '@/utils/local-time';

import { lunarOf, solarOf } from './lunar';
import type { LunarDay } from './lunar-day';

/** Days of warning. 0 is none, and a date with no choice (null) takes the look-ahead. */
export const WARN_DAYS = [0, 1, 3, 7, 14, 30, 90] as const;

export interface DateEvent {
  id: string;
  title: string;
  date: Day;
  yearly: boolean;
  pinned: boolean;
  warnDays: number | null;
  tags: string[];
  /** The date by the moon, if it is kept so. A yearly one then returns by it. */
  lunar: LunarDay | null;
  /** False for a festival, or a birthday whose year is not known. */
  countsYears: boolean;
  /** Whether it had come when it was entered, and so is no countdown. */
  countsUp: boolean;
  time: Time | null;
  note: string | null;
}

/** A date with nothing but a title and a day. */
export const PLAIN_DATE: Omit<DateEvent, 'id' | 'title' | 'date'> = {
  yearly: false,
  pinned: false,
  warnDays: null,
  tags: [],
  lunar: null,
  countsYears: true,
  countsUp: false,
  time: null,
  note: null,
};

type Timing = Pick<DateEvent, 'date' | 'yearly' | 'lunar' | 'countsYears'>;

/** No two returns lie further apart, even from a plain lunar month to the next year's leap month. */
const LONGEST_YEAR = 420;

/** A date as seen from some day. */
export interface Count {
  /** The date itself or, if it is yearly, its next return. */
  day: Day;
  /** Days until then; negative once it is past. */
  days: number;
  /** Which return that is. 0 for the date itself, and where years are not counted. */
  years: number;
}

export type CountedDate = DateEvent & Count;

const SHELVES = ['pinned', 'nearest', 'past'] as const;

/** The days from `first` to `last` on which a date falls, each with the years since its own. */
export function fallsBetween(event: Timing, first: Day, last: Day): Omit<Count, 'days'>[] {
  const { date, yearly, lunar, countsYears } = event;
  if (!yearly) return date >= first && date <= last ? [{ day: date, years: 0 }] : [];

  const ownYear = (lunar && lunarOf(date, lunar.calendar)?.year) ?? yearOf(date);
  // A lunar year ends in the next solar one.
  const firstYear = Math.max(ownYear, yearOf(first) - (lunar ? 1 : 0));
  return range(Math.max(0, yearOf(last) - firstYear + 1), firstYear).flatMap((year) => {
    const day = lunar ? solarOf(lunar, year) : clampedDay(`${year}${date.slice(4, 7)}`, dayOfMonth(date));
    return day && day >= first && day <= last ? { day, years: countsYears ? year - ownYear : 0 } : [];
  });
}

export function countOf(event: Timing, today: Day): Count {
  const [next] = event.yearly ? fallsBetween(event, today, addDays(today, LONGEST_YEAR)) : [];
  const { day, years } = next ?? { day: event.date, years: 0 };
  return { day, years, days: daysBetween(today, day) };
}

/** A countdown that has passed is over, unless it is pinned. */
export function shelfOf({ pinned, countsUp, days }: CountedDate): (typeof SHELVES)[number] {
  if (pinned) return 'pinned';
  return days < 0 && !countsUp ? 'past' : 'nearest';
}

const byTime = (a: DateEvent, b: DateEvent): number => compareDays(a.time ?? '', b.time ?? '');

/** By shelf, then by distance, the future winning ties. */
export const countedDates = (events: readonly DateEvent[], today: Day): CountedDate[] =>
  events
    .map((event) => ({ ...event, ...countOf(event, today) }))
    .sort(
      (a, b) =>
        SHELVES.indexOf(shelfOf(a)) - SHELVES.indexOf(shelfOf(b)) ||
        Math.abs(a.days) - Math.abs(b.days) ||
        b.days - a.days ||
        byTime(a, b),
    );

/** All that fall on the soonest day, from today on, that has any. */
export function soonestOf(dates: readonly CountedDate[]): CountedDate[] {
  const ahead = dates.filter(({ days }) => days >= 0).sort((a, b) => a.days - b.days || byTime(a, b));
  return ahead.filter(({ days }) => days === ahead[0]?.days);
}

/** Each time that one of the dates falls from `first` to `last`, counted from `first`, soonest first. */
export const datesBetween = (events: readonly DateEvent[], first: Day, last: Day): CountedDate[] =>
  events
    .flatMap((event) =>
      fallsBetween(event, first, last).map((fall) => ({
        ...event,
        ...fall,
        days: daysBetween(first, fall.day),
      })),
    )
    .sort((a, b) => a.days - b.days || byTime(a, b));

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
