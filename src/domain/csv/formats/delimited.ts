import Papa from 'papaparse';

import { bestOf } from '@/utils/collections';
import type { Sliced } from '@/utils/slices';

import { writtenAmountOf } from '../amounts';
import { cleanCell, cleanerFor, type Line } from '../lines';
import { isEntry, MOST_LINES, namesDateAndAmount, OPENING_LINES } from '../table';

/** The comma is last, since it also stands inside amounts and so wins no tie. */
export const SEPARATORS = { tab: '\t', semicolon: ';', bar: '|', comma: ',' } as const;
export type Separator = keyof typeof SEPARATORS;

const PIECE_LENGTH = 8000;

/** One line by itself. A quotation mark that is never closed is dropped. */
function cellsAlone(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  const cells = data[0] ?? [];
  // Some banks quote every cell, and leave the quotation marks inside one as they are.
  const quoted = errors.length > 0 && /^".*"$/.test(line) ? line.slice(1, -1).split(`"${delimiter}"`) : [];
  if (quoted.length > cells.length) return quoted;
  const unclosed = errors.some(({ code }) => code === 'MissingQuotes');
  return unclosed ? [...cells.slice(0, -1), ...(cells.at(-1)?.split(delimiter) ?? [])] : cells;
}

/** Whether lines that two quotation marks have joined into one row are rows themselves. */
function areRows(joined: string[], delimiter: string, row: string[], above?: Line): boolean {
  const width = Math.min(row.length, Math.max(2, above?.cells.length ?? Infinity));
  const lines = joined.slice(0, OPENING_LINES).map((line) => cellsAlone(line, delimiter));
  return (
    lines.filter((cells) => cells.length >= width && cells.some(writtenAmountOf)).length > 1 ||
    lines.slice(1, -1).some((cells) => cells.length >= width - 1 && isEntry({ cells }))
  );
}

/** The first `limit` rows that hold anything. */
function* linesOf(text: string, delimiter: string, limit: number): Sliced<Line[]> {
  const lines: Line[] = [];
  let [number, done] = [1, 0];

  const readRowByRow = (piece: string): number => {
    let cursor = 0;
    Papa.parse<string[]>(piece, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }, parser) {
        const mayBeCut = cursor > 0 && meta.cursor >= piece.length;
        if (mayBeCut || lines.length >= limit) return parser.abort();
        const lineEnd = piece.indexOf('\n', cursor);
        const spanned = lineEnd + 1 < meta.cursor ? piece.slice(cursor, meta.cursor - 1).split('\n') : null;
        // A stray quotation mark would swallow the rows after it, so its line is read alone.
        const stray = errors.length > 0 || (spanned && areRows(spanned, delimiter, data, lines.at(-1)));
        const cells = (stray ? cellsAlone(piece.slice(cursor, lineEnd), delimiter) : data).map(cleanCell);
        if (cells.some(Boolean)) lines.push({ number, cells });
        number += stray ? 1 : (spanned?.length ?? 1);
        cursor = stray ? lineEnd + 1 : meta.cursor;
        if (cursor < meta.cursor) parser.abort();
      },
    });
    return cursor;
  };

  /** Gives the length that it has read. Nearly always each line is a row, and all are taken at once. */
  const readPiece = (piece: string): number => {
    const { data, errors } = Papa.parse<string[]>(piece, { delimiter, newline: '\n' });
    if (errors.length > 0 || (piece.includes('"') && data.length !== piece.split('\n').length))
      return readRowByRow(piece);
    const clean = cleanerFor(piece);
    for (const row of data.slice(0, -1)) {
      const cells = row.map(clean);
      if ((cells[0] || cells.some(Boolean)) && lines.push({ number, cells }) === limit) break;
      number++;
    }
    return piece.length;
  };

  while (done < text.length && lines.length < limit) {
    done += readPiece(text.slice(done, text.indexOf('\n', done + PIECE_LENGTH) + 1 || undefined));
    if (limit > OPENING_LINES) yield done / text.length;
  }
  return lines;
}

/** The separator that shows a table. Counting cells is not enough, since titles and decimal commas mislead. */
function* separatorOf(text: string): Sliced<Separator> {
  const tried: { separator: Separator; found: number; width: number }[] = [];
  for (const [separator, delimiter] of Object.entries(SEPARATORS) as [Separator, string][]) {
    const lines = text.includes(delimiter) ? yield* linesOf(text, delimiter, OPENING_LINES) : [];
    const found = lines.filter((line) => isEntry(line) || namesDateAndAmount(line)).length;
    tried.push({ separator, found, width: lines[0]?.cells.length ?? 0 });
  }
  const best = bestOf(tried, ({ found }) => found);
  return bestOf(best, ({ found, width }) => found || width)[0]?.separator ?? 'comma';
}

export function* readDelimited(
  written: string,
  chosen?: Separator,
): Sliced<{ lines: Line[]; separator: Separator }> {
  const ended = `${written}\n`.replaceAll('\r\n', '\n').replaceAll('\r', '\n').replaceAll('\ufeff', '');
  // A quotation mark opens a cell only when it stands right after the separator.
  const text = ended.includes(' "') ? ended.replace(/([,;|\t]) +"(?![",;\n])/g, '$1"') : ended;
  const separator = chosen ?? (yield* separatorOf(text));
  return { separator, lines: yield* linesOf(text, SEPARATORS[separator], MOST_LINES + 1) };
}
