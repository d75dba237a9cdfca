import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RotaFields } from '@/components/people/rota-fields';
import { ChoiceField, DayField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { CHORE_CYCLES, type TrackedChore } from '@/domain/records/chore';
import { choreSchema, typedChoreOf } from '@/domain/records/chore-fields';
import { useDeleteChore, useSaveChore } from '@/hooks/records/use-chores';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import { addDays } from '@/utils/days';

import { CyclePreview } from './cycle-preview';
import { WeekdaysField } from './weekdays-field';

export function ChoreForm({ chore }: { chore?: TrackedChore }): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday } = useFormat();
  const today = useToday();
  const id = useRecordId(chore?.id);
  const save = useSaveChore();
  const remove = useDeleteChore();
  const form = useForm({
    schema: choreSchema,
    initial: typedChoreOf(chore, today),
    save: (values) => save.attempt({ ...values, id, weekStart: firstWeekday }),
  });
  const cycle = useWatch({ control: form.control, name: 'cycle' });
  const soon = [
    { label: t('days.today'), value: today },
    { label: t('days.tomorrow'), value: addDays(today, 1) },
    { label: t('calendar.oneWeek'), value: addDays(today, 7) },
  ];

  return (
    <FormScreen
      title={chore ? t('chores.edit') : t('chores.new')}
      form={form}
      onDelete={chore && (() => remove.attempt(chore))}
    >
      <FormGroup>
        <TextField
          form={form}
          name="title"
          label={t('fields.title')}
          placeholder={t('chores.example')}
          autoFocus={!chore}
        />
      </FormGroup>
      <FormGroup>
        <ChoiceField
          form={form}
          name="cycle"
          label={t('chores.cycle')}
          options={CHORE_CYCLES.map((value) => ({ value, label: t(`chores.cycles.${value}`) }))}
        />
        {cycle === 'weekly' && <WeekdaysField form={form} />}
        {cycle === 'monthly' && (
          <TextField
            form={form}
            name="monthDay"
            label={t('chores.monthDay')}
            hint={t('chores.monthDayHint')}
            inputMode="numeric"
            placeholder="15"
          />
        )}
        {cycle !== 'daily' && cycle !== 'once' && (
          <TextField
            form={form}
            name="every"
            label={t(`chores.every.${cycle}`)}
            inputMode="numeric"
            placeholder="2"
          />
        )}
        {cycle === 'once' && (
          <DayField optional form={form} name="dueOn" label={t('fields.date')} shortcuts={soon} />
        )}
        {cycle !== 'once' && (
          <DayField form={form} name="startsOn" label={t('chores.startsOn')} shortcuts={soon} />
        )}
      </FormGroup>
      <CyclePreview form={form} chore={chore} />
      <RotaFields form={form} />
    </FormScreen>
  );
}
