import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { type BudgetOverview, paceOf } from '@/domain/budgets/pace';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { BudgetPace } from './budget-pace';
import { BudgetSheet } from './budget-sheet';

export function HomeBudgetCard({ overview }: { overview: BudgetOverview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openSegment = useOpenSegment();

  if (overview.budgets.length === 0) {
    return (
      <Card>
        <Row
          chevron
          title={t('budgets.addFirst')}
          icon={<IconDisc name="speedometer-outline" tone="secondary" />}
          onPress={() => openSheet(<BudgetSheet />)}
        />
      </Card>
    );
  }

  const pace = paceOf(overview, today);
  return (
    <Card>
      <CardHeader
        title={t(overview.budgets.every(({ category }) => category) ? 'budgets.budget' : 'budgets.total')}
        note={t('budgets.spentOf', {
          spent: format.money(pace.spent),
          limit: format.money(pace.limit),
        })}
        onPress={() => openSegment('budgets')}
      />
      <BudgetPace pace={pace} />
    </Card>
  );
}
