import Papa from 'papaparse';

import type { DecimalMark } from '../typed-number';
import type { Layout } from './layout';
import { FORMULA_START } from './lines';

/** Whether a file's columns stand as they do in our own export of expenses. */
export const isOurExport = ({ date, direction, amount, currency, category }: Layout): boolean =>
  [date, direction, amount, currency, category].every((column, place) => column === place);

/**
 * Text that Excel and LibreOffice open rightly. The BOM tells them that it is UTF-8, and where the
 * comma is the decimal mark they expect semicolons.
 */
export function writeCsv(rows: string[][], decimalMark: DecimalMark): string {
  const table = Papa.unparse(rows, {
    delimiter: decimalMark === ',' ? ';' : ',',
    // A spreadsheet may split at either mark, and would run the second half of `x;=1+1`.
    quotes: (cell: string) => /[,;]/.test(cell),
    escapeFormulae: FORMULA_START,
  });
  return `\ufeff${table}\r\n`;
}
