import { type DaySummary, recordsIn, type Section, SECTIONS } from './summary';
import type { StockFilter } from '../stock/item';

interface Target {
  section: Section;
  filter?: StockFilter;
}

/** The first wins a tie. */
const largest = <Key>(keys: readonly Key[], sizeOf: (key: Key) => number): Key =>
  keys.reduce((best, key) => (sizeOf(key) > sizeOf(best) ? key : best));

/**
 * What a tap opens: the section with the most records, and in stock the filter with the most. A tie goes to
 * what the reminder names first.
 */
export function targetOf(summary: DaySummary, expiryWindow: number): Target {
  const named = summary.leads.map(({ topic }): Section =>
    topic === 'expiring' || topic === 'warranties' ? 'stock' : topic,
  );
  const section = largest([...named, ...SECTIONS], (each) => recordsIn(summary, each));
  if (section !== 'stock') return { section };

  // A look-ahead longer than the expiry window counts items that the Expiring filter does not show yet.
  const shown = (summary.soonestExpiry ?? 0) <= expiryWindow;
  const sizes = { ...summary.counts, all: 0, expiring: shown ? summary.counts.expiring : 0 };
  const first = named.includes('stock') ? 'expiring' : 'expired';
  return {
    section,
    filter: largest(['all', first, 'expired', 'expiring', 'low'] as const, (filter) => sizes[filter]),
  };
}
