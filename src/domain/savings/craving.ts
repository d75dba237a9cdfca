import type { Day } from '@/utils/days';

import type { Money } from '../money';

export const CRAVING_TAGS = ['over_budget', 'not_needed', 'wait_sale', 'never_tried'] as const;
export type CravingTag = (typeof CRAVING_TAGS)[number];

export const CRAVING_STATUSES = ['active', 'resisted', 'bought'] as const;
export type CravingStatus = (typeof CRAVING_STATUSES)[number];

export const DEFAULT_THRESHOLD = 3;
export const MAX_THRESHOLD = 999;

/** What the user says about a craving. */
export interface CravingDetails {
  id: string;
  name: string;
  price: Money | null;
  threshold: number;
  tags: CravingTag[];
}

export interface Craving extends CravingDetails {
  thoughtCount: number;
  /** The thought count when a reminder last named it. */
  lastRemindedCount: number;
  status: CravingStatus;
  decidedOn: Day | null;
  expenseId: string | null;
}

/** Counted from the nest egg's linked moves, so a withdrawal lowers neither. */
export interface Resisted {
  count: number;
  amount: Money;
}

export const isPastThreshold = ({ status, thoughtCount, threshold }: Craving): boolean =>
  status === 'active' && thoughtCount >= threshold;
