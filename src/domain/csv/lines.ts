import Papa from 'papaparse';

import { tidy } from '@/utils/text';

/** The comma is last, since it also stands inside amounts and so wins no tie. */
export const SEPARATORS = { tab: '\t', semicolon: ';', bar: '|', comma: ',' } as const;
export type Separator = keyof typeof SEPARATORS;

export interface Line {
  /** As a text editor counts it. */
  number: number;
  cells: string[];
}

export const cellOf = ({ cells }: Line, column: number | null): string =>
  column === null ? '' : (cells[column] ?? '');

/** The first `limit` rows that hold anything. */
export function linesOf(text: string, separator: Separator, limit: number): Line[] {
  const options = { delimiter: SEPARATORS[separator], newline: '\n' } as const;
  // A quotation mark opens a cell only when it stands right after the separator.
  const source = text.replace(/\r\n?/g, '\n').replace(/([,;|\t]) +"(?!")/g, '$1"');
  const lines: Line[] = [];
  let [number, cursor] = [1, 0];

  const keep = (written: string[], offset: number): void => {
    const cells = written.map((cell) => cell && unguarded(tidy(cell)));
    if (cells.some(Boolean)) lines.push({ number: number + offset, cells });
  };
  const keepAlone = (line: string, offset: number): void => {
    if (line !== '' && lines.length < limit) keep(Papa.parse<string[]>(line, options).data[0] ?? [], offset);
  };

  Papa.parse<string[]>(source, {
    ...options,
    step({ data, errors, meta }, parser) {
      const spanned = source.slice(cursor, meta.cursor).replace(/\n$/, '').split('\n');
      // A stray quotation mark would swallow the rows after it.
      if (errors.length > 0) spanned.forEach(keepAlone);
      else keep(data, 0);
      number += spanned.length;
      cursor = meta.cursor;
      if (lines.length >= limit) parser.abort();
    },
  });
  return lines;
}

/** Text that a spreadsheet would run as a formula. An export puts an apostrophe before it. */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** A cell without what kept a spreadsheet from changing it: that apostrophe, or a bank's `="…"`. */
export const unguarded = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell.replace(/^="(.*)"$/, '$1');
