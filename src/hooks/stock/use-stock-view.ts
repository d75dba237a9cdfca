import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import type { TabRoutes } from '@/constants/routes';
import { STOCK_FILTERS, type StockFilter, type StockSearch } from '@/domain/stock/item';

const NO_SEARCH: StockSearch = { text: '' };

export interface StockView {
  filter: StockFilter;
  search: StockSearch;
  /** Whether the search may hide anything. */
  narrowed: boolean;
  setFilter(filter: StockFilter): void;
  narrow(by: Partial<StockSearch>): void;
  clearSearch(): void;
}

/** What the Stock list shows. The filter is the route's, so a link, a reminder or a tile can set it. */
export function useStockView(): StockView {
  const { params } = useRoute<RouteProp<TabRoutes, 'Items'>>();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Items'>>();
  const filter = STOCK_FILTERS.find((known) => known === params?.filter) ?? 'all';
  const [search, setSearch] = useState(NO_SEARCH);

  return {
    filter,
    search,
    narrowed: search.text !== '' || search.categoryId !== undefined || search.placeId !== undefined,
    setFilter: (chosen) => navigation.setParams({ filter: chosen === 'all' ? undefined : chosen }),
    narrow: (by) => setSearch((now) => ({ ...now, ...by })),
    clearSearch: () => setSearch(NO_SEARCH),
  };
}
