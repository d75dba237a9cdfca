import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { type ChoreCycle, missedOn, nextDue, type TrackedChore } from '@/domain/records/chore';
import { useFormat, useToday } from '@/hooks/use-settings';

import { cycleWords } from './cycle-words';

const CYCLE_ICONS: Record<ChoreCycle, IconName> = {
  once: 'flag',
  daily: 'sunny',
  weekly: 'repeat',
  monthly: 'calendar-number',
  after_done: 'hourglass',
};

export function ChoreRow({ chore, onPress }: { chore: TrackedChore; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const next = nextDue(chore, today);
  const { lastDone } = chore;
  return (
    <Row
      icon={<IconDisc name={CYCLE_ICONS[chore.cycle]} />}
      title={chore.title}
      caption={[cycleWords(t, format, chore), chore.takers?.map(({ name }) => name).join(' → ')]}
      onPress={onPress}
    >
      <Inline gap="xs">
        {missedOn(chore, today) && <Badge tone="warning" label={t('chores.overdue')} />}
        {chore.tasks[today] === 'skipped' && <Badge label={t('chores.skippedToday')} />}
        {next && (
          <Badge
            tone="accentText"
            label={next === today ? t('chores.dueToday') : t('chores.nextDueOn', { day: format.day(next) })}
          />
        )}
        {lastDone === today && <Badge tone="positive" label={t('chores.doneToday')} />}
        {lastDone && lastDone < today && (
          <Badge label={t('chores.lastDoneOn', { day: format.day(lastDone) })} />
        )}
      </Inline>
    </Row>
  );
}
