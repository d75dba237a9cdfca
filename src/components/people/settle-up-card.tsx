import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardFooter, CardHeader, Divided } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import type { Balances } from '@/domain/people/balances';
import { useFormat } from '@/hooks/use-settings';
import { partiesOf } from '@/i18n/people-text';
import { openSheet } from '@/store/sheets.store';

import { RepaymentSheet } from './repayment-sheet';

export function SettleUpCard({ accounts, plan }: Balances): ReactElement {
  const { t } = useTranslation();
  const settled = plan.length === 0;
  return (
    <Card>
      <CardHeader
        title={t('balances.settleUp')}
        note={settled ? undefined : t('balances.payments', { count: plan.length })}
      />
      {settled && (
        <Row icon={<IconDisc name="checkmark" tone="positive" />} title={t('balances.allSettled')} />
      )}
      <PaymentRows accounts={accounts} plan={plan} />
      <CardFooter>
        {!settled && <Caption>{t('balances.settleHint')}</Caption>}
        <Button
          variant="secondary"
          icon="add"
          label={t('balances.addRepayment')}
          onPress={() => openSheet(<RepaymentSheet accounts={accounts} draft={{}} />)}
        />
      </CardFooter>
    </Card>
  );
}

/** Each opens the repayment that records it. */
export function PaymentRows({ accounts, plan }: Balances): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Divided>
      {plan.map((payment) => (
        <Row
          chevron
          key={`${payment.fromId} ${payment.toId}`}
          icon={<IconDisc name="arrow-forward" />}
          title={t('balances.pays', partiesOf(accounts, payment))}
          figure={format.money(payment.amount)}
          onPress={() => openSheet(<RepaymentSheet accounts={accounts} draft={payment} />)}
        />
      ))}
    </Divided>
  );
}
