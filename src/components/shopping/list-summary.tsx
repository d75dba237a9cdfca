import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardFooter } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { canEstimate } from '@/domain/shopping/estimate';
import type { ListFigures } from '@/domain/shopping/line';
import { useNavigator } from '@/hooks/use-navigator';

import { ListEstimate } from './list-estimate';

/** How far the shopping has come. A tick never changes its height, so the rows under it stay put. */
export function ListSummary({ open, bought, priced, estimate }: ListFigures): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Card>
      <Inline padded nowrap gap="lg">
        <Stack fill>
          <Figure>{open > 0 ? t('shopping.toBuy', { count: open }) : t('shopping.allBought')}</Figure>
          <ProgressBar thin share={bought / (open + bought)} />
        </Stack>
        <Stack fill>
          <Button
            label={t('trip.title')}
            variant={bought > 0 ? 'primary' : 'secondary'}
            disabled={bought === 0}
            onPress={() => navigator.navigate('FinishTrip')}
          />
        </Stack>
      </Inline>
      {canEstimate(priced, open + bought) && (
        <CardFooter>
          <ListEstimate total={estimate} unpriced={open + bought - priced} />
        </CardFooter>
      )}
    </Card>
  );
}
