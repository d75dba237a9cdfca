import { sumOf } from '@/utils/collections';
import { type Day, daysBetween, type Month } from '@/utils/days';

import type { DueBill } from '../bills/bill';
import { divideRounded, type Money } from '../money';
import type { Span } from '../months';
import { type Allowance, type AnyBudget, categoryIdOf } from './budget';

export type ComingBill = Pick<DueBill, 'amount' | 'categoryId'>;

/** The budgets of the present month, or of an earlier one. */
export interface BudgetOverview {
  month: Month;
  span: Span;
  /** The total budget first. */
  budgets: AnyBudget[];
  /** The present month's unconfirmed bills. An older one is left out, since its expense falls in its own month. */
  bills: ComingBill[];
  /** The present month's recurring income that is not confirmed yet. */
  incomeToCome: Money;
  /** The first month that had a budget. */
  firstMonth: Month;
}

/** How a month stands, for one budget or for several together. */
export interface Pace extends Allowance {
  /** Whether today falls in the month. */
  running: boolean;
  /** The unconfirmed bills that these budgets will have to pay. */
  toCome: Money;
  /** Today counts as elapsed. */
  spentPerDay: Money;
  /** For today and each day after it, once those bills are paid. Rounded down, and never below zero. */
  leftPerDay: Money;
  /** Today's place in the month, from 0 to 1. */
  elapsed: number;
}

/** A total budget stands for all. Without one only budgeted categories count, or rent would read as overspending. */
export function paceOf(
  { budgets, bills, span }: Pick<BudgetOverview, 'budgets' | 'bills' | 'span'>,
  today: Day,
): Pace {
  const total = budgets.find(({ category }) => !category);
  const counted = total ? [total] : budgets;
  const limit = sumOf(counted, (budget) => budget.limit);
  const spent = sumOf(counted, (budget) => budget.spent);
  const budgeted = new Set(budgets.map(categoryIdOf));
  const toCome = sumOf(bills, ({ categoryId, amount }) => (total || budgeted.has(categoryId) ? amount : 0));
  const length = daysBetween(span.from, span.to) + 1;
  const daysElapsed = Math.min(length, Math.max(1, daysBetween(span.from, today) + 1));
  return {
    limit,
    spent,
    running: today <= span.to,
    toCome,
    spentPerDay: divideRounded(spent, daysElapsed),
    leftPerDay: Math.floor(Math.max(0, limit - spent - toCome) / (length - daysElapsed + 1)),
    elapsed: daysElapsed / length,
  };
}
