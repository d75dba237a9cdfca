import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSheet } from '@/components/ui/calendar/month-sheet';
import { Pager } from '@/components/ui/calendar/pager';
import { Card } from '@/components/ui/card';
import { useMonthTitle, useThisMonth } from '@/hooks/use-months';
import { openSheet } from '@/store/sheets.store';
import { addMonths, type Month } from '@/utils/days';

interface Props {
  month: Month;
  firstMonth: Month;
  /** With null for the present month, which it then follows. */
  onChange(earlier: Month | null): void;
}

/** Leads back through the months that had a budget. */
export function BudgetPager({ month, firstMonth, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const monthTitle = useMonthTitle();
  const show = (picked: Month): void => onChange(picked < thisMonth ? picked : null);
  return (
    <Card>
      <Pager
        title={monthTitle(month)}
        unit="month"
        onPrevious={month > firstMonth ? () => show(addMonths(month, -1)) : undefined}
        onNext={month < thisMonth ? () => show(addMonths(month, 1)) : undefined}
        onPressTitle={() =>
          openSheet(<MonthSheet title={t('stats.chooseMonth')} value={month} onPick={show} />)
        }
      />
    </Card>
  );
}
