import { bestOf } from '@/utils/collections';
import { mapSliced, type Sliced } from '@/utils/slices';

import { decimalsOf } from '../money';
import { crossCheck } from './cross-checks';
import { lacksYear } from './dates';
import type { Source } from './formats/source';
import { type Conventions, type Layout, type Survey, survey } from './layout';
import { cellOf, type Line } from './lines';
import { type Movement, movementsOf } from './movements';
import { type ReadRow, readRows } from './rows';
import { spendingOf } from './spending';
import { isEntry, namesDateAndAmount, tablesOf } from './table';

export type Question = 'date' | 'amount' | 'dateOrder' | 'decimalMark' | 'unit' | 'spending' | 'year';

/** The user's corrections, by the place of each table in the file. */
export type Corrections = Record<number, Partial<Layout>>;

/** How one of a file's tables was read. */
export interface TableReading extends Pick<Survey, 'layout' | 'columns' | 'likelyAmounts' | 'header'> {
  place: number;
  /** The first thing that neither the file nor the user has settled. */
  question: Question | undefined;
  /** A few rows to answer it by, of both signs if there are two, with only their dates, notes and amounts. */
  examples: Line[];
}

export interface Reading {
  tables: TableReading[];
  /** None while any table has a question. */
  rows: ReadRow[];
  /** The file is our own export. */
  own: boolean;
}

function questionOf({ layout, dates }: Survey): Question | undefined {
  const needed: Question[] = ['date', 'amount', 'dateOrder', 'decimalMark', 'unit', 'spending'];
  if (dates.some((date) => date && lacksYear(date))) needed.push('year');
  return needed.find((part) => layout[part] === null);
}

function examplesOf({ rows, dates, layout, likelyAmounts }: Survey, moved: Movement[]): Line[] {
  const ofSign = (negative: boolean): Movement[] =>
    moved.filter(({ written, amount }) => amount > 0 && written.negative === negative).slice(0, 2);
  const signed = [...ofSign(true), ...ofSign(false)].map(({ line }) => line);
  const amounts =
    layout.amount === null ? likelyAmounts.map(({ index }) => index) : [layout.amount, layout.credit];
  return (signed.length > 0 ? signed : rows.filter((_, row) => dates[row]).slice(0, 3)).map((line) => ({
    ...line,
    cells: [layout.date, layout.note, ...amounts].map((column) => cellOf(line, column)),
  }));
}

/** The tables of transactions, without a statement's summary or a workbook's other sheets. */
function tablesToRead(all: Survey[]): Survey[] {
  const [largest] = bestOf(all, ({ dates, columns }) => dates.filter(Boolean).length * columns.length);
  return all.filter((table) => {
    const { layout, likelyAmounts, header, notes } = table;
    const isPlain = layout.date !== null && likelyAmounts.length > 0 && header && namesDateAndAmount(header);
    return table === largest || (isPlain && (notes.length > 0 || largest?.notes.length === 0));
  });
}

/** A workbook may list everything once more on a sheet of its own. */
function withoutRepeats(rows: ReadRow[]): Sliced<ReadRow[]> {
  const firstSheet = new Map<string, string | undefined>();
  return mapSliced(rows, (row): ReadRow => {
    if (!row.expense || row.reason) return row;
    const { date, kind, amount, note } = row.expense;
    const key = `${date} ${kind} ${amount} ${note}`;
    if (!firstSheet.has(key)) firstSheet.set(key, row.line.sheet);
    return firstSheet.get(key) === row.line.sheet ? row : { ...row, reason: 'repeated' };
  });
}

/** Reads the transactions in a file from any bank, app or sheet. It throws only a `RuleError`, to refuse the file. */
export function* readTables(
  source: Source,
  currency: string,
  corrections: Corrections = {},
): Sliced<Reading> {
  const decimals = decimalsOf(currency);
  const conventions: Conventions = { decimals, usualMark: source.separator === 'semicolon' ? ',' : '.' };
  const all: Survey[] = [];
  for (const table of yield* tablesOf(source.pages)) {
    all.push(yield* survey(table, conventions, corrections[all.length] ?? {}));
  }
  const wanted = tablesToRead(all);
  const dateOrder = wanted.map(({ layout }) => layout.dateOrder).find((order) => order && order !== 'ymd');

  const tables: TableReading[] = [];
  let rows: ReadRow[] = [];
  for (const [place, table] of all.entries()) {
    // What looks like an entry and is in no table that was read is listed all the same.
    const strays = wanted.includes(table) ? table.above : table.above.concat(table.rows);
    const unread = yield* mapSliced(strays, (line): ReadRow[] =>
      isEntry(line) ? [{ line, reason: 'unreadable' }] : [],
    );
    rows = rows.concat(unread.flat());
    if (!wanted.includes(table)) continue;

    const { layout, columns, likelyAmounts, header } = table;
    const shift = layout.unit === 'cents' ? 0 : decimals;
    layout.dateOrder ??= dateOrder ?? null;
    const movements = yield* movementsOf(table, shift);
    const moved = movements.filter((movement) => movement !== null);
    yield* crossCheck(moved, table, shift, corrections[place]?.fee !== undefined);
    layout.spending ??= spendingOf(moved, table);

    const question = questionOf(table);
    tables.push({
      place,
      layout,
      columns,
      likelyAmounts,
      header,
      question,
      examples: question ? examplesOf(table, moved) : [],
    });
    if (!question) rows = rows.concat(yield* readRows(table, movements, currency));
  }
  if (rows[0]?.line.sheet !== undefined) rows = yield* withoutRepeats(rows);
  return {
    tables,
    rows: tables.some(({ question }) => question) ? [] : rows,
    own: wanted.every(({ own }) => own),
  };
}
