import { tidy } from '@/utils/text';

export interface Line {
  /** As a text editor or a spreadsheet counts it. */
  number: number;
  cells: string[];
  /** In a workbook of several. */
  sheet?: string;
}

/** A text file's lines, a workbook's sheet or one account's statement. */
export interface Page {
  lines: Line[];
  /** Set by a format in which a minus always means money going out. */
  account?: 'bank' | 'card';
}

export const cellOf = ({ cells }: Line, column: number | null): string =>
  column === null ? '' : (cells[column] ?? '');

/** Text that a spreadsheet would run as a formula. An export puts an apostrophe before it. */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** A tidy cell, without what kept a spreadsheet from changing it: that apostrophe, or a bank's `="…"`. */
export function cleanCell(written: string): string {
  const cell = written && tidy(written);
  if (cell[0] === "'") return FORMULA_START.test(cell) ? cell.slice(1) : cell;
  return cell[0] === '=' ? cell.replace(/^="(.*)"$/, '$1') : cell;
}

/** A number that is known to have a decimal mark, spelled so that `1.125` cannot be taken for 1,125. */
export const asDecimal = (digits: string): string => digits.replace(/^[-+]?\d+[.,]\d{3}$/, '$&0');
