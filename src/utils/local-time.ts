import type { Day } from './days';
import { memoize } from './memoize';
import { twoDigits } from './text';

/** A wall-clock time, `HH:mm`. */
export type Time = string;

export interface LocalTime {
  day: Day;
  time: Time;
}

const wallClockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/**
 * What the calendar and clock on the wall read at an instant. The zone is named because on Hermes
 * `Date` keeps the old one after travel.
 */
export function localTimeAt(instant: number, timeZone: string): LocalTime {
  const [month, day, year, hour, minute] = wallClockIn(timeZone).format(instant).split(/\D+/);
  // Hermes leaves the format to the phone's system, which may call the first hour 24.
  return { day: `${year}-${month}-${day}`, time: `${twoDigits(Number(hour) % 24)}:${minute}` };
}
