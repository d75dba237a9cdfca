import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import type { OverviewRow } from '@/domain/bills/overview';
import { useFormat } from '@/hooks/use-settings';
import { amountText } from '@/i18n/ledger-text';

import { type BillActions, BillButton } from './bill-actions';
import { BillIcon } from './bill-icon';
import { intervalName } from './bill-words';
import { InstanceRow } from './instance-row';

interface Props {
  row: OverviewRow;
  actions: BillActions;
  onOpen(billId: string): void;
}

export function BillRow({ row, actions, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  if (row.group === 'paused') {
    const { id, kind, name, income } = row.bill;
    return (
      <Row
        icon={<BillIcon kind={kind} income={income} />}
        title={name}
        caption={intervalName(t, row.bill)}
        figure={amountText(format, row.bill)}
        figureTone="secondary"
        onPress={() => onOpen(id)}
      />
    );
  }
  if (row.group === 'upcoming') {
    const { due } = row;
    return (
      <Row
        icon={<BillIcon kind={due.kind} income={due.income} />}
        title={due.name}
        caption={[format.day(due.dueDate), amountText(format, due)]}
        onPress={() => onOpen(due.billId)}
        trailing={<BillButton variant="plain" action="payNow" due={due} onPress={actions.pay} />}
      />
    );
  }
  const { instance } = row;
  return (
    <InstanceRow
      title={instance.name}
      instance={instance}
      actions={actions}
      onPress={() => onOpen(instance.billId)}
    />
  );
}
