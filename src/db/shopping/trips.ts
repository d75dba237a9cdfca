import { sql } from 'drizzle-orm';

import type { Expense } from '@/domain/ledger/expense';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { costOf } from '@/domain/price';
import { RuleError } from '@/domain/rule-error';
import type { Trip, TripLine } from '@/domain/shopping/trip';

import type { Reader, Writer } from '../database';
import { listLines } from './list';
import { listShelfLives } from './shelf-lives';
import { saveExpense } from '../ledger/expenses';
import { lines, trips } from '../schema/shopping';
import { listUsualPrices } from '../stock/prices';
import { settlePurchases } from '../stock/purchases';

/** The bought lines that have no trip yet, in the order of their ticks. */
export async function listTripLines(reader: Reader): Promise<TripLine[]> {
  const bought = (await listLines(reader, 'bought')).reverse();
  if (bought.length === 0) return [];
  const itemIds = bought.flatMap(({ itemId }) => itemId ?? []);
  const lineIds = bought.map(({ id }) => id);
  const [usualPrices, shelfLives] = await Promise.all([
    listUsualPrices(reader, itemIds, lineIds),
    listShelfLives(reader, itemIds),
  ]);
  return bought.map((line) => ({
    ...line,
    usualPrice: usualPrices[line.itemId ?? ''] ?? null,
    shelfLife: shelfLives.get(line.itemId ?? '') ?? null,
  }));
}

async function recordExpense(writer: Writer, { date, expense }: Trip, sum: Money): Promise<Expense | null> {
  const amount = expense?.receipt ?? sum;
  if (!expense || amount === 0) return null;
  if (amount > LIMITS.amount) throw new RuleError('trip.tooLarge');
  const { categoryId, note } = expense;
  const recorded: Expense = {
    id: writer.newId(),
    amount,
    refund: false,
    categoryId,
    date,
    note,
    source: 'trip',
  };
  await saveExpense(writer, recorded);
  return recorded;
}

/**
 * Closes the trip's lines, prices and dates their stock, and records one expense if there is an
 * amount. Null if none of the lines was waiting, as when it is sent twice.
 */
export async function finishTrip(writer: Writer, trip: Trip): Promise<{ expense: Expense | null } | null> {
  if (trip.lines.length === 0) throw new RuleError('trip.noLines');
  const waiting = new Map((await listLines(writer, 'bought')).map((line) => [line.id, line]));
  const settled = trip.lines.flatMap(({ id, price, priceQuantity, expiryDate }) => {
    const line = waiting.get(id);
    return line ? { ...line, price, priceQuantity, expiryDate } : [];
  });
  if (settled.length === 0) return null;

  const expense = await recordExpense(writer, trip, costOf(settled));
  const id = writer.newId();
  await writer.db.insert(trips).values({ id, date: trip.date, expenseId: expense?.id });
  await writer.db.run(sql`
    UPDATE ${lines} SET trip_id = ${id}, price = value ->> 'price', price_quantity = value ->> 'priceQuantity'
    FROM json_each(${JSON.stringify(settled)}) WHERE ${lines.id} = value ->> 'id'`);
  await settlePurchases(writer, settled);
  return { expense };
}
