import { range } from '@/utils/collections';
import { addDays, type Day, daysBetween } from '@/utils/days';
import type { LocalTime } from '@/utils/local-time';

import type { Settings } from '../settings';
import type { Forecast } from './forecast';
import { type DaySummary, summaryFor, totalOf } from './summary';

/** Today and a whole year after it, even a leap year. */
export const YEAR_AHEAD = 367;
const NEAR_DAYS = 30;
/** iOS keeps 64 pending notifications and drops the rest. */
const MOST_REMINDERS = 60;

export interface Plan {
  /** Whether the one summary stands for every day from its own on. */
  repeats: boolean;
  summaries: DaySummary[];
}

export const isFull = (plan: Plan): boolean => plan.summaries.length === MOST_REMINDERS;

export const isSamePlan = (a: Plan, b: Plan): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

const wordingOf = ({ leads, counts }: DaySummary): string => JSON.stringify([leads, counts]);

/** Tells whether something is first mentioned on a day, or reaches its date then. */
function newsOf(forecast: Forecast): (day: Day, index: number) => boolean {
  const expiryDates = new Set(forecast.expiries.map(({ expiryDate }) => expiryDate));
  const dueDates = new Set(forecast.bills.map(({ dueDate }) => dueDate));

  const gains = (byDay: { id: string; missedOn?: Day }[][], index: number): boolean => {
    const before = new Set(byDay[index - 1]?.map(({ id, missedOn }) => !missedOn && id));
    return (byDay[index] ?? []).some(({ id, missedOn }) => !missedOn && !before.has(id));
  };

  return (day, index) =>
    dueDates.has(day) ||
    forecast.warranties.has(day) ||
    expiryDates.has(day) ||
    expiryDates.has(addDays(day, forecast.lookAheadDays)) ||
    (forecast.dates[index] ?? []).some(({ days }) => days === 0) ||
    gains(forecast.dates, index) ||
    gains(forecast.chores, index);
}

/**
 * One repeating reminder if every day of the forecast reads the same. Otherwise one for each of the
 * next 30 days that has something, and then for later days that bring something new.
 */
export function planFor(
  forecast: Forecast,
  now: LocalTime,
  { reminderTime, remindedOn }: Pick<Settings, 'reminderTime' | 'remindedOn'>,
): Plan {
  const timeIsAhead = now.time < reminderTime;
  const givenToday = remindedOn === now.day;
  const first = daysBetween(forecast.today, now.day) + (timeIsAhead && !givenToday ? 0 : 1);
  const indexes = range(forecast.length - first, first);
  const dayAt = (index: number): Day => addDays(forecast.today, index);

  // The first reminder names the new cravings, and those after it only count them.
  const later = {
    ...forecast,
    cravings: forecast.cravings.map((craving) => ({ ...craving, lastRemindedCount: craving.thoughtCount })),
  };
  const summaryAt = (index: number): DaySummary =>
    summaryFor(index === first ? forecast : later, dayAt(index));

  const opening = summaryAt(first);
  const wording = wordingOf(opening);
  // A repeating notification has no first day, so it cannot pass over today.
  const mayRepeat = totalOf(opening) > 0 && !(timeIsAhead && givenToday);
  if (mayRepeat && indexes.every((index) => wordingOf(summaryAt(index)) === wording)) {
    return { repeats: true, summaries: [opening] };
  }

  const bringsNews = newsOf(forecast);
  const plan: Plan = { repeats: false, summaries: [] };
  for (const index of indexes) {
    if (index >= first + NEAR_DAYS && !bringsNews(dayAt(index), index)) continue;
    const summary = summaryAt(index);
    if (totalOf(summary) > 0) plan.summaries.push(summary);
    if (isFull(plan)) break;
  }
  return plan;
}
