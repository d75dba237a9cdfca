import { bestOf } from '@/utils/collections';

import { writtenAmountOf } from './amounts';
import { directionOf } from './cell-words';
import { type Column, isMostlyFilled, isNamed, mostly } from './columns';
import { looksLikeDate } from './dates';
import { HEADINGS } from './heading-words';

export function directionColumnOf(columns: Column[]): Column | undefined {
  const { direction, category, moneyIn, moneyOut, notes, method } = HEADINGS;
  const isTyped = (column: Column): boolean =>
    isNamed(column, direction) || (isNamed(column, moneyIn) && isNamed(column, moneyOut));
  const isAll = ({ sample }: Column): boolean => sample.length > 0 && sample.every(directionOf);
  const possible = columns.filter((column) => {
    if (isNamed(column, method)) return false;
    if (isTyped(column) || isNamed(column, category)) {
      // A column of categories or kinds of payment may name only the income.
      const saysIncome = (cell: string): boolean => ['in', 'refund'].includes(directionOf(cell) ?? '');
      return mostly(column, directionOf) || [...new Set(column.cells)].some(saysIncome);
    }
    if (column.name === '')
      return mostly(column, (cell) => cell.length > 1 && directionOf(cell)) || isAll(column);
    return !isNamed(column, ...notes) && isAll(column);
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

/** Words for a kind of payment, which say nothing of who was paid. */
const KIND_OF_PAYMENT =
  /^((pos|card|visa|debit|credit|direct|purchase|payment|withdrawal|transfer|lastschrift|kartenzahlung|überweisung|dauerauftrag|paiement|carte|prélèvement|virement|pago|con|tarjeta|recibo|transferencia|支払い?|振込|引落|デビット|체크카드)[ _]?)+$/i;

const isKindOfPayment = (cell: string): boolean => !!directionOf(cell) || KIND_OF_PAYMENT.test(cell);

/** The columns that could be the note, the likeliest first. A row takes the first that it has filled. */
export function noteColumnsOf(columns: Column[]): Column[] {
  const { notes, counter, status, method } = HEADINGS;
  const variety = ({ sample }: Column): number => new Set(sample).size;
  const isWorded = (column: Column): boolean => isText(column) && !isNamed(column, counter);
  const rankOf = (column: Column): number => notes.findIndex((words) => isNamed(column, words));
  // One shop may be on every row, but so may the holder's name.
  const isSameThroughout = (column: Column): boolean =>
    column.sample.length > 1 &&
    variety(column) === 1 &&
    (rankOf(column) !== 0 || isNamed(column, /^(name|nom|nombre|名前)$/));

  // Of two descriptions, one may only be the kind of payment, in words that we do not know.
  const payeesIn = ({ sample }: Column): number =>
    new Set(sample.map((cell) => cell.replace(/\d/g, ''))).size;
  const isRepetitive = (column: Column): boolean =>
    rankOf(column) === 1 &&
    columns.some(
      (other) => other !== column && rankOf(other) === 1 && payeesIn(other) > 2 * payeesIn(column),
    );

  const scores: ((column: Column) => number | boolean)[] = [
    isWorded,
    ({ sample }) => sample.filter(isKindOfPayment).length <= sample.length / 2,
    (column) => rankOf(column) >= 0 || !isNamed(column, status, method),
    (column) => !isSameThroughout(column),
    (column) => (rankOf(column) < 0 ? -notes.length : -rankOf(column)),
    (column) => !isRepetitive(column),
    (column) =>
      rankOf(column) < 0
        ? [...new Set(column.sample)].join('').replace(/[\d ]/g, '').length
        : variety(column) > 1,
  ];
  const ranked: Column[] = [];
  let rest = columns.filter(
    (column) => column.sample.length > 0 && (rankOf(column) >= 0 || isWorded(column)),
  );
  for (let [best] = scores.reduce(bestOf, rest); best; [best] = scores.reduce(bestOf, rest)) {
    ranked.push(best);
    // A column under a heading that we do not know serves only while most rows would have no note.
    const isServed = ranked.some(isMostlyFilled);
    const mayServe = (column: Column): boolean =>
      rankOf(column) >= 0 ||
      column.name === '' ||
      (!isServed && variety(column) > Math.max(1, column.sample.length / 2));
    rest = rest.filter((column) => !ranked.includes(column) && mayServe(column));
  }
  return ranked;
}
