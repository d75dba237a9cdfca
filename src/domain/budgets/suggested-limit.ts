import { LIMITS } from '../limits';
import type { Money } from '../money';

export const SUGGESTION_MONTHS = 3;

/**
 * A limit from the last months' spending: the middle of those that had any, so that one costly month
 * does not set it, or the higher of two. It is rounded up to two leading digits and to a whole unit.
 */
export function suggestedLimit(monthTotals: readonly Money[], decimals: number): Money | null {
  const spent = monthTotals.filter((total) => total > 0).sort((a, b) => a - b);
  const usual = spent[Math.floor(spent.length / 2)];
  if (usual === undefined) return null;
  const step = 10 ** Math.max(decimals, String(usual).length - 2);
  return Math.min(LIMITS.amount, Math.ceil(usual / step) * step);
}
