import { sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import type { Money } from '../money';

export const REPAIR_STATUSES = ['open', 'in_progress', 'done'] as const;
export type RepairStatus = (typeof REPAIR_STATUSES)[number];

export interface RepairDraft {
  id: string;
  title: string;
  vendor: string | null;
  location: string | null;
  /** An estimate until it is done. 0 if it was free, and null if unknown. */
  cost: Money | null;
  status: RepairStatus;
  openedOn: Day;
  /** Set while it is done, and only then. */
  closedOn: Day | null;
  /** The stock item that it mends. */
  itemId?: string | null;
  photos?: string[];
}

export interface Repair extends RepairDraft {
  /** The one expense that its cost became. The link outlasts the trash, until that is purged. */
  expenseId: string | null;
}

export interface ShownRepair extends Repair {
  expenseTrashed: boolean;
}

/** A repair as a write left it, and the status that it had before. Null for a new one. */
export interface RepairChange {
  repair: Repair;
  was: RepairStatus | null;
}

export interface RepairTotals {
  open: number;
  /** The costs of the open ones. */
  expected: Money;
  /** The costs of those done in the last twelve months. */
  pastYear: Money;
}

/** The cost of an open one is only an estimate, and does not count. */
export const spentOn = (repairs: readonly Repair[]): Money =>
  sumOf(repairs, ({ status, cost }) => (status === 'done' ? (cost ?? 0) : 0));

export const lacksExpense = ({ status, cost, expenseId }: Repair): boolean =>
  status === 'done' && cost !== 0 && expenseId === null;

/** The cost is asked for at the moment of finishing, and not again at each later edit. */
export const offersExpense = ({ repair, was }: RepairChange): boolean =>
  was !== 'done' && lacksExpense(repair);

/** Reopening clears the closing date. Finishing with none takes today, or the opening day if that is later. */
export function closingDayOf({ status, openedOn, closedOn }: RepairDraft, today: Day): Day | null {
  if (status !== 'done') return null;
  return closedOn ?? (openedOn > today ? openedOn : today);
}
