import { eq } from 'drizzle-orm';

import { found } from '@/domain/rule-error';
import { combine, type Holding } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';

import { among } from '../conditions';
import type { Writer } from '../database';
import { storeHoldings } from './holdings';
import { itemColumns } from './items';
import { items, stockChanges } from '../schema/stock';

/** Stock that left one item, kept for Undo. */
export interface Taken extends Holding {
  changeId: string;
}

/** Returns stock with its dates, on top of whatever is there now, and drops its rows from the history. */
export async function putBack(writer: Writer, taken: readonly Taken[]): Promise<void> {
  const byChange = new Map(taken.map((part) => [part.changeId, part]));
  const theirs = among(stockChanges.id, [...byChange.keys()]);
  const rows = await writer.db
    .select({ item: itemColumns, changeId: stockChanges.id })
    .from(stockChanges)
    .innerJoin(items, eq(items.id, stockChanges.itemId))
    .where(theirs);
  // After a merge, several parts return to one item.
  const holdings = new Map<string, [StockItem, Holding]>();
  for (const { item, changeId } of rows) {
    const soFar = holdings.get(item.id)?.[1] ?? item;
    holdings.set(item.id, [item, combine(soFar, found(byChange.get(changeId)))]);
  }
  await storeHoldings(writer, holdings.values());
  await writer.db.delete(stockChanges).where(theirs);
}
