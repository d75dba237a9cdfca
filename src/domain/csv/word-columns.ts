import { bestOf } from '@/utils/collections';

import { writtenAmountOf } from './amounts';
import { directionOf } from './cell-words';
import { type Column, isBlank, isNamed, mostly } from './columns';
import { looksLikeDate } from './dates';
import { HEADINGS } from './heading-words';

export function directionColumnOf(columns: Column[]): Column | undefined {
  const { direction, category, moneyIn, moneyOut, notes, method } = HEADINGS;
  const isTyped = (column: Column): boolean =>
    isNamed(column, direction) || (isNamed(column, moneyIn) && isNamed(column, moneyOut));
  const possible = columns.filter((column) => {
    if (isNamed(column, method)) return false;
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
