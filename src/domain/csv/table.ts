import { bestOf, groupBy } from '@/utils/collections';
import { mapSliced, type Sliced } from '@/utils/slices';

import { CSV_LIMITS } from '../limits';
import { found, RuleError } from '../rule-error';
import { amountIn } from './amounts';
import { directionOf } from './cell-words';
import { looksLikeDate, writtenDateOf } from './dates';
import { foldHeading, HEADINGS } from './heading-words';
import type { Line, Page } from './lines';

export interface Table extends Pick<Page, 'account'> {
  /** Titles, account details and whatever else stands above the header. */
  above: Line[];
  header: Line | null;
  rows: Line[];
  /** Its title, or its sheet's name, is "Income". */
  ofIncome: boolean;
}

type Cells = Pick<Line, 'cells'>;
type Test = (cell: string) => unknown;

/** How far down a table's header is looked for. */
export const OPENING_LINES = 100;
export const MOST_LINES = OPENING_LINES + CSV_LIMITS.rows;
const MOST_TABLES = 30;

export const tooManyRows = (): RuleError =>
  new RuleError('csv.refusals.tooManyRows', { values: { limit: CSV_LIMITS.rows } });

function hasBoth(cells: string[], isOne: Test, isOther: Test): boolean {
  const one = cells.length > 1 ? cells.findIndex(isOne) : -1;
  return one >= 0 && cells.some((cell, index) => index !== one && isOther(cell));
}

const widthOf = ({ cells }: Cells): number => cells.filter(Boolean).length;

export const isEntry = ({ cells }: Cells): boolean =>
  hasBoth(cells.slice(0, CSV_LIMITS.columns), looksLikeDate, amountIn);

const isWords = (line: Cells): boolean =>
  widthOf(line) > 1 && !line.cells.some((cell) => amountIn(cell) ?? looksLikeDate(cell));

const namesDate = (heading: string): boolean => HEADINGS.date.test(heading) && !/\d\d/.test(heading);

export const namesDateAndAmount = (line: Cells): boolean =>
  !isEntry(line) &&
  hasBoth(
    line.cells.slice(0, CSV_LIMITS.columns).map(foldHeading),
    namesDate,
    (heading) => HEADINGS.amount.test(heading) || HEADINGS.moneyOut.test(heading),
  );

const isDigit = (letter = ''): boolean => letter >= '0' && letter <= '9';

const isNumeric = (cell: string): boolean =>
  isDigit(cell[cell[0] === '-' ? 1 : 0]) && isDigit(cell[cell.length - 1]);

/** A quick way to tell nearly every row from a header. */
const hasNumber = ({ cells }: Cells): boolean => cells.some(isNumeric);

/** The widest line that names a date and an amount or, failing that, a line of words over the first entry. */
function headerAmong(lines: Line[]): Line | null {
  const firstEntry = lines.find(isEntry);
  const above = firstEntry ? lines.slice(0, lines.indexOf(firstEntry)) : lines;
  const below = lines.slice(above.length).filter((line) => !hasNumber(line) && isWords(line));
  const named = [...above, ...below].filter(namesDateAndAmount);
  const unnamed = above.findLast(
    (line) => firstEntry && isWords(line) && widthOf(line) >= widthOf(firstEntry),
  );
  // A statement's summary has such words too, but beside its figures.
  return bestOf(bestOf(unnamed ? [...named, unnamed] : named, isWords), widthOf)[0] ?? null;
}

/** Whether a line heads the next few, which have dates where it says so. */
function isHeader(line: Line, index: number, lines: Line[]): boolean {
  if (hasNumber(line) || !isWords(line) || !namesDateAndAmount(line)) return false;
  const next = lines.slice(index + 1, index + 6);
  return line.cells.some(
    (name, column) =>
      namesDate(foldHeading(name)) && next.some(({ cells }) => writtenDateOf(cells[column] ?? '')),
  );
}

function* tablesOn({ lines, account }: Page): Sliced<Table[]> {
  const starts = [0];
  let headed = false;
  yield* mapSliced(lines, (line, index) => {
    if (!isHeader(line, index, lines)) return;
    // A date and a balance in a title do not make a table.
    if (headed || index >= OPENING_LINES || lines.slice(0, index).filter(isEntry).length > 2)
      starts.push(index);
    headed = true;
  });
  return yield* mapSliced(starts, (start, place) => {
    const own = lines.slice(start, starts[place + 1]);
    const header = place > 0 || account ? found(own[0]) : headerAmong(own.slice(0, OPENING_LINES));
    const at = header ? own.indexOf(header) : -1;
    const titles = [lines[start + at - 1]?.cells.join(''), own[0]?.sheet];
    const ofIncome = titles.some(
      (title) => directionOf(title ?? '') === 'in' && !/^(c|h|cr.*)$/i.test(title ?? ''),
    );
    return { account, above: own.slice(0, Math.max(0, at)), header, rows: own.slice(at + 1), ofIncome };
  });
}

/** Every line is in one part of one table. Those with one header, such as a sheet for each month, are joined. */
export function* tablesOf(pages: Page[]): Sliced<Table[]> {
  const onPages: Table[][] = [];
  for (const page of pages) onPages.push(yield* tablesOn(page));

  const alike = groupBy(onPages.flat(), (table) =>
    table.header ? [table.account, table.ofIncome, ...table.header.cells].join('\n').trim() : table,
  );
  if (alike.size > MOST_TABLES)
    throw new RuleError('csv.refusals.tooManyTables', { values: { limit: MOST_TABLES } });
  return [...alike.values()].map((tables) => {
    const first = found(tables[0]);
    const rows = tables.length > 1 ? tables.flatMap((table) => table.rows) : first.rows;
    if (rows.length > CSV_LIMITS.rows) throw tooManyRows();
    return { ...first, above: tables.flatMap((table) => table.above), rows };
  });
}
