import { addDays, type Day } from '@/utils/days';
import type { Time } from '@/utils/local-time';

// The line above shared purchases that says when they were made: `Bought (2027-01-09 10:02–10:31):`.
// It is how the other phone tells the same shopping, sent twice, from next week's.

const STAMP = /^[^-\d(][^\d(]{0,40}\((\d{4}-\d\d-\d\d) (\d\d:\d\d)(?:[-–](\d\d:\d\d))?\):$/;

/** Two minutes, each as `2027-01-09 10:02`. */
export interface TimeSpan {
  earliest: string;
  latest: string;
}

export function stampText(title: string, day: Day, times: readonly Time[]): string {
  const sorted = [...times].sort();
  return `${title} (${day} ${[...new Set([sorted[0], sorted.at(-1)])].join('–')}):`;
}

export const isStamp = (line: string): boolean => STAMP.test(line);

/** A finished trip can be shared until the end of the next day, and may be read a day after that. */
const DAYS_UNDER_WAY = 2;

/** When something was bought. With no stamp, that was in the last few days. */
export function spanOf(stamp: string | null, today: Day): TimeSpan {
  const [, day, from, until = from] = STAMP.exec(stamp ?? '') ?? [];
  if (day) return { earliest: `${day} ${from}`, latest: `${day} ${until}` };
  return { earliest: `${addDays(today, -DAYS_UNDER_WAY)} 00:00`, latest: `${today} 23:59` };
}

export const overlap = (a: TimeSpan, b: TimeSpan): boolean =>
  a.earliest <= b.latest && b.earliest <= a.latest;
