import { bestOf } from '@/utils/collections';

import { RuleError } from '../rule-error';
import { writtenAmountOf } from './amounts';
import { looksLikeDate } from './dates';
import { foldHeading, HEADINGS } from './heading-words';
import { CSV_LIMITS } from '../limits';
import { type Line, linesOf, type Separator, SEPARATORS } from './lines';

export interface Table {
  separator: Separator;
  /** Titles, account details and whatever else stands above the header. */
  above: Line[];
  header: Line | null;
  rows: Line[];
}

/** How much of a file is searched for the table's start, and how wide a table can be. */
const OPENING = { lines: 100, characters: 50_000 };
export const MOST_COLUMNS = 100;

const isAmount = (cell: string): boolean => writtenAmountOf(cell) !== null;

type Test = (cell: string) => boolean;

function hasBoth(cells: string[], isOne: Test, isOther: Test): boolean {
  const one = cells.findIndex(isOne);
  return one >= 0 && cells.some((cell, index) => index !== one && isOther(cell));
}

export const isEntry = ({ cells }: Line): boolean =>
  hasBoth(cells.slice(0, MOST_COLUMNS), looksLikeDate, isAmount);

const isWords = ({ cells }: Line): boolean =>
  cells.filter(Boolean).length > 1 &&
  !cells.slice(0, MOST_COLUMNS).some((cell) => isAmount(cell) || looksLikeDate(cell));

const namesDateAndAmount = (line: Line): boolean =>
  !isEntry(line) &&
  hasBoth(
    line.cells.slice(0, MOST_COLUMNS).map(foldHeading),
    (heading) => HEADINGS.date.test(heading) && !/\d\d/.test(heading),
    (heading) => HEADINGS.amount.test(heading) || HEADINGS.moneyOut.test(heading),
  );

/** The widest line that names a date and an amount or, failing that, a line of words over the first entry. */
function headerAmong(lines: Line[]): Line | null {
  const width = ({ cells }: Line): number => cells.filter(Boolean).length;
  const firstEntry = lines.find(isEntry);
  const isAbove = (line: Line): boolean => !firstEntry || line.number < firstEntry.number;
  const named = lines.filter((line) => namesDateAndAmount(line) && (isAbove(line) || isWords(line)));
  const unnamed = lines.findLast(
    (line) => isAbove(line) && isWords(line) && firstEntry && width(line) >= width(firstEntry),
  );
  return bestOf(unnamed ? [...named, unnamed] : named, width)[0] ?? null;
}

/** The separator that shows a table. Counting cells is not enough, since titles and decimal commas mislead. */
function separatorOf(text: string): Separator {
  const opening = text.slice(0, OPENING.characters);
  const tried = (Object.keys(SEPARATORS) as Separator[]).map((separator) => ({
    separator,
    found: linesOf(opening, separator, OPENING.lines).filter(
      (line) => isEntry(line) || namesDateAndAmount(line),
    ),
  }));
  const [best] = bestOf(tried, ({ found }) => found.length);
  return best?.found.length ? best.separator : 'comma';
}

/** Every line that holds anything is in one of the table's three parts. */
export function tableOf(text: string, separator = separatorOf(text)): Table {
  const lines = linesOf(text, separator, OPENING.lines + CSV_LIMITS.rows + 1);
  const header = headerAmong(lines.slice(0, OPENING.lines));
  const start = header ? lines.indexOf(header) : -1;
  const rows = lines.slice(start + 1);
  if (rows.length > CSV_LIMITS.rows) {
    throw new RuleError('csv.refusals.tooManyRows', { values: { limit: CSV_LIMITS.rows } });
  }
  return { separator, above: lines.slice(0, Math.max(0, start)), header, rows };
}
