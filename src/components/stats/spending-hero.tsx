import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeBudgetCard } from '@/components/budgets/home-budget-card';
import { IncomeExpected, StillToCome } from '@/components/budgets/still-to-come';
import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import { Card, Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { HeroFigure } from '@/components/ui/figure';
import { StatColumns } from '@/components/ui/stat-columns';
import { Touchable } from '@/components/ui/touchable';
import { useHomeSpending } from '@/hooks/stats/use-stats';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { changeFigure } from './change-figure';
import { IncomeColumns } from './income-columns';

/** Home's first figures: the month's spending, and then how the budgets stand. */
export function SpendingHero(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openSegment = useOpenSegment();
  const spending = useHomeSpending();
  if (!spending) return null;

  const { total, changeSoFar, resisted, empty, hasIncome, overview } = spending;

  return (
    <>
      <Card padded>
        <Touchable
          label={`${t('stats.spentThisMonth')} ${format.money(total)}`}
          onPress={() => openSegment('ledger')}
        >
          <HeroFigure label={t('stats.spentThisMonth')}>{format.money(total)}</HeroFigure>
        </Touchable>
        <StillToCome bills={overview.bills} />
        <IncomeExpected amount={overview.incomeToCome} />
        <Divider />
        {hasIncome && <IncomeColumns sums={spending} onPress={() => openSegment('stats')} />}
        {(!empty || resisted > 0) && (
          <StatColumns
            stats={[
              {
                label: t('stats.changeSoFar.month'),
                ...changeFigure(format, changeSoFar),
                onPress: () => openSegment('stats'),
              },
              {
                label: t('stats.resistedThisMonth'),
                figure: format.money(resisted),
                tone: resisted > 0 ? 'positive' : 'secondary',
                onPress: () => openSegment('savings'),
              },
            ]}
          />
        )}
        {empty && (
          <EmptyState
            icon="wallet-outline"
            message={t('stats.nothingYet')}
            action={{
              variant: 'primary',
              label: t('stats.addFirst'),
              onPress: () => openSheet(<ExpenseSheet />),
            }}
          />
        )}
      </Card>
      {(!empty || overview.budgets.length > 0) && <HomeBudgetCard overview={overview} />}
    </>
  );
}
