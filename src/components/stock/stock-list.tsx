import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCategoryOptions } from '@/components/categories/category-options';
import { List } from '@/components/ui/list';
import type { ListedItem } from '@/domain/stock/item';
import { useCategories } from '@/hooks/use-categories';
import { useNavigator } from '@/hooks/use-navigator';
import type { Paged } from '@/hooks/use-read';
import { useSetItemQuantity, useStepItem, useThrowOutExpired } from '@/hooks/use-stock-quantities';

import { StockRow } from './stock-row';

/** On anything narrower, an icon and a stepper leave too little of a row for its name. */
const WIDTH_FOR_ICONS = 375;

interface Props extends Paged<ListedItem> {
  header: ReactNode;
  empty: ReactNode;
}

export function StockList(list: Props): ReactElement {
  const navigator = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  const categories = useCategories('item');
  const places = useCategoryOptions('place');
  const step = useStepItem();
  const setQuantity = useSetItemQuantity();
  const throwOut = useThrowOutExpired();
  const withIcons = width / fontScale >= WIDTH_FOR_ICONS;
  const open = (id: string): void => navigator.navigate('Item', { id });
  return (
    <List
      {...list}
      rows={categories && list.rows}
      keyOf={({ id }) => id}
      inset={withIcons ? 'icon' : 'text'}
      renderRow={(item) => (
        <StockRow
          item={item}
          category={withIcons ? (categories?.find(({ id }) => id === item.categoryId) ?? null) : undefined}
          place={places.find(({ value }) => value === item.placeId)?.label}
          onOpen={open}
          onStep={step.run}
          onSet={setQuantity.attempt}
          onThrowOut={throwOut.run}
        />
      )}
    />
  );
}
