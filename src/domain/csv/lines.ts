import { tidy } from '@/utils/text';

export interface Line {
  /** As a text editor or a spreadsheet counts it. */
  number: number;
  cells: string[];
  /** In a workbook of several. */
  sheet?: string;
  /** Its date was blank, and is that of a row above. */
  undated?: boolean;
}

/** A text file's lines, a workbook's sheet or one account's statement. */
export interface Page {
  lines: Line[];
  /** Set by a format in which a minus always means money going out. */
  account?: 'bank' | 'card';
}

export const cellOf = ({ cells }: Line, column: number | null): string =>
  column === null ? '' : (cells[column] ?? '');

/** `cellOf` for a column that is read on every row. */
export const cellReader = (column: number | null): ((line: Line) => string) =>
  column === null ? () => '' : (line) => line.cells[column] ?? '';

/** Text that a spreadsheet would run as a formula. An export puts an apostrophe before it. */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** Without what kept a spreadsheet from changing it: that apostrophe, or a bank's `="…"`. */
function unguarded(cell: string): string {
  if (cell[0] === "'") return FORMULA_START.test(cell) ? cell.slice(1) : cell;
  return cell[0] === '=' ? cell.replace(/^="(.*)"$/, '$1') : cell;
}

export const cleanCell = (written: string): string => written && unguarded(tidy(written));

/** Lines with nothing invisible in them, and no space but the plain one. */
const VISIBLE = /^[ -~\n\xa1-\xac\xae-\u167f\u2010-\u2027\u20a0-\u2fff\u3001-\ufefe\uff00-\uffef]*$/;

/** `cleanCell` for the cells of some lines. One look at them all is far quicker than one at each cell. */
export const cleanerFor = (lines: string): typeof cleanCell =>
  VISIBLE.test(lines) && !lines.includes('  ') ? (written) => unguarded(written.trim()) : cleanCell;

/** A number that is known to have a decimal mark, spelled so that `1.125` cannot be taken for 1,125. */
export const asDecimal = (digits: string): string => digits.replace(/^[-+]?\d+[.,]\d{3}$/, '$&0');
