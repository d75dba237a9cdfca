import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DealingRow } from '@/components/people/dealing-row';
import { PaymentRows } from '@/components/people/settle-up-card';
import { AbsentRecord } from '@/components/ui/absent-record';
import { Band } from '@/components/ui/band';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { HeroFigure } from '@/components/ui/figure';
import { Stack } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useDealingsOf } from '@/hooks/people/use-balances';
import { useFormat } from '@/hooks/use-settings';
import { standingText } from '@/i18n/people-text';

/** One person's balance, and all that it comes from. */
export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const { summary: balances, ...dealings } = useDealingsOf(id);
  const account = balances?.accounts.find((each) => each.id === id);
  if (!balances || !account) return <AbsentRecord title={t('balances.title')} record={balances && null} />;

  const { accounts, plan } = balances;
  return (
    <Screen title={account.name}>
      <List
        {...dealings}
        keyOf={(dealing) => dealing.id}
        header={
          <Card>
            <Stack padded>
              <HeroFigure label={standingText(t, account.balance)}>
                {format.money(Math.abs(account.balance))}
              </HeroFigure>
            </Stack>
            <PaymentRows
              accounts={accounts}
              plan={plan.filter(({ fromId, toId }) => fromId === id || toId === id)}
            />
          </Card>
        }
        renderBand={() => <Band title={t('balances.history')} />}
        renderRow={(dealing) => <DealingRow dealing={dealing} personId={id} accounts={accounts} />}
        empty={<EmptyState icon="receipt-outline" message={t('balances.noHistory')} />}
      />
    </Screen>
  );
}
