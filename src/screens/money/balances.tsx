import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/people/avatar';
import { SettleUpCard } from '@/components/people/settle-up-card';
import { StatementSheet } from '@/components/people/statement-sheet';
import { IconButton } from '@/components/ui/button';
import { Card, Divided } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useBalances } from '@/hooks/people/use-balances';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useSettings } from '@/hooks/use-settings';
import { signedMoney } from '@/i18n/ledger-text';
import { standingText } from '@/i18n/people-text';
import { openSheet } from '@/store/sheets.store';

/** By the sign of a balance, from −1. */
const TONES = ['negative', 'secondary', 'positive'] as const;

export function BalancesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { splitsCosts } = useSettings();
  const balances = useBalances();
  const title = t('balances.title');
  if (!balances) return <Screen title={title} />;

  if (!splitsCosts || balances.accounts.length < 2) {
    const action = { label: t('people.title'), onPress: () => navigator.navigate('People') };
    return (
      <Screen title={title}>
        <ScrollBody>
          <Card padded>
            <EmptyState icon="people-outline" message={t('balances.empty')} action={action} />
          </Card>
        </ScrollBody>
      </Screen>
    );
  }

  const share = (
    <IconButton
      icon="share-outline"
      label={t('balances.share')}
      onPress={() => openSheet(<StatementSheet />)}
    />
  );
  return (
    <Screen title={title} actions={share}>
      <ScrollBody>
        <Card>
          <Divided>
            {balances.accounts.map((account) => (
              <Row
                chevron
                key={account.id}
                icon={<Avatar person={account} />}
                title={account.name}
                caption={[
                  account.me && t('people.me'),
                  account.archived && t('people.archived'),
                  standingText(t, account.balance),
                ]}
                figure={signedMoney(format, account.balance)}
                figureTone={TONES[Math.sign(account.balance) + 1]}
                onPress={() => navigator.navigate('Person', { id: account.id })}
              />
            ))}
          </Divided>
        </Card>
        <SettleUpCard {...balances} />
      </ScrollBody>
    </Screen>
  );
}
