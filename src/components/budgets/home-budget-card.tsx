import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { Budget } from '@/domain/budgets/budget';
import { outlookOf } from '@/domain/budgets/outlook';
import type { BillsToCome } from '@/hooks/budgets/use-budgets';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { BudgetPace } from './budget-pace';
import { BudgetSheet } from './budget-sheet';

/** Sets only the budgeted categories against the limits, or unbudgeted rent would read as overspending. */
export function HomeBudgetCard({ budgets, bills }: { budgets: Budget[]; bills: BillsToCome }): ReactElement {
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

  const outlook = outlookOf(budgets, bills ?? [], today);
  return (
    <Card>
      <CardHeader
        title={t('budgets.budget')}
        note={t('budgets.spentOf', {
          spent: format.money(outlook.spent),
          limit: format.money(outlook.limit),
        })}
        onPress={() => openSegment('budgets')}
      />
      <BudgetPace outlook={outlook} awaitsBills={bills === undefined} />
    </Card>
  );
}
