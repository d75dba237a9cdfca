import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { memoize } from './memoize';
import { twoDigits } from './text';

dayjs.extend(utc);

/** A local calendar day, `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

// Arithmetic runs in UTC, where every day has 24 hours.
export const A_DAY_MS = 86_400_000;

const toDay = (date: Date | Dayjs): Day => date.toISOString().slice(0, 10);

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && text >= FIRST_DAY && text <= LAST_DAY && toDay(dayjs.utc(text)) === text;

export const addDays = (day: Day, count: number): Day => toDay(new Date(Date.parse(day) + count * A_DAY_MS));

/** Whole days from one day to another; negative when `to` is earlier. */
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / A_DAY_MS;

/** For `sort`: the earlier first. */
export const compareDays = (a: Day, b: Day): number => Number(a > b) - Number(a < b);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => utcDateOf(day).getUTCDay();

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const yearOf = (dayOrMonth: Day | Month): number => Number(dayOrMonth.slice(0, 4));

export const firstDayOf = (month: Month): Day => `${month}-01`;

export const daysInMonth = memoize((month: Month): number => dayjs.utc(firstDayOf(month)).daysInMonth());

/** That day of the month, or the month's last when it is shorter. */
export const clampedDay = (month: Month, day: number): Day =>
  `${month}-${twoDigits(Math.min(day, daysInMonth(month)))}`;

export const lastDayOf = (month: Month): Day => clampedDay(month, 31);

export function addMonths(month: Month, count: number): Month {
  const index = yearOf(month) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export const monthsBetween = (from: Month, to: Month): number =>
  (yearOf(to) - yearOf(from)) * 12 + Number(to.slice(5)) - Number(from.slice(5));

/** Midnight UTC of the day, for formatters that are set to UTC. */
export const utcDateOf = (day: Day): Date => new Date(day);
