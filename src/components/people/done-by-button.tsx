import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/overlay/option-sheet';
import { Touchable } from '@/components/ui/touchable';
import type { Task } from '@/domain/records/chore-agenda';
import { usePeople } from '@/hooks/people/use-people';
import { useTickTask } from '@/hooks/records/use-chores';
import { openSheet } from '@/store/sheets.store';

import { Avatar } from './avatar';
import { personOptions } from './sharing-words';

/** Shows whose a task is, and ticks it for whoever really did it. */
export function DoneByButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('turns.whoDidNamed', { name: task.title })}
      onPress={() => openSheet(<DoneBySheet task={task} />)}
      style={styles.target}
    >
      {task.person ? (
        <Avatar person={task.person} size={28} />
      ) : (
        <Icon name="person-circle-outline" size={30} tone="outline" />
      )}
    </Touchable>
  );
}

function DoneBySheet({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const people = usePeople();
  const tick = useTickTask();
  if (!people) return null;
  return (
    <OptionSheet
      title={t('turns.whoDid')}
      options={personOptions(people)}
      value={(task.done && task.person?.id) || ''}
      onPick={(id) => tick.run(task, true, id)}
    />
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', justifyContent: 'center' } });
