import { sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';
import { memoize } from '@/utils/memoize';
import { mapSliced, type Sliced } from '@/utils/slices';
import { truncate } from '@/utils/text';

import { LIMITS } from '../limits';
import type { Money } from '../money';
import { moneyOf, withoutRemark, type WrittenAmount, writtenAmountOf } from './amounts';
import { type Direction, directionOf } from './cell-words';
import { isBlank } from './columns';
import { A_LEAP_YEAR, daysOf } from './dates';
import type { Survey } from './layout';
import { cellReader, type Line } from './lines';
import { markReader, type Marks, marksInRemark } from './marks';
import { balanceColumnOf, holdsMoney } from './money-columns';
import { namesAnyone, type Payee, payeeOf, withoutNumbers } from '../payees/payee';

/** All that one row says about its money, before it is known which rows are spending. */
export interface Movement {
  line: Line;
  /** Null where its date is no day of the calendar. */
  day: Day | null;
  written: WrittenAmount;
  amount: Money;
  /** It stands in the column of money coming in. */
  credited: boolean;
  fee: Money;
  /** What came back of it, by a remark or a second column. */
  returned: Money;
  balance: Money | null;
  /** How the balance changed with it, once `followBalance` has found out. */
  step: Money | null;
  word: string;
  direction: Direction | undefined;
  note: string | null;
  payee: Payee;
  marks: Marks;
}

export const cutTo = (limit: number, cell: string): string =>
  cell.length > limit ? truncate(cell, limit).trim() : cell;

/** One for each row, or null where it has no date or its amount cannot be read. */
export function* movementsOf(table: Survey, decimals: number): Sliced<(Movement | null)[]> {
  const { layout, columns, dates, own } = table;
  const mark = layout.decimalMark ?? '.';
  const days = yield* daysOf(dates, layout.dateOrder ?? 'dmy', layout.year ?? A_LEAP_YEAR);
  const notes = layout.note === null ? [] : [...new Set([layout.note, ...(own ? [] : table.notes)])];
  const debitOf = cellReader(layout.amount);
  const creditOf = cellReader(layout.credit);
  const feeCells = [layout.fee, ...table.otherFees].map(cellReader);
  const balanceOf = cellReader(balanceColumnOf(columns)?.index ?? null);
  const wordOf = cellReader(layout.direction);
  const directionIn = memoize(directionOf);
  const payeeIn = memoize((shape: string) => payeeOf(cutTo(LIMITS.memo, shape)));
  const isTelling = memoize(namesAnyone);
  const marksOf = markReader(own ? [] : columns, table.notes);

  const signedIn = (cell: string): Money | null => {
    const written = cell ? writtenAmountOf(cell) : null;
    const amount = written && moneyOf(written, mark, decimals);
    return amount && written.negative ? -amount : amount;
  };
  const sizeOf = (cell: string): Money => (cell ? Math.abs(signedIn(cell) ?? 0) : 0);

  return yield* mapSliced(table.rows, (line, row): Movement | null => {
    if (!dates[row]) return null;
    const debit = debitOf(line);
    const credit = creditOf(line);
    const credited = credit !== '' && holdsMoney(credit) && !holdsMoney(debit);
    const parts = withoutRemark(credited ? credit : debit);
    const written = writtenAmountOf(isBlank(parts[0]) ? '0' : parts[0]);
    const amount = written && moneyOf(written, mark, decimals);
    if (!written || amount === null) return null;

    // Notes that differ only by their numbers are read once.
    const shapes = line.cells.slice();
    let note = '';
    let shape = '';
    for (const column of notes) {
      const cell = shapes[column] ?? '';
      shapes[column] = withoutNumbers(cell);
      if (isBlank(cell) && !own) continue;
      if (note !== '' && (isTelling(shape) || !isTelling(shapes[column]))) continue;
      note = cell;
      shape = shapes[column];
    }

    let marks = marksOf(shapes);
    let returned = credited ? 0 : sizeOf(credit);
    if (parts[1]) {
      const { refund, ...others } = marksInRemark(parts[1]);
      const part = sizeOf(/\d([\d.,' ]*\d)?/.exec(parts[1])?.[0] ?? '');
      if (refund) returned = part || amount;
      else marks = { ...marks, ...others };
    }

    const word = wordOf(line);
    return {
      line,
      day: days[row] ?? null,
      written,
      amount,
      credited,
      fee: layout.fee === null ? 0 : sumOf(feeCells, (feeOf) => sizeOf(feeOf(line))),
      returned,
      balance: signedIn(balanceOf(line)),
      step: null,
      word,
      direction: word ? directionIn(word) : undefined,
      note: cutTo(LIMITS.memo, note) || null,
      payee: payeeIn(shape),
      marks,
    };
  });
}
