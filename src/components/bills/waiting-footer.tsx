import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { CardFooter } from '@/components/ui/card';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type DueBill, typicalPayment } from '@/domain/bills/bill';
import { totalDue } from '@/domain/bills/overview';
import { useConfirmBills, useSkipBills } from '@/hooks/bills/use-bills';
import { useFormat, useToday } from '@/hooks/use-settings';

/** Sums up what waits, bills and income apart, and settles all of it at once. */
export function WaitingFooter({ waiting }: { waiting: DueBill[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const confirm = useConfirmBills();
  const skip = useSkipBills();

  const sentence = (income: boolean): ReactElement | null => {
    const dues = waiting.filter((due) => due.income === income);
    const figures = { count: dues.length, amount: format.money(totalDue(dues)) };
    return dues.length > 0 ? (
      <Text variant="chip">{t(income ? 'bills.income.waiting' : 'bills.waiting', figures)}</Text>
    ) : null;
  };

  return (
    <CardFooter>
      {sentence(false)}
      {sentence(true)}
      <Inline>
        <Button
          grow
          variant="secondary"
          label={t('bills.actions.skipAll')}
          onPress={() => skip.run(waiting)}
        />
        <Button
          grow
          label={t('bills.actions.confirmAll')}
          onPress={() => confirm.run(waiting.map((due) => typicalPayment(due, today)))}
        />
      </Inline>
    </CardFooter>
  );
}
