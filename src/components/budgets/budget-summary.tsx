import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { FigureLine } from '@/components/ui/figure-line';
import { Stack } from '@/components/ui/layout';
import { type BudgetOverview, paceOf } from '@/domain/budgets/pace';
import { useFormat, useToday } from '@/hooks/use-settings';

import { BudgetPace } from './budget-pace';
import { StillToCome } from './still-to-come';

/** The total budget, or else all the others together. */
export function BudgetSummary({ overview }: { overview: BudgetOverview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pace = paceOf(overview, useToday());
  const { limit, spent, running } = pace;
  const side = spent > limit ? 'over' : 'left';
  return (
    <Card>
      <Stack padded>
        <HeroFigure label={t(running ? `budgets.${side}ThisMonth` : `budgets.${side}AtEnd`)}>
          {format.money(Math.abs(limit - spent))}
        </HeroFigure>
        <Stack gap="xs">
          <FigureLine
            label={t('budgets.spent')}
            figure={t('budgets.spentOf', { spent: format.money(spent), limit: format.money(limit) })}
          />
          <StillToCome bills={overview.bills} />
        </Stack>
      </Stack>
      <BudgetPace pace={pace} />
    </Card>
  );
}
