import type { Day } from '@/utils/days';

import type { Money } from '../money';

export const REPAIR_STATUSES = ['open', 'in_progress', 'done'] as const;
export type RepairStatus = (typeof REPAIR_STATUSES)[number];

export interface RepairDraft {
  id: string;
  title: string;
  vendor: string | null;
  location: string | null;
  cost: Money | null;
  status: RepairStatus;
  openedOn: Day;
  closedOn: Day | null;
}

export interface Repair extends RepairDraft {
  /** The one expense that its cost became. */
  expenseId: string | null;
}

export const offersExpense = (repair: Repair): repair is Repair & { cost: Money; closedOn: Day } =>
  repair.closedOn !== null && repair.cost !== null && repair.expenseId === null;
