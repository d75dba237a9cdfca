import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import { type DueBill, instanceId, type InstanceKey, type Payment } from '@/domain/bills/bill';
import { sharingOfDue } from '@/domain/people/sharing';
import { RuleError } from '@/domain/rule-error';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { insertMany } from '../insert-many';
import { addDueInstances, isAmong, isPending } from './instances';
import { saveExpenses } from '../ledger/expenses';
import type { Part } from '../linked-expenses/parts';
import { eraseLinked, trashLinked } from '../linked-expenses/record';
import { getBillTerms } from '../people/sharing';
import { reinsert } from '../reinsert';
import { billInstances, bills } from '../schema/bills';
import { expenses } from '../schema/expenses';

const { status, amount, expenseId } = billInstances;

/** Those that are not settled yet, each with the expense that reopening it left in the trash. */
async function stillOpen<Item extends { due: DueBill }>(
  { db }: Reader,
  items: readonly Item[],
): Promise<(Item & { earlierId: string | null })[]> {
  const dues = items.map(({ due }) => due);
  const ids = [...new Set(dues.map((due) => due.billId))];
  if ((await db.$count(bills, among(bills.id, ids))) < ids.length) throw new RuleError('errors.gone');

  const rows = await db.select().from(billInstances).where(isAmong(dues));
  const stored = new Map(rows.map((row) => [instanceId(row), row]));
  return items.flatMap((item) => {
    const row = stored.get(instanceId(item.due));
    return row && row.status !== 'pending' ? [] : [{ ...item, earlierId: row?.expenseId ?? null }];
  });
}

export interface Confirmed {
  dues: (DueBill & { expenseId: string; earlierId: string | null })[];
  /** The trashed expenses whose place the new ones took. */
  replaced: Part[];
}

/** Records one entry in the ledger for each. Null when all had been settled before. */
export async function confirmBills(writer: Writer, payments: readonly Payment[]): Promise<Confirmed | null> {
  const open = (await stillOpen(writer, payments)).map((payment) => ({ ...payment, id: writer.newId() }));
  if (open.length === 0) return null;

  const replaced = await eraseLinked(
    writer,
    open.flatMap(({ earlierId }) => earlierId ?? []),
  );
  const terms = await getBillTerms(writer);
  const entries = open.map(({ due, sharing, ...payment }) => ({
    ...payment,
    ...(sharing ?? sharingOfDue(terms, due)),
    categoryId: due.categoryId,
    income: due.income,
    refund: false,
    source: 'bill' as const,
  }));
  const dues = open.map(({ due, id, earlierId }) => ({
    ...due,
    status: 'confirmed' as const,
    expenseId: id,
    earlierId,
  }));
  await saveExpenses(writer, entries);
  await insertMany(writer, billInstances, dues, [status, amount, expenseId]);
  return { dues, replaced };
}

/** Null when all had been settled before. */
export async function skipBills(writer: Writer, dues: readonly DueBill[]): Promise<DueBill[] | null> {
  const open = await stillOpen(
    writer,
    dues.map((due) => ({ due })),
  );
  const skipped = open.map(({ due }) => ({ ...due, status: 'skipped' as const }));
  await insertMany(writer, billInstances, skipped, [status, amount]);
  return skipped.length > 0 ? skipped : null;
}

/** A turn that has not come needs no row, unless that ties it to an expense. Its day may have been moved up since. */
async function dropEarly(writer: Writer, keys: readonly InstanceKey[]): Promise<void> {
  const { db, today } = writer;
  const reached = sql`(SELECT max(${today}, ifnull(${bills.caughtUpTo}, '')) FROM ${bills} WHERE ${eq(bills.id, billInstances.billId)})`;
  await db
    .delete(billInstances)
    .where(and(isAmong(keys), isPending, isNull(expenseId), gt(billInstances.dueDate, reached)));
  await addDueInstances(writer);
}

/** Makes them wait again, and sends their expenses to the trash. Gives those for Undo, or null if there were none. */
export async function reopenBills(writer: Writer, keys: readonly InstanceKey[]): Promise<string[] | null> {
  const reopened = await writer.db
    .update(billInstances)
    .set({ status: 'pending' })
    .where(isAmong(keys))
    .returning();
  const trashed = await trashLinked(
    writer,
    reopened.flatMap((instance) => instance.expenseId ?? []),
  );
  await dropEarly(writer, keys);
  return trashed;
}

export async function undoConfirm(writer: Writer, { dues, replaced }: Confirmed): Promise<void> {
  const erased = await eraseLinked(
    writer,
    dues.map((due) => due.expenseId),
  );
  if (erased.length === 0) return;
  await reinsert(writer, expenses, replaced);
  await writer.db.run(sql`
    UPDATE ${billInstances} SET status = 'pending', expense_id = value ->> 'earlierId' FROM json_each(${JSON.stringify(dues)})
    WHERE bill_id = value ->> 'billId' AND due_date = value ->> 'dueDate' AND expense_id IS NULL`);
  await dropEarly(writer, dues);
}
