import ICAL from 'ical.js';

import { addDays, type Day, yearOf } from '@/utils/days';

import { lunarText } from './repetition';
import { type DateEvent, fallsBetween } from '../records/date-event';

/** Few calendars know the moon, so a lunar date's returns are listed for this many years. */
const LUNAR_YEARS_AHEAD = 30;

/** A line in the library's own form, jCal. */
type Property = [name: string, parameters: object, type: string, ...values: unknown[]];

const text = (name: string, ...values: string[]): Property[] =>
  values.some(Boolean) ? [[name, {}, 'text', ...values]] : [];

const own = (name: string, value: string | null): Property[] =>
  value ? [[`x-cubbybook-${name}`, {}, 'unknown', value]] : [];

/** A time has no zone: it is the same on any clock. */
const when = (name: string, day: Day, { time }: DateEvent): Property =>
  time ? [name, {}, 'date-time', `${day}T${time}:00`] : [name, {}, 'date', day];

function returnsOf(event: DateEvent, today: Day): Property[] {
  if (!event.yearly) return [];
  if (event.lunar) {
    const last = `${Math.max(yearOf(today), yearOf(event.date)) + LUNAR_YEARS_AHEAD}-12-31`;
    return fallsBetween(event, addDays(today, -366), last).map(({ day }) => when('rdate', day, event));
  }
  const lastOfFebruary = event.date.endsWith('02-29') && { bymonth: 2, bymonthday: -1 };
  return [['rrule', {}, 'recur', { freq: 'YEARLY', ...lastOfFebruary }]];
}

function eventOf(event: DateEvent, today: Day): unknown[] {
  const { warnDays } = event;
  const marks = [
    event.pinned && 'pinned',
    event.countsUp && 'counts-up',
    !event.countsYears && 'no-years',
    warnDays === 0 && 'silent',
  ];
  const alarm = [
    ...text('action', 'DISPLAY'),
    ...text('description', event.title),
    ['trigger', {}, 'duration', `-P${warnDays}D`],
  ];
  const properties: Property[] = [
    ...text('uid', event.id),
    ['dtstamp', {}, 'date-time', `${today}T00:00:00Z`],
    when('dtstart', event.date, event),
    ...returnsOf(event, today),
    ...text('summary', event.title),
    ...text('description', event.note?.replace(/\r\n?/g, '\n') ?? ''),
    ...text('categories', ...event.tags),
    ...own('lunar', event.lunar && lunarText(event.lunar)),
    ...own('marks', marks.filter(Boolean).join(' ')),
  ];
  return ['vevent', properties, warnDays ? [['valarm', alarm, []]] : []];
}

/** The text of an .ics file. */
export const writeCalendar = (events: readonly DateEvent[], today: Day): string =>
  ICAL.stringify([
    'vcalendar',
    [...text('version', '2.0'), ...text('prodid', '-//Cubbybook//Dates//EN')],
    events.map((event) => eventOf(event, today)),
  ]);
