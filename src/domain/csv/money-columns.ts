import { bestOf } from '@/utils/collections';

import { currenciesOf, isZero, writtenAmountOf } from './amounts';
import { type Column, isNamed, mostly } from './columns';
import { HEADINGS } from './heading-words';

/** "Amount (USD)", "Umsatz in EUR" and "金额(元)" all end in their currency. */
export const currenciesNamedBy = (column: Column | undefined): string[] =>
  currenciesOf(column?.heading.split(/[ ()[\]]+/).findLast(Boolean) ?? '');

const isNamedMoney = (column: Column): boolean =>
  isNamed(column, HEADINGS.amount, HEADINGS.moneyOut) || currenciesNamedBy(column).length > 0;

/** Bare whole numbers under a heading that we do not know could be anything. */
export const isDoubtful = (column: Column): boolean =>
  column.name !== '' && !isNamedMoney(column) && column.sample.every((cell) => /^\d+$/.test(cell));

/** "Debit" is, but "Debit/Credit" is not. */
export const isMoneyOut = (column: Column): boolean =>
  isNamed(column, HEADINGS.moneyOut) && !isNamed(column, HEADINGS.moneyIn);

const isMoneyIn = (column: Column): boolean =>
  isNamed(column, HEADINGS.moneyIn) && !isNamed(column, HEADINGS.moneyOut);

export function holdsMoney(cell: string): boolean {
  const amount = writtenAmountOf(cell);
  return amount !== null && !isZero(amount);
}

/** The columns that could be the amount. More than one is for the user to settle. */
export function amountColumnsOf(columns: Column[]): Column[] {
  const { balance, foreign, extra, counter, date } = HEADINGS;
  const possible = columns.filter((column) => {
    if (isNamed(column, balance, foreign, extra) || isMoneyIn(column)) return false;
    if (!isNamedMoney(column)) return !isNamed(column, counter, date) && mostly(column, writtenAmountOf);
    // A statement with nothing but income leaves its debit column empty.
    if (column.sample.length === 0) return columns.some(isMoneyIn);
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
