import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pictureOf } from '@/components/categories/category-icon';
import { divisionWords } from '@/components/people/sharing-words';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, CardFooter } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TrackedBill } from '@/domain/bills/bill';
import { nextDue } from '@/domain/bills/schedule';
import type { Category } from '@/domain/category';
import { nameOf } from '@/domain/people/person';
import { usePauseBill, useResumeBill } from '@/hooks/bills/use-bills';
import { useDueSharing } from '@/hooks/people/use-sharing';
import { useOneTap } from '@/hooks/use-one-tap';
import { useFormat, useToday } from '@/hooks/use-settings';
import { amountText } from '@/i18n/ledger-text';
import { categoryName } from '@/i18n/names';
import { payerText } from '@/i18n/people-text';

import { type BillActions, BillButton } from './bill-actions';
import { intervalName } from './bill-words';

interface Props {
  bill: TrackedBill;
  category: Category | undefined;
  actions: BillActions;
}

/** A bill's template, and when it is next due. */
export function BillCard({ bill, category, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const next = nextDue(bill, useToday());
  const { people, sharing } = useDueSharing(next);
  const pause = usePauseBill(bill.name);
  const resume = useResumeBill(bill.name);
  const pauseOrResume = useOneTap(() => (bill.active ? pause : resume).run(bill.id));
  return (
    <Card>
      <Stack padded>
        <HeroFigure label={t('bills.fields.amount')}>{amountText(format, bill)}</HeroFigure>
        <Inline>
          <Badge icon="repeat" label={intervalName(t, bill)} />
          <Badge picture={pictureOf(category)} label={categoryName(t, category)} />
          {sharing?.paidBy && (
            <>
              <Badge icon="person" label={payerText(t, nameOf(people, sharing.paidBy), false)} />
              <Badge icon="people" label={divisionWords(t, people, sharing.division)} />
            </>
          )}
        </Inline>
      </Stack>
      {bill.active ? (
        <CardFooter>
          <Text variant="row">{t('bills.nextDue', { date: format.dayWithWeekday(next.dueDate) })}</Text>
          <Inline>
            <Button grow variant="secondary" label={t('bills.actions.pause')} onPress={pauseOrResume} />
            <BillButton grow variant="secondary" action="skip" due={next} onPress={actions.skip} />
            <BillButton grow variant="secondary" action="payNow" due={next} onPress={actions.pay} />
          </Inline>
        </CardFooter>
      ) : (
        <CardFooter>
          <Text variant="row">{t('bills.whilePaused')}</Text>
          <Button label={t('bills.actions.resume')} onPress={pauseOrResume} />
        </CardFooter>
      )}
    </Card>
  );
}
