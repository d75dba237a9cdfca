import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { KeypadSheet } from '@/components/keypad/keypad-sheet';
import { Caption } from '@/components/ui/text';
import { type DueBill, typicalPayment } from '@/domain/bills/bill';
import { keypadRules } from '@/domain/ledger/keypad';
import { useConfirmBills } from '@/hooks/bills/use-bills';
import { useForm } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

/** Confirms one turn of a bill, at the amount and on the day that it was really paid. */
export function PaySheet({ due }: { due: DueBill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirmBills();
  const { amount, date, note } = typicalPayment(due, useToday());
  const form = useForm({
    schema: (rules) => z.object(keypadRules(rules)),
    initial: { amount: format.typedMoney(amount), date, note: note ?? '' },
    save: (paid) => confirm.attempt([{ ...paid, due }]),
  });
  return (
    <KeypadSheet title={due.name} form={form}>
      <Caption>{t('bills.payHint', { date: format.day(due.dueDate) })}</Caption>
    </KeypadSheet>
  );
}
