import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { DueBill } from '@/domain/bills/bill';
import { useReopenBills, useSkipBills } from '@/hooks/bills/use-bills';
import { useRestoreExpense } from '@/hooks/ledger/use-ledger';
import { useOneTap } from '@/hooks/use-one-tap';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { PaySheet } from './pay-sheet';

export interface BillActions {
  pay(due: DueBill): void;
  skip(due: DueBill): void;
  reopen(due: DueBill): void;
  restore(expenseId: string): void;
}

/** What can be done to one month's bill. A list calls this once and hands it to its rows. */
export function useBillActions(): BillActions {
  const skip = useOneTap(useSkipBills().run);
  const reopen = useOneTap(useReopenBills().run);
  const restore = useRestoreExpense();
  return {
    pay: (due) => openSheet(<PaySheet due={due} />),
    skip: (due) => skip([due]),
    reopen: (due) => reopen([due]),
    restore: restore.run,
  };
}

interface Props extends Pick<ButtonProps, 'variant' | 'grow'> {
  action: 'confirm' | 'payNow' | 'skip' | 'reopen' | 'restore';
  due: DueBill;
  onPress(due: DueBill): void;
}

/** Its spoken name says which bill and which day, since a list holds many with the same word. */
export function BillButton({ action, due, onPress, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(`bills.actions.${action}`);
  return (
    <Button
      {...button}
      label={label}
      spokenLabel={t('bills.actions.spoken', {
        action: label,
        name: due.name,
        date: format.day(due.dueDate),
      })}
      onPress={() => onPress(due)}
    />
  );
}
