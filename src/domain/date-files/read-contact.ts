import ICAL from 'ical.js';

import { range } from '@/utils/collections';
import { type Day, isDay, yearOf } from '@/utils/days';
import { foldSearch, tidy } from '@/utils/text';

import { linesOf } from './content-lines';
import { BIRTHDAY_KEY, leftOut, type Reading, storable } from './reading';

const WANTED = /^(\w+\.)?(BEGIN|END|FN|N|ORG|NICKNAME)[;:]/i;
const BIRTHDAY = /^(?:\w+\.)?BDAY(;[^:\n]*)?:[ \t]*(\S.*)/im;
/** Apple's second birthday, and Samsung's mark on one that is lunar. */
const [SECOND_BIRTHDAY, IS_LUNAR] = [/^X-ALTBDAY[;:]/im, /^X-B(?:IRTH)?DAY-SOLATYPE:[1-9]/im];
/** What exporters write for a year that is not known. */
const NO_YEAR = ['-', '--', '0000', '0001', '1604'];

function nameOf(block: string): string {
  const card = ICAL.Component.fromString(linesOf(block, WANTED));
  const partsOf = (name: string): string[] => [card.getFirstPropertyValue(name) ?? ''].flat().map(String);
  const [family = '', given = ''] = partsOf('n');
  const whole = /^[\u2e80-\ud7af]+$/.test(family + given) ? family + given : `${given} ${family}`;
  return [...partsOf('fn'), whole, ...partsOf('nickname'), ...partsOf('org')].map(tidy).find(Boolean) ?? '';
}

export interface ContactOptions {
  today: Day;
  birthdayOf(name: string): string;
}

/** A contact's birthdays. Most have none. */
export function readContact(block: string, { today, birthdayOf }: ContactOptions): Reading[] {
  // ical.js reads only the forms of one vCard version at a time, and exporters mix them.
  const [, parameters = '', written] = BIRTHDAY.exec(block) ?? [];
  if (!written && !SECOND_BIRTHDAY.test(block)) return [];

  const name = nameOf(block);
  const title = name && birthdayOf(name);
  if (!written || IS_LUNAR.test(block) || /CALSCALE=(?!"?gregorian)/i.test(parameters))
    return [leftOut('calendar', title)];

  const [, year = '', month, day] = /^(\d{4}|--?)[-./]?(\d\d)[-./]?(\d\d)(?:[T\s].*)?$/.exec(written) ?? [];
  const countsYears = !NO_YEAR.includes(year) && !/OMIT-YEAR/i.test(parameters);
  // With no year it is kept in the latest that has such a day.
  const years = countsYears ? [year] : range(8).map((back) => yearOf(today) - back);
  const date = years.map((each) => `${each}-${month}-${day}`).find(isDay);
  const importKey = `${BIRTHDAY_KEY}${foldSearch(name)}`;
  return [
    date
      ? storable({ title, date, yearly: true, countsYears, countsUp: true, importKey })
      : leftOut('day', title),
    ...(SECOND_BIRTHDAY.test(block) ? [leftOut('calendar', title)] : []),
  ];
}
