import { mapSliced, type Sliced } from '@/utils/slices';

import type { DecimalMark } from '../typed-number';
import { FORMULA_START } from './lines';

export type Cell = string | null | undefined;

// A spreadsheet may split at either separator, and would run the second half of `x;=1+1`.
const NEEDS_QUOTES = new RegExp(`${FORMULA_START.source}|[",;\\r\\n]`);

/** Papa Parse's writer takes a dozen steps over every cell, which on a phone was most of an export's time. */
function written(cell: Cell): string {
  if (!cell || !NEEDS_QUOTES.test(cell)) return cell ?? '';
  return `"${FORMULA_START.test(cell) ? "'" : ''}${cell.replaceAll('"', '""')}"`;
}

/**
 * Text that Excel and LibreOffice open rightly. The BOM tells them that it is UTF-8, and where the
 * comma is the decimal mark they expect semicolons.
 */
export function* writeCsv<Row>(
  header: string[],
  rows: Row[],
  cellsOf: (row: Row) => Cell[],
  decimalMark: DecimalMark,
): Sliced<string> {
  const separator = decimalMark === ',' ? ';' : ',';
  const lineOf = (cells: Cell[]): string => `${cells.map(written).join(separator)}\r\n`;
  const lines = yield* mapSliced(rows, (row) => lineOf(cellsOf(row)));
  return `\ufeff${lineOf(header)}${lines.join('')}`;
}
