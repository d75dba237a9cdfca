import { A_DAY_MS, type Day } from '@/utils/days';
import { memoize } from '@/utils/memoize';
import { mapSliced, type Sliced } from '@/utils/slices';

import type { EntryRow, Twin } from './twins';

/** What a row turned out to be. A `similar` one is for the user to judge, and a `paired` one is to be remembered. */
export interface Match {
  twin: Twin;
  as: 'known' | 'paired' | 'similar';
}

export type Fits = (row: EntryRow, twin: Twin) => boolean;
export type Waiting = Map<unknown, Twin[]>;

/** Of the twins that wait under one key, no more are tried for a row. */
const MOST_TRIED = 30;

/** Matches each entry with one row at most, so that two equal fares on one day stay two. */
export class Matcher {
  readonly matches = new Map<EntryRow, Match>();
  readonly dayOf = memoize((day: Day) => Date.parse(day) / A_DAY_MS);
  private readonly taken = new Set<Twin | string>();

  readonly isFree = (twin: Twin): boolean => !this.taken.has(twin.expenseId ?? twin);

  readonly isOpen = (row: EntryRow): boolean => !this.matches.has(row);

  take(row: EntryRow, twin: Twin, as: Match['as']): void {
    this.taken.add(twin.expenseId ?? twin);
    const posts = as === 'known' && twin.known?.pending && !row.expense.pending;
    this.matches.set(row, { twin, as: posts ? 'paired' : as });
  }

  /** The twins that are still free, by a key. */
  *waiting(twins: Twin[], keyOf: (twin: Twin) => unknown): Sliced<Waiting> {
    const waiting: Waiting = new Map();
    yield* mapSliced(twins.filter(this.isFree), (twin) => {
      const key = keyOf(twin);
      const others = waiting.get(key);
      if (others) others.push(twin);
      else waiting.set(key, [twin]);
    });
    return waiting;
  }

  /** Gives each open row a twin that waits under its key and fits it. */
  *match(
    as: Match['as'],
    rows: EntryRow[],
    waiting: Waiting,
    keyOf: (row: EntryRow) => unknown,
    fits?: Fits,
  ): Sliced<void> {
    yield* mapSliced(waiting.size > 0 ? rows.filter(this.isOpen) : [], (row) => {
      const twins = waiting.get(keyOf(row));
      const twin = twins
        ?.slice(-MOST_TRIED)
        .findLast((each) => this.isFree(each) && (fits?.(row, each) ?? true));
      if (!twins || !twin) return;
      twins.splice(twins.lastIndexOf(twin), 1);
      this.take(row, twin, as);
    });
  }
}
