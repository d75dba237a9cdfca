import { and, eq, gte } from 'drizzle-orm';

import type { Bill, TrackedBill } from '@/domain/bills/bill';
import { type BillsOverview, overviewOf } from '@/domain/bills/overview';
import { firstMonthAfterEdit, firstMonthAfterPause } from '@/domain/bills/schedule';
import { found } from '@/domain/rule-error';
import { monthOf } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { type Removed, removeRows, restoreRows } from '../removal';
import { listBillsDue, listSettledBills, listTrackedBills } from './due';
import { addDueInstances, dropEarlyInstances, isPending } from './instances';
import { billInstances, bills } from '../schema/bills';

export async function getBill(reader: Reader, id: string | undefined): Promise<TrackedBill | null> {
  const [bill] = id === undefined ? [] : await listTrackedBills(reader, eq(bills.id, id));
  return bill ?? null;
}

export async function getBillsOverview(reader: Reader): Promise<BillsOverview> {
  return overviewOf(
    await listTrackedBills(reader),
    await listBillsDue(reader, reader.today),
    await listSettledBills(reader),
    reader.today,
  );
}

/** Adds or changes a template. What was confirmed or skipped stays as it is. */
export async function saveBill(writer: Writer, edited: Omit<Bill, 'active'>): Promise<void> {
  const { db, today, now } = writer;
  const saved = await getBill(writer, edited.id);
  const fields = {
    ...edited,
    firstMonth: firstMonthAfterEdit(saved, edited, today),
    active: saved?.active ?? true,
  };
  await db
    .insert(bills)
    .values({ ...fields, createdAt: now })
    .onConflictDoUpdate({ target: bills.id, set: fields });

  // What still waits is made again on the new schedule. A new interval has no say in earlier months.
  if (saved?.active) {
    const from = saved.intervalMonths === edited.intervalMonths ? saved.firstMonth : monthOf(today);
    await db
      .delete(billInstances)
      .where(and(eq(billInstances.billId, saved.id), isPending, gte(billInstances.month, from)));
  }
  await addDueInstances(writer);
}

/** Gives the id back for Undo, or null when the bill was paused already. */
export async function pauseBill(writer: Writer, id: string): Promise<string | null> {
  const [paused] = await writer.db
    .update(bills)
    .set({ active: false })
    .where(and(eq(bills.id, id), eq(bills.active, true)))
    .returning({ id: bills.id });
  await dropEarlyInstances(writer, eq(billInstances.billId, id));
  return paused?.id ?? null;
}

export async function undoPause(writer: Writer, id: string): Promise<void> {
  await writer.db.update(bills).set({ active: true }).where(eq(bills.id, id));
  await addDueInstances(writer);
}

/** The months of the pause never fall due. */
export async function resumeBill(writer: Writer, id: string): Promise<void> {
  const bill = found(await getBill(writer, id));
  if (bill.active) return;
  await writer.db
    .update(bills)
    .set({ active: true, firstMonth: firstMonthAfterPause(bill, writer.today) })
    .where(eq(bills.id, id));
  await addDueInstances(writer);
}

/** Its expenses stay in the ledger. */
export const deleteBill = (writer: Writer, id: string): Promise<Removed | null> =>
  removeRows(writer, [bills, eq(bills.id, id)], [billInstances, eq(billInstances.billId, id)]);

/** Undoes a deletion, which may have been before midnight. */
export async function restoreBill(writer: Writer, removed: Removed): Promise<void> {
  await restoreRows(writer, removed);
  await addDueInstances(writer);
}
