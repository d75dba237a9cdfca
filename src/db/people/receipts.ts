import { eq, inArray, type SQL } from 'drizzle-orm';

import type { PastedReceipt, Receipt, ReceiptOffer } from '@/domain/people/receipt';

import { among } from '../conditions';
import type { Reader } from '../database';
import { ledgerTotalOf } from '../linked-expenses/parts';
import { expenses } from '../schema/expenses';
import { people } from '../schema/people';
import { lines, trips } from '../schema/shopping';

export type PaidTrip = Omit<Receipt, 'currency' | 'time'>;

async function paidTripsWhere({ db }: Reader, condition: SQL): Promise<PaidTrip[]> {
  const rows = await db
    .select({
      shop: trips.shop,
      date: trips.date,
      amount: ledgerTotalOf(trips.expenseId),
      payer: people.name,
    })
    .from(trips)
    .innerJoin(expenses, eq(expenses.id, trips.expenseId))
    .leftJoin(people, eq(people.id, expenses.paidBy))
    .where(condition);
  return rows.flatMap(({ amount, ...trip }) => (amount ? { ...trip, amount } : []));
}

/** The finished trip that bought a line, if its expense is in the ledger. */
export async function getPaidTrip(reader: Reader, lineId: string): Promise<PaidTrip | null> {
  const itsTrip = reader.db.select({ id: lines.tripId }).from(lines).where(eq(lines.id, lineId));
  return (await paidTripsWhere(reader, inArray(trips.id, itsTrip)))[0] ?? null;
}

/** Tells which were pasted before, or are this phone's own trips. */
export async function listReceiptOffers(
  reader: Reader,
  pasted: readonly PastedReceipt[],
): Promise<ReceiptOffer[]> {
  if (pasted.length === 0) return [];
  const [ids, days] = [pasted.map(({ id }) => id), pasted.map(({ date }) => date)];
  const own = await paidTripsWhere(reader, among(trips.date, days));
  const entries = await reader.db
    .select({ id: expenses.id, deletedOn: expenses.deletedOn })
    .from(expenses)
    .where(among(expenses.id, ids));
  return pasted.map((receipt) => {
    const entry = entries.find(({ id }) => id === receipt.id);
    if (entry) return { ...receipt, status: entry.deletedOn ? 'trashed' : 'recorded' };
    const isOwn = own.some((trip) =>
      (['date', 'amount', 'shop', 'payer'] as const).every((part) => trip[part] === receipt[part]),
    );
    return { ...receipt, status: isOwn ? 'recorded' : 'new' };
  });
}
