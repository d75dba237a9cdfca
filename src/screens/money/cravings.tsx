import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CravingEditor } from '@/components/cravings/craving-editor';
import { CravingRow } from '@/components/cravings/craving-row';
import { useDecide } from '@/components/cravings/use-decide';
import { ResistedFigures } from '@/components/savings/resisted-figures';
import { Band } from '@/components/ui/band';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useAddThoughts, useCravings, useOwnedByCraving } from '@/hooks/savings/use-cravings';
import { useJars } from '@/hooks/savings/use-savings';
import { openSheet } from '@/store/sheets.store';

import type { Segment } from '../segment';

const add = (): void => openSheet(<CravingEditor />);

function Body(): ReactElement | null {
  const { t } = useTranslation();
  const { summary: resisted, ...cravings } = useCravings();
  const jars = useJars();
  // Last in the queue, so that a tap's own result does not wait for the search.
  const owned = useOwnedByCraving();
  const addThoughts = useAddThoughts();
  const decide = useDecide();
  if (!resisted || !jars || !owned) return null;
  return (
    <List
      {...cravings}
      keyOf={({ id }) => id}
      groupOf={({ id, status }) => (status === 'active' ? id : null)}
      renderBand={({ status }) => status !== 'active' && <Band title={t('cravings.history')} />}
      renderRow={(craving) => (
        <CravingRow
          craving={craving}
          jars={jars}
          owned={owned[craving.id]}
          onAddThoughts={addThoughts.run}
          onDecide={decide}
        />
      )}
      header={
        !!cravings.rows?.length && (
          <Card padded>
            <ResistedFigures resisted={resisted} />
          </Card>
        )
      }
      empty={
        <EmptyState
          icon="heart-outline"
          message={t('cravings.empty')}
          action={{ label: t('cravings.addFirst'), onPress: add }}
        />
      }
    />
  );
}

export const cravingsSegment: Segment = { Body, add };
