import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, IconButton } from '@/components/ui/button';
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

/** What can be done to one turn of a bill. A list calls this once and hands it to its rows. */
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
  action: 'confirm' | 'payNow' | 'skip' | 'restore';
  due: DueBill;
  onPress(due: DueBill): void;
}

/** Says which bill and which day, since a list holds many buttons with the same word. */
function useSpokenLabel(action: string, { name, dueDate }: DueBill): string {
  const { t } = useTranslation();
  return t('bills.actions.spoken', { action, name, date: useFormat().day(dueDate) });
}

export function BillButton({ action, due, onPress, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(action === 'payNow' && due.income ? 'bills.income.receiveNow' : `bills.actions.${action}`);
  return (
    <Button {...button} label={label} spokenLabel={useSpokenLabel(label, due)} onPress={() => onPress(due)} />
  );
}

/** A symbol, because every settled row has one beside its amount. */
export function ReopenButton({ due, onPress }: Pick<Props, 'due' | 'onPress'>): ReactElement {
  const { t } = useTranslation();
  const label = useSpokenLabel(t('bills.actions.reopen'), due);
  return <IconButton icon="arrow-undo-outline" tone="secondary" label={label} onPress={() => onPress(due)} />;
}
