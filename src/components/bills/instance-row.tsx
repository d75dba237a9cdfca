import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sharingNotes } from '@/components/people/sharing-words';
import { Row } from '@/components/ui/row';
import { RowActions } from '@/components/ui/row-actions';
import type { BillInstance } from '@/domain/bills/bill';
import { stateOf } from '@/domain/bills/instance';
import { useDueSharing } from '@/hooks/people/use-sharing';
import { useFormat } from '@/hooks/use-settings';
import { amountText } from '@/i18n/ledger-text';

import { type BillActions, BillButton, ReopenButton } from './bill-actions';
import { BillIcon } from './bill-icon';

interface Props {
  title: string;
  instance: BillInstance;
  actions: BillActions;
  onPress?: () => void;
}

/** A turn that has fallen due or was settled, with whatever can still be done about it. */
export function InstanceRow({ title, instance, actions, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { people, sharing } = useDueSharing(instance);
  const state = stateOf(instance);
  const { expense, income } = instance;
  const amount = state === 'pending' ? instance.amount : instance.paid;
  const day = instance.status === 'confirmed' && expense ? expense.date : instance.dueDate;
  const wording =
    income && state !== 'skipped'
      ? (`bills.income.states.${state}` as const)
      : (`bills.states.${state}` as const);
  return (
    <>
      <Row
        icon={<BillIcon kind={instance.kind} income={income} />}
        title={title}
        caption={[
          t(wording, { date: format.day(day) }),
          ...(state === 'pending' ? sharingNotes(t, people, sharing) : []),
        ]}
        figure={amount === null ? undefined : amountText(format, { amount, income })}
        figureTone={income ? 'positive' : 'text'}
        onPress={onPress}
        trailing={state !== 'pending' && <ReopenButton due={instance} onPress={actions.reopen} />}
      />
      {state === 'pending' && (
        <RowActions>
          <BillButton variant="secondary" action="skip" due={instance} onPress={actions.skip} />
          <BillButton action="confirm" due={instance} onPress={actions.pay} />
        </RowActions>
      )}
      {state === 'trashed' && expense && (
        <RowActions>
          <BillButton
            variant="secondary"
            action="restore"
            due={instance}
            onPress={() => actions.restore(expense.id)}
          />
        </RowActions>
      )}
    </>
  );
}
