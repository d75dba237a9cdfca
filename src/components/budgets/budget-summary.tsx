import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { FigureLine } from '@/components/ui/figure-line';
import { Stack } from '@/components/ui/layout';
import type { Budget } from '@/domain/budgets/budget';
import { type ComingBill, paceOf } from '@/domain/budgets/pace';
import { useFormat, useToday } from '@/hooks/use-settings';

import { BudgetPace } from './budget-pace';
import { StillToCome } from './still-to-come';

/** All budgets together. */
export function BudgetSummary({ budgets, bills }: { budgets: Budget[]; bills: ComingBill[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pace = paceOf(budgets, bills, useToday());
  const { limit, spent } = pace;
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
          <StillToCome bills={bills} />
        </Stack>
      </Stack>
      <BudgetPace pace={pace} />
    </Card>
  );
}
