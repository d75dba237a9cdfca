import {
  addDays,
  addMonths,
  clampedDay,
  type Day,
  daysBetween,
  monthOf,
  monthsBetween,
  weekdayOf,
} from '@/utils/days';

export const MONDAY = 1;

/**
 * Something that comes round: a chore, a bill or a yearly date. Nothing occurs before `from`.
 * Months count from its month, and a day that a month lacks falls on that month's last. Weeks run
 * from `weekStart`, or else Monday, and count from the week of the first occurrence.
 */
export type Recurrence = { from: Day; every: number } & (
  | { unit: 'day' }
  | { unit: 'week'; /** At least one; 0 is Sunday. */ weekdays: readonly number[]; weekStart?: number }
  | { unit: 'month'; monthDay: number }
);

/** Occurrences as a numbered series, in days after `from`. Some at its start may lie before `from`. */
interface Series {
  at(index: number): number;
  /** The first index of the round of the cycle that holds a day. */
  roundOf(offset: number): number;
}

function repeating(start: number, period: number, places: number[]): Series {
  return {
    at: (index) =>
      start + Math.floor(index / places.length) * period + (places.at(index % places.length) ?? 0),
    roundOf: (offset) => Math.floor((offset - start) / period) * places.length,
  };
}

function seriesOf(recurrence: Recurrence): Series {
  const { from, every } = recurrence;
  switch (recurrence.unit) {
    case 'day':
      return repeating(0, every, [0]);
    case 'week': {
      const placeOf = (weekday: number): number => (weekday + 7 - (recurrence.weekStart ?? MONDAY)) % 7;
      const places = [...new Set(recurrence.weekdays.map(placeOf))].sort();
      const place = placeOf(weekdayOf(from));
      const startsThisWeek = places.some((other) => other >= place);
      return repeating((startsThisWeek ? 0 : 7) - place, 7 * every, places);
    }
    case 'month': {
      const month = monthOf(from);
      return {
        at: (index) => daysBetween(from, clampedDay(addMonths(month, index * every), recurrence.monthDay)),
        roundOf: (offset) => Math.floor(monthsBetween(month, monthOf(addDays(from, offset))) / every),
      };
    }
  }
}

/** The index of the first occurrence on or after a day. It jumps there, however far that is. */
function indexFrom(series: Series, offset: number): number {
  const earliest = Math.max(0, offset);
  let index = Math.max(0, series.roundOf(earliest));
  while (series.at(index) < earliest) index++;
  return index;
}

/** The first occurrence on or after a day. */
export function nextOccurrence(recurrence: Recurrence, day: Day): Day {
  const series = seriesOf(recurrence);
  return addDays(recurrence.from, series.at(indexFrom(series, daysBetween(recurrence.from, day))));
}

/** The last occurrence before a day, if there was one. */
export function previousOccurrence(recurrence: Recurrence, day: Day): Day | null {
  const series = seriesOf(recurrence);
  const offset = series.at(indexFrom(series, daysBetween(recurrence.from, day)) - 1);
  return offset < 0 ? null : addDays(recurrence.from, offset);
}

/** The occurrences from `first` to `last`, as days after `first`. Cheaper than making each a `Day`. */
export function occurrenceOffsets(recurrence: Recurrence, first: Day, last: Day): number[] {
  const series = seriesOf(recurrence);
  const [start, end] = [daysBetween(recurrence.from, first), daysBetween(recurrence.from, last)];
  const offsets: number[] = [];
  let index = indexFrom(series, start);
  for (let offset = series.at(index); offset <= end; offset = series.at(++index))
    offsets.push(offset - start);
  return offsets;
}

/** The occurrences from `first` to `last`, both included. */
export const occurrencesBetween = (recurrence: Recurrence, first: Day, last: Day): Day[] =>
  occurrenceOffsets(recurrence, first, last).map((offset) => addDays(first, offset));
