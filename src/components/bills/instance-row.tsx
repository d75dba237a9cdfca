import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { RowActions } from '@/components/ui/row-actions';
import type { BillInstance } from '@/domain/bills/bill';
import { amountPaidFor, stateOf } from '@/domain/bills/instance';
import { useFormat } from '@/hooks/use-settings';

import { type BillActions, BillButton } from './bill-actions';
import { BillIcon } from './bill-icon';

interface Props {
  title: string;
  instance: BillInstance;
  actions: BillActions;
  onPress?: () => void;
}

/** A month that has fallen due or was settled, with whatever can still be done about it. */
export function InstanceRow({ title, instance, actions, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const state = stateOf(instance);
  const { expense } = instance;
  const amount = state === 'pending' ? instance.amount : amountPaidFor(instance);
  return (
    <>
      <Row
        icon={<BillIcon kind={instance.kind} />}
        title={title}
        caption={t(`bills.states.${state}`, { date: format.day(expense?.date ?? instance.dueDate) })}
        figure={amount === null ? undefined : format.money(amount)}
        onPress={onPress}
        trailing={
          (state === 'skipped' || state === 'purged') && (
            <BillButton variant="plain" action="reopen" due={instance} onPress={actions.reopen} />
          )
        }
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
