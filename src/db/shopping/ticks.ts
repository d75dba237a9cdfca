import { and, eq, isNull } from 'drizzle-orm';

import { itemKey } from '@/domain/stock/item';

import type { Writer } from '../database';
import { relist } from './add-lines';
import { isOpen, type LineRow } from './lines';
import { lines } from '../schema/shopping';
import { findItem } from '../stock/items';
import { addPurchases, takeBackPurchases } from '../stock/purchases';

/** Marks a line bought and adds it to stock, as a purchase with the line's id. Null if it was not open. */
export async function tickLine(writer: Writer, id: string): Promise<LineRow | null> {
  const { db, now, today } = writer;
  const line = await db
    .select()
    .from(lines)
    .where(and(eq(lines.id, id), isOpen))
    .get();
  if (!line) return null;
  const itemIds = await addPurchases(writer, [line]);
  return db
    .update(lines)
    .set({ status: 'bought', boughtAt: now, boughtOn: today, itemId: itemIds.get(id) })
    .where(eq(lines.id, id))
    .returning()
    .get();
}

/** Takes a tick back, with its stock. Null if the line is open, or its trip is finished. */
export async function untickLine(writer: Writer, id: string): Promise<LineRow | null> {
  const [line] = await writer.db
    .delete(lines)
    .where(and(eq(lines.id, id), eq(lines.status, 'bought'), isNull(lines.tripId)))
    .returning();
  if (!line) return null;
  const item = line.itemId ? await findItem(writer, line.itemId) : undefined;
  // Under its old name, the line of a renamed item would make a second item at the next tick.
  const { name, unit } = item && itemKey(item) !== itemKey(line) ? item : line;
  await takeBackPurchases(writer, [id]);
  await relist(writer, { ...line, name, unit });
  return line;
}
