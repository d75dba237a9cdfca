import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripForm } from '@/components/trip/trip-form';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useTripLines } from '@/hooks/shopping/use-trip';
import { useCategories } from '@/hooks/use-categories';

export function FinishTripScreen(): ReactElement {
  const { t } = useTranslation();
  const lines = useTripLines();
  const categories = useCategories('expense');
  // The last tick's Undo can still be pressed here, and the form then starts again without that line.
  if (categories && lines?.length)
    return <TripForm key={lines.length} lines={lines} expenseCategories={categories} />;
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
