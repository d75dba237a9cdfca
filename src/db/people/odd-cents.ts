import { sql } from 'drizzle-orm';

import { type Expense, signedAmountOf } from '@/domain/ledger/expense';
import type { Money } from '@/domain/money';
import { withOddCent } from '@/domain/people/division';

import type { Reader } from '../database';
import { expenses } from '../schema/expenses';
import { people } from '../schema/people';

type Priced = Pick<Expense, 'id' | 'amount' | 'refund'>;

/** How many other shared entries have the amount of each of these, by that amount with its sign. */
async function countAlike({ db }: Reader, entries: readonly Priced[]): Promise<Map<Money, number>> {
  const listed = sql`json_each(${JSON.stringify(entries.map(({ id, amount }) => [id, amount]))})`;
  // Naming the payers lets SQLite seek each amount in their index, where it would read all of it.
  return new Map(
    await db.values<[Money, number]>(sql`
      SELECT iif(refund, -amount, amount), count(*) FROM ${expenses} INDEXED BY expenses_by_payer
      WHERE paid_by IN (SELECT id FROM ${people}) AND amount IN (SELECT value ->> 1 FROM ${listed})
        AND paid_by IS NOT NULL AND deleted_on IS NULL AND ${expenses.id} NOT IN (SELECT value ->> 0 FROM ${listed})
      GROUP BY 1`),
  );
}

export async function timesShared(reader: Reader, amount: Money): Promise<number> {
  return (await countAlike(reader, [{ id: '', amount, refund: false }])).get(amount) ?? 0;
}

/** Settles who gets the odd cents of the entries that are newly shared. */
export async function withOddCents<Saved extends Expense>(
  reader: Reader,
  entries: readonly Saved[],
): Promise<readonly Saved[]> {
  const fresh = entries.filter(({ division }) => division && division.first === undefined);
  if (fresh.length === 0) return entries;
  const counts = await countAlike(reader, fresh);
  return entries.map((entry) => {
    if (!entry.division) return entry;
    const before = counts.get(signedAmountOf(entry)) ?? 0;
    counts.set(signedAmountOf(entry), before + 1);
    return { ...entry, division: withOddCent(entry.division, entry.amount, before) };
  });
}
