import { Parser } from 'htmlparser2';

import { inPieces, type Sliced } from '@/utils/slices';

import { CSV_LIMITS } from '../../limits';
import { cleanCell, type Line, type Page } from '../lines';

export const MARKUP_PIECE = 8192;

interface OpenRow {
  cells: string[];
  inCell: boolean;
  /** Where its next cell would start. */
  column: number;
}

const spanOf = (attribute = ''): number => Math.min(Number(attribute) || 1, CSV_LIMITS.columns);

/** The rows of all the tables on a web page, which is what many banks mean by "xls". */
export function* readWebPage(text: string): Sliced<Page[]> {
  const lines: Line[] = [];
  // A table may stand in a cell of another.
  const open: OpenRow[] = [];
  /** For each column, the last row that a cell from above reaches into. */
  const coveredTo: number[] = [];
  let number = 1;
  let inCode = false;

  const write = (words: string): void => {
    const row = open.at(-1);
    if (row?.inCell && !inCode) row.cells[row.cells.length - 1] += words;
  };
  const parser = new Parser({
    onopentag(name, { colspan, rowspan }) {
      const row = open.at(-1);
      inCode = name === 'script' || name === 'style';
      if (name === 'tr') open.push({ cells: [], inCell: false, column: 0 });
      if (name === 'br' || name === 'p' || name === 'div') write(' ');
      if (!row || (name !== 'td' && name !== 'th')) return;
      while ((coveredTo[row.column] ?? 0) >= number) row.column++;
      while (row.cells.length <= row.column) row.cells.push('');
      coveredTo[row.column] = number + spanOf(rowspan) - 1;
      row.column += Math.max(1, spanOf(colspan));
      row.inCell = true;
    },
    ontext: write,
    onclosetag(name) {
      const row = open.at(-1);
      inCode = false;
      if (row && (name === 'td' || name === 'th')) row.inCell = false;
      if (!row || name !== 'tr') return;
      open.pop();
      lines.push({ number: number++, cells: row.cells.map(cleanCell) });
    },
  });
  yield* inPieces(text, MARKUP_PIECE, (piece) => parser.write(piece));
  parser.end();
  return [{ lines: lines.filter(({ cells }) => cells.some(Boolean)) }];
}
