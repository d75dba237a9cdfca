import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BudgetPager } from '@/components/budgets/budget-pager';
import { BudgetRow } from '@/components/budgets/budget-row';
import { BudgetSheet } from '@/components/budgets/budget-sheet';
import { BudgetSummary } from '@/components/budgets/budget-summary';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useBudgetOverview } from '@/hooks/budgets/use-budgets';
import { useThisMonth } from '@/hooks/use-months';
import { openSheet } from '@/store/sheets.store';
import type { Month } from '@/utils/days';

import type { Segment } from '../segment';

const add = (): void => openSheet(<BudgetSheet />);

function Body(): ReactElement | null {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const [earlier, setEarlier] = useState<Month | null>(null);
  const overview = useBudgetOverview(earlier);
  if (!overview) return null;

  const { month, firstMonth, budgets } = overview;
  const past = month < thisMonth;
  return (
    <List
      rows={budgets}
      keyOf={({ category }) => category?.id ?? 'total'}
      header={
        (firstMonth < thisMonth || budgets.length > 0) && (
          <>
            {firstMonth < thisMonth && (
              <BudgetPager month={month} firstMonth={firstMonth} onChange={setEarlier} />
            )}
            {budgets.length > 0 && <BudgetSummary overview={overview} />}
          </>
        )
      }
      renderRow={(budget) => <BudgetRow budget={budget} overview={overview} />}
      empty={
        <EmptyState
          icon="speedometer-outline"
          message={t(past ? 'budgets.noneThen' : 'budgets.empty')}
          action={past ? undefined : { label: t('budgets.addFirst'), onPress: add }}
        />
      }
      footer={
        !past &&
        budgets.every(({ category }) => category) && (
          <Button
            variant="plain"
            icon="wallet-outline"
            label={t('budgets.addTotal')}
            onPress={() => openSheet(<BudgetSheet category={null} />)}
          />
        )
      }
    />
  );
}

export const budgetsSegment: Segment = { Body, add };
