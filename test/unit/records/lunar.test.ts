import { countOf } from '@/domain/records/date-event';
import { enteredDate, typedDateOf } from '@/domain/records/date-fields';
import { lunarDayFor, lunarOf, nextSolarOf, solarOf } from '@/domain/records/lunar';
import { addDays } from '@/utils/days';

const lunar = (month, day, more?) => ({ calendar: 'chinese', month, day, leap: false, ...more });

test.each([
  [lunar(8, 3), 2027, '2027-09-03'],
  [lunar(8, 3), 2028, '2028-09-21'],
  [lunar(1, 1), 2027, '2027-02-06'],
  [lunar(1, 1, { calendar: 'korean' }), 2027, '2027-02-07'],
  [lunar(12, 30), 2025, '2026-02-16'],
  [lunar(6, 1, { leap: true }), 2025, '2025-07-25'],
  [lunar(6, 30, { leap: true }), 2025, '2025-08-22'],
  [lunar(6, 30, { leap: true }), 2017, '2017-08-21'],
  [lunar(6, 1, { leap: true }), 2026, '2026-07-14'],
  [lunar(6, 1, { leap: true, calendar: 'korean' }), 2026, '2026-07-14'],
  [lunar(1, 1), 2100, null],
  [lunar(1, 1, { calendar: 'korean' }), 2051, null],
])('%j of %i is %s', (day, year, solar) => expect(solarOf(day, year)).toBe(solar));

test.each(['chinese', 'korean'])('a %s day leads back to the solar one that it came from', (calendar) => {
  for (let day = '1901-03-01'; day < '2050'; day = addDays(day, 97)) {
    const found = lunarOf(day, calendar);
    expect(solarOf(found.lunar, found.year)).toBe(day);
  }
});

test('a birthday late in the lunar year returns in January, and counts lunar years', () => {
  const birthday = {
    date: solarOf(lunar(12, 8), 1960),
    lunar: lunar(12, 8),
    yearly: true,
    countsYears: true,
  };
  expect(countOf(birthday, '2027-01-08')).toEqual({ day: '2027-01-15', days: 7, years: 66 });
});

test('day 30 that was entered in a short year stays day 30, until another solar day is chosen', () => {
  expect(lunarDayFor('2026-02-16', 'chinese', lunar(12, 30))).toEqual(lunar(12, 30));
  expect(lunarDayFor('2027-09-03', 'chinese', lunar(12, 30))).toEqual(lunar(8, 3));
});

test('a day that the calendar does not know is refused', () => {
  expect(() => enteredDate({ ...typedDateOf(), calendar: 'korean', date: '2060-01-01' })).toThrow(
    'dates.lunar.range',
  );
});

test.each([
  ['2027-01-18', 1, 1, '2027-02-06'],
  ['2027-01-18', 12, 23, '2027-01-30'],
  ['2027-02-06', 1, 1, '2027-02-06'],
  ['2027-02-07', 1, 1, '2028-01-26'],
])('on %s, month %i, day %i with no year is %s', (today, month, day, solar) => {
  expect(nextSolarOf({ calendar: 'chinese', month, leap: false, day }, today)).toBe(solar);
});
