import { sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import { divideRounded, type Money } from '../money';
import type { Span } from '../months';
import { type Bill, type BillInstance, type DueBill, instanceId, type TrackedBill } from './bill';
import { byDueDate, nextDue, turnsPerYear } from './schedule';

export type OverviewRow = { key: string } & (
  | { group: 'upcoming'; due: DueBill }
  | { group: 'waiting' | 'settled'; instance: BillInstance }
  | { group: 'paused'; bill: Bill }
);

/** Income has its rows, and is in no figure but its own. */
export interface BillsOverview {
  rows: OverviewRow[];
  waiting: DueBill[];
  /** What waits, and what will fall due before the month ends. */
  leftToPay: Money;
  /** Whether some of that is from earlier months. */
  inArrears: boolean;
  /** In this month, whenever it was due. */
  paid: Money;
  /** All active bills, spread evenly over the months. */
  perMonth: Money;
  /** Like `leftToPay`. */
  incomeToCome: Money;
}

interface Facts {
  bills: TrackedBill[];
  /** All that is unsettled, up to the month's end. */
  open: DueBill[];
  settled: BillInstance[];
  paid: Money;
}

const pending = (due: DueBill): BillInstance => ({ ...due, status: 'pending', expense: null, paid: null });

export const totalDue = (dues: readonly DueBill[]): Money => sumOf(dues, ({ amount }) => amount);

export function overviewOf({ bills, open, settled, paid }: Facts, month: Span, today: Day): BillsOverview {
  const active = bills.filter((bill) => bill.active);
  const waiting = open.filter(({ dueDate }) => dueDate <= today);
  const upcoming = active.map((bill) => nextDue(bill, today)).sort(byDueDate);
  const toPay = open.filter(({ income }) => !income);
  const perYear = sumOf(active, (bill) => (bill.income ? 0 : bill.amount * turnsPerYear(bill)));
  return {
    rows: [
      ...waiting.map((due) => ({ key: instanceId(due), group: 'waiting' as const, instance: pending(due) })),
      ...upcoming.map((due) => ({ key: instanceId(due), group: 'upcoming' as const, due })),
      ...settled.map((instance) => ({ key: instanceId(instance), group: 'settled' as const, instance })),
      ...bills.flatMap((bill) => (bill.active ? [] : { key: bill.id, group: 'paused' as const, bill })),
    ],
    waiting,
    leftToPay: totalDue(toPay),
    inArrears: toPay.some(({ dueDate }) => dueDate < month.from),
    paid,
    perMonth: divideRounded(perYear, 12),
    incomeToCome: totalDue(open) - totalDue(toPay),
  };
}
