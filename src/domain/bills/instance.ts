import { groupBy, sumOf } from '@/utils/collections';
import { monthOf } from '@/utils/days';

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

const paymentsIn = (history: readonly BillInstance[]): MonthTotal[] =>
  history.flatMap(({ dueDate, paid }) => (paid === null ? [] : { month: monthOf(dueDate), total: paid }));

/** Of the latest payments in a history that has the newest first. Null until there are two. */
export function averagePayment(history: readonly BillInstance[]): { average: Money; count: number } | null {
  const latest = paymentsIn(history).slice(0, PAYMENTS_AVERAGED);
  const count = latest.length;
  const sum = sumOf(latest, ({ total }) => total);
  return count < 2 ? null : { count, average: divideRounded(sum, count) };
}

/** What was paid for each of the latest months, the oldest first. Null while there are too few, or all are the same. */
export function paymentTrend(history: readonly BillInstance[]): MonthTotal[] | null {
  const latest = [...groupBy(paymentsIn(history), ({ month }) => month)]
    .slice(0, TREND_LENGTH)
    .map(([month, payments]) => ({ month, total: sumOf(payments, ({ total }) => total) }));
  const varies = new Set(latest.map(({ total }) => total)).size > 1;
  return latest.length === TREND_LENGTH && varies ? latest.reverse() : null;
}
