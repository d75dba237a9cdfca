import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { Stack } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import type { RepairTotals } from '@/domain/records/repair';
import { useFormat } from '@/hooks/use-settings';

export function RepairsHero({ totals }: { totals: RepairTotals }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Stack padded>
        <HeroFigure label={t('repairs.open')}>{format.number(totals.open)}</HeroFigure>
      </Stack>
      <CardFooter>
        <StatColumns
          stats={[
            { label: t('repairs.expected'), figure: format.money(totals.expected) },
            { label: t('repairs.doneThisYear'), figure: format.money(totals.doneThisYear) },
          ]}
        />
      </CardFooter>
    </Card>
  );
}
