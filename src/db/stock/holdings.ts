import { sql } from 'drizzle-orm';

import { type Holding, samePacks } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';

import { among } from '../conditions';
import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { reinsert } from '../reinsert';
import { items, packs, stockChanges } from '../schema/stock';
import type { Rows } from '../snapshot';

/** The rows that say what these items are and hold. */
export const rowsOfItems = (ids: readonly string[]): Rows[] => [
  [items, among(items.id, ids)],
  [packs, among(packs.itemId, ids)],
];

/** Items as they were read, each with what it holds now. */
type NewHoldings = Iterable<[StockItem, Holding]>;

/** The one place that writes quantities and packs. */
export async function storeHoldings(writer: Writer, holdings: NewHoldings): Promise<void> {
  const all = [...holdings];
  const quantities = all
    .filter(([item, now]) => item.quantity !== now.quantity)
    .map(([item, now]) => [item.id, now.quantity]);
  if (quantities.length > 0) {
    await writer.db.run(sql`
      UPDATE ${items} SET quantity = value ->> 1
      FROM json_each(${JSON.stringify(quantities)}) WHERE ${items.id} = value ->> 0`);
  }

  const repacked = all.filter(([item, now]) => !samePacks(item, now));
  if (repacked.length === 0) return;
  await writer.db.delete(packs).where(
    among(
      packs.itemId,
      repacked.map(([item]) => item.id),
    ),
  );
  // A pack that comes back may name a place that was deleted since.
  await reinsert(
    writer,
    packs,
    repacked.flatMap(([item, now]) => now.packs.map((pack) => ({ ...pack, itemId: item.id }))),
  );
}

type NewChange = Omit<typeof stockChanges.$inferInsert, 'day' | 'createdAt'> & {
  /** It is recorded even if nothing changed, as an item's arrival or a count is. */
  evenIfNone?: boolean;
};

/** Adds today's rows to the history. A change of nothing leaves none. */
export const recordChanges = (writer: Writer, changes: readonly NewChange[]): Promise<void> =>
  insertMany(
    writer,
    stockChanges,
    changes
      .filter(({ amount, evenIfNone }) => amount !== 0 || evenIfNone)
      .map((change) => ({ ...change, day: writer.today, createdAt: writer.now })),
  );

/** Stores what one item holds now, and why. */
export async function changeHolding(
  writer: Writer,
  item: StockItem,
  holding: Holding,
  why: Omit<NewChange, 'itemId' | 'amount'>,
): Promise<void> {
  await storeHoldings(writer, [[item, holding]]);
  await recordChanges(writer, [{ ...why, itemId: item.id, amount: holding.quantity - item.quantity }]);
}
