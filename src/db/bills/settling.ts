import { and, isNull } from 'drizzle-orm';

import { type DueBill, instanceId, type InstanceKey, type Payment } from '@/domain/bills/bill';
import { RuleError } from '@/domain/rule-error';

import { among } from '../conditions';
import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { addDueInstances, dropEarlyInstances, isAmong, isPending } from './instances';
import { saveExpenses } from '../ledger/expenses';
import { billInstances, bills } from '../schema/bills';
import { expenses } from '../schema/expenses';

type Confirmed = (InstanceKey & { expenseId: string })[];

/** Clears the pending rows of these bills, and tells which may be settled: not one that already is. */
async function makeRoomFor({ db }: Writer, dues: readonly DueBill[]): Promise<(due: DueBill) => boolean> {
  const ids = [...new Set(dues.map((due) => due.billId))];
  if ((await db.$count(bills, among(bills.id, ids))) < ids.length) throw new RuleError('errors.gone');

  await db.delete(billInstances).where(and(isAmong(dues), isPending));
  const settled = new Set((await db.select().from(billInstances).where(isAmong(dues))).map(instanceId));
  return (due) => !settled.has(instanceId(due));
}

/** Records one expense for each. Null when all had been settled before. */
export async function confirmBills(writer: Writer, payments: readonly Payment[]): Promise<Confirmed | null> {
  const isOpen = await makeRoomFor(
    writer,
    payments.map(({ due }) => due),
  );
  const open = payments
    .filter(({ due }) => isOpen(due))
    .map((payment) => ({ ...payment, id: writer.newId() }));
  const recorded = open.map(({ due, ...payment }) => ({
    ...payment,
    categoryId: due.categoryId,
    refund: false,
    source: 'bill' as const,
  }));
  const confirmed = open.map(({ due, id }) => ({ ...due, status: 'confirmed' as const, expenseId: id }));
  await saveExpenses(writer, recorded);
  await insertMany(writer, billInstances, confirmed);
  return confirmed.length > 0 ? confirmed : null;
}

/** Null when all had been settled before. */
export async function skipBills(writer: Writer, dues: readonly DueBill[]): Promise<DueBill[] | null> {
  const open = dues.filter(await makeRoomFor(writer, dues));
  await insertMany(
    writer,
    billInstances,
    open.map((due) => ({ ...due, status: 'skipped' as const })),
  );
  return open.length > 0 ? open : null;
}

/** Makes them wait again. One that still has an expense, even in the trash, stays confirmed. */
export async function reopenBills(writer: Writer, keys: readonly InstanceKey[]): Promise<void> {
  await writer.db
    .update(billInstances)
    .set({ status: 'pending' })
    .where(and(isAmong(keys), isNull(billInstances.expenseId)));
  await dropEarlyInstances(writer, isAmong(keys));
  // The bill's day may have been moved up since the month was settled.
  await addDueInstances(writer);
}

export async function undoConfirm(writer: Writer, confirmed: Confirmed): Promise<void> {
  const ids = confirmed.map(({ expenseId }) => expenseId);
  await writer.db.delete(expenses).where(among(expenses.id, ids));
  await reopenBills(writer, confirmed);
}
