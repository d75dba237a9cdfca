import type { StockSearch } from '@/domain/stock/item';
import { clearingAmount } from '@/domain/stock/restock';

import type { Writer } from '../database';
import { shownBy } from './listing';
import { items } from '../schema/stock';
import { addMissingLines, type ListChange } from '../shopping/add-lines';

/** Lists enough of every low item that the search shows and the list lacks. */
export async function addAllLow(writer: Writer, search: StockSearch): Promise<ListChange> {
  const { name, unit, quantity, minStock } = items;
  const low = await writer.db
    .select({ name, unit, quantity, minStock })
    .from(items)
    .where(shownBy('low', search, writer.today))
    .orderBy(items.searchText);
  return addMissingLines(
    writer,
    low.map((item) => ({ name: item.name, unit: item.unit, quantity: clearingAmount(item) })),
  );
}
