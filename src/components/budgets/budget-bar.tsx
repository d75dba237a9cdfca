import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { budgetStateOf, shareUsed } from '@/domain/budgets/budget';
import type { Pace } from '@/domain/budgets/pace';
import { useTheme } from '@/hooks/use-theme';

const COLOURS = { fine: 'accent', warning: 'warning', over: 'negative' } as const;

/** What is spent of a limit, with a tick at today's place in the month. */
export function BudgetBar({ pace, thin }: { pace: Pace; thin?: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <ProgressBar
      thin={thin}
      share={shareUsed(pace)}
      mark={pace.running ? pace.elapsed : undefined}
      colour={theme[COLOURS[budgetStateOf(pace)]]}
    />
  );
}

/** The bar's colour in words, when it is not the usual one. */
export function BudgetBadge({ pace }: { pace: Pace }): ReactElement | null {
  const { t } = useTranslation();
  const state = budgetStateOf(pace);
  if (state === 'fine') return null;
  return (
    <Badge
      tone={COLOURS[state]}
      icon={state === 'over' ? 'alert-circle' : 'warning'}
      label={t(`budgets.states.${state}`)}
    />
  );
}
