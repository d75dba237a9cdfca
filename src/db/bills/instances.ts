import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { InstanceKey } from '@/domain/bills/bill';
import { missingDueDates } from '@/domain/bills/schedule';
import { type Month, monthOf } from '@/utils/days';

import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { billInstances, bills } from '../schema/bills';

export const isPending = eq(billInstances.status, 'pending');

export const isAmong = (keys: readonly InstanceKey[]): SQL =>
  sql`(${billInstances.billId}, ${billInstances.month}) IN (
    SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(keys.map((key) => [key.billId, key.month]))}))`;

/** For a query on bills: the months of each one's instances that meet a condition. */
export const monthsOfInstances = (condition?: SQL): SQL<Month[]> =>
  sql`(SELECT json_group_array(${billInstances.month}) FROM ${billInstances}
    WHERE ${and(eq(billInstances.billId, bills.id), condition)})`.mapWith((json): Month[] =>
    JSON.parse(json),
  );

/**
 * Gives each active bill a pending instance for every month that has fallen due and has none. No
 * "last generated" marker is kept, because a wrong clock would poison it.
 */
export async function addDueInstances(writer: Writer): Promise<void> {
  const active = await writer.db
    .select({ bill: bills, known: monthsOfInstances() })
    .from(bills)
    .where(eq(bills.active, true));
  const instances = active.flatMap(({ bill, known }) =>
    missingDueDates(bill, known, writer.today).map((dueDate) => ({
      billId: bill.id,
      month: monthOf(dueDate),
      dueDate,
      status: 'pending' as const,
    })),
  );
  await insertMany(writer, billInstances, instances);
}

/** Before its day a bill is only upcoming, and needs no row. */
export async function dropEarlyInstances({ db, today }: Writer, among: SQL): Promise<void> {
  await db.delete(billInstances).where(and(among, isPending, gt(billInstances.dueDate, today)));
}
