import { instantOf } from '@/utils/instant';
import { localTimeAt } from '@/utils/local-time';

test.each([
  ['Asia/Tokyo', '2027-01-08', '00:00', '2027-01-07T15:00Z'],
  ['Pacific/Kiritimati', '2027-01-08', '09:00', '2027-01-07T19:00Z'],
  ['Asia/Kathmandu', '2027-01-08', '09:00', '2027-01-08T03:15Z'],
  ['America/Los_Angeles', '2027-03-13', '23:55', '2027-03-14T07:55Z'],
  ['America/Los_Angeles', '2027-03-14', '09:00', '2027-03-14T16:00Z'],
  // The clocks skip these two.
  ['Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['America/Santiago', '2027-09-05', '00:30', '2027-09-05T04:30Z'],
  // They repeat this one.
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
])('in %s, %s at %s is %s', (timeZone, day, time, instant) => {
  expect(instantOf({ day, time }, timeZone)).toBe(Date.parse(instant));
});

test('the first hour of a day is 00, even where the system writes 24', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValueOnce(() => '01/08/2027, 24:15');
  expect(localTimeAt(Date.parse('2027-01-08T00:15Z'), 'UTC')).toEqual({ day: '2027-01-08', time: '00:15' });
});
