import { sumOf } from '@/utils/collections';

import { signedAmountOf } from '../ledger/expense';
import { divideRounded, type Money } from '../money';
import type { BillInstance } from './bill';
import { TREND_LENGTH } from '../stats/period';
import type { MonthTotal } from '../stats/totals';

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

const paymentsIn = (history: readonly BillInstance[]): MonthTotal[] =>
  history.flatMap((instance) => {
    const total = amountPaidFor(instance);
    return total === null ? [] : { month: instance.month, total };
  });

/** Of the latest payments in a history that has the newest first. Null until there are two. */
export function averagePayment(history: readonly BillInstance[]): { average: Money; count: number } | null {
  const latest = paymentsIn(history).slice(0, PAYMENTS_AVERAGED);
  const count = latest.length;
  const sum = sumOf(latest, ({ total }) => total);
  return count < 2 ? null : { count, average: divideRounded(sum, count) };
}

/** The latest payments for a chart, the oldest first. Null while there are too few, or all are the same. */
export function paymentTrend(history: readonly BillInstance[]): MonthTotal[] | null {
  const latest = paymentsIn(history).slice(0, TREND_LENGTH);
  const varies = new Set(latest.map(({ total }) => total)).size > 1;
  return latest.length === TREND_LENGTH && varies ? latest.reverse() : null;
}
