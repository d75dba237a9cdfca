import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from '@/components/reminder/agenda-row';
import { Band } from '@/components/ui/band';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { HeroFigure } from '@/components/ui/figure';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { useAgenda } from '@/hooks/reminder/use-reminder';
import { useFormat, useToday } from '@/hooks/use-settings';
import { type Day, daysBetween } from '@/utils/days';

const NEAR_DAYS = ['days.today', 'days.tomorrow'] as const;

export function UpcomingScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const agenda = useAgenda();

  const bandOf = (day: Day): ReactElement => {
    if (day < today) return <Band title={t('reminder.upcoming.overdue')} />;
    const count = daysBetween(today, day);
    const near = NEAR_DAYS[count];
    const date = format.dayWithWeekday(day);
    return near ? (
      <Band title={t(near)} note={date} />
    ) : (
      <Band title={date} note={t('dates.inDays', { count })} />
    );
  };

  return (
    <Screen title={t('actions.upcoming')} note={t('reminder.upcoming.span')}>
      <List
        rows={agenda?.entries}
        keyOf={({ kind, id, day }) => `${day} ${kind} ${id}`}
        groupOf={({ day }) => (day < today ? null : day)}
        renderBand={({ day }) => bandOf(day)}
        renderRow={(entry) => <AgendaRow entry={entry} />}
        header={
          agenda &&
          agenda.billCount > 0 && (
            <Card padded>
              <HeroFigure label={t('reminder.upcoming.bills', { count: agenda.billCount })}>
                {format.money(agenda.billTotal)}
              </HeroFigure>
            </Card>
          )
        }
        empty={<EmptyState icon="calendar-clear-outline" message={t('reminder.upcoming.empty')} />}
      />
    </Screen>
  );
}
