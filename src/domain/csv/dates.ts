import { addDays, type Day, isDay } from '@/utils/days';
import { memoize } from '@/utils/memoize';
import { mapSliced, type Sliced } from '@/utils/slices';
import { foldSearch, twoDigits } from '@/utils/text';

import { MONTHS } from './cell-words';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as a cell writes it: three numbers, or two when it has no year. */
export interface WrittenDate {
  numbers: number[];
  /** Set when the spelling leaves no doubt, as a month's name does. Otherwise the column decides. */
  order?: DateOrder;
  dotted?: boolean;
}

const LONGEST_DATE = 60;
const TIME = /[ t,]+(at |[上下]午|午[前後]|오[전후])? ?\d{1,2}[:h時时]\d\d[\d:.+\- a-z分秒]*$/;
const WEEKDAY =
  /\(.{1,3}\)|(星期|[周週]).|.(曜日?|요일)|^(mo|tu|we|th|fr|sa|su|di(?!c)|mi|do|so)[a-z]*[., ]+/;
const SPREADSHEET_EPOCH: Day = '1899-12-30';
/** Year 0 of Taiwan's calendar, and of Japan's Reiwa era. */
const MINGUO = 1911;
const REIWA = 2018;

const numbersIn = (text: string): number[] => text.match(/\d+/g)?.map(Number) ?? [];

function withMonthName(text: string): WrittenDate | null {
  const words =
    text.replace(/(\d)(st|nd|rd|th|er)\b|\b(de|del|of)\b/g, '$1').match(/\d+|[^\d\s.,/'-]+/g) ?? [];
  const [name, ...others] = words.filter((word) => /\D/.test(word));
  const month = MONTHS.findIndex((start) => start.test(name ?? '')) + 1;
  if (month === 0 || others.length > 0 || words.length < 2 || words.length > 3) return null;
  // "March 2026" heads a section.
  if (words.length === 2 && /\d{3}/.test(text)) return null;
  const order = words[0] === name ? 'mdy' : words[0]?.length === 4 ? 'ymd' : 'dmy';
  return { numbers: words.map((word) => (word === name ? month : Number(word))), order };
}

function inDigits(text: string): WrittenDate | null {
  const [first = 0, ...rest] = numbersIn(text);
  const yearFirst = (era: number): WrittenDate => ({ numbers: [era + first, ...rest], order: 'ymd' });
  if (/^(r|令和)\d\d?(\D\d\d?){2}日?$/.test(text)) return yearFirst(REIWA);
  if (/^1\d\d[-/.年]\d\d?[-/.月]\d\d?日?$/.test(text)) return yearFirst(MINGUO);
  if (/^(\d{4}[-/. ]|(\d\d){1,2}[年년])\d\d?[-/. 月월]\d\d?[.日일号]?$/.test(text)) return yearFirst(0);
  if (/^\d\d?[月월]\d\d?[日일号]?$/.test(text)) return { numbers: [first, ...rest], order: 'mdy' };
  if (!/^\d\d?[-/.]\d\d?([-/.'](\d\d){1,2})?\.?$/.test(text)) return null;
  return { numbers: [first, ...rest], dotted: /\..*\./.test(text) };
}

/** Null for what cannot be a date. A time or a weekday beside it is ignored. */
export function writtenDateOf(cell: string): WrittenDate | null {
  if (cell.length > LONGEST_DATE || !/[\d０-９]/.test(cell)) return null;
  if (/^\d{4}-\d\d-\d\d($| \d\d:\d\d)/.test(cell))
    return { numbers: cell.slice(0, 10).split('-').map(Number), order: 'ymd' };
  const [, first, mark, second, year] = /^(\d\d?)([-/.])(\d\d?)\2(\d{4})$/.exec(cell) ?? [];
  if (year) return { numbers: [first, second, year].map(Number), dotted: mark === '.' };
  const text = foldSearch(cell).replace(TIME, '').replace(WEEKDAY, '').trim();
  const spelled = /^[3-5]\d{4}([.,]\d+)?$/.test(text)
    ? addDays(SPREADSHEET_EPOCH, parseInt(text, 10))
    : text.replace(/^((?:19|20)\d\d)([01]\d)([0-3]\d)([ t]?\d{6}([.[].*)?)?$/, '$1-$2-$3');
  return inDigits(spelled.replace(/ ?([^\d ]) ?/g, '$1')) ?? withMonthName(text);
}

/** Whether a cell is a date at first sight. `3.4` and `46030` are dates only under a date's heading. */
export const looksLikeDate = (cell: string): boolean =>
  !/^\d{1,5}([.,]\d+)?$/.test(cell) && writtenDateOf(cell) !== null;

function partsOf(date: WrittenDate, columnOrder: DateOrder): { year?: number; month: number; day: number } {
  const [first = 0, second = 0, third] = date.numbers;
  const order = date.order ?? columnOrder;
  if (order === 'ymd' && third !== undefined) return { year: first, month: second, day: third };
  return order === 'dmy'
    ? { year: third, month: second, day: first }
    : { year: third, month: first, day: second };
}

function spell(date: WrittenDate, order: DateOrder, missingYear: number): string {
  const { year = missingYear, month, day } = partsOf(date, order);
  const century = year < 70 ? 2000 : 1900;
  return `${year < 100 ? century + year : year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export const A_LEAP_YEAR = 2024;

export const varietyOf = (dates: readonly WrittenDate[], place: number): number =>
  new Set(dates.flatMap(({ numbers }) => numbers[place] ?? [])).size;

const fits = (date: WrittenDate, order: DateOrder): boolean =>
  partsOf(date, order).month <= 12 && isDay(spell(date, order, A_LEAP_YEAR));

/** The order that a column's dates allow, or null when they allow two that differ, or contradict each other. */
export function dateOrderOf(dates: readonly WrittenDate[]): DateOrder | null {
  const open = dates.filter((date) => !date.order);
  if (open.length === 0) return dates[0]?.order ?? 'ymd';

  const only = (order: DateOrder, other: DateOrder): boolean =>
    open.some((date) => fits(date, order) && !fits(date, other));
  // A two-digit year comes last, but "years" that vary more than the days are not to be trusted.
  if (varietyOf(open, 2) > varietyOf(open, 0) && !only('dmy', 'ymd') && !only('mdy', 'ymd')) return null;

  const [dayFirst, monthFirst] = [only('dmy', 'mdy'), only('mdy', 'dmy')];
  if (monthFirst) return dayFirst ? null : 'mdy';
  // No country puts the month first with dots.
  return dayFirst || open.every(({ dotted, numbers }) => dotted || numbers[0] === numbers[1]) ? 'dmy' : null;
}

export const lacksYear = (date: WrittenDate): boolean => date.numbers.length < 3;

/**
 * A column's days, with null for what is no day. The latest of the dates that have no year fall in
 * `lastYear`, and a step between December and January is taken to cross a New Year.
 */
export function daysOf(
  dates: readonly (WrittenDate | null)[],
  order: DateOrder,
  lastYear: number,
): Sliced<(Day | null)[]> {
  const years: number[] = [];
  let [year, latest] = [0, 0];
  let previous: number | undefined;
  for (const date of dates.some((each) => each && lacksYear(each)) ? dates : []) {
    if (date && lacksYear(date) && partsOf(date, order).month <= 12) {
      const { month } = partsOf(date, order);
      year += Math.trunc(((previous ?? month) - month) / 10);
      latest = Math.max(latest, year);
      previous = month;
    }
    years.push(year);
  }
  const checked = memoize((day: string) => (isDay(day) ? day : null));
  const full = new Map<WrittenDate, Day | null>();
  return mapSliced(dates, (date, row) => {
    const known = date && full.get(date);
    if (!date || known !== undefined) return known ?? null;
    if (lacksYear(date)) return checked(spell(date, order, lastYear - latest + (years[row] ?? 0)));
    const day = checked(spell(date, order, lastYear));
    full.set(date, day);
    return day;
  });
}
