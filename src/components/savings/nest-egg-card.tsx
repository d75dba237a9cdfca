import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthBars } from '@/components/charts/month-bars';
import { ResistedSheet } from '@/components/cravings/resisted-sheet';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { NEST_EGG_ID } from '@/domain/savings/jar';
import { useJars, useResisted, useResistedTrend } from '@/hooks/savings/use-savings';
import { useMonths, useThisMonth } from '@/hooks/use-months';
import { openSheet } from '@/store/sheets.store';

import { JarRow } from './jar-row';
import { ResistedFigures } from './resisted-figures';

export function NestEggCard(): ReactElement | null {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const months = useMonths();
  const nestEgg = useJars()?.find(({ id }) => id === NEST_EGG_ID);
  const resisted = useResisted();
  const trend = useResistedTrend();
  if (!nestEgg || !resisted || !trend) return null;
  return (
    <Card>
      <JarRow jar={nestEgg} />
      <Divider />
      <Stack padded gap="md">
        <ResistedFigures resisted={resisted} />
        {resisted.count === 0 && (
          <Button
            variant="secondary"
            label={t('cravings.justResisted')}
            onPress={() => openSheet(<ResistedSheet />)}
          />
        )}
      </Stack>
      {resisted.count > 0 && (
        <MonthBars label={t('savings.resistedByMonth')} totals={trend} months={months} accented={thisMonth} />
      )}
    </Card>
  );
}
