import { and, desc, eq, getTableColumns, gte, inArray, lte, not, or, type SQL } from 'drizzle-orm';

import { type BillInstance, type DueBill, instanceId, type TrackedBill } from '@/domain/bills/bill';
import { byDueDate, comingUntil } from '@/domain/bills/schedule';
import { type Day, firstDayOf, monthOf } from '@/utils/days';

import type { Page, Reader } from '../database';
import { isPending, monthsOfInstances } from './instances';
import { billInstances, bills } from '../schema/bills';
import { expenses } from '../schema/expenses';

const dueColumns = {
  billId: billInstances.billId,
  month: billInstances.month,
  dueDate: billInstances.dueDate,
  name: bills.name,
  kind: bills.kind,
  amount: bills.amount,
  categoryId: bills.categoryId,
};

const itsBill = eq(bills.id, billInstances.billId);

/** A clock that was once ahead leaves pending instances in the future. They do not count until their day. */
const isDueOrSettled = (today: Day): SQL | undefined => or(not(isPending), lte(billInstances.dueDate, today));

export const listTrackedBills = ({ db, today }: Reader, condition?: SQL): Promise<TrackedBill[]> =>
  db
    .select({
      ...getTableColumns(bills),
      takenMonths: monthsOfInstances(and(gte(billInstances.month, monthOf(today)), isDueOrSettled(today))),
    })
    .from(bills)
    .where(condition)
    .orderBy(bills.createdAt);

/** Every bill that is neither confirmed nor skipped and is due by a day, the earliest first. */
export async function listBillsDue(reader: Reader, until: Day): Promise<DueBill[]> {
  const { db, today } = reader;
  const pending = await db
    .select(dueColumns)
    .from(billInstances)
    .innerJoin(bills, itsBill)
    .where(and(isPending, until <= today ? lte(billInstances.dueDate, until) : undefined))
    .orderBy(billInstances.dueDate, bills.createdAt);
  if (until <= today) return pending;

  const active = await listTrackedBills(reader, eq(bills.active, true));
  // An instance that a wrong clock left will wait on its day, whatever has become of its bill's schedule.
  const stored = new Set(pending.map(instanceId));
  const coming = active.flatMap((bill) => comingUntil(bill, today, until));
  return [
    ...pending.filter(({ dueDate }) => dueDate <= until),
    ...coming.filter((due) => !stored.has(instanceId(due))),
  ].sort(byDueDate);
}

const selectInstances = ({ db }: Reader, condition: SQL | undefined) =>
  db
    .select({ ...dueColumns, status: billInstances.status, expense: expenses })
    .from(billInstances)
    .innerJoin(bills, itsBill)
    .leftJoin(expenses, eq(expenses.id, billInstances.expenseId))
    .where(condition);

/** Confirmed or skipped, and due this month or later. */
export const listSettledBills = (reader: Reader): Promise<BillInstance[]> =>
  selectInstances(
    reader,
    and(
      inArray(billInstances.status, ['confirmed', 'skipped']),
      gte(billInstances.dueDate, firstDayOf(monthOf(reader.today))),
    ),
  ).orderBy(desc(billInstances.dueDate));

/** One bill's instances, the newest first. */
export const listBillHistory = (reader: Reader, page: Page, billId: string): Promise<BillInstance[]> =>
  selectInstances(reader, and(eq(billInstances.billId, billId), isDueOrSettled(reader.today)))
    .orderBy(desc(billInstances.month))
    .limit(page.limit)
    .offset(page.offset);
