import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardFooter, Divider } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import { Text } from '@/components/ui/text';
import { typicalPayment } from '@/domain/bills/bill';
import type { BillsOverview } from '@/domain/bills/overview';
import { useConfirmBills, useSkipBills } from '@/hooks/bills/use-bills';
import { useFormat } from '@/hooks/use-settings';
import { sumOf } from '@/utils/collections';

export function BillsSummary({ waiting, leftToPay, inArrears, paid, perMonth }: BillsOverview): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirmBills();
  const skip = useSkipBills();
  return (
    <Card>
      <Stack padded gap="md">
        <HeroFigure label={t(inArrears ? 'bills.leftWithEarlier' : 'bills.leftToPay')}>
          {format.money(leftToPay)}
        </HeroFigure>
        <Divider />
        <StatColumns
          stats={[
            { label: t('bills.paidThisMonth'), figure: format.money(paid) },
            { label: t('bills.perMonth'), figure: format.money(perMonth) },
          ]}
        />
      </Stack>
      {waiting.length > 1 && (
        <CardFooter>
          <Text variant="chip">
            {t('bills.waiting', {
              count: waiting.length,
              amount: format.money(sumOf(waiting, (due) => due.amount)),
            })}
          </Text>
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
              onPress={() => confirm.run(waiting.map(typicalPayment))}
            />
          </Inline>
        </CardFooter>
      )}
    </Card>
  );
}
