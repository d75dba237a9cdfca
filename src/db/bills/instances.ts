import { and, eq, gte, type SQL, sql } from 'drizzle-orm';

import type { InstanceKey, TrackedBill } from '@/domain/bills/bill';
import { caughtUp } from '@/domain/bills/catch-up';
import type { Day } from '@/utils/days';

import { asObject } from '../as-object';
import { type Reader, remembered, type Writer } from '../database';
import { insertMany } from '../insert-many';
import { billInstances, bills } from '../schema/bills';
import { settings } from '../schema/settings';

export const isPending = eq(billInstances.status, 'pending');

export const isAmong = (keys: readonly InstanceKey[]): SQL =>
  sql`(${billInstances.billId}, ${billInstances.dueDate}) IN (
    SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(keys.map((key) => [key.billId, key.dueDate]))}))`;

type StoredBill = TrackedBill & typeof bills.$inferSelect & { startedOn: Day };

/** Reads only each bill's last few instances, however long its history is. */
export async function listStoredBills({ db, today }: Reader, condition?: SQL): Promise<StoredBill[]> {
  const reached = sql`min(${today}, ifnull(${bills.caughtUpTo}, ${bills.firstMonth}), ifnull(${bills.clockBackOn}, ${today}))`;
  const isRecent = and(
    eq(billInstances.billId, bills.id),
    gte(billInstances.dueDate, sql`substr(${reached}, 1, 7)`),
  );
  const bill = asObject(bills, {
    recent: sql<TrackedBill['recent']>`json((
      SELECT json_group_array(json_object('dueDate', due_date, 'status', status, 'amount', amount))
      FROM ${billInstances} WHERE ${isRecent}))`,
    startedOn: sql<Day>`(SELECT ${settings.startedOn} FROM ${settings})`,
  });
  const rows = await db.select({ bill }).from(bills).where(condition).orderBy(bills.createdAt);
  return rows.map((row) => row.bill);
}

export const listAllStoredBills = remembered((reader) => listStoredBills(reader));

/** Gives each active bill a pending instance, at its present amount, for every turn that has come. */
export async function addDueInstances(writer: Writer): Promise<void> {
  const changes = (await listAllStoredBills(writer)).flatMap((stored) => {
    const change = caughtUp(stored, writer.today, stored.startedOn);
    return change.bill === stored ? [] : { ...change, bill: { ...stored, ...change.bill } };
  });

  const mistakes = changes.flatMap(({ bill, mistaken }) => (mistaken ? { id: bill.id, ...mistaken } : []));
  if (mistakes.length > 0) {
    const isMistaken = sql`EXISTS (SELECT 1 FROM json_each(${JSON.stringify(mistakes)})
      WHERE ${billInstances.billId} = value ->> 'id' AND ${billInstances.dueDate} BETWEEN value ->> 'from' AND value ->> 'to')`;
    await writer.db.delete(billInstances).where(and(isPending, isMistaken));
  }

  await insertMany(
    writer,
    billInstances,
    changes.flatMap(({ bill: { id, amount }, fallenDue }) =>
      fallenDue.map((dueDate) => ({ billId: id, dueDate, amount, status: 'pending' as const })),
    ),
  );
  await insertMany(
    writer,
    bills,
    changes.map(({ bill }) => bill),
    [bills.caughtUpTo, bills.scheduledOn, bills.clockBackOn, bills.firstMonth, bills.dayOfMonth],
  );
}
