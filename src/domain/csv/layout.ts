import { memoize } from '@/utils/memoize';
import { mapSliced, type Sliced } from '@/utils/slices';

import type { DecimalMark } from '../typed-number';
import { amountIn, decimalMarkOf } from './amounts';
import { withDatesRepeated } from './blank-dates';
import { type Column, columnsOf, dateColumnOf, sampleOf } from './columns';
import { evidentOrder } from './date-evidence';
import { type DateOrder, dateOrderOf, type WrittenDate, writtenDateOf } from './dates';
import { cellReader, type Line } from './lines';
import {
  amountColumnsOf,
  type AmountUnit,
  creditColumnOf,
  currencyColumnOf,
  feeColumnsOf,
  isDoubtful,
  unitOf,
} from './money-columns';
import { isOwnHeader, OWN_COLUMNS } from './own-export';
import type { Table } from './table';
import { withProvenHeadings } from './unnamed-columns';
import { categoryColumnOf, directionColumnOf, noteColumnsOf } from './word-columns';

type ColumnRole = 'date' | 'amount' | 'credit' | 'fee' | 'note' | 'category' | 'direction' | 'currency';

/**
 * Which rows are spending: those of one sign, all of them, those at which the balance falls, those that
 * the direction column calls spending in words we know, or, after an `=`, those in which it has that very word.
 */
export const SPENDING_RULES = ['negative', 'positive', 'all', 'balance', 'direction'] as const;
export type Spending = (typeof SPENDING_RULES)[number] | `=${string}`;

/** How a table is read: the column for each role, and what its cells mean. The user can correct each. */
export interface Layout extends Record<ColumnRole, number | null> {
  dateOrder: DateOrder | null;
  /** For dates that have none. */
  year: number | null;
  decimalMark: DecimalMark | null;
  unit: AmountUnit | null;
  spending: Spending | null;
}

/** A table with what its columns are. Which rows are spending is still to be weighed. */
export interface Survey extends Table {
  layout: Layout;
  own: boolean;
  columns: Column[];
  likelyAmounts: Column[];
  /** Every column that could be the note, the likeliest first. */
  notes: number[];
  /** The columns of fees beside the layout's. */
  otherFees: number[];
  /** One for each row. */
  dates: (WrittenDate | null)[];
}

export interface Conventions {
  /** Those of the household's currency. */
  decimals: number;
  /** The decimal mark that goes with the file's separator. */
  usualMark: DecimalMark;
}

const ROWS_FOR_DATE = 100;

/** Only an amount that does not end in a group of three can show which mark is which. */
const showsMark = (cell: string): boolean => cell !== '' && /[.,](\d\d?|\d{4,})\D*$/.test(cell);

/** Proposes a layout. What follows from a correction, such as another column's date order, is proposed afresh. */
export function* survey(table: Table, conventions: Conventions, corrected: Partial<Layout>): Sliced<Survey> {
  const own = isOwnHeader(table.header);
  const given: Partial<Layout> = own ? { ...OWN_COLUMNS, credit: null, fee: null, ...corrected } : corrected;
  const settle = (role: ColumnRole, propose: () => Column | undefined): number | null =>
    given[role] === undefined ? (propose()?.index ?? null) : given[role];

  const opening = yield* columnsOf(table.header, table.rows.slice(0, ROWS_FOR_DATE));
  const date = settle('date', () => dateColumnOf(opening));
  const dateIn = memoize(writtenDateOf);
  const dateCell = cellReader(date);
  const datesOf = (lines: Line[]): Sliced<Survey['dates']> =>
    mapSliced(lines, (line) => dateIn(dateCell(line)));
  let { rows } = table;
  let dates = yield* datesOf(rows);
  if (date !== null && !table.account && dates.includes(null)) {
    rows = yield* withDatesRepeated(rows, date, dateIn);
    dates = yield* datesOf(rows);
  }

  // Totals and footnotes have no date, and no say in what the columns are.
  const datedRows = dates.includes(null) ? rows.filter((_, row) => dates[row]) : rows;
  const all = datedRows.length > 0 ? yield* columnsOf(table.header, datedRows) : opening;
  const columns = table.header ? all : withProvenHeadings(all, date);
  const besides = (...taken: (number | null)[]): Column[] =>
    columns.filter(({ index }) => !taken.includes(index));

  const likelyAmounts = amountColumnsOf(besides(date));
  const evident = likelyAmounts.length === 1 && !likelyAmounts.some(isDoubtful);
  const amount = settle('amount', () => (evident ? likelyAmounts[0] : undefined));
  const amounts = columns.find(({ index }) => index === amount);
  const others = besides(date, amount);
  const fees = amounts ? feeColumnsOf(others, amounts) : [];
  const fee = settle('fee', () => fees[0]);
  const credit = settle('credit', () => amounts && creditColumnOf(others, amounts));
  yield 0;
  const currency = settle('currency', () => amounts && currencyColumnOf(others, amounts));
  const direction = settle('direction', () => directionColumnOf(others));
  const category = settle('category', () => categoryColumnOf(others));
  const notes = noteColumnsOf(besides(date, amount, credit, currency, direction, category));
  const note = settle('note', () => notes[0]);
  yield 0;

  const written = columns
    .filter(({ index }) => index === amount || index === credit)
    .flatMap(({ cells, sample }) => [...new Set([...sample, ...sampleOf(cells, showsMark)])])
    .flatMap((cell) => amountIn(cell) ?? []);
  const days = [...new Set(dates)].filter((each) => each !== null);
  const decimalMark = decimalMarkOf(written, conventions.decimals, conventions.usualMark);
  const layout: Layout = {
    ...{ date, amount, credit, fee, note, category, direction, currency },
    dateOrder: dateOrderOf(days) ?? evidentOrder(days, { columns, notes, date, decimalMark }),
    year: null,
    decimalMark,
    unit: amounts && conventions.decimals === 2 ? unitOf(amounts, columns) : 'whole',
    spending: null,
    ...given,
  };
  return {
    ...table,
    rows,
    layout,
    own,
    columns,
    likelyAmounts,
    dates,
    notes: notes.map(({ index }) => index),
    otherFees: fee === fees[0]?.index ? fees.slice(1).map(({ index }) => index) : [],
  };
}
