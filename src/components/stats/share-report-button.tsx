import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { ShareSheet } from '@/components/ui/overlay/share-sheet';
import { useStats } from '@/hooks/stats/use-stats';
import { useMonths } from '@/hooks/use-months';
import { useFormat } from '@/hooks/use-settings';
import { reportText } from '@/i18n/stats-text';
import { openSheet } from '@/store/sheets.store';
import { yearOf } from '@/utils/days';

export function ShareReportButton(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = useMonths();
  const stats = useStats();

  const share = (): void => {
    if (!stats) return;
    const { unit, month } = stats.period;
    openSheet(
      <ShareSheet
        title={t('stats.shareReport')}
        text={reportText(t, format, months, stats)}
        fileName={`cubbybook-report-${unit === 'month' ? month : yearOf(month)}.txt`}
      />,
    );
  };

  return <IconButton icon="share-outline" label={t('stats.shareReport')} onPress={share} />;
}
