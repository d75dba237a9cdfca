import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { membersOf } from '@/domain/people/person';
import { useBalancesLater } from '@/hooks/people/use-balances';
import { usePayers } from '@/hooks/people/use-sharing';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';

/** On the Ledger of a household that splits costs: where I stand. */
export function BalancesCard(): ReactElement | null {
  return (usePayers()?.length ?? 0) > 1 ? <Standing /> : null;
}

function Standing(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const balances = useBalancesLater();
  if (balances?.plan.length === 0 && membersOf(balances.accounts).length === 0) return null;

  const mine = balances?.accounts.find(({ me }) => me)?.balance ?? 0;
  const whenEven = balances?.plan.length ? 'othersOwe' : 'allSettled';
  const whenUneven = mine > 0 ? 'youAreOwed' : 'youOwe';
  return (
    <Card>
      <Row
        chevron
        icon={<IconDisc name="people" />}
        title={t('balances.title')}
        caption={balances && t(`balances.${mine === 0 ? whenEven : whenUneven}`)}
        figure={mine === 0 ? undefined : format.money(Math.abs(mine))}
        figureTone={mine > 0 ? 'positive' : 'negative'}
        onPress={() => navigator.navigate('Balances')}
      />
    </Card>
  );
}
