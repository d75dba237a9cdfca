import Papa from 'papaparse';

import type { Sliced } from '@/utils/slices';

import type { DecimalMark } from '../typed-number';
import { FORMULA_START } from './lines';

export type Cell = string | null | undefined;

const ROWS_PER_SLICE = 1000;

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
  const [delimiter, other] = decimalMark === ',' ? [';', ','] : [',', ';'];
  const options = {
    delimiter,
    // A spreadsheet may split at either mark, and would run the second half of `x;=1+1`.
    quotes: (cell: string) => cell.includes(other),
    escapeFormulae: FORMULA_START,
  };
  const parts = [Papa.unparse([header], options)];
  for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
    parts.push(Papa.unparse(rows.slice(start, start + ROWS_PER_SLICE).map(cellsOf), options));
    yield start / rows.length;
  }
  return `\ufeff${parts.join('\r\n')}\r\n`;
}
