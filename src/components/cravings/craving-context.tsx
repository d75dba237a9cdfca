import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import type { Money } from '@/domain/money';
import { goalShareOf, type Owned } from '@/domain/savings/craving-context';
import { type Jar, lackOf } from '@/domain/savings/jar';
import { useFormat } from '@/hooks/use-settings';

const MOST_NAMED = 3;

/** A price as a share of what a savings goal still lacks. */
export function GoalHint({ price, jars }: { price: Money | null; jars: Jar[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const goal = goalShareOf(price, jars);
  if (!goal) return null;
  const values = {
    name: goal.jar.name,
    amount: format.money(lackOf(goal.jar)),
    percent: format.percent(goal.share),
  };
  return (
    <Hint
      icon="flag-outline"
      words={t(goal.share < 1 ? 'cravings.shareOfGoal' : 'cravings.completesGoal', values)}
    />
  );
}

/** What the household already owns of the kind. */
export function OwnedHint({ owned }: { owned: Owned[] }): ReactElement | null {
  const { t } = useTranslation();
  if (owned.length === 0) return null;
  const names = owned.slice(0, MOST_NAMED).map(({ name, wears }) => {
    if (wears === null) return name;
    return wears === 0 ? t('wear.ownedUnworn', { name }) : t('wear.owned', { name, count: wears });
  });
  const values = { names: names.join(' · '), more: owned.length - MOST_NAMED };
  return (
    <Hint
      icon="home-outline"
      words={t(values.more > 0 ? 'cravings.ownedAndMore' : 'cravings.owned', values)}
    />
  );
}

function Hint({ icon, words }: { icon: IconName; words: string }): ReactElement {
  return (
    <Inline nowrap>
      <Icon name={icon} size={16} tone="accentIcon" />
      <Stack fill>
        <Caption>{words}</Caption>
      </Stack>
    </Inline>
  );
}
