import { useEffect, useState } from 'react';

import { DURATION } from '@/constants/theme';
import { getListedItems, listFinished, listStock } from '@/db/stock/listing';
import { stepFor } from '@/domain/quantity';
import type { ListedItem, StockFilter, StockSearch } from '@/domain/stock/item';
import { type Paged, usePagedRead, useRead, useSummarisedRead } from '@/hooks/use-read';

type Row = ListedItem & { folded?: boolean };

interface Held {
  item: Row;
  position: number;
}

export interface StockRows extends Paged<Row> {
  /** Keeps a row in its place until the filter or the search changes, or under All for a few seconds. */
  hold(item: ListedItem): void;
  /** The items at zero with no minimum, which end the rows while they are unfolded. */
  finished: { count: number; unfolded: boolean; toggle(): void };
}

function withHeld(matching: Row[], held: Held[], current: Record<string, ListedItem | null>): Row[] {
  const changedSides = (row: Row): boolean =>
    held.some(({ item }) => item.id === row.id && item.folded !== row.folded);
  const rows = matching.filter((row) => !changedSides(row));
  for (const { item, position } of [...held].sort((a, b) => a.position - b.position)) {
    const latest = current[item.id];
    if (latest !== null && !rows.some(({ id }) => id === item.id))
      rows.splice(position, 0, { ...item, ...latest });
  }
  return rows;
}

/**
 * The Stock list. A step can take an item out of the filter, and if its row left at once the next
 * tap would land on its neighbour. So a stepped row is held.
 */
export function useStockRows(filter: StockFilter, search: StockSearch): StockRows {
  const folds = filter === 'all' && search.text === '';
  const { rows: matching, loadMore } = usePagedRead(
    listStock,
    filter,
    folds ? { ...search, finished: false } : search,
  );
  const [unfolded, setUnfolded] = useState(false);
  const finished = useSummarisedRead(listFinished, { ...search, text: '' }, unfolded);
  const [view, setView] = useState({ filter, search, held: [] as Held[] });
  if (view.filter !== filter || view.search !== search) setView({ filter, search, held: [] });
  const heldIds = view.held.map(({ item }) => item.id);
  const current = useRead(getListedItems, heldIds);

  const folded = (folds && unfolded ? (finished.rows ?? []) : [])
    .filter(({ id }) => !matching?.some((item) => item.id === id))
    .map((item) => ({ ...item, folded: true }));
  const loaded = matching && finished.summary !== undefined;
  const rows = loaded ? withHeld([...matching, ...folded], view.held, current ?? {}) : undefined;

  useEffect(() => {
    if (view.filter !== 'all' || view.held.length === 0) return;
    const timer = setTimeout(() => setView({ ...view, held: [] }), DURATION.toast);
    return () => clearTimeout(timer);
  }, [view]);

  // The position is found here, as a `hold` that read the rows would change with them and redraw them all.
  const [stepped, setStepped] = useState<ListedItem | null>(null);
  if (stepped && rows) {
    setStepped(null);
    const position = rows.findIndex(({ id }) => id === stepped.id);
    if (!heldIds.includes(stepped.id))
      setView({ ...view, held: [...view.held, { item: stepped, position }] });
  }

  return {
    rows,
    loadMore: () => {
      loadMore();
      finished.loadMore();
    },
    // Under All, only the step down to zero moves a row.
    hold: (item) => (filter !== 'all' || item.quantity <= stepFor(item.unit)) && setStepped(item),
    finished: { count: folds ? (finished.summary ?? 0) : 0, unfolded, toggle: () => setUnfolded(!unfolded) },
  };
}
