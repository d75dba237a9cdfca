import { and, desc, eq, isNull, lt, max, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import type { NewLine } from '@/domain/shopping/line';

import { addMissingLines, type ListChange } from './add-lines';
import type { Reader, Writer } from '../database';
import { lines, trips } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';

/**
 * What the last trip bought and the list lacks, under its present name. For a household that
 * ticks and never finishes a trip, that is the ticks of the last day before today.
 */
export async function listToRepeat({ db, today }: Reader): Promise<NewLine[]> {
  const [trip, ticks] = await Promise.all([
    db
      .select()
      .from(trips)
      .orderBy(desc(trips.date), sql`rowid DESC`)
      .limit(1)
      .get(),
    db
      .select({ day: max(lines.boughtOn) })
      .from(lines)
      .where(and(isNull(lines.tripId), lt(lines.boughtOn, today)))
      .get(),
  ]);
  const wasBought =
    ticks?.day && ticks.day > (trip?.date ?? '')
      ? and(isNull(lines.tripId), eq(lines.boughtOn, ticks.day))
      : eq(lines.tripId, trip?.id ?? '');
  const isUnlisted = sql`NOT EXISTS (
    SELECT 1 FROM list_lines AS listed WHERE listed.status = 'open'
      AND listed.name_key = coalesce(${items.nameKey}, ${lines.nameKey})
      AND listed.unit_key = coalesce(${items.unitKey}, ${lines.unitKey})
  )`;
  return db
    .select({
      name: sql<string>`coalesce(${items.name}, ${lines.name})`,
      unit: sql<string>`coalesce(${items.unit}, ${lines.unit})`,
      quantity: sql<Quantity>`coalesce(${stockChanges.amount}, ${lines.quantity})`,
      note: lines.note,
    })
    .from(lines)
    .leftJoin(items, eq(items.id, lines.itemId))
    .leftJoin(stockChanges, and(eq(stockChanges.id, lines.id), eq(stockChanges.itemId, items.id)))
    .where(and(wasBought, isUnlisted))
    .orderBy(lines.createdAt);
}

export const countToRepeat = async (reader: Reader): Promise<number> => (await listToRepeat(reader)).length;

export const repeatLastTrip = async (writer: Writer): Promise<ListChange> =>
  addMissingLines(writer, await listToRepeat(writer));
