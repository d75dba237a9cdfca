import fc from 'fast-check';

import { nextOccurrence, occurrencesBetween, previousOccurrence } from '@/domain/recurrence';
import { range } from '@/utils/collections';
import { addDays, clampedDay, monthOf, monthsBetween, weekdayOf } from '@/utils/days';

import { runs } from '../../support/property';

test('day 31 falls on the last day of shorter months, and returns to the 31st', () => {
  expect(
    occurrencesBetween(
      { unit: 'month', every: 1, from: '2027-01-01', monthDay: 31 },
      '2027-01-01',
      '2027-05-01',
    ),
  ).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('every other week begins at the first such weekday and keeps its days in one week', () => {
  const weekend = { unit: 'week', every: 2, from: '2027-01-08', weekdays: [0, 6] };
  expect(occurrencesBetween(weekend, '2027-01-01', '2027-01-31')).toEqual([
    '2027-01-09',
    '2027-01-10',
    '2027-01-23',
    '2027-01-24',
  ]);
  expect(occurrencesBetween({ ...weekend, weekdays: [1] }, '2027-01-01', '2027-01-31')).toEqual([
    '2027-01-11',
    '2027-01-25',
  ]);
});

/** The same series, found by looking at every day in turn. */
function walk({ unit, every, from, weekdays, monthDay }, length) {
  let week;
  return range(length)
    .map((offset) => addDays(from, offset))
    .filter((day, offset) => {
      if (unit === 'day') return offset % every === 0;
      if (unit === 'month')
        return (
          monthsBetween(monthOf(from), monthOf(day)) % every === 0 &&
          day === clampedDay(monthOf(day), monthDay)
        );
      if (week !== undefined && weekdayOf(day) === 1) week++;
      return weekdays.includes(weekdayOf(day)) && (week ??= 0) % every === 0;
    });
}

test('jumping to occurrences agrees with a walk through every day', () => {
  const recurrences = fc.record({
    unit: fc.constantFrom('day', 'week', 'month'),
    every: fc.integer({ min: 1, max: 5 }),
    from: fc.nat(800).map((offset) => addDays('2027-01-01', offset)),
    weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
    monthDay: fc.integer({ min: 1, max: 31 }),
  });
  fc.assert(
    fc.property(recurrences, fc.integer({ min: -40, max: 200 }), fc.nat(120), (recurrence, offset, span) => {
      const all = walk(recurrence, 400);
      const first = addDays(recurrence.from, offset);
      const last = addDays(first, span);
      expect(occurrencesBetween(recurrence, first, last)).toEqual(
        all.filter((day) => day >= first && day <= last),
      );
      expect(nextOccurrence(recurrence, first)).toBe(all.find((day) => day >= first));
      expect(previousOccurrence(recurrence, first)).toBe(all.findLast((day) => day < first) ?? null);
    }),
    runs(150),
  );
});
