import { formatFor } from '@/i18n/format';
import { instantOf } from '@/utils/instant';
import { localTimeAt } from '@/utils/local-time';

const INSTANT = Date.parse('2027-01-08T20:00Z');

test.each([
  ['GMT+08:00', '2027-01-09', '04:00'],
  ['GMT+0530', '2027-01-09', '01:30'],
  ['GMT-03:30', '2027-01-08', '16:30'],
  ['UTC+8', '2027-01-09', '04:00'],
  ['Etc/GMT+8', '2027-01-08', '12:00'],
])('a phone’s zone may be %s', (zone, day, time) => {
  expect(localTimeAt(INSTANT, zone)).toEqual({ day, time });
  expect(instantOf({ day, time }, zone)).toBe(INSTANT);
});

test('a zone that the engine does not know reads as the engine’s own', () => {
  const own = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  expect(localTimeAt(INSTANT, 'America/Not_Yet_Known')).toEqual(localTimeAt(INSTANT, own));
});

test.each([
  ['en-US', true, /^18:05$/],
  ['en-GB', false, /^6:05\spm$/],
  ['en-US', undefined, /^6:05\sPM$/],
])('in %s with the 24-hour switch %s, times follow it', (tag, uses24HourClock, shown) => {
  const system = { tags: [tag], firstWeekday: 1, uses24HourClock };
  expect(formatFor({ locale: null, currency: 'USD' }, system, '2027-01-08').time('18:05')).toMatch(shown);
});
