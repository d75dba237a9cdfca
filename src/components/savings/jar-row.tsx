import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import type { Jar } from '@/domain/savings/jar';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { jarName } from '@/i18n/names';

import { GoalProgress } from './goal-progress';
import { JarIcon } from './jar-icon';

export function JarRow({ jar }: { jar: Jar }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <Row
      chevron
      title={jarName(t, jar)}
      caption={jar.kind === 'goal' ? undefined : t(`savings.purpose.${jar.kind}`)}
      icon={<JarIcon kind={jar.kind} />}
      figure={format.money(jar.balance)}
      onPress={() => navigator.navigate('Jar', { id: jar.id })}
    >
      {jar.goal !== null && <GoalProgress thin jar={jar} />}
    </Row>
  );
}
