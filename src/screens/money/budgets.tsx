import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BudgetRow } from '@/components/budgets/budget-row';
import { BudgetSheet } from '@/components/budgets/budget-sheet';
import { BudgetSummary } from '@/components/budgets/budget-summary';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useBudgetOverview } from '@/hooks/budgets/use-budgets';
import { openSheet } from '@/store/sheets.store';

import type { Segment } from '../segment';

const add = (): void => openSheet(<BudgetSheet />);

function Body(): ReactElement | null {
  const { t } = useTranslation();
  const overview = useBudgetOverview();
  if (!overview) return null;
  const { budgets, bills } = overview;
  return (
    <List
      rows={budgets}
      keyOf={({ category }) => category.id}
      header={budgets.length > 0 && <BudgetSummary budgets={budgets} bills={bills} />}
      renderRow={(budget) => <BudgetRow budget={budget} bills={bills} />}
      empty={
        <EmptyState
          icon="speedometer-outline"
          message={t('budgets.empty')}
          action={{ label: t('budgets.addFirst'), onPress: add }}
        />
      }
    />
  );
}

export const budgetsSegment: Segment = { Body, add };
