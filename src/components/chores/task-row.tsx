import type { ReactElement } from 'react';

import { Checkbox } from '@/components/ui/checkbox';
import { Row } from '@/components/ui/row';
import type { Task } from '@/domain/records/chore-agenda';

interface Props {
  task: Task;
  onTick(task: Task, done: boolean): void;
  onPress?: () => void;
}

export function TaskRow({ task, onTick, onPress }: Props): ReactElement {
  return (
    <Row
      leading={<Checkbox label={task.title} checked={task.done} onChange={(done) => onTick(task, done)} />}
      title={task.title}
      done={task.done}
      onPress={onPress}
    />
  );
}
