import { type CellObject, read, SSF, utils, type WorkBook } from '@e965/xlsx';

import { memoize } from '@/utils/memoize';
import { mapSliced, type Sliced } from '@/utils/slices';
import { twoDigits } from '@/utils/text';

import { unpack } from './archive';
import { inOneStep } from './whole';
import { type Piece, piecesOfArchive, piecesOfText } from './workbook-pieces';
import { RuleError } from '../../rule-error';
import { currenciesOf } from '../amounts';
import { asDecimal, cleanCell, type Line, type Page } from '../lines';
import { MOST_LINES, tooManyRows } from '../table';

/** The type of `SSF`. Given a constant of its own, Metro would bundle the library a second time. */
interface Formats {
  is_date(format: string): boolean;
  parse_date_code(
    serial: number,
    options: { date1904: boolean },
  ): Record<'y' | 'm' | 'd' | 'H' | 'M', number> | null;
}

/** Spells a workbook's cells as a CSV file would have them. A date never passes through a time zone. */
function spellerFor(book: WorkBook): (cell: CellObject | undefined) => string {
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const isDate = memoize((SSF as Formats).is_date);
  // A plain `$` or `€` is often only the spreadsheet's default, but a code was chosen.
  const currencyIn = memoize((format: string) => /\b[A-Z]{3}\b/.exec(format)?.flatMap(currenciesOf)[0] ?? '');
  return (cell) => {
    if (cell?.t === 'e') return '#ERROR';
    if (typeof cell?.v !== 'number') return cleanCell(String(cell?.v ?? ''));
    const format = String(cell.z ?? '');
    const dated = format ? isDate(format) : /^\d+\/\d+\/\d+$/.test(cell.w ?? '');
    const moment = dated ? (SSF as Formats).parse_date_code(cell.v, { date1904 }) : null;
    if (!moment) return asDecimal(String(Number(cell.v.toFixed(8)))) + currencyIn(format);
    const [day, time] = [
      [moment.y, moment.m, moment.d].map(twoDigits).join('-'),
      [moment.H, moment.M].map(twoDigits).join(':'),
    ];
    return cell.v < 1 ? time : time === '00:00' ? day : `${day} ${time}`;
  };
}

function open(content: Uint8Array | string): WorkBook {
  const readWith = (cellText: boolean): WorkBook =>
    read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      sheetRows: MOST_LINES + 1,
      cellNF: true,
      cellText,
      cellHTML: false,
      cellFormula: false,
    });
  // An East Asian date format is known only by the text that it gives, which is slow to make. Without
  // it such a date stays a count of days, and that reads rightly unless the count began in 1904.
  const book = readWith(false);
  return book.Workbook?.WBProps?.date1904 ? readWith(true) : book;
}

/** Adds the rows of a workbook's visible sheets to the lines that those sheets have so far. */
function* addLines(book: WorkBook, sheets: Map<string, Line[]>): Sliced<void> {
  const spell = spellerFor(book);
  const names = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
  for (const name of names) {
    const { '!data': rows = [], '!fullref': uncut } = book.Sheets[name] ?? {};
    if (uncut && utils.decode_range(uncut as string).e.r > MOST_LINES && rows[MOST_LINES])
      throw tooManyRows();
    const sheet = names.length > 1 ? name : undefined;
    const lines = sheets.get(name) ?? [];
    sheets.set(name, lines);
    yield* mapSliced(Object.entries(rows as CellObject[][]), ([index, row = []]) => {
      const cells = Array.from(row, spell);
      // Rows that do not state their numbers are counted afresh in each piece.
      const number = Math.max(Number(index), lines.at(-1)?.number ?? 0) + 1;
      if (cells.some(Boolean)) lines.push({ number, cells, sheet });
    });
  }
}

/** None for an xls file, which has no XML to cut. */
function* piecesOf(content: Uint8Array | string): Sliced<Piece[]> {
  if (typeof content === 'string') return piecesOfText(content);
  return content[0] === 'P'.charCodeAt(0) ? yield* piecesOfArchive(yield* unpack(content)) : [];
}

/** The visible sheets of an xlsx, xls or ods file, or of Excel's XML as text. */
export function* readWorkbook(content: Uint8Array | string): Sliced<Page[]> {
  const sheets = new Map<string, Line[]>();
  try {
    const pieces = yield* piecesOf(content);
    if (pieces.length === 0) yield* addLines(yield* inOneStep(content, open), sheets);
    for (const [done, piece] of pieces.entries()) {
      for (const share of addLines(open(piece()), sheets)) yield (done + share) / (pieces.length + 1);
      yield (done + 1) / (pieces.length + 1);
    }
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError('csv.refusals.workbook');
  }
  yield 1;
  return [...sheets.values()].map((lines) => ({ lines }));
}
