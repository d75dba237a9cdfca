import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption } from '@/components/ui/text';
import { type Craving, isPastThreshold } from '@/domain/savings/craving';
import { useServices } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  craving: Craving;
  /** Also offers −1, to take back a stray tap. */
  correctable?: boolean;
  onAdd(id: string, count: number): void;
}

/** How often a craving was thought about, against its threshold. */
export function ThoughtCounter({ craving, correctable, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { shell } = useServices();
  const { id, name, thoughtCount, threshold } = craving;
  const due = isPastThreshold(craving);

  const step = (label: string, count: number): ReactElement => (
    <Button
      variant="secondary"
      label={label}
      spokenLabel={`${label} ${name}`}
      disabled={thoughtCount + count < 0}
      onPress={() => {
        shell.tap();
        onAdd(id, count);
      }}
    />
  );

  return (
    <Inline nowrap gap="md">
      <Stack fill gap="xs">
        <Inline spread gap="xxs">
          <Caption tone="text" accessibilityLiveRegion="polite">
            {t('cravings.thoughts', { count: thoughtCount })}
          </Caption>
          <Caption tone={due ? 'warning' : 'secondary'}>
            {due ? t('cravings.timeToDecide') : t('cravings.decideAt', { threshold })}
          </Caption>
        </Inline>
        <ProgressBar thin share={thoughtCount / threshold} colour={due ? theme.warning : theme.accent} />
      </Stack>
      {correctable && step('−1', -1)}
      {step('+1', 1)}
    </Inline>
  );
}
