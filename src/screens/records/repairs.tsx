import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { offerExpenseAfter } from '@/components/repairs/repair-expense-sheet';
import { RepairRow } from '@/components/repairs/repair-row';
import { RepairsHero } from '@/components/repairs/repairs-hero';
import { Band } from '@/components/ui/band';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import type { Repair, RepairStatus } from '@/domain/records/repair';
import { useMoveRepair, useRepairs } from '@/hooks/records/use-repairs';
import { useNavigator } from '@/hooks/use-navigator';
import { useOneTap } from '@/hooks/use-one-tap';
import { showFailure } from '@/hooks/use-write';

import type { Segment } from '../segment';

function Body(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { rows, summary: totals, loadMore } = useRepairs();
  const { attempt } = useMoveRepair();
  const move = useOneTap((repair: Repair, status: RepairStatus) =>
    attempt(repair, status).then(offerExpenseAfter, showFailure),
  );
  return (
    <List
      rows={rows}
      loadMore={loadMore}
      keyOf={({ id }) => id}
      header={totals && !!rows?.length && <RepairsHero totals={totals} />}
      groupOf={({ status }) => status}
      renderBand={({ status }) => <Band title={t(`repairs.statuses.${status}`)} />}
      renderRow={(repair) => (
        <RepairRow
          repair={repair}
          onPress={() => navigator.navigate('RepairEditor', { id: repair.id })}
          onMove={(status) => move(repair, status)}
        />
      )}
      empty={
        <EmptyState
          icon="hammer-outline"
          message={t('repairs.empty')}
          action={{ label: t('repairs.addFirst'), onPress: () => navigator.navigate('RepairEditor') }}
        />
      }
    />
  );
}

export const repairsSegment: Segment = {
  Body,
  add: (navigator) => navigator.navigate('RepairEditor'),
};
