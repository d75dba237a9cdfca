import { range } from '@/utils/collections';

import { currenciesOf, isZero, writtenAmountOf } from './amounts';
import { bestOf } from './best';
import { directionOf } from './cell-words';
import { looksLikeDate, writtenDateOf } from './dates';
import { foldHeading, HEADINGS } from './heading-words';
import { cellOf, type Line } from './lines';
import { MOST_COLUMNS } from './table';

export interface Column {
  index: number;
  /** As the header spells it. Blank when there is none. */
  name: string;
  heading: string;
  cells: string[];
  /** The first cells that say anything. */
  sample: string[];
}

const SAMPLE_SIZE = 200;

/** Empty, or a dash or slash that stands for empty. */
export const isBlank = (cell: string): boolean => cell === '' || /^[-–—/]+$/.test(cell);

export function columnsOf(header: Line | null, rows: Line[]): Column[] {
  const widest =
    header?.cells.length ?? Math.max(0, ...rows.slice(0, SAMPLE_SIZE).map(({ cells }) => cells.length));
  return range(Math.min(widest, MOST_COLUMNS)).map((index) => {
    const name = header?.cells[index] ?? '';
    const cells = rows.map((row) => cellOf(row, index));
    const sample = cells.filter((cell) => !isBlank(cell)).slice(0, SAMPLE_SIZE);
    return { index, name, heading: foldHeading(name), cells, sample };
  });
}

export const isNamed = ({ heading }: Column, ...words: RegExp[]): boolean =>
  words.some((word) => word.test(heading));

const mostly = ({ sample }: Column, test: (cell: string) => unknown): boolean =>
  sample.length > 0 && sample.filter(test).length >= sample.length / 2;

/** "Debit" is, but "Debit/Credit" is not. */
export const isMoneyOut = (column: Column): boolean =>
  isNamed(column, HEADINGS.moneyOut) && !isNamed(column, HEADINGS.moneyIn);

const isMoneyIn = (column: Column): boolean =>
  isNamed(column, HEADINGS.moneyIn) && !isNamed(column, HEADINGS.moneyOut);

export function holdsMoney(cell: string): boolean {
  const amount = writtenAmountOf(cell);
  return amount !== null && !isZero(amount);
}

export function dateColumnOf(columns: Column[]): Column | undefined {
  const counts = columns.map(
    (column) => column.sample.filter(isNamed(column, HEADINGS.date) ? writtenDateOf : looksLikeDate).length,
  );
  const dated = columns.filter(({ index }) => (counts[index] ?? 0) > 0.8 * Math.max(...counts));
  return bestOf(
    bestOf(dated, (column) => mostly(column, looksLikeDate)),
    (column) => (isNamed(column, HEADINGS.laterDate) ? -1 : isNamed(column, HEADINGS.purchaseDate)),
  )[0];
}

/** The columns that could be the amount. More than one is for the user to settle. */
export function amountColumnsOf(columns: Column[]): Column[] {
  const { amount, moneyOut, balance, foreign, extra, counter, date } = HEADINGS;
  const isNamedMoney = (column: Column): boolean => isNamed(column, amount, moneyOut);
  const possible = columns.filter((column) => {
    if (isNamed(column, balance, foreign, extra) || isMoneyIn(column)) return false;
    if (!isNamedMoney(column)) return !isNamed(column, counter, date) && mostly(column, writtenAmountOf);
    // A statement with nothing but income leaves its debit column empty.
    if (column.sample.length === 0) return isMoneyOut(column) && columns.some(isMoneyIn);
    return column.sample.some(writtenAmountOf);
  });
  const ranks: ((column: Column) => boolean)[] = [
    isNamedMoney,
    (column) => !isNamed(column, counter, date),
    isMoneyOut,
    ({ sample }) => sample.some(holdsMoney),
  ];
  const best = ranks.reduce(bestOf, possible);
  return new Set(best.map(({ cells }) => cells.join('\n'))).size === 1 ? best.slice(0, 1) : best;
}

/** A column that holds money only where the amount's column holds none. */
export function creditColumnOf(columns: Column[], amount: Column): Column | undefined {
  const spent = amount.cells.map(holdsMoney);
  return columns.find(
    (column) =>
      mostly(column, writtenAmountOf) &&
      !column.cells.some((cell, row) => spent[row] && holdsMoney(cell)) &&
      column.cells.some(holdsMoney),
  );
}

export function directionColumnOf(columns: Column[]): Column | undefined {
  const { direction, category, moneyIn, moneyOut, notes } = HEADINGS;
  const isTyped = (column: Column): boolean =>
    isNamed(column, direction) || (isNamed(column, moneyIn) && isNamed(column, moneyOut));
  const possible = columns.filter((column) => {
    if (isTyped(column) || isNamed(column, category)) {
      // A column of categories or kinds of payment may name only the income.
      const saysIncome = (cell: string): boolean => ['in', 'refund'].includes(directionOf(cell) ?? '');
      return mostly(column, directionOf) || [...new Set(column.cells)].some(saysIncome);
    }
    return !isNamed(column, ...notes) && column.sample.length > 0 && column.sample.every(directionOf);
  });
  return bestOf(
    bestOf(possible, (column) => mostly(column, directionOf)),
    isTyped,
  )[0];
}

/** The nearest column of currencies, unless it belongs to an amount paid abroad. */
export function currencyColumnOf(columns: Column[], amount: Column): Column | undefined {
  const distance = (column: Column, other: Column): number => Math.abs(column.index - other.index);
  const abroad = columns.filter((column) => isNamed(column, HEADINGS.foreign));
  const possible = columns.filter(
    (column) =>
      (column.name === '' || isNamed(column, HEADINGS.currency)) &&
      mostly(column, (cell) => currenciesOf(cell).length) &&
      !abroad.some((other) => distance(column, other) < Math.min(2, distance(column, amount))),
  );
  return bestOf(possible, (column) => -distance(column, amount))[0];
}

const isText = (column: Column): boolean =>
  column.sample.some((cell) => !writtenAmountOf(cell) && !looksLikeDate(cell) && !/^\d+:\d\d/.test(cell));

export const categoryColumnOf = (columns: Column[]): Column | undefined =>
  bestOf(
    columns.filter((column) => isNamed(column, HEADINGS.category) && column.sample.length > 0),
    // The shortest name is the plain category, beside "Subcategory" and "Category group".
    (column) => -column.heading.length,
  )[0];

export function noteColumnOf(columns: Column[]): Column | undefined {
  const filled = ({ cells }: Column): number => cells.filter((cell) => !isBlank(cell)).length;
  const named = columns.filter((column) => isNamed(column, ...HEADINGS.notes) && column.sample.length > 0);
  if (named.length === 0) {
    const worded = columns.filter((column) => isText(column) && !isNamed(column, HEADINGS.counter));
    return bestOf(worded, ({ sample }) => [...new Set(sample)].join('').length)[0];
  }
  const worded = bestOf(named, (column) => isText(column) && !isNamed(column, HEADINGS.counter));
  const fullest = Math.max(...worded.map(filled));
  return bestOf(
    worded.filter((column) => filled(column) >= 0.6 * fullest),
    (column) => -HEADINGS.notes.findIndex((words) => isNamed(column, words)),
  )[0];
}
