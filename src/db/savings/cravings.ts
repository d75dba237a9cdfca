import { and, eq, sql } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import { found, RuleError } from '@/domain/rule-error';
import type { Craving, CravingDetails, CravingStatus } from '@/domain/savings/craving';
import { NEST_EGG_ID } from '@/domain/savings/jar';
import type { Day } from '@/utils/days';

import type { Writer } from '../database';
import { restoreExpenses } from '../ledger/trash';
import { amendLinked, type Recorded, recordLinked, trashLinked } from '../linked-expenses/record';
import { type Removed, removeRows } from '../removal';
import { keepingBalances } from './balances';
import { findCraving } from './craving-queries';
import { cravings, jarMoves } from '../schema/savings';
import { searchTextFor } from '../schema/traits';

/** A resisted craving has one move of its price in the nest egg, and any other craving has none. */
const settleNestEgg = (writer: Writer, { id, status, price, decidedOn }: Craving): Promise<void> =>
  keepingBalances(writer, async () => {
    if (status === 'resisted') {
      const fields = { amount: price ?? 0, date: found(decidedOn) };
      await writer.db
        .insert(jarMoves)
        .values({ ...fields, id: writer.newId(), jarId: NEST_EGG_ID, cravingId: id, createdAt: writer.now })
        .onConflictDoUpdate({ target: jarMoves.cravingId, set: fields });
    } else {
      await writer.db.delete(jarMoves).where(eq(jarMoves.cravingId, id));
    }
  });

/** Adds the craving or changes the one with its id. A decided one can be given another day. */
export async function saveCraving(writer: Writer, details: CravingDetails, day?: Day): Promise<void> {
  const { id, name, price, threshold, tags } = details;
  const before = await findCraving(writer, id);
  const decidedOn = before?.decidedOn ? (day ?? before.decidedOn) : null;
  const fields = { name, price, threshold, tags, searchText: searchTextFor(cravings, details) };
  const [saved] = await writer.db
    .insert(cravings)
    .values({ ...fields, id, status: 'active', createdAt: writer.now })
    .onConflictDoUpdate({ target: cravings.id, set: { ...fields, decidedOn } })
    .returning();
  if (!before) return;
  await settleNestEgg(writer, found(saved));
  await amendLinked(
    writer,
    before.expenseId,
    { amount: before.price, date: before.decidedOn },
    { amount: price, date: decidedOn },
  );
}

/** Every tap counts. A negative count takes thoughts back, down to none. */
export async function addThoughts({ db }: Writer, id: string, count: number): Promise<void> {
  await db
    .update(cravings)
    .set({ thoughtCount: sql`max(0, ${cravings.thoughtCount} + ${count})` })
    .where(and(eq(cravings.id, id), eq(cravings.status, 'active')));
}

interface Decision extends Pick<Craving, 'id' | 'status' | 'decidedOn'> {
  /** The status that it replaces. On a craving in any other, it does nothing. */
  from: CravingStatus;
  /** The expenses that it brings back from the trash. */
  restores?: string[] | null;
}

/** A purchase that is taken back sends its expense to the trash. Gives the ids that went there. */
export async function applyDecision(writer: Writer, decision: Decision): Promise<string[] | null> {
  const { id, from, status, decidedOn, restores } = decision;
  const [changed] = await writer.db
    .update(cravings)
    .set({ status, decidedOn })
    .where(and(eq(cravings.id, id), eq(cravings.status, from)))
    .returning();
  if (!changed) return null;
  await settleNestEgg(writer, changed);
  if (restores) await restoreExpenses(writer, restores);
  return trashLinked(writer, status !== 'bought' && changed.expenseId ? [changed.expenseId] : []);
}

/** Resists, buys or reopens a craving that still stands as the user saw it. Gives the decision that undoes this. */
export async function decideCraving(writer: Writer, seen: Craving, status: CravingStatus): Promise<Decision> {
  const decidedOn = status === 'active' ? null : writer.today;
  const restores = await applyDecision(writer, { id: seen.id, from: seen.status, status, decidedOn });
  return { id: seen.id, from: status, status: seen.status, decidedOn: seen.decidedOn, restores };
}

export async function recordCravingExpense(
  writer: Writer,
  id: string,
  expense: Expense,
): Promise<Recorded | null> {
  if (found(await findCraving(writer, id)).status !== 'bought') throw new RuleError('linked.takenBack');
  return recordLinked(writer, 'craving', id, expense);
}

/** "I just resisted this": a craving that is added and resisted at once. */
export async function saveResisted(writer: Writer, details: CravingDetails): Promise<Craving> {
  await saveCraving(writer, details);
  const craving = found(await findCraving(writer, details.id));
  await decideCraving(writer, craving, 'resisted');
  return craving;
}

export const deleteCraving = (
  writer: Writer,
  { id }: Pick<Craving, 'id' | 'name'>,
): Promise<Removed | null> =>
  keepingBalances(writer, () =>
    removeRows(writer, [cravings, eq(cravings.id, id)], [jarMoves, eq(jarMoves.cravingId, id)]),
  );
