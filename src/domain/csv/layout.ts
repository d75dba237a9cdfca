import { memoize } from '@/utils/memoize';
import type { Sliced } from '@/utils/slices';

import { payeeOf } from '../payees/payee';
import type { DecimalMark } from '../typed-number';
import { amountIn, decimalMarkOf } from './amounts';
import { withDatesRepeated } from './blank-dates';
import { type Column, columnsOf, dateColumnOf, isNamed, sampleOf } from './columns';
import { type DateOrder, dateOrderOf, orderWithinMonth, type WrittenDate, writtenDateOf } from './dates';
import { HEADINGS } from './heading-words';
import { cellOf, type Line } from './lines';
import {
  amountColumnsOf,
  type AmountUnit,
  creditColumnOf,
  currencyColumnOf,
  feeColumnOf,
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

/** A bank's statement with ever new payees cannot be one of the same day in each month, as a list of rents can. */
function isDailySpending(columns: Column[], notes: Column[]): boolean {
  const varies = ({ sample }: Column): boolean =>
    new Set(sample.map((note) => payeeOf(note).key.split(' ')[0])).size > Math.max(2, sample.length / 2);
  return (
    columns.some((column) => isNamed(column, HEADINGS.balance, HEADINGS.ofAccount, /^post(ed|ing)? date/)) &&
    notes.some(varies)
  );
}

/** Proposes a layout. What follows from a correction, such as another column's date order, is proposed afresh. */
export function* survey(table: Table, conventions: Conventions, corrected: Partial<Layout>): Sliced<Survey> {
  const own = isOwnHeader(table.header);
  const given: Partial<Layout> = own ? { ...OWN_COLUMNS, credit: null, fee: null, ...corrected } : corrected;
  const settle = (role: ColumnRole, propose: () => Column | undefined): number | null =>
    given[role] === undefined ? (propose()?.index ?? null) : given[role];

  const opening = yield* columnsOf(table.header, table.rows.slice(0, ROWS_FOR_DATE));
  const date = settle('date', () => dateColumnOf(opening));
  const dateIn = memoize(writtenDateOf);
  const rows: Line[] =
    date === null || table.account ? table.rows : yield* withDatesRepeated(table.rows, date, dateIn);
  const dates = rows.map((row) => dateIn(cellOf(row, date)));

  // Totals and footnotes have no date, and no say in what the columns are.
  const datedRows = rows.filter((_, row) => dates[row]);
  const all = datedRows.length > 0 ? yield* columnsOf(table.header, datedRows) : opening;
  const columns = table.header ? all : withProvenHeadings(all, date);
  const besides = (...taken: (number | null)[]): Column[] =>
    columns.filter(({ index }) => !taken.includes(index));

  const likelyAmounts = amountColumnsOf(besides(date));
  const evident = likelyAmounts.length === 1 && !likelyAmounts.some(isDoubtful);
  const amount = settle('amount', () => (evident ? likelyAmounts[0] : undefined));
  const amounts = columns.find(({ index }) => index === amount);
  const others = besides(date, amount);
  const fee = settle('fee', () => amounts && feeColumnOf(others, amounts));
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
  const layout: Layout = {
    ...{ date, amount, credit, fee, note, category, direction, currency },
    dateOrder: dateOrderOf(days) ?? (isDailySpending(columns, notes) ? orderWithinMonth(days) : null),
    year: null,
    decimalMark: decimalMarkOf(written, conventions.decimals, conventions.usualMark),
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
  };
}
