import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { Budget } from '@/domain/budgets/budget';
import { type ComingBill, paceOf } from '@/domain/budgets/pace';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { BudgetPace } from './budget-pace';
import { BudgetSheet } from './budget-sheet';

/** Sets only the budgeted categories against the limits, or unbudgeted rent would read as overspending. */
export function HomeBudgetCard({ budgets, bills }: { budgets: Budget[]; bills: ComingBill[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openSegment = useOpenSegment();

  if (budgets.length === 0) {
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

  const pace = paceOf(budgets, bills, today);
  return (
    <Card>
      <CardHeader
        title={t('budgets.budget')}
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
