import { and, desc, eq, gte, inArray, lte, not, or, type SQL, sql } from 'drizzle-orm';

import type { BillInstance, BillWithPast, DueBill, TrackedBill } from '@/domain/bills/bill';
import { byTheClock } from '@/domain/bills/catch-up';
import { type BillsOverview, overviewOf } from '@/domain/bills/overview';
import { byDueDate, comingUntil } from '@/domain/bills/schedule';
import type { Span } from '@/domain/months';
import { found } from '@/domain/rule-error';
import type { Day } from '@/utils/days';

import { type Page, type Reader, remembered } from '../database';
import { isPending, listAllStoredBills, listStoredBills } from './instances';
import { liveBetween, netTotal } from '../ledger/sums';
import { ledgerTotalOf } from '../linked-expenses/parts';
import { getMonths } from '../months';
import { billInstances, bills } from '../schema/bills';
import { expenses } from '../schema/expenses';

const { billId, dueDate, expenseId } = billInstances;

const dueColumns = {
  billId,
  dueDate,
  name: bills.name,
  kind: bills.kind,
  income: bills.income,
  amount: billInstances.amount,
  categoryId: bills.categoryId,
};

const itsBill = eq(bills.id, billId);

/** A pending instance does not count before its day. */
const isDueOrSettled = (today: Day): SQL | undefined => or(not(isPending), lte(dueDate, today));

const trackedWhere = async (reader: Reader, condition?: SQL): Promise<TrackedBill[]> =>
  (await listStoredBills(reader, condition)).map(byTheClock);

export const listTrackedBills = remembered(async (reader): Promise<TrackedBill[]> =>
  (await listAllStoredBills(reader)).map(byTheClock),
);

export async function getBill(reader: Reader, id: string | undefined): Promise<BillWithPast | null> {
  const [bill] = id === undefined ? [] : await trackedWhere(reader, eq(bills.id, id));
  if (!bill) return null;
  const past = await reader.db
    .select({
      lastDue: sql<Day | null>`max(${dueDate})`,
      waitingCount: sql<number>`count(*) FILTER (WHERE ${isPending})`,
    })
    .from(billInstances)
    .where(and(eq(billId, bill.id), isDueOrSettled(reader.today)))
    .get();
  return { ...bill, ...found(past) };
}

const listPending = ({ db }: Reader, until: Day): Promise<DueBill[]> =>
  db
    .select(dueColumns)
    .from(billInstances)
    .innerJoin(bills, itsBill)
    .where(and(isPending, lte(dueDate, until), lte(dueDate, sql`ifnull(${bills.clockBackOn}, ${until})`)))
    .orderBy(dueDate, bills.createdAt);

const withComing = (pending: DueBill[], tracked: TrackedBill[], until: Day): DueBill[] =>
  [...pending, ...tracked.flatMap((bill) => (bill.active ? comingUntil(bill, until) : []))].sort(byDueDate);

/** All bills and income that are neither confirmed nor skipped and are due by a day, the earliest first. */
export const listDues = remembered(async (reader, until: Day): Promise<DueBill[]> => {
  if (until <= reader.today) return listPending(reader, until);
  const [pending, tracked] = await Promise.all([listPending(reader, until), listTrackedBills(reader)]);
  return withComing(pending, tracked, until);
});

/** Those of `listDues` that are to be paid. */
export const listBillsDue = async (reader: Reader, until: Day): Promise<DueBill[]> =>
  (await listDues(reader, until)).filter(({ income }) => !income);

const selectInstances = ({ db }: Reader, condition: SQL | undefined) =>
  db
    .select({
      ...dueColumns,
      status: billInstances.status,
      paid: ledgerTotalOf(expenseId),
      expense: expenses,
    })
    .from(billInstances)
    .innerJoin(bills, itsBill)
    .leftJoin(expenses, eq(expenses.id, expenseId))
    .where(condition)
    .orderBy(desc(dueDate));

/** Confirmed or skipped, and either due from this month on or paid in it. */
function listSettled(reader: Reader, { from, to }: Span): Promise<BillInstance[]> {
  const ofMonth = reader.db.select({ id: expenses.id }).from(expenses).where(liveBetween(from, to));
  const isSettled = inArray(billInstances.status, ['confirmed', 'skipped']);
  return selectInstances(reader, or(and(isSettled, gte(dueDate, from)), inArray(expenseId, ofMonth)));
}

export async function getBillsOverview(reader: Reader): Promise<BillsOverview> {
  const { db, today } = reader;
  const months = await getMonths(reader);
  const month = months.span(months.of(today));
  const isPayment = and(liveBetween(month.from, month.to), eq(expenses.source, 'bill'));
  const [tracked, pending, settled, payments] = await Promise.all([
    listTrackedBills(reader),
    listPending(reader, month.to),
    listSettled(reader, month),
    db.select({ paid: netTotal }).from(expenses).where(isPayment).get(),
  ]);
  const open = withComing(pending, tracked, month.to);
  return overviewOf({ bills: tracked, open, settled, ...found(payments) }, month, today);
}

/** One bill's instances, the newest first. */
export const listBillHistory = (reader: Reader, page: Page, id: string): Promise<BillInstance[]> =>
  selectInstances(reader, and(eq(billId, id), isDueOrSettled(reader.today)))
    .limit(page.limit)
    .offset(page.offset);
