import { memoize } from '@/utils/memoize';
import { foldKey, foldSearch, truncate } from '@/utils/text';

import type { Expense } from '../ledger/expense';
import { LIMITS } from '../limits';
import { decimalsOf } from '../money';
import { plainNumber } from '../typed-number';
import { currenciesOf, moneyOf } from './amounts';
import { VOID_MARKS } from './cell-words';
import { type Column, isBlank, isNamed } from './columns';
import { daysOf } from './dates';
import { isMovement, type Survey } from './layout';
import { cellOf, type Line } from './lines';
import { currenciesNamedBy, holdsMoney } from './money-columns';
import { directionReader } from './spending';
import { isEntry, type Table } from './table';

/** Why a row is left out, in the order in which the preview lists them. */
export const REASONS = [
  'recorded',
  'unreadable',
  'currency',
  'notSpending',
  'noDate',
  'noAmount',
  'income',
] as const;
export type Reason = (typeof REASONS)[number];

type Spent = Pick<Expense, 'date' | 'amount' | 'refund' | 'note'>;

export interface ReadExpense extends Spent {
  /** What the file calls its category. */
  category: string;
  importKey: string;
}

/** A row that is left out still has its expense when it could be included all the same. */
export type ReadRow = { line: Line } & (
  { expense: ReadExpense; reason?: Reason } | { expense?: undefined; reason: Reason }
);

/** It begins with the day, and holds the amount at face value, which a change of currency keeps. */
export const importKeyOf = ({ date, amount, refund, note }: Spent, decimals: number): string =>
  `${date} ${refund ? '-' : ''}${plainNumber(amount, decimals, '.')} ${foldKey(note ?? '')}`;

const within = (limit: number, cell: string): string =>
  cell.length > limit ? truncate(cell, limit).trim() : cell;

const noteIn = (line: Line, column: number | null): string | null =>
  within(LIMITS.memo, cellOf(line, column)) || null;

function voidTest(columns: Column[]): (line: Line) => boolean {
  const marks = VOID_MARKS.flatMap(({ heading, cell }) =>
    columns.filter((column) => isNamed(column, heading)).map(({ index }) => ({ index, cell })),
  );
  const folded = memoize(foldSearch);
  return (line) => marks.some(({ index, cell }) => cell.test(folded(cellOf(line, index))));
}

/** One result for each row under the header. None until the layout's questions are answered. */
export function readRows({ above, header, rows }: Table, found: Survey, currency: string): ReadRow[] {
  const { layout, columns, movements } = found;
  if (found.question || !layout.dateOrder || !layout.spending) return [];

  const decimals = decimalsOf(currency);
  const days = daysOf(found.dates, layout.dateOrder, layout.year ?? 0);
  const directionOf = directionReader(movements.filter(isMovement), layout.spending);
  const currenciesIn = memoize(currenciesOf);
  const columnCurrencies = currenciesNamedBy(columns.find(({ index }) => index === layout.amount));
  const isVoid = voidTest(columns);

  const read = (line: Line, row: number): ReadRow => {
    const leftOut = (reason: Reason): ReadRow => ({ line, reason });
    const [date, movement = null] = [days[row], movements[row]];
    if (!date)
      return leftOut(/^\d/.test(cellOf(line, layout.date)) || found.dates[row] ? 'unreadable' : 'noDate');
    // An unquoted separator has shifted the cells, and may have cut the amount in two.
    if (header && line.cells.slice(header.cells.length).some(Boolean)) return leftOut('unreadable');
    if (movement === null && !isBlank(cellOf(line, layout.amount))) return leftOut('unreadable');
    if (!isMovement(movement)) return leftOut(holdsMoney(cellOf(line, found.credit)) ? 'income' : 'noAmount');

    const direction = directionOf(movement);
    if (direction === 'in') return leftOut('income');
    const stated = [
      movement.amount.currencies,
      columnCurrencies,
      currenciesIn(cellOf(line, layout.currency)),
    ];
    if (stated.some((codes) => codes.length > 0 && !codes.includes(currency))) return leftOut('currency');
    const amount = moneyOf(movement.amount, layout.decimalMark, decimals);
    if (amount === null) return leftOut('unreadable');

    const refund = direction === 'refund';
    const note = noteIn(line, layout.note);
    const category = within(LIMITS.name, cellOf(line, layout.category));
    const importKey = importKeyOf({ date, amount, refund, note: noteIn(line, found.proposedNote) }, decimals);
    const spent = direction !== 'neither' && !isVoid(line);
    return {
      line,
      expense: { date, amount, refund, note, category, importKey },
      reason: spent ? undefined : 'notSpending',
    };
  };

  // What looks like an entry above the header belongs to some other table.
  return [
    ...above.filter(isEntry).map((line): ReadRow => ({ line, reason: 'unreadable' })),
    ...rows.map(read),
  ];
}
