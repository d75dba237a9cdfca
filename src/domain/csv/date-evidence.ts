import { payeeOf } from '../payees/payee';
import type { DecimalMark } from '../typed-number';
import { type Column, isNamed } from './columns';
import { type DateOrder, varietyOf, type WrittenDate, writtenDateOf } from './dates';
import { HEADINGS } from './heading-words';

const ROWS_COMPARED = 100;
const POSTED = /^post(ed|ing)? date|^date posted|valu|valeur|valor|wertstellung/;

/** The order in which three days or more all fall in one month. */
function orderWithinMonth(dates: readonly WrittenDate[]): DateOrder | null {
  const [first = 0, second = 0, years = 0] = [0, 1, 2].map((place) => varietyOf(dates, place));
  if (years > 1 || Math.min(first, second) > 1 || Math.max(first, second) < 3) return null;
  return first > second ? 'dmy' : 'mdy';
}

/** The order in which each pair, such as a purchase and its posting, is days apart and not months. */
function orderOfPairs(dates: (WrittenDate | null)[], later: (WrittenDate | null)[]): DateOrder | null {
  const gapsAt = (place: number): number[] =>
    dates.map((date, row) => Math.abs((date?.numbers[place] ?? NaN) - (later[row]?.numbers[place] ?? NaN)));
  const [first, second] = [0, 1].map((place) => gapsAt(place).some(Boolean));
  return first === second ? null : first ? 'dmy' : 'mdy';
}

/**
 * A table with ever new payees cannot be one of the same day in each month, as a list of rents can. Only
 * someone's own sheet may be, if it is very short or dates everything on the first.
 */
function isDailySpending(days: WrittenDate[], columns: Column[], notes: Column[]): boolean {
  const varies = ({ sample }: Column): boolean =>
    new Set(sample.map((note) => payeeOf(note).key.split(' ')[0])).size > Math.max(2, sample.length / 2);
  const isStatement = columns.some((column) =>
    isNamed(column, HEADINGS.balance, HEADINGS.ofAccount, /^post(ed|ing)? date/),
  );
  const mayBeMonthly =
    days.length < 4 || [0, 1].some((place) => days.every(({ numbers }) => numbers[place] === 1));
  return (isStatement || !mayBeMonthly) && notes.some(varies);
}

interface Evidence {
  columns: Column[];
  notes: Column[];
  date: number | null;
  decimalMark: DecimalMark | null;
}

/** What the rest of a table shows of dates that read both ways. Null if it shows nothing. */
export function evidentOrder(
  days: WrittenDate[],
  { columns, notes, date, decimalMark }: Evidence,
): DateOrder | null {
  if (days.some(({ numbers: [first = 0, second = 0] }) => first > 12 || second > 12)) return null;
  const datesIn = (column?: Column): (WrittenDate | null)[] =>
    (column?.cells.slice(0, ROWS_COMPARED) ?? [])
      .map(writtenDateOf)
      .map((each) => (each?.order ? null : each));
  const posted = columns.find(
    (column) => column.index !== date && isNamed(column, POSTED) && isNamed(column, HEADINGS.date),
  );
  const isContinental = decimalMark === ',' && columns.some((column) => isNamed(column, HEADINGS.dayFirst));
  return (
    orderOfPairs(datesIn(columns.find(({ index }) => index === date)), datesIn(posted)) ??
    (isDailySpending(days, columns, notes) ? orderWithinMonth(days) : null) ??
    (isContinental ? 'dmy' : null)
  );
}
