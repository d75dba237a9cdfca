import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import { SharesCard } from '@/components/people/shares-card';
import { CalendarCard } from '@/components/stats/calendar-card';
import { CategoryCard } from '@/components/stats/category-card';
import { IncomeCard } from '@/components/stats/income-card';
import { LeftOverCard } from '@/components/stats/left-over-card';
import { ShareReportButton } from '@/components/stats/share-report-button';
import { SummaryCard } from '@/components/stats/summary-card';
import { TagCard } from '@/components/stats/tag-card';
import { WasteCard } from '@/components/stock/waste-card';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { Stats } from '@/domain/stats/stats';
import { useStats } from '@/hooks/stats/use-stats';
import { useMonths } from '@/hooks/use-months';
import { useFormat } from '@/hooks/use-settings';
import { periodName } from '@/i18n/stats-text';
import { openSheet } from '@/store/sheets.store';

import type { Segment } from '../segment';

const add = (): void => openSheet(<ExpenseSheet />);

function Body(): ReactElement {
  const stats = useStats();
  // The cards below follow the figures, so that a tap does not wait for the ring and the calendar.
  const settled = useDeferredValue(stats);
  return (
    <ScrollBody>
      {stats && <SummaryCard stats={stats} />}
      {settled && <Breakdown stats={settled} />}
    </ScrollBody>
  );
}

function Breakdown({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = useMonths();
  const { period, ranking, running, income, tags } = stats;
  const monthly = period.unit === 'month';
  return (
    <>
      {ranking.length > 0 ? (
        <CategoryCard stats={stats} />
      ) : (
        <Card padded>
          <EmptyState
            icon="pie-chart-outline"
            message={t('stats.empty', { period: periodName(format, months, period) })}
            action={running ? { label: t('stats.addFirst'), onPress: add } : undefined}
          />
        </Card>
      )}
      <SharesCard period={period} />
      {tags.length > 0 && <TagCard stats={stats} />}
      {income > 0 && <IncomeCard stats={stats} />}
      {!monthly && income > 0 && <LeftOverCard stats={stats} />}
      {monthly && ranking.length > 0 && <CalendarCard stats={stats} />}
      {monthly && <WasteCard month={period.month} />}
    </>
  );
}

export const statsSegment: Segment = { Body, Actions: ShareReportButton, add };
