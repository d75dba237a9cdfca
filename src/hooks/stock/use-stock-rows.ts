import { useState } from 'react';

import { getListedItems, listStock } from '@/db/stock/listing';
import type { ListedItem, StockFilter, StockSearch } from '@/domain/stock/item';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';

interface Held {
  item: ListedItem;
  position: number;
}

export interface StockRows extends Paged<ListedItem> {
  /** Keeps a row in its place until the filter or the search changes. */
  hold(item: ListedItem): void;
}

function withHeld(
  matching: ListedItem[],
  held: Held[],
  current: Record<string, ListedItem | null>,
): ListedItem[] {
  const rows = [...matching];
  for (const { item, position } of [...held].sort((a, b) => a.position - b.position)) {
    const latest = current[item.id];
    if (latest !== null && !matching.some(({ id }) => id === item.id))
      rows.splice(position, 0, latest ?? item);
  }
  return rows;
}

/**
 * The Stock list. A step can take an item out of the filter, and if its row left at once the next
 * tap would land on its neighbour. So a stepped row is held.
 */
export function useStockRows(filter: StockFilter, search: StockSearch): StockRows {
  const { rows: matching, loadMore } = usePagedRead(listStock, filter, search);
  const [view, setView] = useState({ filter, search, held: [] as Held[] });
  if (view.filter !== filter || view.search !== search) setView({ filter, search, held: [] });
  const heldIds = view.held.map(({ item }) => item.id);
  const current = useRead(getListedItems, heldIds);

  const rows = matching && withHeld(matching, view.held, current ?? {});

  // The position is found here, as a `hold` that read the rows would change with them and redraw them all.
  const [stepped, setStepped] = useState<ListedItem | null>(null);
  if (stepped && rows) {
    setStepped(null);
    const position = rows.findIndex(({ id }) => id === stepped.id);
    if (!heldIds.includes(stepped.id))
      setView({ ...view, held: [...view.held, { item: stepped, position }] });
  }

  return { rows, loadMore, hold: (item) => filter !== 'all' && setStepped(item) };
}
