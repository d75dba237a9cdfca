import { median, sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import type { Category } from '../category';
import type { Money } from '../money';
import type { Period } from './period';
import type { DayTotal, MonthTotal, Summary } from './totals';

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

/** Everything that Stats and its report show. */
export interface Stats extends Summary {
  period: Period;
  trend: MonthTotal[];
  /** The largest first. */
  ranking: CategoryShare[];
  /** The period's days that have entries. */
  days: DayTotal[];
}

export function rankCategories(totals: readonly Omit<CategoryShare, 'share'>[]): CategoryShare[] {
  const whole = sumOf(totals, ({ total }) => Math.max(0, total));
  return totals
    .map((row) => ({ ...row, share: row.total > 0 ? row.total / whole : 0 }))
    .sort((a, b) => b.total - a.total || a.category.sortOrder - b.category.sortOrder);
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
