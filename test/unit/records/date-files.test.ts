import { zipSync } from 'fflate';

import { importDates, markKnownDates } from '@/db/records/date-import';
import { listDateEvents, saveDateEvent } from '@/db/records/dates';
import { readDateFile } from '@/domain/date-files/read-file';
import { writeCalendar } from '@/domain/date-files/write-calendar';
import { PLAIN_DATE } from '@/domain/records/date-event';

import { openHousehold } from '../../support/household';
import { finish } from '../csv/read';

const today = '2027-01-08';
const read = (text, encoding = 'utf8') =>
  finish(
    readDateFile(new Uint8Array(Buffer.from(text, encoding)), {
      today,
      timeZone: 'Europe/Berlin',
      birthdayOf: (name) => `${name}’s birthday`,
      lastsUntil: (day) => `Until ${day}`,
    }),
  );
const block = (kind, lines) => `BEGIN:${kind}|${lines}|END:${kind}|`.replaceAll('|', '\r\n');
const event = (lines, title = 'Trip') => block('VEVENT', `SUMMARY:${title}|${lines}`);
const MAY = 'DTSTART;VALUE=DATE:20270509';

test.each([
  [MAY, { date: '2027-05-09', time: null, yearly: false, note: null }],
  ['DTSTART:20270509|DTEND:20270512|LOCATION:Faro', { date: '2027-05-09', note: 'Until 2027-05-11\nFaro' }],
  ['DTSTART:20270509T233000Z', { date: '2027-05-10', time: '01:30' }],
  ['DTSTART;TZID=Asia/Tokyo:20270509T060000', { date: '2027-05-08', time: '23:00' }],
  [
    'DTSTART;TZID=Tokyo Standard Time:20270509T000000|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    { date: '2027-05-09', time: null },
  ],
  [`${MAY}|RRULE:FREQ=YEARLY;BYMONTH=5;BYMONTHDAY=9`, { yearly: true }],
  [`${MAY}|BEGIN:VALARM|DESCRIPTION:Reminder|TRIGGER:-P13DT15H|END:VALARM`, { warnDays: 14, note: null }],
  ['DTSTART:20270207|RRULE:RSCALE=DANGI;FREQ=YEARLY', { lunar: { calendar: 'korean', month: 1, day: 1 } }],
  [`${MAY}|RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=2SU`, { obstacle: 'repeats' }],
  [`${MAY}|RRULE:FREQ=YEARLY;INTERVAL=2`, { obstacle: 'repeats' }],
  [`${MAY}|RRULE:FREQ=WEEKLY`, { obstacle: 'repeats' }],
  [`${MAY}|RRULE:FREQ=YEARLY|EXDATE:20280509`, { obstacle: 'repeats' }],
  [`${MAY}|RRULE:FREQ=YEARLY;COUNT=3`, { obstacle: 'ends' }],
  [`${MAY}|RRULE:RSCALE=HEBREW;FREQ=YEARLY`, { obstacle: 'calendar' }],
  [`${MAY}|STATUS:CANCELLED`, { obstacle: 'cancelled' }],
  [`${MAY}|RRULE:FREQ=OFTEN`, { obstacle: 'unreadable' }],
  ['DTSTART:20270230', { obstacle: 'day' }],
  ['DTSTART;TZID=Nowhere:20270509T060000', { obstacle: 'zone' }],
])('an event with %s', (lines, reading) => {
  expect(read(block('VCALENDAR', event(lines) + event(MAY, 'Next')))).toMatchObject([
    { title: 'Trip', ...reading },
    { title: 'Next', date: '2027-05-09' },
  ]);
});

test('a zone that the file defines is followed', () => {
  const zone = block(
    'VTIMEZONE',
    `TZID:China Standard Time|${block('STANDARD', 'DTSTART:16010101T000000|TZOFFSETFROM:+0800|TZOFFSETTO:+0800')}`,
  );
  expect(read(zone + event('DTSTART;TZID="China Standard Time":20270109T160000'))).toMatchObject([
    { time: '09:00' },
  ]);
});

test.each([
  [
    'VERSION:3.0|FN:Mia\\, Jr.|BDAY;value=date:2019-01-14',
    { title: 'Mia, Jr.’s birthday', date: '2019-01-14', yearly: true, countsYears: true },
  ],
  ['VERSION:4.0|FN:Mia|BDAY:--0229', { date: '2024-02-29', countsYears: false }],
  [
    'N:Lee;Mia;;;|item1.BDAY;X-APPLE-OMIT-YEAR=1604:1604-04-15',
    { title: 'Mia Lee’s birthday', countsYears: false },
  ],
  [
    'VERSION:2.1|N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E7=8E=8B;=E8=|=8A=B3;;;|TEL;CELL:1|BDAY:19600301',
    { title: '王芳’s birthday', date: '1960-03-01' },
  ],
  ['FN;CHARSET=Windows-1252:Jürgen|BDAY:19600301', { title: 'Jürgen’s birthday' }],
  ['FN:J\xc3| \xbcrgen|BDAY:1960-03-01T00:00:00Z', { title: 'Jürgen’s birthday' }],
  ['FN:Mia|BDAY:03/04/1990', { obstacle: 'day' }],
  ['FN:Mia|X-ALTBDAY;CALSCALE=chinese:007800280803', { obstacle: 'calendar' }],
])('a contact with %s', (lines, reading) => {
  expect(read(block('VCARD', 'FN:No birthday') + block('VCARD', lines), 'latin1')).toMatchObject([reading]);
});

const zipOf = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, new Uint8Array(Buffer.from(text))]),
    ),
  );

test('a zip gives the dates of all its calendars and contacts', () => {
  const zip = zipOf({
    'home.ics': event(MAY, '春游'),
    'read me.html': event(MAY),
    'Contacts/All.VCF': block('VCARD', 'FN:Mia|BDAY:20190114'),
  });
  expect(read(zip).map(({ title }) => title)).toEqual(['春游', 'Mia’s birthday']);
});

test.each([
  ['UTF-16', Buffer.from(`\ufeff${event(MAY, '上€ Müll')}`, 'utf16le'), '上€ Müll'],
  ['UTF-16, high byte first', Buffer.from(`\ufeff${event(MAY, '上€')}`, 'utf16le').swap16(), '上€'],
  ['UTF-8 with one accent', Buffer.from(event(MAY, 'Café')), 'Café'],
  ['Latin-1 with one accent', Buffer.from(event(MAY, 'Restmüll'), 'latin1'), 'Restmüll'],
  ['GBK', Buffer.from(event(MAY, '\xc2\xe8\xc2\xe8\xb5\xc4\xc9\xfa\xc8\xd5'), 'latin1'), '妈妈的生日'],
])('a calendar saved as %s', (_, bytes, title) => {
  expect(read(bytes)).toMatchObject([{ title, date: '2027-05-09', yearly: false }]);
});

test('contacts with megabytes of photos are read', () => {
  const photo = `PHOTO;ENCODING=b:${`${'A'.repeat(74)}| `.repeat(80_000)}`;
  expect(read(block('VCARD', `${photo}|FN:Zoë|BDAY:20190114`))).toMatchObject([{ title: 'Zoë’s birthday' }]);
});

test('a file of another kind, with nothing to take, or with too much, is refused', () => {
  expect(() => read('date,amount')).toThrow('refusals.unknown');
  for (const other of ['', zipOf({ 'a.txt': 'Hello' }), zipOf({ 'a.ics': event(MAY) }).slice(0, 40)])
    expect(() => read(other)).toThrow('dateFiles.refusals.unknown');
  expect(() => read(block('VCARD', 'FN:Mia'))).toThrow('refusals.empty');
  expect(() => read(event(MAY).repeat(10_001))).toThrow('refusals.tooMany');
});

test('every kind of date comes back from its export as it was', () => {
  const dates = [
    {
      title: 'a;b,c\\ ' + '生日🎂'.repeat(20),
      date: '2027-03-01',
      time: '09:30',
      note: 'One\nEND:VEVENT',
      tags: ['a b', 'c'],
      warnDays: 90,
    },
    { title: 'Leap', date: '2020-02-29', yearly: true, pinned: true, countsUp: true, warnDays: 0 },
    {
      title: 'Eve',
      date: '2026-02-16',
      yearly: true,
      countsYears: false,
      lunar: { calendar: 'chinese', month: 12, leap: false, day: 30 },
    },
  ].map((date) => ({ ...PLAIN_DATE, ...date }));
  const text = writeCalendar(
    dates.map((date) => ({ ...date, id: date.date })),
    today,
  );
  expect(read(text)).toEqual(dates.map((date) => ({ ...date, importKey: date.date })));
  expect(text).toContain('RDATE;VALUE=DATE:20270205');
});

test('nothing comes twice: not what was typed, imported and renamed, moved, or is twice in the file', async () => {
  const home = await openHousehold();
  await home.write(saveDateEvent, { id: 'mia', title: "mia's Birthday", date: '2027-01-14', yearly: true });
  const file =
    event(`${MAY}|UID:trip`) + event(MAY, 'Fair').repeat(2) + block('VCARD', 'FN:Mia|BDAY:20190114');
  const obstacles = async (text) =>
    (await home.read(markKnownDates, read(text))).map(({ obstacle }) => obstacle);
  expect(await obstacles(file)).toEqual([undefined, undefined, 'known', 'known']);

  const [id] = await home.write(importDates, read(file));
  await home.write(saveDateEvent, { id, title: 'Holiday', date: '2027-05-09' });
  expect(await home.write(importDates, read(file))).toBeNull();
  expect(await obstacles(event('DTSTART:20270601|UID:trip'))).toEqual(['moved']);
  expect(await obstacles(writeCalendar(await home.read(listDateEvents), today))).toEqual([
    'known',
    'known',
    'known',
  ]);
});
