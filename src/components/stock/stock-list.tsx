import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCategoryOptions } from '@/components/categories/category-options';
import { List } from '@/components/ui/list';
import { useSetItemQuantity, useStepItem } from '@/hooks/stock/use-stock-quantities';
import type { StockRows } from '@/hooks/stock/use-stock-rows';
import { useCategories } from '@/hooks/use-categories';
import { useNavigator } from '@/hooks/use-navigator';

import { StockRow, type StockRowActions } from './stock-row';

/** On anything narrower, an icon and a stepper leave too little of a row for its name. */
const WIDTH_FOR_ICONS = 375;

interface Props extends StockRows {
  header: ReactNode;
  empty: ReactNode;
}

export function StockList({ hold, ...list }: Props): ReactElement {
  const navigator = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  const categories = useCategories('item');
  const places = useCategoryOptions('place');
  const step = useStepItem();
  const setQuantity = useSetItemQuantity();
  const withIcons = width / fontScale >= WIDTH_FOR_ICONS;
  const actions: StockRowActions = {
    open: ({ id }) => navigator.navigate('Item', { id }),
    step: (item, direction) => {
      hold(item);
      step.run(item.id, direction);
    },
    setQuantity: ({ id }, quantity) => setQuantity.attempt(id, quantity),
  };
  return (
    <List
      {...list}
      rows={categories && list.rows}
      keyOf={({ id }) => id}
      inset={withIcons ? 'icon' : 'text'}
      renderRow={(item) => (
        <StockRow
          item={item}
          withIcon={withIcons}
          category={categories?.find(({ id }) => id === item.categoryId)}
          place={places.find(({ value }) => value === item.placeId)?.label}
          actions={actions}
        />
      )}
    />
  );
}
