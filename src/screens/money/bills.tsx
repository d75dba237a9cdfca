import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillActions } from '@/components/bills/bill-actions';
import { BillRow } from '@/components/bills/bill-row';
import { BillsSummary } from '@/components/bills/bills-summary';
import { Band } from '@/components/ui/band';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useBillsOverview } from '@/hooks/bills/use-bills';
import { type Navigator, useNavigator } from '@/hooks/use-navigator';

import type { Segment } from '../segment';

const add = (navigator: Navigator): void => navigator.navigate('BillEditor');

function Body(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const overview = useBillsOverview();
  const actions = useBillActions();
  const open = (id: string): void => navigator.navigate('Bill', { id });
  return (
    <List
      rows={overview?.rows}
      keyOf={(row) => row.key}
      groupOf={(row) => row.group}
      renderBand={(row) => <Band title={t(`bills.groups.${row.group}`)} />}
      renderRow={(row) => <BillRow row={row} actions={actions} onOpen={open} />}
      header={!!overview?.rows.length && <BillsSummary {...overview} />}
      empty={
        <EmptyState
          icon="repeat"
          message={t('bills.empty')}
          action={{ label: t('bills.addFirst'), onPress: () => add(navigator) }}
        />
      }
    />
  );
}

export const billsSegment: Segment = { Body, add };
