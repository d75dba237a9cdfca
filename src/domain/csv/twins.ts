import type { Day } from '@/utils/days';
import { mapSliced, type Sliced } from '@/utils/slices';

import type { Money } from '../money';
import { found } from '../rule-error';
import { type Fingerprint, readKey } from './identity';
import type { ReadExpense, ReadRow } from './rows';

/** A row that an earlier import dealt with. */
export interface KnownRow extends Fingerprint {
  pending: boolean;
  expenseId: string | null;
  /** Whether its entry is still in the ledger, and with what note. */
  live: boolean;
  note: string | null;
  /** Its entry was typed, and the row only paired with it. */
  typed: boolean;
}

/** A live entry. `signed` is below zero for money that came in. */
export interface LedgerEntry {
  id: string;
  date: Day;
  signed: Money;
  note: string | null;
  splitId: string | null;
  /** It came from a file, or has been paired with a file's row. */
  linked: boolean;
}

/** Something that the household has, and that a file's row may turn out to be. */
export interface Twin {
  date: Day;
  signed: Money;
  note: string;
  expenseId: string | null;
  /** Unset on an entry that no file has brought. */
  known?: KnownRow;
}

export interface PreviewRow extends ReadRow {
  twin?: Twin;
  /** Its pairing with its twin is new, and an import remembers it. */
  pairs?: boolean;
  /** A rule, and not the file, has made it what it is. */
  ruled?: boolean;
}

/** A row that can become an entry. */
export type EntryRow = PreviewRow & { expense: ReadExpense };

export const isEntryRow = (row: PreviewRow): row is EntryRow => row.expense !== undefined;

export const twinOfEntry = ({ id, date, signed, note }: LedgerEntry): Twin => ({
  date,
  signed,
  note: note ?? '',
  expenseId: id,
});

/** The entries that no file has brought. A bank knows nothing of a split, so its parts are one again. */
export function typedTwins(entries: LedgerEntry[]): Twin[] {
  const wholes = new Map<string, Twin>();
  const linked = new Set(entries.filter((entry) => entry.linked).map(({ id, splitId }) => splitId ?? id));
  entries.forEach((entry) => {
    const id = entry.splitId ?? entry.id;
    const whole = wholes.get(id);
    if (whole) whole.signed += entry.signed;
    else if (!linked.has(id)) wholes.set(id, twinOfEntry(entry));
  });
  return [...wholes.values()];
}

/** A pending row waits only until another row has been paired with its entry. */
export function knownTwins(rows: KnownRow[], decimals: number): Sliced<Twin[]> {
  const posted = new Set(rows.filter(({ pending }) => !pending).map(({ expenseId }) => expenseId));
  return mapSliced(rows, (row): Twin => {
    const { date, signed, note } = readKey(row.key, decimals);
    const known =
      row.pending && row.expenseId && posted.has(row.expenseId) ? { ...row, pending: false } : row;
    return { date, signed, note, expenseId: row.expenseId, known };
  });
}

export function spanOf(rows: EntryRow[]): [first: Day, last: Day] {
  const days = [...new Set(rows.map(({ expense }) => expense.date))].sort();
  return [found(days[0]), found(days.at(-1))];
}
