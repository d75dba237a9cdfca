import ICAL from 'ical.js';

import { A_DAY_MS, addDays, type Day, isDay } from '@/utils/days';
import { instantOf } from '@/utils/instant';
import { localTimeAt, type Time } from '@/utils/local-time';
import { memoize } from '@/utils/memoize';
import { lengthOf } from '@/utils/text';

import { tidyTags } from '../field-rules';
import { LIMITS } from '../limits';
import { leftOut, type Reading, storable } from './reading';
import { repetitionOf } from './repetition';
import { WARN_DAYS } from '../records/date-event';

/** The lines of an event that are read. */
export const EVENT_LINES =
  /^(BEGIN|END|UID|SUMMARY|DESCRIPTION|LOCATION|CATEGORIES|STATUS|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TRIGGER|X-CUBBYBOOK-[A-Z]+|X-MICROSOFT-CDO-ALLDAYEVENT)[;:]./i;

export interface EventOptions {
  today: Day;
  timeZone: string;
  /** The line of a note that gives the last day of an event of several. */
  lastsUntil(day: Day): string;
}

export const textOf = (event: ICAL.Component, name: string): string =>
  String(event.getFirstPropertyValue(name) ?? '').trim();

/** The phone's name for a zone, if it knows it. Thunderbird and Evolution put a path of their own before that. */
const phonesZone = memoize((named: string): string | null => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone: named.replace(/^\/.*\/(?=\w+\/)/, ''),
    }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
});

/**
 * When an event starts or ends, on this phone's clock. The phone's rules for a zone come before the file's, which
 * often cover only a few years. Null if neither knows the zone.
 */
function localOf(
  event: ICAL.Component,
  name: 'dtstart' | 'dtend',
  at: ICAL.Time,
  timeZone: string,
): { day: Day; time: Time | null } | null {
  const written = { day: at.toString().slice(0, 10), time: at.toString().slice(11, 16) };
  if (at.isDate || textOf(event, 'x-microsoft-cdo-alldayevent') === 'TRUE')
    return { day: written.day, time: null };

  const named = (event.getFirstProperty(name) ?? event.getFirstProperty('dtstart'))?.getFirstParameter(
    'tzid',
  );
  const zone = named && at.zone !== ICAL.Timezone.utcTimezone && phonesZone(named);
  if (zone) return localTimeAt(instantOf(written, zone), timeZone);
  if (at.zone !== ICAL.Timezone.localTimezone) return localTimeAt(at.toUnixTime() * 1000, timeZone);
  return named ? null : written;
}

/** The earliest alarm that is one of our warnings. One within the day is left to the default. */
function warningOf(event: ICAL.Component): number | null {
  const days = event.getAllSubcomponents('valarm').map((alarm) => {
    const trigger = alarm.getFirstPropertyValue('trigger');
    const ahead = trigger instanceof ICAL.Duration ? (-trigger.toSeconds() * 1000) / A_DAY_MS : 0;
    return ahead >= 1 && Math.ceil(ahead);
  });
  return WARN_DAYS.findLast((warning) => days.includes(warning)) ?? null;
}

export function readEvent(event: ICAL.Component, { today, timeZone, lastsUntil }: EventOptions): Reading {
  const title = textOf(event, 'summary');
  if (event.name !== 'vevent') return leftOut('notEvent', title);
  // The library would roll 30 February over into March.
  if (!isDay(String(event.getFirstProperty('dtstart')?.jCal[3]).slice(0, 10))) return leftOut('day', title);

  const { startDate, endDate } = new ICAL.Event(event, { exceptions: [], strictExceptions: false });
  const start = localOf(event, 'dtstart', startDate, timeZone);
  const end = localOf(event, 'dtend', endDate, timeZone);
  if (!start || !end) return leftOut('zone', title);
  if (!isDay(start.day)) return leftOut('day', title);
  if (textOf(event, 'status').toUpperCase() === 'CANCELLED') return leftOut('cancelled', title, start.day);
  const repetition = repetitionOf(event, start.day, today);
  if (typeof repetition === 'string') return leftOut(repetition, title, start.day);

  const lastDay = (end.time ?? '00:00') === '00:00' ? addDays(end.day, -1) : end.day;
  const categories = event
    .getAllProperties('categories')
    .flatMap((property) => property.getValues().map(String));
  const marks = textOf(event, 'x-cubbybook-marks').split(' ');
  return storable(
    {
      ...repetition,
      title,
      date: start.day,
      time: start.time,
      importKey: (textOf(event, 'uid') || `${start.day} ${title}`) + textOf(event, 'recurrence-id'),
      // Google files an event under an address, which is no tag.
      tags: tidyTags(categories.filter((name) => !name.includes('://')))
        .filter((tag) => lengthOf(tag) <= LIMITS.tag)
        .slice(0, LIMITS.tags),
      warnDays: marks.includes('silent') ? 0 : warningOf(event),
      pinned: marks.includes('pinned'),
      countsUp: marks.includes('counts-up'),
      countsYears: !marks.includes('no-years'),
    },
    [lastDay > start.day && lastsUntil(lastDay), textOf(event, 'location'), textOf(event, 'description')],
  );
}
