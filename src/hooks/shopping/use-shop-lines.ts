import { useState } from 'react';

import { withSummary } from '@/db/database';
import { pageOfLines, summariseList } from '@/db/shopping/list';
import type { Line, ListFigures, ListFilter } from '@/domain/shopping/line';
import { type SummarisedPages, useSummarisedRead } from '@/hooks/use-read';
import { sumOf } from '@/utils/collections';

/** A list of no more lines than this shows its end without being scrolled. */
const SCREENFUL = 12;

const linesWithCounts = withSummary<[ListFilter], Line, ListFigures>(pageOfLines, summariseList);

interface ShopLines extends SummarisedPages<Line, ListFigures>, ListFilter {
  /** Whether the end has come near the screen yet. Until then, what stands there need not be read or drawn. */
  reachedEnd: boolean;
  showShop(shop: ListFilter['shop']): void;
}

/** The list, or one shop's part of it. The filter ends when that shop has no lines, or would hide a new one. */
export function useShopLines(): ShopLines {
  const [{ shop, hidden }, setFilter] = useState<ListFilter & { hidden: number }>({ hidden: 0 });
  const [reachedEnd, setReachedEnd] = useState(false);
  const pages = useSummarisedRead(linesWithCounts, { shop });
  const shops = pages.summary?.shops ?? [];
  const hiddenBy = (shown: ListFilter['shop']): number =>
    sumOf(shops, (count) => (count.shop === shown ? 0 : count.open + count.bought));

  if (shop !== undefined) {
    if (hiddenBy(shop) > hidden || !shops.some((count) => count.shop === shop)) setFilter({ hidden: 0 });
    else if (hiddenBy(shop) < hidden) setFilter({ shop, hidden: hiddenBy(shop) });
  }

  const length = sumOf(shops, ({ open, bought }) => open + bought) - (shop === undefined ? 0 : hidden);
  if (pages.summary && length <= SCREENFUL && !reachedEnd) setReachedEnd(true);
  return {
    ...pages,
    shop,
    reachedEnd,
    loadMore: () => ((pages.rows?.length ?? 0) < length ? pages.loadMore() : setReachedEnd(true)),
    showShop: (shown) => setFilter({ shop: shown, hidden: hiddenBy(shown) }),
  };
}
