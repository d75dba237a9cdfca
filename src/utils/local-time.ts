import type { Day } from './days';
import { memoize } from './memoize';
import { twoDigits } from './text';

/** A wall-clock time, `HH:mm`. */
export type Time = string;

export interface LocalTime {
  day: Day;
  time: Time;
}

const WALL_CLOCK: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

function formatterIn(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK, timeZone });
  } catch {
    // The engine does not know the system's name for the zone, but starts out in that zone itself.
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK);
  }
}

/** A phone may give its zone as an offset, `GMT+08:00` or `GMT-0330`, which Hermes does not take. */
const wallClockIn = memoize((timeZone: string) => {
  const [, sign, hours, minutes = 0] = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/.exec(timeZone) ?? [];
  const shift = sign ? (sign === '-' ? -60_000 : 60_000) * (Number(hours) * 60 + Number(minutes)) : 0;
  const formatter = formatterIn(sign ? 'UTC' : timeZone);
  return (instant: number): string => formatter.format(instant + shift);
});

/**
 * What the calendar and clock on the wall read at an instant. The zone is named because on Hermes
 * `Date` keeps the old one after travel.
 */
export function localTimeAt(instant: number, timeZone: string): LocalTime {
  const [month, day, year, hour, minute] = wallClockIn(timeZone)(instant).split(/\D+/);
  // Hermes leaves the format to the phone's system, which may call the first hour 24.
  return { day: `${year}-${month}-${day}`, time: `${twoDigits(Number(hour) % 24)}:${minute}` };
}
