import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption } from '@/components/ui/text';
import { shareReached } from '@/domain/money';
import { type Jar, lackOf, monthlyNeedOf } from '@/domain/savings/jar';
import { useFormat, useToday } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';

/** How far a jar is towards its goal, if it has one. */
export function GoalProgress({ jar, thin }: { jar: Jar; thin?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const need = monthlyNeedOf(jar, useToday());
  if (jar.goal === null) return null;

  const lack = lackOf(jar);
  const share = shareReached(jar.balance, jar.goal);
  return (
    <Stack gap="xs">
      <ProgressBar thin={thin} share={share} colour={lack > 0 ? theme.accent : theme.positive} />
      <Inline spread gap="xs">
        <Caption>
          {t('savings.ofGoal', { percent: format.percent(share), goal: format.money(jar.goal) })}
        </Caption>
        {lack > 0 ? (
          <Caption>{t('savings.toGo', { amount: format.money(lack) })}</Caption>
        ) : (
          <Caption tone="positive">{t('savings.reached')}</Caption>
        )}
      </Inline>
      {jar.targetDate !== null && lack > 0 && (
        <Caption tone={need === null ? 'warning' : 'text'}>
          {need === null
            ? t('savings.targetPassed', { date: format.day(jar.targetDate) })
            : t('savings.perMonth', { amount: format.money(need), date: format.day(jar.targetDate) })}
        </Caption>
      )}
    </Stack>
  );
}
