import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Row } from '@/components/ui/row';
import type { Task } from '@/domain/records/chore-agenda';

interface Props {
  task: Task;
  onTick(task: Task, done: boolean): void;
  caption?: string;
  onPress(): void;
  onSkip?: () => void;
}

export function TaskRow({ task, caption, onTick, onPress, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Checkbox label={task.title} checked={task.done} onChange={(done) => onTick(task, done)} />}
      title={task.title}
      done={task.done}
      caption={caption}
      onPress={onPress}
      trailing={
        onSkip && (
          <IconButton
            icon="play-skip-forward-outline"
            tone="secondary"
            label={t('chores.skipNamed', { name: task.title })}
            disabled={task.done}
            onPress={onSkip}
          />
        )
      }
    />
  );
}
