import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TallyCard } from '@/components/people/tally-card';
import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import type { TrackedChore } from '@/domain/records/chore';
import { type AgendaEntry, agendaOf } from '@/domain/records/chore-agenda';
import { useChoreTally } from '@/hooks/people/use-people';
import { useDoChoreToday, useSkipChores, useTickTask } from '@/hooks/records/use-chores';
import { useNavigator } from '@/hooks/use-navigator';
import { useOneTap } from '@/hooks/use-one-tap';
import { useFormat, useToday } from '@/hooks/use-settings';

import { ChoreRow } from './chore-row';
import { ChoresHero } from './chores-hero';
import { TaskRow } from './task-row';

/** From this many missed chores on, as after a holiday, they can be skipped at once. */
const MANY_MISSED = 3;

export function ChoreList({ chores }: { chores: TrackedChore[] }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const format = useFormat();
  const today = useToday();
  const tick = useTickTask();
  const makeUp = useOneTap(tick.run);
  const doToday = useOneTap(useDoChoreToday().run);
  const skip = useOneTap(useSkipChores().run);
  const tally = useChoreTally() ?? [];
  const agenda = agendaOf(chores, today);
  const missed = agenda.flatMap(({ group, chore }) => (group === 'missed' ? chore : []));

  const renderBand = ({ group }: AgendaEntry): ReactElement => {
    if (group === 'today') return <Band title={t('days.today')} note={format.dayWithWeekday(today)} />;
    if (group !== 'missed') return <Band title={t(`chores.${group}`)} />;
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
    if (entry.group === 'all') return <ChoreRow chore={chore} onPress={edit} />;
    const isMissed = entry.group === 'missed';
    return (
      <TaskRow
        task={entry.task}
        asksWho={tally.length > 0}
        onTick={isMissed ? makeUp : tick.run}
        onPress={edit}
        onDoToday={isMissed ? () => doToday(chore) : undefined}
        onSkip={entry.task.anyTime ? undefined : () => skip([chore])}
      />
    );
  };

  return (
    <List
      inset="text"
      rows={agenda}
      keyOf={({ group, chore }) => `${group} ${chore.id}`}
      header={<ChoresHero chores={chores} />}
      footer={tally.length > 0 && <TallyCard tally={tally} chores={chores} />}
      groupOf={({ group }) => group}
      renderBand={renderBand}
      renderRow={renderRow}
    />
  );
}
