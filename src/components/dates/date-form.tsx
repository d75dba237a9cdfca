import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TagsField } from '@/components/tags/tags-field';
import { ChoiceField, DayField, SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { countOf, type DateEvent, firstWarningOf, WARN_DAYS } from '@/domain/records/date-event';
import { useDeleteDateEvent, useSaveDateEvent } from '@/hooks/records/use-dates';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useSettings, useToday } from '@/hooks/use-settings';
import type { Day } from '@/utils/days';

import { countWords } from './count-words';

const BLANK = { title: '', date: null, yearly: false, pinned: false, warnDays: null, tags: [] };

export function DateForm({ event }: { event?: DateEvent }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const id = useRecordId(event?.id);
  const save = useSaveDateEvent();
  const remove = useDeleteDateEvent();
  const form = useForm({
    schema: (rules) =>
      z.object({
        title: rules.name,
        date: rules.day,
        yearly: z.boolean(),
        pinned: z.boolean(),
        warnDays: z.number().nullable(),
        tags: rules.tags,
      }),
    initial: event ?? BLANK,
    save: (values) => save.attempt({ ...values, id }),
  });
  const [date, yearly, warnDays] = useWatch({ control: form.control, name: ['date', 'yearly', 'warnDays'] });
  const warningHint = useWarningHint(date, yearly, warnDays);

  return (
    <FormScreen
      title={event ? t('dates.edit') : t('dates.new')}
      form={form}
      onDelete={event && (() => remove.attempt(event))}
    >
      <FormGroup>
        <TextField
          form={form}
          name="title"
          label={t('fields.title')}
          placeholder={t('dates.example')}
          autoFocus={!event}
        />
        <DayField
          form={form}
          name="date"
          label={t('fields.date')}
          shortcuts="ahead"
          hint={date ? countWords(t, countOf({ date, yearly }, today)) : undefined}
        />
        <SwitchField form={form} name="yearly" label={t('dates.yearly')} />
        <SwitchField form={form} name="pinned" label={t('dates.pin')} />
      </FormGroup>
      <FormGroup>
        <ChoiceField
          form={form}
          name="warnDays"
          label={t('dates.warn.label')}
          hint={warningHint}
          options={[
            { value: null, label: t('dates.warn.default') },
            ...WARN_DAYS.map((count) => ({
              value: count,
              label: count === 0 ? t('dates.warn.none') : t('dates.warn.days', { count }),
            })),
          ]}
        />
      </FormGroup>
      <FormGroup>
        <TagsField form={form} name="tags" />
      </FormGroup>
    </FormScreen>
  );
}

/** Says from which day the reminder will name the date. */
function useWarningHint(date: Day | null, yearly: boolean, warnDays: number | null): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { lookAheadDays, reminderOn, mutedSubjects } = useSettings();
  if (date === null) return undefined;
  const first = firstWarningOf({ date, yearly, warnDays }, today, lookAheadDays);
  if (first === null) return t('dates.warn.never');
  const day = format.dayWithWeekday(first);
  return reminderOn && !mutedSubjects.includes('dates')
    ? t('dates.warn.from', { day })
    : t('dates.warn.fromOnceOn', { day });
}
