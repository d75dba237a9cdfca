import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoreRow } from '@/components/chores/chore-row';
import { ChoresHero } from '@/components/chores/chores-hero';
import { MissedRow } from '@/components/chores/missed-row';
import { NoChores } from '@/components/chores/no-chores';
import { TaskRow } from '@/components/chores/task-row';
import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { type AgendaEntry, agendaOf } from '@/domain/records/chore-agenda';
import { useChores, useDoChoreToday, useSkipChores, useTickTask } from '@/hooks/records/use-chores';
import { useNavigator } from '@/hooks/use-navigator';
import { useOneTap } from '@/hooks/use-one-tap';
import { useFormat, useToday } from '@/hooks/use-settings';

import type { Segment } from '../segment';

/** From this many missed chores on, as after a holiday, they can be skipped at once. */
const MANY_MISSED = 3;

function Body(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const format = useFormat();
  const today = useToday();
  const chores = useChores();
  const tick = useTickTask();
  const doToday = useOneTap(useDoChoreToday().run);
  const skip = useOneTap(useSkipChores().run);
  const agenda = chores && agendaOf(chores, today);
  const missed = agenda?.flatMap(({ group, chore }) => (group === 'missed' ? chore : [])) ?? [];

  const renderBand = ({ group }: AgendaEntry): ReactElement => {
    if (group === 'today') return <Band title={t('days.today')} note={format.dayWithWeekday(today)} />;
    if (group === 'all') return <Band title={t('chores.all')} />;
    return (
      <>
        <Band title={t('chores.missed')} />
        {missed.length >= MANY_MISSED && (
          <>
            <Button
              variant="plain"
              icon="play-skip-forward-outline"
              label={t('chores.skipAll')}
              onPress={() => skip(missed)}
            />
            <Divider />
          </>
        )}
      </>
    );
  };

  const renderRow = (entry: AgendaEntry): ReactElement => {
    const { chore } = entry;
    const edit = (): void => navigator.navigate('ChoreEditor', { id: chore.id });
    if (entry.group === 'today') return <TaskRow task={entry.task} onTick={tick.run} onPress={edit} />;
    if (entry.group === 'all') return <ChoreRow chore={chore} onPress={edit} />;
    return (
      <MissedRow
        title={chore.title}
        due={entry.due}
        onDoToday={() => doToday(chore)}
        onSkip={() => skip([chore])}
      />
    );
  };

  return (
    <List
      inset="text"
      rows={agenda}
      keyOf={({ group, chore }) => `${group} ${chore.id}`}
      header={!!chores?.length && <ChoresHero chores={chores} />}
      groupOf={({ group }) => group}
      renderBand={renderBand}
      renderRow={renderRow}
      empty={<NoChores />}
    />
  );
}

export const choresSegment: Segment = { Body, add: (navigator) => navigator.navigate('ChoreEditor') };
