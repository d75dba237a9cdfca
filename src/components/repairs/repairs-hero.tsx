import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Stack } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import { Caption } from '@/components/ui/text';
import type { RepairTotals } from '@/domain/records/repair';
import { useFormat } from '@/hooks/use-settings';

export function RepairsHero({ totals }: { totals: RepairTotals }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Stack padded gap="xs">
        <Caption>{t('repairs.open')}</Caption>
        <Figure variant="hero">
          {totals.open > 0 ? t('repairs.toFix', { count: totals.open }) : t('repairs.allFixed')}
        </Figure>
      </Stack>
      <CardFooter>
        <StatColumns
          stats={[
            { label: t('repairs.expected'), figure: format.money(totals.expected) },
            { label: t('repairs.pastYear'), figure: format.money(totals.pastYear) },
          ]}
        />
      </CardFooter>
    </Card>
  );
}
