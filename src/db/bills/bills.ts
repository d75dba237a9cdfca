import { and, eq, gt, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';

import type { Bill, BillDraft } from '@/domain/bills/bill';
import { CLOCK_LEEWAY } from '@/domain/bills/catch-up';
import { endOfPast, firstTurnOf, isSameInterval, movedDays } from '@/domain/bills/schedule';
import { found } from '@/domain/rule-error';
import { addDays } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { restoreRecords } from '../linked-expenses/record';
import { type Removed, removeRows } from '../removal';
import { getBill } from './due';
import { addDueInstances, isPending } from './instances';
import { billInstances, bills } from '../schema/bills';

type Edited = Omit<Bill, 'active'>;

const waitsFor = (id: string, condition: SQL): SQL | undefined =>
  and(eq(billInstances.billId, id), isPending, condition);

/** The amounts of what waits before its day, even if the screens hide that as a wrong clock's work. */
const earlyAmountsOf = ({ db, today }: Reader, id: string): Promise<Pick<Bill, 'amount'>[]> =>
  db
    .select({ amount: billInstances.amount })
    .from(billInstances)
    .where(waitsFor(id, gt(billInstances.dueDate, today)));

/** Closes the bill's past, and lets its template decide all that comes. Not so under a clock that is far behind. */
async function startAfresh({ db, today }: Writer, bill: Edited): Promise<void> {
  const isNear = or(isNull(bills.caughtUpTo), lte(bills.caughtUpTo, addDays(today, CLOCK_LEEWAY)));
  const [started] = await db
    .update(bills)
    .set({ caughtUpTo: endOfPast(bill, today) })
    .where(and(eq(bills.id, bill.id), isNear))
    .returning({ id: bills.id });
  if (started) await db.delete(billInstances).where(waitsFor(bill.id, gt(billInstances.dueDate, today)));
}

/** Gives what waits the new amount and day, and drops what lies before a start that was moved up. */
async function changeWaiting({ db, today }: Writer, saved: Bill, edited: Edited): Promise<void> {
  const { id, amount } = edited;
  const { dueDate } = billInstances;
  const waiting = await db
    .update(billInstances)
    .set({ amount })
    .where(waitsFor(id, lte(dueDate, today)))
    .returning();
  const moves = movedDays(
    edited,
    waiting.map((due) => due.dueDate),
    today,
  );
  await db.run(sql`
    UPDATE OR IGNORE ${billInstances} SET due_date = value ->> 1 FROM json_each(${JSON.stringify(moves)})
    WHERE ${waitsFor(id, sql`${dueDate} = value ->> 0`)}`);

  const startOf = (bill: Edited): string => (bill.intervalWeeks ? firstTurnOf(bill) : bill.firstMonth);
  if (isSameInterval(saved, edited) && startOf(edited) > startOf(saved))
    await db.delete(billInstances).where(waitsFor(id, lt(dueDate, startOf(edited))));
}

/** Adds or changes a template. What has fallen due stays as it is, unless what still waits is to change too. */
export async function saveBill(writer: Writer, draft: BillDraft, alsoWaiting = false): Promise<void> {
  const { db, today, now } = writer;
  await addDueInstances(writer);
  const saved = await getBill(writer, draft.id);
  const edited = { intervalWeeks: null, ...draft, income: (saved ?? draft).income ?? false };
  const keepsTurns =
    saved &&
    isSameInterval(saved, edited) &&
    saved.firstMonth === edited.firstMonth &&
    saved.dayOfMonth === edited.dayOfMonth;
  const fields = { ...edited, scheduledOn: keepsTurns ? saved.scheduledOn : today };
  await db
    .insert(bills)
    .values({ ...fields, active: true, createdAt: now })
    .onConflictDoUpdate({ target: bills.id, set: fields });

  if (saved && alsoWaiting) await changeWaiting(writer, saved, edited);
  const priced = saved ? [saved, ...(await earlyAmountsOf(writer, saved.id))] : [];
  if (priced.some(({ amount }) => amount !== edited.amount) || (saved && !keepsTurns))
    await startAfresh(writer, edited);
  await addDueInstances(writer);
}

/** Gives the id back for Undo, or null when the bill was paused already. */
export async function pauseBill(writer: Writer, id: string): Promise<string | null> {
  const bill = await getBill(writer, id);
  if (!bill?.active) return null;
  await writer.db.update(bills).set({ active: false }).where(eq(bills.id, id));
  if ((await earlyAmountsOf(writer, id)).length > 0) await startAfresh(writer, bill);
  return id;
}

export async function undoPause(writer: Writer, id: string): Promise<void> {
  await writer.db.update(bills).set({ active: true }).where(eq(bills.id, id));
  await addDueInstances(writer);
}

/** It keeps its rhythm, and the turns of the pause never fall due. */
export async function resumeBill(writer: Writer, id: string): Promise<void> {
  const bill = found(await getBill(writer, id));
  if (bill.active) return;
  const { firstMonth, dayOfMonth } = bill;
  await writer.db
    .update(bills)
    .set({ active: true, firstMonth, dayOfMonth, scheduledOn: writer.today })
    .where(eq(bills.id, id));
  await startAfresh(writer, bill);
  await addDueInstances(writer);
}

/** Its expenses stay in the ledger. */
export const deleteBill = (writer: Writer, id: string): Promise<Removed | null> =>
  removeRows(writer, [bills, eq(bills.id, id)], [billInstances, eq(billInstances.billId, id)]);

/** Undoes a deletion, which may have been before midnight. */
export async function restoreBill(writer: Writer, removed: Removed): Promise<void> {
  await restoreRecords(writer, removed);
  await addDueInstances(writer);
}
