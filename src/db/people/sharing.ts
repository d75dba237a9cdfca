import { and, eq, type SQL, sql } from 'drizzle-orm';

import { type Expense, refundAfterEdit } from '@/domain/ledger/expense';
import type { Division } from '@/domain/people/division';
import type { Person } from '@/domain/people/person';
import { asBillsOwn, type BillTerms, type Sharing } from '@/domain/people/sharing';
import { found } from '@/domain/rule-error';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { withOddCents } from './odd-cents';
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

export async function getBillTerms(reader: Reader): Promise<BillTerms> {
  const payers = await listPayers(reader);
  if (payers.length === 0) return { people: [], own: {} };
  const stored = await reader.db
    .select({ id: bills.id, paidBy: bills.paidBy, division: bills.division })
    .from(bills)
    .where(eq(bills.income, false));
  return { people: payers, own: Object.fromEntries(stored.map(({ id, ...sharing }) => [id, sharing])) };
}

export async function shareBill({ db }: Writer, id: string, sharing: Sharing): Promise<void> {
  await db.update(bills).set(asBillsOwn(sharing)).where(eq(bills.id, id));
}

export type Reshared = (Sharing & { id: string })[];

const termsOf = ({ paidBy, division }: Partial<Sharing>): string =>
  JSON.stringify([paidBy, division?.weights]);

/**
 * Shares each expense as told, with its refunds, and passes over income. Gives what that replaced, so it is
 * its own Undo.
 */
export async function shareEntries(writer: Writer, wanted: Reshared): Promise<Reshared | null> {
  const sharingOf = new Map(wanted.map((sharing) => [sharing.id, sharing]));
  const expensesWhere = (condition: SQL): Promise<Expense[]> =>
    writer.db
      .select(expenseColumns)
      .from(expenses)
      .where(and(condition, eq(expenses.income, false)));

  const stored = await expensesWhere(among(expenses.id, [...sharingOf.keys()]));
  const entries = stored.filter((entry) => termsOf(entry) !== termsOf(sharingOf.get(entry.id) ?? entry));
  if (entries.length === 0) return null;
  const shared = await withOddCents(
    writer,
    entries.map((entry) => ({ ...entry, ...sharingOf.get(entry.id) })),
  );

  const ids = entries.map(({ id }) => id);
  const refunds = (await expensesWhere(among(expenses.refundOf, ids))).filter(({ id }) => !sharingOf.has(id));
  const following = refunds.flatMap((refund) => {
    const place = ids.indexOf(found(refund.refundOf));
    const followed = refundAfterEdit(refund, found(entries[place]), found(shared[place]));
    return termsOf(followed) === termsOf(refund) ? [] : followed;
  });
  await saveExpenses(writer, [...shared, ...following]);
  // Those that stay are named too, or a refund among them could follow the Undo.
  return [...stored, ...refunds].map(({ id, paidBy = null, division = null }) => ({ id, paidBy, division }));
}
