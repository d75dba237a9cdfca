import { groupBy } from '@/utils/collections';
import { addDays } from '@/utils/days';
import { memoize } from '@/utils/memoize';

import { importKeyOf, type ReadExpense, type ReadRow } from './rows';
import { type Expense, signedAmountOf } from '../ledger/expense';

/** A bank books a purchase up to this many days from the day on which it was typed. */
export const PAIRING_DAYS = 3;

/** An expense that the household already has. */
export interface Recorded extends Omit<Expense, 'id' | 'categoryId'> {
  importKey: string | null;
}

/**
 * Marks the rows that the ledger already has. Each recorded expense pairs off with one row at most,
 * so two equal fares on one day stay two.
 */
export function markRecorded(rows: ReadRow[], recorded: Recorded[], decimals: number): ReadRow[] {
  const unpaired = new Set(recorded);
  const paired = new Set<ReadRow>();

  const pairOff = (
    keyOfOurs: (ours: Recorded) => string | null,
    keyOfRead: (read: ReadExpense) => string,
  ): void => {
    if (unpaired.size === 0) return;
    const waiting = groupBy([...unpaired], keyOfOurs);
    for (const row of rows) {
      const ours =
        row.expense && !row.reason && !paired.has(row) && waiting.get(keyOfRead(row.expense))?.pop();
      if (!ours) continue;
      unpaired.delete(ours);
      paired.add(row);
    }
  };

  // First what a file brought before, then what is the same in every way, as in our own export.
  const asImported = ({ importKey }: Recorded | ReadExpense): string => importKey ?? '';
  const asItStands = (expense: Recorded | ReadExpense): string => importKeyOf(expense, decimals);
  pairOff(asImported, asImported);
  pairOff(asItStands, asItStands);

  const shifted = memoize(addDays);
  for (let distance = 0; distance <= PAIRING_DAYS; distance++) {
    for (const days of new Set([-distance, distance])) {
      pairOff(
        (ours) => (ours.source === 'import' ? null : `${ours.date} ${signedAmountOf(ours)}`),
        (read) => `${shifted(read.date, days)} ${signedAmountOf(read)}`,
      );
    }
  }
  return rows.map((row) => (paired.has(row) ? { ...row, reason: 'recorded' } : row));
}
