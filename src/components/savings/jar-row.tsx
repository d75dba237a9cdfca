import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { Jar } from '@/domain/savings/jar';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { jarName } from '@/i18n/names';

import { GoalProgress } from './goal-progress';

const ICONS = { goal: 'flag', nest_egg: 'egg', reward: 'gift' } as const;

export function JarRow({ jar }: { jar: Jar }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <Row
      chevron
      title={jarName(t, jar)}
      caption={jar.kind === 'goal' ? undefined : t(`savings.purpose.${jar.kind}`)}
      icon={<IconDisc name={ICONS[jar.kind]} />}
      figure={format.money(jar.balance)}
      onPress={() => navigator.navigate('Jar', { id: jar.id })}
    >
      {jar.goal !== null && <GoalProgress thin jar={jar} />}
    </Row>
  );
}
