import { useState } from 'react';

import { withSummary } from '@/db/database';
import { pageOfLines, summariseList } from '@/db/shopping/list';
import type { Line, ListCounts, ListFilter, ShopCount } from '@/domain/shopping/line';
import { type SummarisedPages, useSummarisedRead } from '@/hooks/use-read';
import { sumOf } from '@/utils/collections';

type Summary = ListCounts & { shops: ShopCount[] };

const linesWithCounts = withSummary<[ListFilter], Line, Summary>(pageOfLines, summariseList);

interface ShopLines extends SummarisedPages<Line, Summary>, ListFilter {
  showShop(shop: ListFilter['shop']): void;
}

/** The list, or one shop's part of it. The filter ends when that shop has no lines, or would hide a new one. */
export function useShopLines(): ShopLines {
  const [{ shop, hidden }, setFilter] = useState<ListFilter & { hidden: number }>({ hidden: 0 });
  const pages = useSummarisedRead(linesWithCounts, { shop });
  const shops = pages.summary?.shops ?? [];
  const hiddenBy = (shown: ListFilter['shop']): number =>
    sumOf(shops, (count) => (count.shop === shown ? 0 : count.open + count.bought));

  if (shop !== undefined) {
    if (hiddenBy(shop) > hidden || !shops.some((count) => count.shop === shop)) setFilter({ hidden: 0 });
    else if (hiddenBy(shop) < hidden) setFilter({ shop, hidden: hiddenBy(shop) });
  }
  return { ...pages, shop, showShop: (shown) => setFilter({ shop: shown, hidden: hiddenBy(shown) }) };
}
