import type { Day, Month } from '@/utils/days';

import type { Expense } from '../ledger/expense';
import type { Money } from '../money';

export const BILL_KINDS = ['water', 'electricity', 'gas', 'internet', 'rent', 'other'] as const;
export type BillKind = (typeof BILL_KINDS)[number];

export const BILL_INTERVALS = [1, 2, 3, 6, 12] as const;
export type BillInterval = (typeof BILL_INTERVALS)[number];

export const BILL_STATUSES = ['pending', 'confirmed', 'skipped'] as const;

export interface Schedule {
  dayOfMonth: number;
  firstMonth: Month;
  intervalMonths: BillInterval;
}

/** The template. What falls due each month is an instance of it. */
export interface Bill extends Schedule {
  id: string;
  name: string;
  kind: BillKind;
  /** The typical amount. */
  amount: Money;
  categoryId: string;
  active: boolean;
}

export interface TrackedBill extends Bill {
  /** From this month on, the months that are already due or settled. */
  takenMonths: Month[];
}

export interface InstanceKey {
  billId: string;
  month: Month;
}

export const instanceId = ({ billId, month }: InstanceKey): string => `${month} ${billId}`;

/** One month's bill, at its typical amount. */
export interface DueBill extends InstanceKey, Pick<Bill, 'name' | 'kind' | 'amount' | 'categoryId'> {
  dueDate: Day;
}

export interface BillInstance extends DueBill {
  status: (typeof BILL_STATUSES)[number];
  /** What confirming it recorded, until that is purged. */
  expense: (Expense & { deletedOn: Day | null }) | null;
}

/** What was really paid for a month's bill. */
export interface Payment extends Pick<Expense, 'amount' | 'date' | 'note'> {
  due: DueBill;
}

export const typicalPayment = (due: DueBill): Payment => ({
  due,
  amount: due.amount,
  date: due.dueDate,
  note: due.name,
});
