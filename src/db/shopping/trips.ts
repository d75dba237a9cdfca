import { eq, sql } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { checkExactAmounts, usualSharingOf } from '@/domain/people/sharing';
import { costOf } from '@/domain/price';
import { RuleError } from '@/domain/rule-error';
import type { Trip, WaitingLine } from '@/domain/shopping/trip';
import { foldKey, lengthOf } from '@/utils/text';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { listLines } from './list';
import { listShops } from './trip-records';
import { saveExpense } from '../ledger/expenses';
import { eraseLinked } from '../linked-expenses/record';
import { listPayers } from '../people/sharing';
import { lines, trips } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';
import { restoreSnapshot, type Snapshot, takeSnapshot } from '../snapshot';
import { saveAnswers } from '../stock/check';
import { rowsOfItems } from '../stock/holdings';
import { isSettled, listWithPast } from '../stock/past';
import { settlePurchases } from '../stock/settle';
import { updateMany } from '../update-many';

/** The bought lines that have no trip yet, in the order of their ticks. */
export async function listTripLines(reader: Reader): Promise<WaitingLine[]> {
  const isBought = sql`${items.id} IN (SELECT item_id FROM list_lines WHERE trip_id IS NULL)`;
  const [bought, stock] = await Promise.all([
    listLines(reader, 'bought'),
    listWithPast(reader, isBought, isSettled),
  ]);
  const byId = new Map(stock.map((item) => [item.id, item]));
  return bought.reverse().map((line) => ({ ...line, item: byId.get(line.itemId ?? '') ?? null }));
}

async function recordExpense(writer: Writer, trip: Trip, sum: Money): Promise<Expense | null> {
  const { date, shop, expense } = trip;
  const amount = expense?.receipt ?? sum;
  if (amount === 0 && expense?.photos?.length) throw new RuleError('photos.needsTotal', { field: 'receipt' });
  if (!expense || amount === 0) return null;
  if (amount > LIMITS.amount) throw new RuleError('trip.tooLarge');

  const note = [shop, expense.note].filter(Boolean).join(' · ');
  const excess = lengthOf(note) - LIMITS.memo;
  if (excess > 0) {
    const limit = lengthOf(expense.note ?? '') - excess;
    throw new RuleError('errors.tooLong', { field: 'note', values: { limit } });
  }
  const sharing = trip.sharing ?? usualSharingOf(await listPayers(writer));
  checkExactAmounts(sharing, amount);
  const recorded: Expense = {
    ...sharing,
    id: writer.newId(),
    amount,
    refund: false,
    categoryId: expense.categoryId,
    date,
    note: note || null,
    photos: expense.photos,
    source: 'trip',
  };
  await saveExpense(writer, recorded);
  return recorded;
}

export interface FinishedTrip {
  expense: Expense | null;
  /** For Undo, in the order in which they are put back. */
  snapshots: Snapshot[];
}

/**
 * Closes the trip's lines, clears what they replace, prices and dates their stock, and records one
 * expense if there is an amount. Null if none of the lines was waiting, as when it is sent twice.
 */
export async function finishTrip(writer: Writer, trip: Trip): Promise<FinishedTrip | null> {
  if (trip.lines.length === 0) throw new RuleError('trip.noLines');
  const waiting = new Map((await listLines(writer, 'bought')).map((line) => [line.id, line]));
  const settled = trip.lines.flatMap((told) => {
    const line = waiting.get(told.id);
    return line ? { ...line, ...told } : [];
  });
  if (settled.length === 0) return null;

  const [id, { date, shop: typed = null }] = [writer.newId(), trip];
  const shop =
    typed && ((await listShops(writer)).find((known) => foldKey(known) === foldKey(typed)) ?? typed);
  const cleared = await saveAnswers(writer, trip.earlier ?? []);
  const lineIds = settled.map((line) => line.id);
  const snapshot = await takeSnapshot(
    writer,
    ...rowsOfItems(settled.flatMap(({ itemId }) => itemId ?? [])),
    [stockChanges, among(stockChanges.id, lineIds)],
    [lines, among(lines.id, lineIds)],
    [trips, eq(trips.id, id)],
  );

  const expense = await recordExpense(writer, { ...trip, shop }, costOf(settled));
  await writer.db.insert(trips).values({ id, date, shop, expenseId: expense?.id });
  await updateMany(
    writer,
    lines,
    settled.map(({ price, priceQuantity, ...line }) => ({
      id: line.id,
      tripId: id,
      boughtOn: date,
      price,
      priceQuantity,
    })),
  );
  await settlePurchases(writer, settled, date);
  return { expense, snapshots: cleared ? [snapshot, cleared] : [snapshot] };
}

/** Leaves the lines ticked and waiting, and everything else as it was. */
export async function undoTrip(writer: Writer, { expense, snapshots }: FinishedTrip): Promise<void> {
  for (const snapshot of snapshots) await restoreSnapshot(writer, snapshot);
  await eraseLinked(writer, expense ? [expense.id] : []);
}
