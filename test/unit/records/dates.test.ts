import {
  deleteDateEvent,
  listCountedDates,
  listDateEvents,
  listNextDates,
  saveDateEvent,
} from '@/db/records/dates';
import { restoreRows } from '@/db/removal';
import {
  countedDates,
  countOf,
  dateWarningsByDay,
  firstWarningOf,
  PLAIN_DATE,
  shelfOf,
  soonestOf,
} from '@/domain/records/date-event';

import { dump, openHousehold } from '../../support/household';

const event = (date, more?) => ({
  id: date,
  title: date,
  date,
  ...PLAIN_DATE,
  countsUp: true,
  ...more,
});

describe.each([
  // The first and last instants of a local day. Where the zone has them, it is a day on which the clocks change.
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00:00Z', '2027-03-28T21:59:59Z'],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00:00Z', '2027-10-31T22:59:59Z'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00Z', '2027-03-15T06:59:59Z'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T07:00:00Z', '2027-11-08T07:59:59Z'],
  ['Asia/Tokyo', '2027-01-31', '2027-01-30T15:00:00Z', '2027-01-31T14:59:59Z'],
  ['America/Santiago', '2027-04-03', '2027-04-03T03:00:00Z', '2027-04-04T03:59:59Z'],
  ['America/Santiago', '2027-09-05', '2027-09-05T04:00:00Z', '2027-09-06T02:59:59Z'],
  ['Pacific/Kiritimati', '2027-12-31', '2027-12-30T10:00:00Z', '2027-12-31T09:59:59Z'],
])('in %s', (timeZone, day, start, end) => {
  test(`the count holds for all of ${day} and moves by one at either end`, async () => {
    const home = await openHousehold({ timeZone });
    await home.write(saveDateEvent, event(day));
    const daysAt = async (instant, seconds) => {
      home.clock.set(new Date(Date.parse(instant) + seconds * 1000).toISOString());
      return (await home.read(listCountedDates))[0].days;
    };
    expect([
      await daysAt(start, -1),
      await daysAt(start, 0),
      await daysAt(end, 0),
      await daysAt(end, 1),
    ]).toEqual([1, 0, 0, -1]);
  });
});

test('27 to 29 March in Berlin is 2 days', async () => {
  const home = await openHousehold({ timeZone: 'Europe/Berlin', now: '2027-03-27T22:30:00Z' });
  await home.write(saveDateEvent, event('2027-03-29'));
  expect(await home.read(listCountedDates)).toMatchObject([{ days: 2 }]);
});

test.each([
  ['2019-03-14', '2027-03-07', { day: '2027-03-14', days: 7, years: 8 }],
  ['2019-03-14', '2027-03-14', { day: '2027-03-14', days: 0, years: 8 }],
  ['2019-03-14', '2027-03-15', { day: '2028-03-14', days: 365, years: 9 }],
  ['2024-02-29', '2027-02-27', { day: '2027-02-28', days: 1, years: 3 }],
  ['2024-02-29', '2028-02-27', { day: '2028-02-29', days: 2, years: 4 }],
  ['2029-01-08', '2027-01-08', { day: '2029-01-08', days: 731, years: 0 }],
])('yearly %s, seen on %s', (date, today, count) => {
  expect(countOf(event(date, { yearly: true }), today)).toEqual(count);
});

test('pinned first, then by distance with the future winning ties; Home takes the soonest from today on', () => {
  const dates = countedDates(
    [event('2027-01-05'), event('2027-01-11'), event('2027-01-07'), event('2027-06-01', { pinned: true })],
    '2027-01-08',
  );
  expect(dates.map(({ days }) => days)).toEqual([144, -1, 3, -3]);
  expect(soonestOf(dates)[0].date).toBe('2027-01-11');
  expect(soonestOf(countedDates([event('2027-01-07')], '2027-01-08'))).toEqual([]);
});

test.each([
  [7, '2027-01-08', [7, 6, 5, 4, 3, 2, 1, 0]],
  [1, '2027-01-14', [1, 0]],
  [null, '2027-01-12', [3, 2, 1, 0]],
  [0, null, []],
])('15 January with warn %s is first included on %s', (warnDays, first, counts) => {
  const date = event('2027-01-15', { warnDays });
  const byDay = dateWarningsByDay([date], '2027-01-05', 20, 3);
  expect(firstWarningOf(date, '2027-01-05', 3)).toBe(first);
  expect(byDay.flat().map(({ days }) => days)).toEqual(counts);
  expect(byDay.slice(11).flat()).toEqual([]);
});

test('a yearly date just beyond the span still warns within it', () => {
  const byDay = dateWarningsByDay([event('2000-01-03', { yearly: true, warnDays: 7 })], '2027-12-26', 2, 3);
  expect(byDay).toMatchObject([[], [{ days: 7, years: 28 }]]);
});

test('saving twice makes one date, and Undo twice brings it back once', async () => {
  const home = await openHousehold();
  const date = event('2027-02-01', { tags: ['family'], countsUp: false });
  await Promise.all([home.write(saveDateEvent, date), home.write(saveDateEvent, date)]);
  expect(await home.read(listDateEvents)).toMatchObject([date]);
  const before = await dump(home);
  const removed = await home.write(deleteDateEvent, date);
  expect(await home.read(listDateEvents)).toEqual([]);
  await home.write(restoreRows, removed);
  await home.write(restoreRows, removed);
  expect(await dump(home)).toEqual(before);
});

test('a countdown that has passed is past unless pinned, and a date entered in the past counts up', async () => {
  const home = await openHousehold();
  const trip = event('2027-01-10');
  for (const each of [trip, event('2027-01-11', { pinned: true }), event('2020-01-01')])
    await home.write(saveDateEvent, each);
  home.clock.set('2027-02-01');
  await home.write(saveDateEvent, { ...trip, title: 'Renamed' });
  expect((await home.read(listCountedDates)).map((date) => [date.id, shelfOf(date)])).toEqual([
    ['2027-01-11', 'pinned'],
    ['2020-01-01', 'nearest'],
    ['2027-01-10', 'past'],
  ]);
});

test('Home names every date of the next day, by their times', async () => {
  const home = await openHousehold();
  for (const each of [
    event('2027-01-08', { time: '18:00' }),
    event('1990-01-08', { yearly: true }),
    event('2027-01-09'),
  ])
    await home.write(saveDateEvent, each);
  expect((await home.read(listNextDates)).map(({ id }) => id)).toEqual(['1990-01-08', '2027-01-08']);
});

test.each([
  [14, 86],
  [30, 70],
  [90, 10],
])('a warning of %i days for a date 100 days off begins in %i', (warnDays, first) => {
  const byDay = dateWarningsByDay([event('2027-04-18', { warnDays })], '2027-01-08', 90, 3);
  expect(byDay.findIndex((dates) => dates.length > 0)).toBe(first);
});
