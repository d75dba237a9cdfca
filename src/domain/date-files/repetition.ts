import type ICAL from 'ical.js';

import { type Day, dayOfMonth, yearOf } from '@/utils/days';

import type { Obstacle } from './reading';
import type { DateEvent } from '../records/date-event';
import { lunarDayFor } from '../records/lunar';
import { LUNAR_CALENDARS, type LunarCalendar, type LunarDay } from '../records/lunar-day';

/** A series that goes on for this many more years is as good as endless. */
const A_LIFETIME = 50;

/** The names of RFC 7529. */
const SCALES: Record<string, LunarCalendar | null> = { GREGORIAN: null, CHINESE: 'chinese', DANGI: 'korean' };

type Repetition = Pick<DateEvent, 'yearly' | 'lunar'>;

/** A lunar day in our own export, such as `chinese 6L 30`. */
export const lunarText = ({ calendar, month, leap, day }: LunarDay): string =>
  `${calendar} ${month}${leap ? 'L' : ''} ${day}`;

function ownLunarDay(event: ICAL.Component, date: Day): LunarDay | null {
  const text = String(event.getFirstPropertyValue('x-cubbybook-lunar'));
  const [, name, month, leap, day] = /^(\w+) (1[0-2]|[1-9])(L?) ([12]\d|30|[1-9])$/.exec(text) ?? [];
  const calendar = LUNAR_CALENDARS.find((each) => each === name);
  return calendar
    ? lunarDayFor(date, calendar, { calendar, month: Number(month), leap: !!leap, day: Number(day) })
    : null;
}

/** Whether an event happens once or on the same day of every year, which are all that a date can do. */
export function repetitionOf(event: ICAL.Component, date: Day, today: Day): Repetition | Obstacle {
  const own = ownLunarDay(event, date);
  if (own) return { yearly: event.hasProperty('rdate'), lunar: own };

  const [rule, second] = event
    .getAllProperties('rrule')
    .map((property) => property.jCal[3] as Record<string, unknown>);
  if (second || event.hasProperty('rdate')) return 'repeats';
  if (!rule) return { yearly: false, lunar: null };

  const {
    freq,
    interval = 1,
    count,
    until,
    rscale = 'GREGORIAN',
    bymonth,
    bymonthday,
    wkst,
    skip,
    ...others
  } = rule;
  if (freq !== 'YEARLY' || interval !== 1 || Object.keys(others).length > 0) return 'repeats';

  const calendar = SCALES[String(rscale).toUpperCase()];
  const lunar = calendar ? lunarDayFor(date, calendar, null) : null;
  if (calendar !== null && !lunar) return 'calendar';

  const month = lunar ? `${lunar.month}${lunar.leap ? 'L' : ''}` : String(Number(date.slice(5, 7)));
  const days: unknown[] = [
    undefined,
    lunar?.day ?? dayOfMonth(date),
    ...(date.endsWith('02-29') ? [-1] : []),
  ];
  const exceptions = event
    .getAllProperties('exdate')
    .flatMap((property) => property.jCal.slice(3) as string[]);
  if (
    String(bymonth ?? month) !== month ||
    !days.includes(bymonthday) ||
    exceptions.some((day) => day >= today)
  ) {
    return 'repeats';
  }

  const lastYear = until ? yearOf(String(until)) : yearOf(date) + Number(count ?? Infinity) - 1;
  if (lastYear === yearOf(date)) return { yearly: false, lunar };
  return lastYear < yearOf(today) + A_LIFETIME ? 'ends' : { yearly: true, lunar };
}
