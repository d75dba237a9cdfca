import { bestOf } from '@/utils/collections';

import { amountIn, currenciesOf } from './amounts';
import { type Column, isNamed, mostly } from './columns';
import { HEADINGS } from './heading-words';

export const AMOUNT_UNITS = ['whole', 'cents'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

const ROWS_COMPARED = 200;

/** "Amount (USD)", "Umsatz in EUR" and "金额(元)" all end in their currency. */
export const currenciesNamedBy = (column: Column | undefined): string[] =>
  currenciesOf(column?.heading.split(/[ ()[\]]+/).findLast(Boolean) ?? '');

const isNamedMoney = (column: Column): boolean =>
  isNamed(column, HEADINGS.amount, HEADINGS.moneyOut, HEADINGS.bothWays) ||
  currenciesNamedBy(column).length > 0;

/** Bare whole numbers under a heading that we do not know could be anything. */
export const isDoubtful = (column: Column): boolean =>
  column.name !== '' && !isNamedMoney(column) && column.sample.every((cell) => /^\d+$/.test(cell));

/** As "In/Out" and "Debit/Credit" are. */
export const isBothWays = (column: Column): boolean =>
  isNamed(column, HEADINGS.bothWays) ||
  (isNamed(column, HEADINGS.moneyOut) && isNamed(column, HEADINGS.moneyIn));

export const isMoneyOut = (column: Column): boolean =>
  isNamed(column, HEADINGS.moneyOut) && !isBothWays(column);

const isMoneyIn = (column: Column): boolean => isNamed(column, HEADINGS.moneyIn) && !isBothWays(column);

export const holdsMoney = (cell: string): boolean => cell !== '' && /[1-9１-９]/.test(cell);

const digitsOf = (cell = ''): string => cell.replace(/\D/g, '').replace(/^0+|0+$/g, '');

/** Whether a column says nothing that another does not, as "Money out" beside "Amount". */
const repeats = (column: Column, other: Column): boolean =>
  column.cells
    .slice(0, ROWS_COMPARED)
    .every((cell, row) => !holdsMoney(cell) || digitsOf(cell) === digitsOf(other.cells[row]));

/** The same on every row, as a statement's total is. */
const isConstant = ({ cells }: Column): boolean =>
  cells.length > 2 && cells.every((cell) => cell === cells[0] && holdsMoney(cell));

/** The columns that could be the amount. More than one is for the user to settle. */
export function amountColumnsOf(columns: Column[]): Column[] {
  const { balance, foreign, extra, counter, date, plainAmount } = HEADINGS;
  const possible = columns.filter((column) => {
    if (isNamed(column, balance, foreign, extra) || isMoneyIn(column)) return false;
    if (!isNamedMoney(column)) return !isNamed(column, counter, date) && mostly(column, amountIn);
    // A statement with nothing but income leaves its debit column empty.
    if (column.sample.length === 0) return columns.some(isMoneyIn);
    return column.sample.some(amountIn);
  });
  // "Total spent" may be a running total, or the statement's.
  const leads = (column: Column): boolean =>
    isMoneyOut(column) && !isConstant(column) && !isNamed(column, HEADINGS.total);
  // Beside only "Price" or "Total", "Amount" may be how many.
  const mayLead = possible.some(leads) || columns.some((column) => isNamed(column, HEADINGS.fee));
  const ranks: ((column: Column) => boolean)[] = [
    isNamedMoney,
    (column) => !isNamed(column, counter, date),
    (column) => leads(column) || (mayLead && isNamed(column, plainAmount)),
    (column) => column.cells.some(holdsMoney),
    (column) => !isConstant(column) || isNamed(column, plainAmount),
    (column) => isNamed(column, HEADINGS.billed),
  ];
  const best = ranks.reduce(bestOf, possible);
  const whole = best.find((column) => best.every((other) => other === column || repeats(other, column)));
  // A price that never changes may be that of one unit, with the amount under another heading.
  if (whole && isConstant(whole) && !isNamed(whole, plainAmount)) {
    const varies = (column: Column): boolean =>
      !isNamed(column, balance, extra, date) && mostly(column, amountIn) && new Set(column.sample).size > 1;
    return [whole, ...columns.filter((column) => column.name !== '' && varies(column))];
  }
  return whole ? [whole] : best;
}

/**
 * What a column counts. Null where a bank or a program has written nothing but large whole numbers,
 * since people do so for round amounts, but those do so for cents.
 */
export function unitOf(amount: Column, columns: Column[]): AmountUnit | null {
  if (amount.sample.length === 0 || !amount.cells.every((cell) => /^[-+]?\d*$/.test(cell))) return 'whole';
  if (isNamed(amount, HEADINGS.cents)) return 'cents';
  const byMachine = columns.some(
    (column) => isNamed(column, HEADINGS.ofAccount) || column.name.includes('_'),
  );
  return byMachine && mostly(amount, (cell) => /\d{3}/.test(cell)) ? null : 'whole';
}

const isBeside = (column: Column): boolean =>
  !isNamed(column, HEADINGS.balance) && mostly(column, amountIn) && column.cells.some(holdsMoney);

/** The column of money coming in: one so named, or else one that holds money only where the amount's holds none. */
export function creditColumnOf(columns: Column[], amount: Column): Column | undefined {
  const { extra, foreign, counter, refunded } = HEADINGS;
  const overlaps = ({ cells }: Column): boolean =>
    cells.some((cell, row) => holdsMoney(cell) && holdsMoney(amount.cells[row] ?? ''));
  const possible = columns.filter((column) => {
    if (!isBeside(column) || isNamed(column, extra, foreign)) return false;
    if (!isMoneyIn(column)) return !isNamed(column, counter) && !overlaps(column);
    return !overlaps(column) || (!isConstant(column) && (isMoneyOut(amount) || isNamed(column, refunded)));
  });
  return bestOf(bestOf(possible, isMoneyIn), ({ index }) => -Math.abs(index - amount.index))[0];
}

export const balanceColumnOf = (columns: Column[]): Column | undefined =>
  columns.find((column) => isNamed(column, HEADINGS.balance) && mostly(column, amountIn));

/** The columns whose fees add up, unless a heading says that the amount includes them. */
export function feeColumnsOf(columns: Column[], amount: Column): Column[] {
  const { fee, feeAbroad, feeIncluded, foreign, billed, currency, net, total } = HEADINGS;
  if (isNamed(amount, feeIncluded, net, total)) return [];
  const isOnTop = (column: Column): boolean =>
    !isNamed(column, feeIncluded, /rate|%|率/) &&
    (!isNamed(column, foreign) || (isNamed(column, feeAbroad) && !isNamed(amount, billed)));
  const fees = columns.filter((column) => isNamed(column, fee) && isOnTop(column) && isBeside(column));
  const sum = fees.find((column) => isNamed(column, total));
  if (sum) return [sum];
  // Headings that differ in their currency give one fee twice.
  const currencies = new Set(fees.map((each) => isNamed(each, currency) || currenciesNamedBy(each).join()));
  return currencies.size > 1 ? fees.slice(0, 1) : fees;
}

/** The nearest column of currencies, unless it belongs to an amount paid abroad, as one with gaps mostly does. */
export function currencyColumnOf(columns: Column[], amount: Column): Column | undefined {
  const distance = (column: Column, other: Column): number => Math.abs(column.index - other.index);
  const abroad = columns.filter((column) => isNamed(column, HEADINGS.foreign));
  const possible = columns.filter(
    (column) =>
      (column.name === '' || isNamed(column, HEADINGS.currency)) &&
      !(column.cells.includes('') && (column.name === '' || currenciesNamedBy(amount).length > 0)) &&
      mostly(column, (cell) => currenciesOf(cell).length) &&
      !abroad.some((other) => distance(column, other) < Math.min(2, distance(column, amount))),
  );
  return bestOf(possible, (column) => -distance(column, amount))[0];
}
