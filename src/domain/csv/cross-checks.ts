import type { Money } from '../money';
import type { DecimalMark } from '../typed-number';
import { moneyOf, writtenAmountOf } from './amounts';
import type { Line } from './lines';
import type { Movement } from './movements';

// What a table's rows and columns show when they are held against each other.

const explains = ({ amount, fee }: Movement, step: Money): boolean =>
  Math.abs(step) === amount || Math.abs(Math.abs(step) - amount) === fee;

/** Gives a step to each movement that explains a change of the balance, whichever way the rows are sorted. */
export function followBalance(movements: Movement[]): void {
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
export function feesAreIncluded(movements: Movement[], mark: DecimalMark, decimals: number): boolean {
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

/** A file may note its refunds on the purchases and also list them. Then the purchases count in full. */
export function dropRepeatedRefunds(movements: Movement[]): void {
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
