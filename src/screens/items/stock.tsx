import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryFilter } from '@/components/categories/category-filter';
import { CheckOffer, StocktakeChip } from '@/components/stock/check-offer';
import { EmptyStock } from '@/components/stock/empty-stock';
import { FilingOffer } from '@/components/stock/filing-offer';
import { StockList } from '@/components/stock/stock-list';
import { Button, IconButton } from '@/components/ui/button';
import { ChipRow, ChoiceChips } from '@/components/ui/chip';
import { SearchBox } from '@/components/ui/input-box';
import { Toolbar } from '@/components/ui/screen';
import { STOCK_FILTERS } from '@/domain/stock/item';
import { useRunOfTaps } from '@/hooks/stock/use-pausing-hint';
import { useAddAllLow } from '@/hooks/stock/use-stock';
import { useStockRows } from '@/hooks/stock/use-stock-rows';
import { useStockView } from '@/hooks/stock/use-stock-view';
import { useNavigator } from '@/hooks/use-navigator';

import type { Segment } from '../segment';

function Body(): ReactElement {
  const { t } = useTranslation();
  const view = useStockView();
  const { filter, search, narrow } = view;
  const stock = useStockRows(filter, search);
  const [stepping, noteStep] = useRunOfTaps();
  const addAllLow = useAddAllLow();
  return (
    <>
      <Toolbar>
        <SearchBox label={t('stock.search')} value={search.text} onChangeText={(text) => narrow({ text })} />
        <ChoiceChips
          scrolls
          label={t('stock.show')}
          options={STOCK_FILTERS.map((value) => ({ value, label: t(`stock.filters.${value}`) }))}
          value={filter}
          onChange={view.setFilter}
        />
      </Toolbar>
      <StockList
        {...stock}
        key={filter}
        onStep={noteStep}
        header={
          <>
            <ChipRow scrolls>
              <CategoryFilter
                scope="item"
                value={search.categoryId}
                onChange={(categoryId) => narrow({ categoryId })}
              />
              <CategoryFilter
                scope="place"
                value={search.placeId}
                onChange={(placeId) => narrow({ placeId })}
              />
              {!!stock.rows?.length && <StocktakeChip placeId={search.placeId} />}
            </ChipRow>
            {filter === 'low' && !!stock.rows?.length && (
              <Button
                icon="cart-outline"
                label={t('stock.addAllLow')}
                onPress={() => addAllLow.run(search)}
              />
            )}
          </>
        }
        empty={<EmptyStock view={view} />}
      />
      {/* These arrive after the rows, so above them they would move the list under the finger. */}
      {filter === 'all' && !view.narrowed && <FilingOffer paused={stepping} />}
      {(filter === 'all' || filter === 'expired') && !view.narrowed && <CheckOffer paused={stepping} />}
    </>
  );
}

function Actions(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <IconButton
      icon="pricetags-outline"
      label={t('categories.title')}
      onPress={() => navigator.navigate('Categories', { scope: 'item' })}
    />
  );
}

export const stockSegment: Segment = { Body, Actions, add: (navigator) => navigator.navigate('ItemEditor') };
