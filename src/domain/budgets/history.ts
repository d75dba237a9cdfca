import { sumOf } from '@/utils/collections';
import { type Day, type Month, monthsBetween } from '@/utils/days';

import type { Money } from '../money';
import type { Months } from '../months';

/** What a budget said from one day to another. It keeps days, so that the month's start can change under it. */
export interface BudgetRule {
  monthlyLimit: Money;
  since: Day;
  /** Null while it is in force. */
  until: Day | null;
  /** The day on which carry-over was turned on or reset. Null when it is off. */
  carriedSince: Day | null;
  /** What had been carried by then, which is nothing unless a category was merged into this one. */
  opening: Money;
}

/** A rule in the household's months. */
export interface Term extends Pick<BudgetRule, 'monthlyLimit' | 'opening'> {
  first: Month;
  /** The first month that is no longer its own. */
  end: Month;
  carriedFrom: Month | null;
}

const NO_END: Month = '9999-12';

const earliest = (...months: Month[]): Month => months.reduce((a, b) => (a < b ? a : b));

/**
 * One budget's terms, from its rules, the newest first. A month has the last rule that was set in it. One
 * that a wrong clock dated in the future applies from this month.
 */
export function termsOf(rules: readonly BudgetRule[], months: Months, today: Day): Term[] {
  const thisMonth = months.of(today);
  let next = NO_END;
  return rules.map(({ monthlyLimit, opening, since, until, carriedSince }) => {
    const end = until ? earliest(next, thisMonth, months.of(until)) : next;
    const first = earliest(end, thisMonth, months.of(since));
    next = first;
    return {
      monthlyLimit,
      opening,
      first,
      end,
      carriedFrom: carriedSince && earliest(first, months.of(carriedSince)),
    };
  });
}

export const termIn = (terms: readonly Term[], month: Month): Term | undefined =>
  terms.find(({ first, end }) => first <= month && month < end);

/** The sum of the limits from one month up to, but without, another. */
export const limitsBetween = (terms: readonly Term[], from: Month, end: Month): Money =>
  sumOf(terms, (term) => {
    const shared = monthsBetween(term.first > from ? term.first : from, earliest(term.end, end));
    return term.monthlyLimit * Math.max(0, shared);
  });
