import { sumOf } from '@/utils/collections';
import { type Day, dayOfMonth, daysInMonth, monthOf } from '@/utils/days';

import type { DueBill } from '../bills/bill';
import { divideRounded, type Money } from '../money';
import type { Allowance, Budget } from './budget';

export type ComingBill = Pick<DueBill, 'amount' | 'categoryId'>;

export interface BudgetOverview {
  budgets: Budget[];
  /** This month's unconfirmed bills. An older one is left out, since its expense falls in its own month. */
  bills: ComingBill[];
}

/** How the rest of the present month looks, for one budget or for several together. */
export interface Pace extends Allowance {
  /** The unconfirmed bills in these budgets' categories. */
  toCome: Money;
  /** Today counts as elapsed. */
  spentPerDay: Money;
  /** For today and each day after it, once those bills are paid. Rounded down, and never below zero. */
  leftPerDay: Money;
  /** Today's place in the month, from 0 to 1. */
  elapsed: number;
}

export function paceOf(budgets: readonly Budget[], bills: readonly ComingBill[], today: Day): Pace {
  const limit = sumOf(budgets, (budget) => budget.limit);
  const spent = sumOf(budgets, (budget) => budget.spent);
  const budgeted = new Set(budgets.map(({ category }) => category.id));
  const toCome = sumOf(bills, ({ categoryId, amount }) => (budgeted.has(categoryId) ? amount : 0));
  const length = daysInMonth(monthOf(today));
  const daysLeft = length - dayOfMonth(today) + 1;
  return {
    limit,
    spent,
    toCome,
    spentPerDay: divideRounded(spent, dayOfMonth(today)),
    leftPerDay: Math.floor(Math.max(0, limit - spent - toCome) / daysLeft),
    elapsed: dayOfMonth(today) / length,
  };
}
