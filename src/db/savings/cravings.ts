import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { found } from '@/domain/rule-error';
import type { Craving, CravingDetails, CravingStatus } from '@/domain/savings/craving';
import { NEST_EGG_ID } from '@/domain/savings/jar';
import type { Day } from '@/utils/days';

import type { Writer } from '../database';
import { type Removed, removeRows } from '../removal';
import { findCraving } from './craving-queries';
import { checkBalances } from './jars';
import { cravings, jarMoves } from '../schema/savings';
import { searchTextFor } from '../schema/traits';

/** A resisted craving has one move of its price in the nest egg, and any other craving has none. */
async function settleNestEgg(writer: Writer, { id, status, price, decidedOn }: Craving): Promise<void> {
  if (status === 'resisted') {
    const fields = { amount: price ?? 0, date: found(decidedOn) };
    await writer.db
      .insert(jarMoves)
      .values({ ...fields, id: writer.newId(), jarId: NEST_EGG_ID, cravingId: id, createdAt: writer.now })
      .onConflictDoUpdate({ target: jarMoves.cravingId, set: fields });
  } else {
    await writer.db.delete(jarMoves).where(eq(jarMoves.cravingId, id));
  }
  await checkBalances(writer);
}

/** Adds the craving or changes the one with its id. A decided one can be given another day. */
export async function saveCraving(writer: Writer, details: CravingDetails, decidedOn?: Day): Promise<void> {
  const { id, name, price, threshold, tags } = details;
  const fields = { name, price, threshold, tags, searchText: searchTextFor(cravings, details) };
  if (decidedOn) {
    await writer.db
      .update(cravings)
      .set({ decidedOn })
      .where(and(eq(cravings.id, id), isNotNull(cravings.decidedOn)));
  }
  const [saved] = await writer.db
    .insert(cravings)
    .values({ ...fields, id, status: 'active', createdAt: writer.now })
    .onConflictDoUpdate({ target: cravings.id, set: fields })
    .returning();
  await settleNestEgg(writer, found(saved));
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
}

export async function applyDecision(writer: Writer, { id, from, ...decision }: Decision): Promise<void> {
  const [changed] = await writer.db
    .update(cravings)
    .set(decision)
    .where(and(eq(cravings.id, id), eq(cravings.status, from)))
    .returning();
  if (changed) await settleNestEgg(writer, changed);
}

/** Resists, buys or reopens a craving that still stands as the user saw it. Gives the decision that undoes this. */
export async function decideCraving(writer: Writer, seen: Craving, status: CravingStatus): Promise<Decision> {
  const decidedOn = status === 'active' ? null : writer.today;
  await applyDecision(writer, { id: seen.id, from: seen.status, status, decidedOn });
  return { id: seen.id, from: status, status: seen.status, decidedOn: seen.decidedOn };
}

/** "I just resisted this": a craving that is added and resisted at once. */
export async function saveResisted(writer: Writer, details: CravingDetails): Promise<Craving> {
  await saveCraving(writer, details);
  const craving = found(await findCraving(writer, details.id));
  await decideCraving(writer, craving, 'resisted');
  return craving;
}

export async function deleteCraving(
  writer: Writer,
  { id }: Pick<Craving, 'id' | 'name'>,
): Promise<Removed | null> {
  const removed = await removeRows(
    writer,
    [cravings, eq(cravings.id, id)],
    [jarMoves, eq(jarMoves.cravingId, id)],
  );
  await checkBalances(writer);
  return removed;
}
