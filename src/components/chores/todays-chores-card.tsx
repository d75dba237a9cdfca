import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyCard } from '@/components/home/empty-card';
import { Button } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { type Task, tasksForHome } from '@/domain/records/chore-agenda';
import { useTickTask, useTodaysTasks } from '@/hooks/records/use-chores';
import { useOpenSegment } from '@/hooks/use-navigator';

import { NoChores } from './no-chores';
import { TaskRow } from './task-row';

export function TodaysChoresCard(): ReactElement | null {
  const { t } = useTranslation();
  const openSegment = useOpenSegment();
  const tasks = useTodaysTasks();
  if (tasks === undefined) return null;
  if (tasks === null)
    return (
      <EmptyCard title={t('chores.today')} segment="chores">
        <NoChores />
      </EmptyCard>
    );

  const missed = tasks.filter(({ missedOn }) => missedOn).length;
  const open = (): void => openSegment('chores');
  return (
    <Card>
      <CardHeader
        title={t('chores.today')}
        note={missed ? t('chores.missedCount', { count: missed }) : undefined}
        onPress={open}
      />
      <ShortList tasks={tasks} onOpen={open} />
    </Card>
  );
}

function ShortList({ tasks, onOpen }: { tasks: Task[]; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const tick = useTickTask();
  const [justTicked, setJustTicked] = useState<string[]>([]);
  const onTick = (task: Task, done: boolean): void => {
    setJustTicked((ids) => [...ids, task.choreId]);
    tick.run(task, done);
  };
  if (!useIsFocused() && justTicked.length > 0) setJustTicked([]);

  if (tasks.length === 0)
    return <Row icon={<IconDisc name="cafe" tone="secondary" />} title={t('chores.nothingDue')} />;

  const shown = tasksForHome(tasks, justTicked);
  const more = tasks.filter((task) => !task.done && !shown.includes(task)).length;
  return (
    <Divided inset="control">
      {shown.map((task) => (
        <TaskRow
          key={task.choreId}
          task={task}
          onTick={onTick}
          onPress={onOpen}
          caption={task.anyTime ? t('chores.anyTime') : undefined}
        />
      ))}
      {more > 0 && <Button variant="plain" label={t('chores.more', { count: more })} onPress={onOpen} />}
    </Divided>
  );
}
