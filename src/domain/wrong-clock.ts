import { addDays, type Day } from '@/utils/days';

// No single reading of the clock can be trusted, so these judge by the days that it has shown in turn.

/** A phone that has lost the time starts in a year such as 1970 or 2001. No true date is before this. */
export const EARLIEST_TRUE_DAY: Day = '2020-01-01';

const REMEMBERED_DAYS = 10;

/** Two would not do: a wrong clock can pass midnight before it is corrected. */
const DAYS_TO_SETTLE = 3;

export const withDaySeen = (seen: readonly Day[], today: Day): Day[] =>
  [...seen, today].slice(-REMEMBERED_DAYS);

/** A day that has surely come, so that what is due by then may be deleted for good. */
export const settledDay = (seen: readonly Day[]): Day | undefined =>
  seen.length < DAYS_TO_SETTLE ? undefined : seen.slice(-DAYS_TO_SETTLE).sort()[0];

/** The days that the clock strayed to and has now come back from. One day back is only travel. */
export const strayDays = (seen: readonly Day[], today: Day): Day[] =>
  seen.filter((day) =>
    seen
      .slice(0, seen.indexOf(day))
      .some((before) => before <= today && (day > today || day < addDays(before, -1))),
  );
