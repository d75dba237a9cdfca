import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { budgetStateOf } from '@/domain/budgets/budget';
import type { BudgetOutlook } from '@/domain/budgets/outlook';
import { useTheme } from '@/hooks/use-theme';

const COLOURS = { fine: 'accent', warning: 'warning', over: 'negative' } as const;

/** What is spent of a limit, with a tick at today's place in the month. */
export function BudgetBar({ outlook, thin }: { outlook: BudgetOutlook; thin?: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <ProgressBar
      thin={thin}
      share={outlook.spent / outlook.limit}
      mark={outlook.elapsed}
      colour={theme[COLOURS[budgetStateOf(outlook)]]}
    />
  );
}

/** The bar's colour in words, when it is not the usual one. */
export function BudgetBadge({ outlook }: { outlook: BudgetOutlook }): ReactElement | null {
  const { t } = useTranslation();
  const state = budgetStateOf(outlook);
  if (state === 'fine') return null;
  return (
    <Badge
      tone={COLOURS[state]}
      icon={state === 'over' ? 'alert-circle' : 'warning'}
      label={t(`budgets.states.${state}`)}
    />
  );
}
