import { memoize } from '@/utils/memoize';
import { mapSliced, type Sliced } from '@/utils/slices';
import { truncate } from '@/utils/text';

import { LIMITS } from '../limits';
import type { Money } from '../money';
import { moneyOf, withoutRemark, type WrittenAmount, writtenAmountOf } from './amounts';
import { type Direction, directionOf } from './cell-words';
import { isBlank } from './columns';
import type { Survey } from './layout';
import { cellOf, type Line } from './lines';
import { markReader, type Marks, marksInRemark } from './marks';
import { balanceColumnOf, holdsMoney } from './money-columns';
import { type Payee, payeeOf, withoutNumbers } from '../payees/payee';

/** All that one row says about its money, before it is known which rows are spending. */
export interface Movement {
  line: Line;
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
export function movementsOf(table: Survey, decimals: number): Sliced<(Movement | null)[]> {
  const { layout, columns, dates, own } = table;
  const mark = layout.decimalMark ?? '.';
  const balance = balanceColumnOf(columns)?.index ?? null;
  const notes = layout.note === null ? [] : [layout.note, ...table.notes];
  const directionIn = memoize(directionOf);
  const payeeIn = memoize(payeeOf);
  const shapeOf = memoize(withoutNumbers);
  const marksOf = markReader(own ? [] : columns, table.notes, shapeOf);

  const signedIn = (cell: string): Money | null => {
    const written = writtenAmountOf(cell);
    const amount = written && moneyOf(written, mark, decimals);
    return amount && written.negative ? -amount : amount;
  };
  const sizeOf = (cell: string): Money => (cell ? Math.abs(signedIn(cell) ?? 0) : 0);

  return mapSliced(table.rows, (line, row): Movement | null => {
    if (!dates[row]) return null;
    const debit = cellOf(line, layout.amount);
    const credit = cellOf(line, layout.credit);
    const credited = holdsMoney(credit) && !holdsMoney(debit);
    const parts = withoutRemark(credited ? credit : debit);
    const written = writtenAmountOf(isBlank(parts[0]) ? '0' : parts[0]);
    const amount = written && moneyOf(written, mark, decimals);
    if (!written || amount === null) return null;

    let marks = marksOf(line);
    let returned = credited ? 0 : sizeOf(credit);
    if (parts[1]) {
      const { refund, ...others } = marksInRemark(parts[1]);
      const part = sizeOf(/\d([\d.,' ]*\d)?/.exec(parts[1])?.[0] ?? '');
      if (refund) returned = part || amount;
      else marks = { ...marks, ...others };
    }

    const noted = own ? layout.note : (notes.find((column) => !isBlank(cellOf(line, column))) ?? null);
    const note = cutTo(LIMITS.memo, cellOf(line, noted));
    const word = cellOf(line, layout.direction);
    return {
      line,
      written,
      amount,
      credited,
      fee: sizeOf(cellOf(line, layout.fee)),
      returned,
      balance: balance === null ? null : signedIn(cellOf(line, balance)),
      step: null,
      word,
      direction: word ? directionIn(word) : undefined,
      note: note || null,
      payee: payeeIn(shapeOf(note)),
      marks,
    };
  });
}
