import { groupBy, range } from '@/utils/collections';
import { addDays, type Day } from '@/utils/days';
import { memoize } from '@/utils/memoize';

import { importKeyOf, type ReadExpense, type ReadRow } from './rows';
import { type Expense, signedAmountOf } from '../ledger/expense';

/** A bank books a purchase up to this many days from the day on which it was typed. */
export const PAIRING_DAYS = 3;

/** An expense that the household already has. */
export interface Recorded extends Omit<Expense, 'id' | 'categoryId'> {
  importKey: string | null;
}

type Waiting = Map<string | null, Recorded[]>;

/**
 * Marks the rows that the ledger already has. Each recorded expense pairs off with one row at most,
 * so two equal fares on one day stay two.
 */
export function markRecorded(rows: ReadRow[], recorded: Recorded[], decimals: number): ReadRow[] {
  const unpaired = new Set(recorded);
  const paired = new Set<ReadRow>();

  const waitingBy = (keyOf: (ours: Recorded) => string | null): Waiting => groupBy([...unpaired], keyOf);
  const pairOff = (waiting: Waiting, keyOf: (read: ReadExpense) => string): void => {
    if (waiting.size === 0) return;
    for (const row of rows) {
      const ours = row.expense && !row.reason && !paired.has(row) && waiting.get(keyOf(row.expense))?.pop();
      if (!ours) continue;
      unpaired.delete(ours);
      paired.add(row);
    }
  };

  // First what a file brought before, then what is the same in every way, as in our own export.
  const asRead = ({ importKey }: ReadExpense): string => importKey;
  const imported = waitingBy(({ importKey }) => importKey);
  pairOff(imported, asRead);
  const asTheyStand = waitingBy((ours) => importKeyOf(ours, decimals));
  pairOff(asTheyStand, asRead);

  const typed = waitingBy((ours) =>
    ours.source === 'import' ? null : `${ours.date} ${signedAmountOf(ours)}`,
  );
  for (const days of new Set(range(PAIRING_DAYS + 1).flatMap((distance) => [-distance, distance]))) {
    const shifted = memoize((day: Day) => addDays(day, days));
    pairOff(typed, (read) => `${shifted(read.date)} ${signedAmountOf(read)}`);
  }
  return rows.map((row) => (paired.has(row) ? { ...row, reason: 'recorded' } : row));
}
