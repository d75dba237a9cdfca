import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSheet } from '@/components/ui/calendar/month-sheet';
import { Pager } from '@/components/ui/calendar/pager';
import { shifted } from '@/domain/stats/period';
import { useStatsPeriod } from '@/hooks/stats/use-stats';
import { useMonths } from '@/hooks/use-months';
import { useFormat } from '@/hooks/use-settings';
import { periodName } from '@/i18n/stats-text';
import { setView } from '@/store/segments.store';
import { openSheet } from '@/store/sheets.store';
import { firstDayOf, isDay } from '@/utils/days';

export function PeriodPager(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = useMonths();
  const period = useStatsPeriod();

  const stepBy = (count: number): (() => void) | undefined => {
    const next = shifted(period, count);
    return isDay(firstDayOf(next.month)) ? () => setView('stats', next) : undefined;
  };
  const chooseMonth = (): void =>
    openSheet(
      <MonthSheet
        title={t('stats.chooseMonth')}
        value={period.month}
        onPick={(month) => setView('stats', { unit: 'month', month })}
      />,
    );

  return (
    <Pager
      title={periodName(format, months, period)}
      unit={period.unit}
      onPrevious={stepBy(-1)}
      onNext={stepBy(1)}
      onPressTitle={chooseMonth}
    />
  );
}
