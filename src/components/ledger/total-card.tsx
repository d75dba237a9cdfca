import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import type { EntrySum } from '@/domain/ledger/expense';
import { useFormat } from '@/hooks/use-settings';

export function TotalCard({ label, count, total }: EntrySum & { label: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card padded>
      <Stack gap="xxs">
        <HeroFigure label={label}>{format.money(total)}</HeroFigure>
        <Caption>{t('ledger.entries.count', { count })}</Caption>
      </Stack>
    </Card>
  );
}
