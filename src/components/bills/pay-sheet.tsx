import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { KeypadSheet } from '@/components/keypad/keypad-sheet';
import { SharingChips } from '@/components/people/sharing-chips';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Caption } from '@/components/ui/text';
import { type DueBill, typicalPayment } from '@/domain/bills/bill';
import { keypadRules } from '@/domain/ledger/keypad';
import { livedHereOn, membersOf } from '@/domain/people/person';
import { checkExactAmounts, type Sharing } from '@/domain/people/sharing';
import { useConfirmBills } from '@/hooks/bills/use-bills';
import { useDueSharing, useShareBill } from '@/hooks/people/use-sharing';
import { useForm } from '@/hooks/use-form';
import { useMonths, useMonthTitle } from '@/hooks/use-months';
import { useFormat, useToday } from '@/hooks/use-settings';

/** Confirms one turn of a bill, at the amount and on the day that it was really paid. */
export function PaySheet({ due }: { due: DueBill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = useMonths();
  const monthTitle = useMonthTitle();
  const confirm = useConfirmBills();
  const shareBill = useShareBill();
  const { sharing: own, people: everybody } = useDueSharing(due);
  const people = everybody.map((one) => (livedHereOn(one, due.dueDate) ? { ...one, archived: false } : one));
  const [sharing, setSharing] = useState<Sharing>();
  const isRedivided = JSON.stringify(sharing?.division) !== JSON.stringify(own?.division);
  const { amount, date, note } = typicalPayment(due, useToday());
  const form = useForm({
    schema: (rules) => z.object(keypadRules(rules)),
    initial: { amount: format.typedMoney(amount), date, note: note ?? '' },
    async save(paid) {
      if (sharing && isRedivided) checkExactAmounts(sharing, paid.amount);
      await confirm.attempt([{ ...paid, due, sharing }]);
    },
  });
  const countsIn = months.of(useWatch({ control: form.control, name: 'date' }) ?? date);

  const share = async (chosen: Sharing, remembers?: boolean): Promise<void> => {
    if (remembers) await shareBill.attempt(due.billId, chosen);
    setSharing(chosen);
  };
  const chips = own && !due.income && membersOf(people).length > 0 && (
    <SharingChips keeps="bill" form={form} people={people} value={sharing ?? own} onChange={share} />
  );
  return (
    <KeypadSheet title={due.name} form={form} changed={!!sharing} pinned={chips}>
      <Caption>{t('bills.payHint', { date: format.day(due.dueDate) })}</Caption>
      {countsIn !== months.of(due.dueDate) && (
        <Notice
          tone="secondary"
          icon="calendar"
          message={t('bills.countsIn', { month: monthTitle(countsIn) })}
        >
          <Button
            variant="secondary"
            label={t('bills.useDueDay')}
            onPress={() => form.set('date', due.dueDate)}
          />
        </Notice>
      )}
    </KeypadSheet>
  );
}
