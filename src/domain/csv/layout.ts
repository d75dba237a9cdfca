import { memoize } from '@/utils/memoize';

import type { DecimalMark } from '../typed-number';
import { decimalMarkOf, isZero, writtenAmountOf } from './amounts';
import { directionOf } from './cell-words';
import { type Column, columnsOf, dateColumnOf, isNamed } from './columns';
import { type DateOrder, dateOrderOf, lacksYear, type WrittenDate, writtenDateOf } from './dates';
import { HEADINGS } from './heading-words';
import { cellOf, type Line } from './lines';
import { amountColumnsOf, creditColumnOf, currencyColumnOf, isDoubtful, isMoneyOut } from './money-columns';
import { type Movement, type Spending, spendingOf } from './spending';
import type { Table } from './table';
import { categoryColumnOf, directionColumnOf, noteColumnOf } from './word-columns';

type ColumnRole = 'date' | 'amount' | 'note' | 'category' | 'direction' | 'currency';

/** How a table is read: the column for each role, and what its cells mean. The user can correct each. */
export interface Layout extends Record<ColumnRole, number | null> {
  dateOrder: DateOrder | null;
  /** For dates that have none. */
  year: number | null;
  decimalMark: DecimalMark;
  spending: Spending | null;
}

export type Question = 'date' | 'amount' | 'dateOrder' | 'year' | 'spending';

/** A table with its layout, and its rows' dates and amounts as they are written. */
export interface Survey {
  layout: Layout;
  /** The first thing that neither the file nor the user has settled. */
  question: Question | undefined;
  columns: Column[];
  likelyAmounts: Column[];
  /** The note's column before any correction, so that a row is known again however it was imported. */
  proposedNote: number | null;
  credit: number | null;
  dates: (WrittenDate | null)[];
  movements: (Movement | null)[];
}

const ROWS_FOR_DATE = 200;

export const isMovement = (movement: Movement | null): movement is Movement =>
  movement !== null && !isZero(movement.amount);

/** Proposes a layout. What follows from a correction, such as another column's date order, is proposed afresh. */
export function survey({ header, rows }: Table, decimals: number, corrections: Partial<Layout>): Survey {
  const settle = (role: ColumnRole, proposed: Column | undefined): number | null =>
    corrections[role] === undefined ? (proposed?.index ?? null) : corrections[role];

  const opening = columnsOf(header, rows.slice(0, ROWS_FOR_DATE));
  const date = settle('date', dateColumnOf(opening));
  const dateIn = memoize(writtenDateOf);
  const dates = rows.map((row) => dateIn(cellOf(row, date)));
  const distinctDates = [...new Set(dates)].filter((written) => written !== null);

  // Totals and footnotes have no date, and no say in what the columns are.
  const datedRows = rows.filter((_, row) => dates[row]);
  const columns = datedRows.length > 0 ? columnsOf(header, datedRows) : opening;
  const besides = (...taken: (number | null)[]): Column[] =>
    columns.filter(({ index }) => !taken.includes(index));

  const likelyAmounts = amountColumnsOf(besides(date));
  const evident = likelyAmounts.length === 1 && !likelyAmounts.some(isDoubtful);
  const amount = settle('amount', evident ? likelyAmounts[0] : undefined);
  const amounts = columns.find(({ index }) => index === amount);
  const others = besides(date, amount);
  const credit = (amounts && creditColumnOf(others, amounts)?.index) ?? null;
  const currency = settle('currency', amounts && currencyColumnOf(others, amounts));
  const direction = settle('direction', directionColumnOf(others));
  const category = settle('category', categoryColumnOf(others));
  const proposedNote = noteColumnOf(besides(date, amount, currency, direction, category));
  const note = settle('note', proposedNote);

  const directionIn = memoize(directionOf);
  const movementIn = (row: Line): Movement | null => {
    const [written, word] = [writtenAmountOf(cellOf(row, amount)), cellOf(row, direction)];
    return written && { amount: written, word, direction: directionIn(word), note: cellOf(row, note) };
  };
  const movements = rows.map((row, index) => (dates[index] ? movementIn(row) : null));
  const moved = movements.filter(isMovement);

  const layout: Layout = {
    date,
    amount,
    note,
    category,
    direction,
    currency,
    dateOrder: dateOrderOf(distinctDates),
    year: null,
    decimalMark: decimalMarkOf(
      moved.map((movement) => movement.amount),
      decimals,
    ),
    spending: spendingOf(moved, {
      debitColumn: amounts !== undefined && isMoneyOut(amounts),
      balance: credit === null && others.some((column) => isNamed(column, HEADINGS.balance)),
    }),
    ...corrections,
  };
  const needed: Question[] = ['date', 'amount', 'dateOrder', 'spending'];
  if (distinctDates.some(lacksYear)) needed.push('year');

  return {
    layout,
    columns,
    likelyAmounts,
    credit,
    dates,
    movements,
    question: needed.find((part) => layout[part] === null),
    proposedNote: proposedNote?.index ?? null,
  };
}
