import { type CellObject, read, SSF, utils, type WorkBook } from '@e965/xlsx';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { memoize } from '@/utils/memoize';
import { inPieces, mapSliced, type Sliced } from '@/utils/slices';
import { twoDigits } from '@/utils/text';

import { CSV_LIMITS } from '../../limits';
import { RuleError } from '../../rule-error';
import { currenciesOf } from '../amounts';
import { asDecimal, cleanCell, type Line, type Page } from '../lines';
import { MOST_LINES, tooManyRows } from '../table';

const PACKED_PIECE = 4096;

const formats = SSF as {
  is_date(format: string): boolean;
  parse_date_code(
    serial: number,
    options: { date1904: boolean },
  ): Record<'y' | 'm' | 'd' | 'H' | 'M', number> | null;
};

/** Adds up sizes, and refuses when they pass the limit. */
function sizeCounter(): (size: number) => false {
  let total = 0;
  return (size) => {
    total += size;
    if (total <= CSV_LIMITS.unpackedMegabytes * 2 ** 20) return false;
    throw new RuleError('csv.refusals.unpacksTooLarge', { values: { limit: CSV_LIMITS.unpackedMegabytes } });
  };
}

/** What an archive says of its size is checked at once. It may lie, so it is then unpacked without being kept. */
function* checkUnpackedSize(bytes: Uint8Array): Sliced<void> {
  const [stated, unpacked] = [sizeCounter(), sizeCounter()];
  unzipSync(bytes, { filter: ({ originalSize }) => stated(originalSize) });
  const archive = new Unzip((part) => {
    part.ondata = (error, piece) => {
      if (error) throw error;
      unpacked(piece.length);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  yield* inPieces(bytes, PACKED_PIECE, (piece) => archive.push(piece));
}

/** Spells a workbook's cells as a CSV file would have them. A date never passes through a time zone. */
function spellerFor(book: WorkBook): (cell: CellObject | undefined) => string {
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const isDate = memoize(formats.is_date);
  // A plain `$` or `€` is often only the spreadsheet's default, but a code was chosen.
  const currencyIn = memoize((format: string) => /\b[A-Z]{3}\b/.exec(format)?.flatMap(currenciesOf)[0] ?? '');
  return (cell) => {
    if (cell?.t === 'e') return '#ERROR';
    if (typeof cell?.v !== 'number') return cleanCell(String(cell?.v ?? ''));
    const format = String(cell.z ?? '');
    const dated = format ? isDate(format) : /^\d+\/\d+\/\d+$/.test(cell.w ?? '');
    const moment = dated ? formats.parse_date_code(cell.v, { date1904 }) : null;
    if (!moment) return asDecimal(String(Number(cell.v.toFixed(8)))) + currencyIn(format);
    const [day, time] = [
      [moment.y, moment.m, moment.d].map(twoDigits).join('-'),
      [moment.H, moment.M].map(twoDigits).join(':'),
    ];
    return cell.v < 1 ? time : time === '00:00' ? day : `${day} ${time}`;
  };
}

function* open(content: Uint8Array | string): Sliced<WorkBook> {
  try {
    if (typeof content !== 'string' && content[0] === 'P'.charCodeAt(0)) yield* checkUnpackedSize(content);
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
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError('csv.refusals.workbook');
  }
}

/** The visible sheets of an xlsx, xls or ods file, or of Excel's XML as text. */
export function* readWorkbook(content: Uint8Array | string): Sliced<Page[]> {
  const book = yield* open(content);
  const spell = spellerFor(book);
  const names = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
  const pages: Page[] = [];
  for (const name of names) {
    const { '!data': rows = [], '!fullref': uncut } = book.Sheets[name] ?? {};
    if (uncut && utils.decode_range(uncut as string).e.r > MOST_LINES && rows[MOST_LINES])
      throw tooManyRows();
    const sheet = names.length > 1 ? name : undefined;
    const lines = yield* mapSliced(Array.from(rows as CellObject[][]), (row = [], index): Line => ({
      number: index + 1,
      cells: Array.from(row, spell),
      sheet,
    }));
    pages.push({ lines: lines.filter(({ cells }) => cells.some(Boolean)) });
  }
  return pages;
}
