import { useState } from 'react';

import { getListedItems, listStock } from '@/db/stock/listing';
import type { ListedItem, StockFilter, StockSearch } from '@/domain/stock/item';

import { type Paged, usePagedRead, useRead } from './use-read';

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
  for (const { item, position } of held) {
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

  const hold = (item: ListedItem): void => {
    if (filter === 'all' || !rows || heldIds.includes(item.id)) return;
    const held = [...view.held, { item, position: rows.indexOf(item) }];
    setView({ ...view, held: held.sort((a, b) => a.position - b.position) });
  };
  return { rows, loadMore, hold };
}
