import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { FigureLine } from '@/components/ui/figure-line';
import { Stack } from '@/components/ui/layout';
import type { Budget } from '@/domain/budgets/budget';
import { type ComingBill, outlookOf } from '@/domain/budgets/outlook';
import { useFormat, useToday } from '@/hooks/use-settings';

import { BudgetPace } from './budget-pace';
import { StillToCome } from './still-to-come';

/** All budgets together. */
export function BudgetSummary({ budgets, bills }: { budgets: Budget[]; bills: ComingBill[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outlook = outlookOf(budgets, bills, useToday());
  const { limit, spent } = outlook;
  return (
    <Card>
      <Stack padded>
        <HeroFigure label={t(spent > limit ? 'budgets.overThisMonth' : 'budgets.leftThisMonth')}>
          {format.money(Math.abs(limit - spent))}
        </HeroFigure>
        <Stack gap="xs">
          <FigureLine
            label={t('budgets.spent')}
            figure={t('budgets.spentOf', { spent: format.money(spent), limit: format.money(limit) })}
          />
          {bills.length > 0 && <StillToCome bills={bills} />}
        </Stack>
      </Stack>
      <BudgetPace outlook={outlook} />
    </Card>
  );
}
