import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatColumns } from '@/components/ui/stat-columns';
import type { Resisted } from '@/domain/savings/craving';
import { useFormat } from '@/hooks/use-settings';

export function ResistedFigures({ resisted: { count, amount } }: { resisted: Resisted }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <StatColumns
      stats={[
        { label: t('savings.timesResisted'), figure: format.number(count) },
        {
          label: t('savings.amountResisted'),
          figure: format.money(amount),
          tone: amount > 0 ? 'positive' : 'text',
        },
      ]}
    />
  );
}
