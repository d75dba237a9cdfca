import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatColumns } from '@/components/ui/stat-columns';
import { Text } from '@/components/ui/text';
import { missedOn, nextDue, type TrackedChore } from '@/domain/records/chore';
import { lacksWeekday, onceSaved } from '@/domain/records/chore-edit';
import { choreSchema, type TypedChore } from '@/domain/records/chore-fields';
import { useDoChoreToday } from '@/hooks/records/use-chores';
import { useDayName } from '@/hooks/use-day-name';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

import { cycleWords } from './cycle-words';

/** What the cycle in the form comes to. Absent while the cycle is incomplete. */
export function CyclePreview({
  form,
  chore,
}: {
  form: Form<TypedChore>;
  chore?: TrackedChore;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const dayName = useDayName();
  const doToday = useDoChoreToday();
  const typed = useWatch({ control: form.control });
  const rules = useFieldRules();
  // The cycle can be shown before a title is typed.
  const schedule = choreSchema(rules).safeParse({ ...typed, title: t('chores.new') }).data;
  if (!schedule || lacksWeekday(schedule)) return null;

  const saved = onceSaved(chore ?? null, { ...schedule, weekStart: format.firstWeekday }, today);
  const next = nextDue(saved, today);
  const noDay = missedOn(saved, today) ? t('chores.overdue') : '—';
  return (
    <Card padded>
      <Text variant="row">{cycleWords(t, format, schedule)}</Text>
      <StatColumns
        stats={[
          {
            label: t('chores.nextDue'),
            figure: next ? dayName(next) : noDay,
            tone: 'accentText',
          },
          { label: t('chores.lastDone'), figure: chore?.lastDone ? dayName(chore.lastDone) : '—' },
        ]}
      />
      {chore && !chore.tasks[today] && (
        <Button variant="secondary" label={t('chores.doToday')} onPress={() => doToday.run(chore)} />
      )}
    </Card>
  );
}
