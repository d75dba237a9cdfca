import { groupBy, median, sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';
import { foldKey } from '@/utils/text';

import type { Category } from '../category';
import type { EntrySum } from '../ledger/expense';
import type { Money } from '../money';
import type { Span } from '../months';
import type { Period } from './period';
import { addSums, type DayTotal, type MonthTotal, type Summary, type Sums } from './totals';

/** A day is heavy from this many times the usual day's spending. */
const HEAVY_FACTOR = 3;

/** A part of a period's spending. */
export interface Portion {
  total: Money;
  count: number;
  /** Of the categories above zero. One that refunds took to zero or below has no share. */
  share: number;
}

interface CategoryShare extends Portion {
  category: Category;
}

export interface TagSum extends EntrySum {
  tag: string;
}

/** Everything that Stats and its report show. */
export interface Stats extends Summary {
  period: Period;
  span: Span;
  /** Whether the ledger holds any income, in whichever period. */
  hasIncome: boolean;
  trend: (MonthTotal & Sums)[];
  /** Each of these three has the largest first. */
  ranking: CategoryShare[];
  incomeRanking: CategoryShare[];
  tags: TagSum[];
  /** The period's days that have entries. */
  days: DayTotal[];
}

export function rankCategories(totals: readonly Omit<CategoryShare, 'share'>[]): CategoryShare[] {
  const whole = sumOf(totals, ({ total }) => Math.max(0, total));
  return totals
    .map((row) => ({ ...row, share: row.total > 0 ? row.total / whole : 0 }))
    .sort((a, b) => b.total - a.total || a.category.sortOrder - b.category.sortOrder);
}

/** Joins the spellings of each tag under the most used one. */
export function rankTags(spellings: readonly TagSum[]): TagSum[] {
  const byUse = [...spellings].sort((a, b) => b.count - a.count);
  return [...groupBy(byUse, ({ tag }) => foldKey(tag))]
    .map(([key, same]) => ({
      tag: same[0]?.tag ?? key,
      count: sumOf(same, ({ count }) => count),
      ...addSums(same),
    }))
    .sort((a, b) => b.total - a.total || b.income - a.income);
}

export const sumPortions = (portions: readonly Portion[]): Portion => ({
  total: sumOf(portions, ({ total }) => total),
  count: sumOf(portions, ({ count }) => count),
  share: sumOf(portions, ({ share }) => share),
});

interface ShadedDay {
  total: Money;
  shade: 'none' | 'light' | 'medium' | 'heavy';
}

/** Days are shaded against the median, because against the largest the rent would bleach all the others. */
export function shadeDays(days: readonly DayTotal[]): Map<Day, ShadedDay> {
  const usual = median(days.map(({ total }) => total).filter((total) => total > 0)) ?? 0;
  const shadeOf = (total: Money): ShadedDay['shade'] => {
    if (total <= 0) return 'none';
    if (total <= usual) return 'light';
    return total < usual * HEAVY_FACTOR ? 'medium' : 'heavy';
  };
  return new Map(days.map(({ day, total }) => [day, { total, shade: shadeOf(total) }]));
}
