import { sumOf } from '@/utils/collections';

import { divideRounded, type Money } from '../money';
import { RuleError } from '../rule-error';
import { type Expense, PAID_AT_HOME } from './expense';

export const MOST_PARTS = 10;

export type SplitPart = Pick<Expense, 'id' | 'categoryId' | 'amount'>;

/** The parts that were given an amount, after a first that keeps the entry's id and whatever they leave of it. */
export function partsWithRest(
  { id, categoryId, amount }: SplitPart,
  typed: readonly (Omit<SplitPart, 'amount'> & { amount: Money | null })[],
): SplitPart[] {
  const others = typed.filter((part): part is SplitPart => part.amount !== null);
  if (others.length === 0) throw new RuleError('errors.required', { field: 'others.0.amount' });
  return [{ id, categoryId, amount: amount - sumOf(others, (part) => part.amount) }, ...others];
}

/** The entries that one becomes. Their amounts must sum to its own, and then so do their foreign ones. */
export function splitInto(whole: Expense, parts: readonly SplitPart[]): Expense[] {
  if (parts.some(({ amount }) => amount <= 0) || sumOf(parts, ({ amount }) => amount) !== whole.amount) {
    throw new RuleError('ledger.split.tooMuch');
  }
  const foreignUpTo = (count: number): number =>
    divideRounded(
      BigInt(whole.originalAmount ?? 0) * BigInt(sumOf(parts.slice(0, count), ({ amount }) => amount)),
      whole.amount,
    );
  return parts.map((part, index) => {
    const originalAmount = foreignUpTo(index + 1) - foreignUpTo(index);
    return { ...whole, ...part, ...(originalAmount > 0 ? { originalAmount } : PAID_AT_HOME) };
  });
}
