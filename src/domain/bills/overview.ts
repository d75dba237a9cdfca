import { sumOf } from '@/utils/collections';
import { type Day, monthOf } from '@/utils/days';

import { divideRounded, type Money } from '../money';
import { type Bill, type BillInstance, type DueBill, instanceId, type TrackedBill } from './bill';
import { amountPaidFor } from './instance';
import { byDueDate, nextDue } from './schedule';

export type OverviewRow = { key: string } & (
  | { group: 'upcoming'; due: DueBill }
  | { group: 'waiting' | 'settled'; instance: BillInstance }
  | { group: 'paused'; bill: Bill }
);

export interface BillsOverview {
  rows: OverviewRow[];
  waiting: DueBill[];
  /** What waits, and what will fall due before the month ends. */
  leftToPay: Money;
  /** Whether some of that is from earlier months. */
  inArrears: boolean;
  /** Of this month's bills. */
  paid: Money;
  /** All active bills, spread evenly over the months. */
  perMonth: Money;
}

const pending = (due: DueBill): BillInstance => ({ ...due, status: 'pending', expense: null });

export function overviewOf(
  bills: TrackedBill[],
  waiting: DueBill[],
  settled: BillInstance[],
  today: Day,
): BillsOverview {
  const active = bills.filter((bill) => bill.active);
  const upcoming = active.map((bill) => nextDue(bill, today)).sort(byDueDate);
  const inThisMonth = (due: DueBill): boolean => due.month === monthOf(today);
  const perYear = sumOf(active, (bill) => bill.amount * (12 / bill.intervalMonths));
  return {
    rows: [
      ...waiting.map((due) => ({ key: instanceId(due), group: 'waiting' as const, instance: pending(due) })),
      ...upcoming.map((due) => ({ key: instanceId(due), group: 'upcoming' as const, due })),
      ...settled.map((instance) => ({ key: instanceId(instance), group: 'settled' as const, instance })),
      ...bills.flatMap((bill) => (bill.active ? [] : { key: bill.id, group: 'paused' as const, bill })),
    ],
    waiting,
    leftToPay: sumOf([...waiting, ...upcoming.filter(inThisMonth)], (due) => due.amount),
    inArrears: waiting.some((due) => due.month < monthOf(today)),
    paid: sumOf(settled.filter(inThisMonth), (instance) => amountPaidFor(instance) ?? 0),
    perMonth: divideRounded(perYear, 12),
  };
}
