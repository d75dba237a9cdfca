import { writtenAmountOf } from './amounts';
import { type Column, mostly } from './columns';
import { looksLikeDate } from './dates';
import { holdsMoney } from './money-columns';

const ROWS_COMPARED = 50;
const MOST_COLUMNS = 8;

/** Near enough to compare columns by, before their decimal mark is known. */
function hundredthsIn(cell = ''): number {
  const { digits = '', negative = false } = writtenAmountOf(cell) ?? {};
  const decimals = /[.,](\d\d?)$/.exec(digits)?.[1]?.length ?? 0;
  return Number(digits.replace(/\D/g, '')) * 10 ** (2 - decimals) * (negative ? -1 : 1);
}

/** How often a balance changes by just what a row adds, whichever way the rows are sorted. */
function stepsExplained(balances: number[], added: number[]): number {
  const count = (offset: number): number =>
    added.filter(
      (change, row) => change !== 0 && (balances[row] ?? NaN) - (balances[row + offset] ?? NaN) === change,
    ).length;
  return Math.max(count(-1), count(1));
}

/** Gives the columns of numbers in a table with no header the headings that their cells prove. */
export function withProvenHeadings(columns: Column[], date: number | null): Column[] {
  const numeric = columns.filter((column) => column.index !== date && mostly(column, writtenAmountOf));
  const isBare = ({ sample }: Column): boolean =>
    sample.every((cell) => /^\d+$/.test(cell) || !writtenAmountOf(cell));
  // Where every row has an amount with cents, bare whole numbers are not money.
  const inCents = columns[0]?.cells
    .slice(0, ROWS_COMPARED)
    .every((_, row) => numeric.some(({ cells }) => /^[^.]*\.\d\d\D*$|,\d\d\D*$/.test(cells[row] ?? '')));
  const counters = numeric.filter(
    (column) =>
      mostly(column, looksLikeDate) ||
      (isBare(column) && (inCents || column.sample.every((cell) => /^0\d|\d{9}/.test(cell)))),
  );
  const headings = new Map(counters.map((column) => [column, 'number']));

  const money = numeric
    .filter((column) => !counters.includes(column) && column.cells.some(holdsMoney))
    .slice(0, MOST_COLUMNS);
  const values = new Map(
    money.map((column) => [column, column.cells.slice(0, ROWS_COMPARED).map(hundredthsIn)]),
  );
  const valuesOf = (column?: Column): number[] => (column && values.get(column)) ?? [];
  const excludes = (column: Column, other: Column): boolean =>
    other !== column &&
    !column.cells.some((cell, row) => holdsMoney(cell) && holdsMoney(other.cells[row] ?? ''));

  for (const column of money) {
    const credit = money.find((other) => excludes(column, other));
    if (credit && valuesOf(column).every((value) => value <= 0))
      headings.set(column, 'debit').set(credit, 'credit');
  }
  for (const balance of money) {
    const proves = (added: number[]): boolean => stepsExplained(valuesOf(balance), added) * 2 >= added.length;
    for (const column of money.filter((other) => other !== balance)) {
      const credit = money.find((other) => other !== balance && excludes(column, other));
      const asDebit = valuesOf(column).map(
        (value, row) => Math.abs(valuesOf(credit)[row] ?? 0) - Math.abs(value),
      );
      if (proves(asDebit) || proves(valuesOf(column))) headings.set(balance, 'balance');
      // A card's balance is a debt, and would prove the opposite. Banks put debits first, so any other order is asked.
      if (credit && column.index < credit.index && proves(asDebit))
        headings.set(column, 'debit').set(credit, 'credit');
    }
  }
  return columns.map((column) => ({ ...column, heading: headings.get(column) ?? '' }));
}
