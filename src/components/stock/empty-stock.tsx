import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { StockView } from '@/hooks/stock/use-stock-view';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings } from '@/hooks/use-settings';

/** Says why the Stock list is empty, and what to do next. */
export function EmptyStock({ view: { filter, narrowed, clearSearch } }: { view: StockView }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { expiryWindow } = useSettings();
  if (narrowed) {
    return (
      <EmptyState
        icon="search"
        message={t('stock.empty.search')}
        action={{ label: t('stock.clearSearch'), onPress: clearSearch }}
      />
    );
  }
  if (filter === 'all') {
    return (
      <EmptyState
        icon="cube-outline"
        message={t('stock.empty.all')}
        action={{ label: t('stock.addFirst'), onPress: () => navigator.navigate('ItemEditor') }}
      />
    );
  }
  return (
    <EmptyState
      icon={filter === 'favourites' ? 'star-outline' : 'checkmark-circle-outline'}
      message={t(`stock.empty.${filter}`, { days: expiryWindow })}
    />
  );
}
