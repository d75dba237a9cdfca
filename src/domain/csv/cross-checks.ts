import type { Sliced } from '@/utils/slices';

import type { Money } from '../money';
import type { DecimalMark } from '../typed-number';
import { readAccountPair } from './accounts';
import { moneyOf, writtenAmountOf } from './amounts';
import { type Column, isNamed } from './columns';
import { HEADINGS } from './heading-words';
import type { Survey } from './layout';
import { cellOf, type Line } from './lines';
import type { Movement } from './movements';

// What a table's rows and columns show when they are held against each other.

const explains = ({ amount, fee }: Movement, step: Money): boolean =>
  Math.abs(step) === amount || Math.abs(Math.abs(step) - amount) === fee;

/** Gives a step to each movement that explains a change of the balance, whichever way the rows are sorted. */
function followBalance(movements: Movement[]): void {
  const kept = movements.filter(({ balance }) => balance !== null);
  const stepsFrom = (offset: number): (Money | null)[] =>
    kept.map((movement, row) => {
      const step = (movement.balance ?? 0) - (kept[row + offset]?.balance ?? NaN);
      return explains(movement, step) ? step : null;
    });
  const [down, up] = [stepsFrom(-1), stepsFrom(1)];
  const lead = down.filter(Boolean).length - up.filter(Boolean).length;
  if (lead !== 0) kept.forEach((movement, row) => (movement.step = (lead > 0 ? down : up)[row] ?? null));
}

/** Whether the amounts have their fees in them already, as the balance or a column of net amounts may show. */
function feesAreIncluded(movements: Movement[], mark: DecimalMark, decimals: number): boolean {
  const signed = movements.some(({ written }) => written.negative);
  const holds = ({ cells }: Line, size: Money): boolean =>
    cells.map(writtenAmountOf).some((written) => written && moneyOf(written, mark, decimals) === size);
  const charged = movements.filter(
    ({ fee, amount, written }) => fee > 0 && amount > 2 * fee && written.negative === signed,
  );
  return (
    charged.some(({ step, amount }) => Math.abs(step ?? NaN) === amount) ||
    (charged.length > 0 && charged.slice(0, 20).every(({ line, amount, fee }) => holds(line, amount - fee)))
  );
}

/** Where a column of totals is mostly the amount and its fee, what it has beyond those is a further fee. */
function addFurtherFees(movements: Movement[], columns: Column[], mark: DecimalMark, decimals: number): void {
  const column = columns.find((each) => isNamed(each, HEADINGS.total) && !isNamed(each, HEADINGS.fee));
  if (!column) return;
  const excesses = movements.map(({ line, amount, fee }) => {
    const written = writtenAmountOf(cellOf(line, column.index));
    return ((written && moneyOf(written, mark, decimals)) ?? NaN) - amount - fee;
  });
  if (excesses.filter((excess) => excess === 0).length < movements.length / 2) return;
  movements.forEach((row, index) => {
    const excess = excesses[index] ?? 0;
    if (excess > 0 && excess < row.amount / 4) row.fee += excess;
  });
}

/** Marks a row with no date of its own, or the last row, if it adds up the rows above it as a total would. */
function markSums(movements: Movement[]): void {
  const sums = { all: 0, section: 0, day: 0 };
  movements.forEach((row, index) => {
    const { line, amount, written, credited } = row;
    const signed = written.negative || credited ? -amount : amount;
    const isLast = index > 3 && index === movements.length - 1;
    if (line.undated ? Object.values(sums).includes(signed) : isLast && sums.all === signed) {
      row.marks = { ...row.marks, equalsSum: true };
      sums.section = 0;
      return;
    }
    sums.all += signed;
    sums.section += signed;
    sums.day = (line.undated ? sums.day : 0) + signed;
  });
}

/** A file may note its refunds on the purchases and also list them. Then the purchases count in full. */
function dropRepeatedRefunds(movements: Movement[]): void {
  const noted = movements.filter(({ returned }) => returned > 0);
  const listed = new Set(
    movements
      .filter(({ marks, direction, returned }) => returned === 0 && (marks.refund ?? direction === 'refund'))
      .map(({ payee, amount }) => `${amount} ${payee.key}`),
  );
  if (!noted.some(({ payee, returned }) => listed.has(`${returned} ${payee.key}`))) return;
  for (const purchase of noted) {
    purchase.returned = 0;
    purchase.direction &&= 'out';
  }
}

/** Amends the movements by all of these. A fee column that the user chose stands. */
export function* crossCheck(
  movements: Movement[],
  { layout, columns }: Survey,
  decimals: number,
  feeIsChosen: boolean,
): Sliced<void> {
  const mark = layout.decimalMark ?? '.';
  followBalance(movements);
  yield 0;
  markSums(movements);
  readAccountPair(movements, columns);
  dropRepeatedRefunds(movements);
  yield 0;
  if (layout.fee === null) return;
  if (feeIsChosen || !feesAreIncluded(movements, mark, decimals))
    return addFurtherFees(movements, columns, mark, decimals);
  layout.fee = null;
  for (const movement of movements) movement.fee = 0;
}
