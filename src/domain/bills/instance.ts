import { sumOf } from '@/utils/collections';

import { signedAmountOf } from '../ledger/expense';
import { divideRounded, type Money } from '../money';
import type { BillInstance } from './bill';

const PAYMENTS_AVERAGED = 12;

/** A confirmed instance stays confirmed, whatever becomes of its expense. */
export function stateOf({
  status,
  expense,
}: BillInstance): 'pending' | 'skipped' | 'paid' | 'trashed' | 'purged' {
  if (status !== 'confirmed') return status;
  if (!expense) return 'purged';
  return expense.deletedOn ? 'trashed' : 'paid';
}

/** Null unless the instance has a live expense. */
export const amountPaidFor = ({ expense }: BillInstance): Money | null =>
  expense?.deletedOn === null ? signedAmountOf(expense) : null;

/** Of the latest payments in a history that has the newest first. Null until there are two. */
export function averagePayment(history: readonly BillInstance[]): { average: Money; count: number } | null {
  const amounts = history.flatMap((instance) => amountPaidFor(instance) ?? []).slice(0, PAYMENTS_AVERAGED);
  const count = amounts.length;
  return count < 2 ? null : { count, average: divideRounded(sumOf(amounts, Number), count) };
}
