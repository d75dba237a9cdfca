import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoneByButton } from '@/components/people/done-by-button';
import { Button, IconButton } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Row } from '@/components/ui/row';
import type { Task } from '@/domain/records/chore-agenda';
import { useFormat } from '@/hooks/use-settings';

interface Props {
  task: Task;
  onTick(task: Task, done: boolean): void;
  caption?: string;
  /** Lets the user say who did it, even if it is nobody's. */
  asksWho?: boolean;
  onPress(): void;
  onDoToday?: () => void;
  onSkip?: () => void;
}

export function TaskRow({ task, caption, asksWho, onTick, onPress, onDoToday, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { person, missedOn } = task;
  const who = (asksWho || person) && <DoneByButton task={task} />;
  return (
    <Row
      leading={<Checkbox label={task.title} checked={task.done} onChange={(done) => onTick(task, done)} />}
      title={task.title}
      done={task.done}
      caption={[
        person && t(task.done ? 'turns.doneBy' : 'turns.whose', { name: person.name }),
        missedOn && t('chores.wasDue', { day: format.day(missedOn) }),
        caption,
      ]}
      onPress={onPress}
      trailing={
        (who || onSkip) && (
          <>
            {who}
            {onDoToday && (
              <Button
                variant="plain"
                label={t('chores.doToday')}
                spokenLabel={t('chores.doTodayNamed', { name: task.title })}
                onPress={onDoToday}
              />
            )}
            {onSkip && (
              <IconButton
                icon="play-skip-forward-outline"
                tone="secondary"
                label={t('chores.skipNamed', { name: task.title })}
                disabled={task.done}
                onPress={onSkip}
              />
            )}
          </>
        )
      }
    />
  );
}
