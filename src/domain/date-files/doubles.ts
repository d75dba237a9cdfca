import { groupBy } from '@/utils/collections';
import { foldSearch } from '@/utils/text';

import { BIRTHDAY_KEY, isLeftOut, leftOut, type ReadDate, type Reading } from './reading';
import type { DateEvent } from '../records/date-event';

type Known = Pick<DateEvent, 'title' | 'date' | 'yearly' | 'time'> & {
  id?: string;
  importKey: string | null;
};

const monthDayOf = ({ date }: Known): string => date.slice(5);

const hasKeyOf = (known: Known, { importKey }: ReadDate): boolean =>
  [known.id, known.importKey].includes(importKey);

/** Of two dates on the same day of the year. */
function isSame(known: Known, read: ReadDate): boolean {
  if (!known.yearly && known.date !== read.date) return false;
  // Some files give all their events one key, so only a key that was stored earlier counts.
  if (known.id !== undefined && hasKeyOf(known, read)) return true;
  const title = foldSearch(known.title);
  if (read.importKey === BIRTHDAY_KEY + title) return true;
  return title === foldSearch(read.title) && (!known.time || !read.time || known.time === read.time);
}

/** Leaves out what the household has already, however it got there, and what the file says twice. */
export function withoutDoubles(readings: readonly Reading[], stored: readonly Known[]): Reading[] {
  const byDay = groupBy(stored, monthDayOf);
  const keys = new Set(stored.flatMap(({ id, importKey }) => [id, importKey]));
  const uses = groupBy(readings, (reading) => !isLeftOut(reading) && reading.importKey);

  return readings.map((reading) => {
    if (isLeftOut(reading)) return reading;
    const { title, date, importKey } = reading;
    const sameDay = byDay.get(monthDayOf(reading)) ?? [];
    if (sameDay.some((known) => isSame(known, reading))) return leftOut('known', title, date);
    // Two people may share a name, but an event's key is its own.
    const ownKey = !importKey.startsWith(BIRTHDAY_KEY) && uses.get(importKey)?.length === 1;
    if (ownKey && keys.has(importKey)) return leftOut('moved', title, date);
    byDay.set(monthDayOf(reading), [...sameDay, reading]);
    return reading;
  });
}
