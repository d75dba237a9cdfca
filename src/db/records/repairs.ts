import { and, desc, eq, getTableColumns, gt, inArray, not, or, type SQL, sql } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import {
  closingDayOf,
  type Repair,
  type RepairChange,
  type RepairDraft,
  type RepairStatus,
  type RepairTotals,
  type ShownRepair,
} from '@/domain/records/repair';
import { found, RuleError } from '@/domain/rule-error';
import { addDays } from '@/utils/days';

import type { Page, Reader, Writer } from '../database';
import { isLive } from '../ledger/sums';
import { amendLinked, type Recorded, recordLinked } from '../linked-expenses/record';
import { type Removed, removeRows } from '../removal';
import { expenses } from '../schema/expenses';
import { repairs } from '../schema/repairs';
import { searchTextFor } from '../schema/traits';
import { findItem, updateItem } from '../stock/items';

const COLUMNS = {
  ...getTableColumns(repairs),
  expenseTrashed:
    sql`EXISTS (SELECT 1 FROM ${expenses} WHERE ${and(eq(expenses.id, repairs.expenseId), not(isLive))})`.mapWith(
      Boolean,
    ),
};

const isOpen = inArray(repairs.status, ['open', 'in_progress']);

/** Open, in progress, then done, which is their names' order backwards. The latest lead in each. */
export const listRepairs = ({ db }: Reader, page: Page): Promise<ShownRepair[]> =>
  db
    .select(COLUMNS)
    .from(repairs)
    .orderBy(desc(repairs.status), desc(repairs.closedOn), desc(repairs.openedOn))
    .limit(page.limit)
    .offset(page.offset);

/** Those that are open or in progress, the oldest first. */
export const listOpenRepairs = ({ db }: Reader): Promise<Repair[]> =>
  db.select().from(repairs).where(isOpen).orderBy(repairs.openedOn);

/** The latest first. */
export const listRepairsOf = ({ db }: Reader, itemId: string): Promise<Repair[]> =>
  db.select().from(repairs).where(eq(repairs.itemId, itemId)).orderBy(desc(repairs.openedOn));

export async function sumRepairs({ db, today }: Reader): Promise<RepairTotals> {
  const pastYear = and(eq(repairs.status, 'done'), gt(repairs.closedOn, addDays(today, -365)));
  const costWhere = (condition?: SQL): SQL<number> =>
    sql`coalesce(sum(${repairs.cost}) FILTER (WHERE ${condition}), 0)`;
  const totals = {
    open: sql<number>`count(*) FILTER (WHERE ${isOpen})`,
    expected: costWhere(isOpen),
    pastYear: costWhere(pastYear),
  };
  return found(await db.select(totals).from(repairs).where(or(isOpen, pastYear)).get());
}

export async function getRepair({ db }: Reader, id: string): Promise<ShownRepair | null> {
  return (await db.select(COLUMNS).from(repairs).where(eq(repairs.id, id)).get()) ?? null;
}

/** Touches the item, so that unticking the line that made it no longer removes it. Null if it was deleted meanwhile. */
async function claimItem(writer: Writer, itemId: string): Promise<string | null> {
  if (!(await findItem(writer, itemId))) return null;
  await updateItem(writer, itemId, {});
  return itemId;
}

export async function saveRepair(writer: Writer, draft: RepairDraft): Promise<RepairChange> {
  const row = {
    ...draft,
    itemId: draft.itemId && (await claimItem(writer, draft.itemId)),
    closedOn: closingDayOf(draft, writer.today),
    searchText: searchTextFor(repairs, draft),
  };
  if (row.closedOn !== null && row.closedOn < row.openedOn) {
    throw new RuleError('repairs.closedBeforeOpened', { field: 'closedOn' });
  }
  const before = await getRepair(writer, draft.id);
  await writer.db
    .insert(repairs)
    .values({ ...row, createdAt: writer.now })
    .onConflictDoUpdate({ target: repairs.id, set: row });
  if (before) await amendLinked(writer, before.expenseId, { amount: before.cost }, { amount: draft.cost });
  return { repair: found(await getRepair(writer, draft.id)), was: before?.status ?? null };
}

/** Null if it no longer has the status that the screen showed, as on a double tap. */
export async function moveRepair(
  writer: Writer,
  shown: Pick<Repair, 'id' | 'status'>,
  status: RepairStatus,
): Promise<RepairChange | null> {
  const repair = found(await getRepair(writer, shown.id));
  return repair.status === shown.status ? saveRepair(writer, { ...repair, status }) : null;
}

export async function moveRepairBack(writer: Writer, { repair, was }: RepairChange): Promise<void> {
  if (was) await moveRepair(writer, repair, was);
}

/** Says what a finished repair cost. One that was free gets no expense, and nor does one that has its own. */
export async function recordRepairExpense(
  writer: Writer,
  id: string,
  expense: Expense,
): Promise<Recorded | null> {
  const repair = found(await getRepair(writer, id));
  if (repair.status !== 'done') throw new RuleError('linked.takenBack');
  if (expense.amount > 0) return recordLinked(writer, 'repair', id, expense);
  await saveRepair(writer, { ...repair, cost: 0 });
  return null;
}

export const deleteRepair = (writer: Writer, { id }: Pick<Repair, 'id' | 'title'>): Promise<Removed | null> =>
  removeRows(writer, [repairs, eq(repairs.id, id)]);
