import Papa from 'papaparse';

import type { DecimalMark } from '../typed-number';
import { FORMULA_START } from './formula';
import type { Layout } from './layout';

/** Whether a file's columns stand as they do in our own export of expenses. */
export const isOurExport = ({ date, direction, amount, currency, category }: Layout): boolean =>
  [date, direction, amount, currency, category].every((column, place) => column === place);

/**
 * Text that Excel and LibreOffice open rightly. The BOM tells them that it is UTF-8, and where the
 * comma is the decimal mark they expect semicolons.
 */
export const writeCsv = (rows: string[][], decimalMark: DecimalMark): string =>
  `\ufeff${Papa.unparse(rows, { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA_START })}\r\n`;
