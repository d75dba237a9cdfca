import { and, eq, gt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { InstanceKey } from '@/domain/bills/bill';
import { missingDueDates } from '@/domain/bills/schedule';
import { addMonths, type Day, dayOfMonth, daysInMonth, type Month, monthOf } from '@/utils/days';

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

const monthsFromFirst = (month: SQLWrapper): SQL =>
  sql`((substr(${month}, 1, 4) - substr(${bills.firstMonth}, 1, 4)) * 12 + substr(${month}, 6) - substr(${bills.firstMonth}, 6))`;

/** How many times a bill has fallen due and has no instance. It is counted in the primary key's index. */
function missingCount(today: Day): SQL<number> {
  const month = monthOf(today);
  const lastDue = sql`iif(min(${bills.dayOfMonth}, ${daysInMonth(month)}) <= ${dayOfMonth(today)}, ${month}, ${addMonths(month, -1)})`;
  const every = bills.intervalMonths;
  return sql`(${monthsFromFirst(lastDue)} + ${every}) / ${every} - (
    SELECT count(*) FROM ${billInstances}
    WHERE ${billInstances.billId} = ${bills.id} AND ${billInstances.month} BETWEEN ${bills.firstMonth} AND ${lastDue}
      AND (${every} = 1 OR ${monthsFromFirst(billInstances.month)} % ${every} = 0))`;
}

/**
 * Gives each active bill a pending instance for every month that has fallen due and has none. No
 * "last generated" marker is kept, because a wrong clock would poison it.
 */
export async function addDueInstances(writer: Writer): Promise<void> {
  const missing = missingCount(writer.today);
  const behind = await writer.db
    .select({ bill: bills, count: missing, known: monthsOfInstances() })
    .from(bills)
    .where(and(eq(bills.active, true), gt(missing, 0)));
  const instances = behind.flatMap(({ bill, count, known }) =>
    missingDueDates(bill, known, count, writer.today).map((dueDate) => ({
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
