import type { Day, Month } from '@/utils/days';

import type { Expense } from '../ledger/expense';
import type { Money } from '../money';
import type { Sharing } from '../people/sharing';

export const BILL_KINDS = ['water', 'electricity', 'gas', 'internet', 'rent', 'other'] as const;
export type BillKind = (typeof BILL_KINDS)[number];

export const MONTH_INTERVALS = [1, 2, 3, 6, 12] as const;
export const WEEK_INTERVALS = [1, 2, 4] as const;

export const BILL_STATUSES = ['pending', 'confirmed', 'skipped'] as const;

export interface Interval {
  intervalMonths: (typeof MONTH_INTERVALS)[number];
  /** When set, it counts in place of the months. */
  intervalWeeks: (typeof WEEK_INTERVALS)[number] | null;
}

/** The first turn falls on that day of that month, and the others follow at the interval. */
export interface Schedule extends Interval {
  dayOfMonth: number;
  firstMonth: Month;
}

/** The template. What falls due at each turn is an instance of it. */
export interface Bill extends Schedule, Partial<Sharing> {
  id: string;
  name: string;
  kind: BillKind;
  /** Money that comes in, such as a salary. It is chosen once, when the bill is made. */
  income: boolean;
  /** The typical amount. */
  amount: Money;
  categoryId: string;
  active: boolean;
}

type Rare = 'income' | 'intervalWeeks';
export type BillDraft = Omit<Bill, 'active' | Rare> & Partial<Pick<Bill, Rare>>;

/** A bill, with how far it has come. */
export interface TrackedBill extends Bill {
  /** No turn up to this day can still fall due. Null until one has. */
  caughtUpTo: Day | null;
  /** The day, by the phone's clock, on which it was made, resumed or given new turns. */
  scheduledOn: Day | null;
  /** The day on which the clock was found behind those two, by far or across a change of amount. */
  clockBackOn: Day | null;
  /** Its instances from the month that it has reached on. */
  recent: Pick<BillInstance, 'dueDate' | 'status' | 'amount'>[];
}

export interface BillWithPast extends TrackedBill {
  /** The day of the last turn that fell due or was settled. */
  lastDue: Day | null;
  waitingCount: number;
}

export interface InstanceKey {
  billId: string;
  dueDate: Day;
}

export const instanceId = ({ billId, dueDate }: InstanceKey): string => `${dueDate} ${billId}`;

/** One turn of a bill. Once it has fallen due, it keeps its day and amount. */
export type DueBill = InstanceKey & Pick<Bill, 'name' | 'kind' | 'income' | 'amount' | 'categoryId'>;

export interface BillInstance extends DueBill {
  status: (typeof BILL_STATUSES)[number];
  /** What confirming it recorded, until that is purged. */
  expense: (Expense & { deletedOn: Day | null }) | null;
  /** What the ledger holds for it, in all parts. Null if nothing. */
  paid: Money | null;
}

/** What was really paid for a turn. */
export interface Payment extends Pick<Expense, 'amount' | 'date' | 'note'> {
  due: DueBill;
  /** The bill's own unless given. */
  sharing?: Sharing;
}

/** On its due day, or today if it is paid early. */
export const typicalPayment = (due: DueBill, today: Day): Payment => ({
  due,
  amount: due.amount,
  date: due.dueDate < today ? due.dueDate : today,
  note: due.name,
});
