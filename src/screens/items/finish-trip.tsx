import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripForm } from '@/components/trip/trip-form';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useShops, useTripLines } from '@/hooks/shopping/use-trip';
import { useOverdue } from '@/hooks/stock/use-stock-check';
import { useCategories } from '@/hooks/use-categories';

export function FinishTripScreen(): ReactElement {
  const { t } = useTranslation();
  const lines = useTripLines();
  const categories = useCategories('expense');
  const shops = useShops();
  const overdue = useOverdue()?.filter(({ item }) => !lines?.some(({ itemId }) => itemId === item.id));
  if (categories && shops && overdue && lines?.length)
    return <TripForm lines={lines} overdue={overdue} shops={shops} expenseCategories={categories} />;
  return (
    <Screen title={t('trip.title')}>
      {lines?.length === 0 && (
        <ScrollBody>
          <Card padded>
            <EmptyState icon="receipt-outline" message={t('trip.empty')} />
          </Card>
        </ScrollBody>
      )}
    </Screen>
  );
}
