import { and, eq, sql } from 'drizzle-orm';

import type { Division } from '@/domain/people/division';
import type { Person } from '@/domain/people/person';
import { asBillsOwn, NOT_SHARED, type Sharing, sharingToday } from '@/domain/people/sharing';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { listPeople } from './people';
import { expenseColumns } from '../ledger/entries';
import { saveExpenses } from '../ledger/expenses';
import { bills } from '../schema/bills';
import { expenses } from '../schema/expenses';
import { people } from '../schema/people';
import { settings } from '../schema/settings';

/** Everybody, or nobody in a household with one purse. */
export const listPayers = (reader: Reader): Promise<Person[]> =>
  listPeople(reader, sql`(SELECT ${settings.splitsCosts} FROM ${settings})`);

export async function setUsualSplit({ db }: Writer, { weights }: Division): Promise<void> {
  const own = sql`SELECT value ->> 1 FROM json_each(${JSON.stringify(weights)}) WHERE value ->> 0 = ${people.id}`;
  await db
    .update(people)
    .set({ usualShare: sql`ifnull((${own}), 0)` })
    .where(eq(people.archived, false));
}

/** How a payment of each bill is shared unless the user says otherwise. Income is never shared. */
export async function sharingsOfBills(reader: Reader, ids: readonly string[]): Promise<Map<string, Sharing>> {
  const payers = await listPayers(reader);
  if (payers.length === 0) return new Map();
  const own = await reader.db
    .select({ id: bills.id, paidBy: bills.paidBy, division: bills.division })
    .from(bills)
    .where(and(among(bills.id, ids), eq(bills.income, false)));
  return new Map(own.map((bill) => [bill.id, sharingToday(bill, payers)]));
}

export const getBillSharing = async (reader: Reader, id: string): Promise<Sharing> =>
  (await sharingsOfBills(reader, [id])).get(id) ?? NOT_SHARED;

export async function shareBill({ db }: Writer, id: string, sharing: Sharing): Promise<void> {
  await db.update(bills).set(asBillsOwn(sharing)).where(eq(bills.id, id));
}

export type Reshared = (Sharing & { id: string })[];

const termsOf = ({ paidBy, division }: Sharing): string => JSON.stringify([paidBy, division?.weights]);

/** Shares each expense as told, and passes over income. Gives what that replaced, so it is its own Undo. */
export async function shareEntries(writer: Writer, wanted: Reshared): Promise<Reshared | null> {
  const sharingOf = new Map(wanted.map((sharing) => [sharing.id, sharing]));
  const stored = await writer.db
    .select(expenseColumns)
    .from(expenses)
    .where(and(among(expenses.id, [...sharingOf.keys()]), eq(expenses.income, false)));
  const entries = stored.filter((entry) => termsOf(entry) !== termsOf(sharingOf.get(entry.id) ?? entry));
  await saveExpenses(
    writer,
    entries.map((entry) => ({ ...entry, ...sharingOf.get(entry.id) })),
  );
  return entries.length > 0 ? entries.map(({ id, paidBy, division }) => ({ id, paidBy, division })) : null;
}
