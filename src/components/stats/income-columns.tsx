import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatColumns } from '@/components/ui/stat-columns';
import { leftOverOf, type Sums } from '@/domain/stats/totals';
import { useFormat } from '@/hooks/use-settings';

/** What came in, and what spending has left of it. */
export function IncomeColumns({ sums, onPress }: { sums: Sums; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const leftOver = leftOverOf(sums);
  return (
    <StatColumns
      stats={[
        {
          label: t('stats.income'),
          figure: format.money(sums.income),
          tone: sums.income > 0 ? 'positive' : 'secondary',
          onPress,
        },
        {
          label: t('stats.leftOver'),
          figure: format.money(leftOver),
          tone: leftOver < 0 ? 'negative' : 'text',
          onPress,
        },
      ]}
    />
  );
}
