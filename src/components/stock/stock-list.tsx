import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useCategoryOptions } from '@/components/categories/category-options';
import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { placesOf } from '@/domain/stock/item';
import { useFinishItem, useSetItemQuantity, useStepItem } from '@/hooks/stock/use-stock-quantities';
import type { StockRows } from '@/hooks/stock/use-stock-rows';
import { useNavigator } from '@/hooks/use-navigator';
import { useOneTap } from '@/hooks/use-one-tap';

import { StockRow, type StockRowActions } from './stock-row';

const ROOMY_WIDTH = 375;

interface Props extends StockRows {
  header: ReactNode;
  empty: ReactNode;
  onStep(): void;
}

export function StockList({ hold, finished, empty, onStep, ...list }: Props): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const places = useCategoryOptions('place');
  const narrow = useWindowDimensions().width < ROOMY_WIDTH;
  const step = useStepItem();
  const setQuantity = useSetItemQuantity();
  const finish = useOneTap(useFinishItem().run);
  const actions: StockRowActions = {
    open: ({ id }) => navigator.navigate('Item', { id }),
    step: (item, direction) => {
      hold(item);
      onStep();
      step.run(item.id, direction);
    },
    finish,
    setQuantity: ({ id }, quantity) => setQuantity.attempt(id, quantity),
  };
  return (
    <List
      {...list}
      inset={narrow ? 'edge' : 'icon'}
      keyOf={({ id }) => id}
      groupOf={({ folded }) => (folded ? 'finished' : null)}
      renderBand={({ folded }) => folded && <Band title={t('stock.finished.button')} />}
      renderRow={(item) => (
        <StockRow
          item={item}
          places={places.flatMap(({ value, label }) => (placesOf(item).includes(value) ? label : []))}
          narrow={narrow}
          actions={actions}
        />
      )}
      empty={finished.count === 0 ? empty : <EmptyState icon="cube-outline" message={t('stock.empty.all')} />}
      footer={
        finished.count > 0 && (
          <Button
            variant="plain"
            icon={finished.unfolded ? 'chevron-up' : 'chevron-down'}
            label={
              finished.unfolded
                ? t('stock.finished.hide')
                : t('stock.finished.show', { total: finished.count })
            }
            onPress={finished.toggle}
          />
        )
      }
    />
  );
}
