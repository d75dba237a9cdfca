import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { Chore } from '@/domain/records/chore';
import { starterChores } from '@/domain/records/starter-chores';
import { useDeleteChore, useSaveChore } from '@/hooks/records/use-chores';
import { useOneTap } from '@/hooks/use-one-tap';
import { useFormat, useToday } from '@/hooks/use-settings';

import { cycleWords } from './cycle-words';
import { NoChores } from './no-chores';

/** An empty Chores, with common ones to add by one tap each. The rows hold still while several are chosen. */
export function ChoresStart({ chores, onDone }: { chores: Chore[]; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ScrollBody>
      <Card>
        {chores.length === 0 ? (
          <NoChores />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            message={t('chores.empty')}
            action={{ variant: 'primary', label: t('chores.showMine'), onPress: onDone }}
          />
        )}
      </Card>
      <Card>
        <CardHeader title={t('chores.common')} note={t('chores.tapToAdd')} />
        <Divided inset="control">
          {starterChores((starter) => t(`chores.starters.${starter}`), today).map((starter) => (
            <StarterRow
              key={starter.id}
              starter={starter}
              added={chores.some(({ id }) => id === starter.id)}
            />
          ))}
        </Divided>
      </Card>
    </ScrollBody>
  );
}

function StarterRow({ starter, added }: { starter: Chore; added: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSaveChore();
  const remove = useDeleteChore();
  const toggle = useOneTap(() => (added ? remove : save).run(starter));
  return (
    <Row
      leading={
        <Checkbox label={t('chores.addNamed', { name: starter.title })} checked={added} onChange={toggle} />
      }
      title={starter.title}
      caption={cycleWords(t, format, starter)}
      onPress={toggle}
    />
  );
}
