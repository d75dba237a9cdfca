import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TagsField } from '@/components/tags/tags-field';
import { ChoiceField, DayField, SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { MoreFields } from '@/components/ui/form/more-fields';
import { countOf, type DateEvent, firstWarningOf, WARN_DAYS } from '@/domain/records/date-event';
import { dateSchema, enteredDate, typedDateOf } from '@/domain/records/date-fields';
import { lunarDayFor } from '@/domain/records/lunar';
import { useDeleteDateEvent, useSaveDateEvent } from '@/hooks/records/use-dates';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useSettings, useToday } from '@/hooks/use-settings';

import { CalendarFields } from './calendar-fields';
import { countWords } from './count-words';
import { NoteField, TimeField } from './date-extras';

/** Those whose speakers often keep dates by the moon, and so are offered that unasked. */
const LUNAR_LANGUAGES = ['zh-Hans', 'zh-Hant', 'ko'];

export function DateForm({ event }: { event?: DateEvent }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const id = useRecordId(event?.id);
  const save = useSaveDateEvent();
  const remove = useDeleteDateEvent();
  const form = useForm({
    schema: dateSchema,
    initial: typedDateOf(event),
    save: async (values) => save.attempt({ ...enteredDate(values), id }),
  });
  const [date, yearly, calendar, entered, countsYears, warnDays] = useWatch({
    control: form.control,
    name: ['date', 'yearly', 'calendar', 'lunar', 'countsYears', 'warnDays'],
  });
  const timing =
    date === null
      ? null
      : { date, yearly, countsYears, warnDays, lunar: calendar && lunarDayFor(date, calendar, entered) };
  const warningHint = useWarningHint(timing);
  const offersLunar = LUNAR_LANGUAGES.includes(useFormat().language) || !!event?.lunar;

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
          hint={timing ? countWords(t, countOf(timing, today)) : undefined}
        />
        {offersLunar && <CalendarFields form={form} />}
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
      <MoreFields
        form={form}
        names={['note']}
        open={!!event && (!!event.time || !!event.note || !event.countsYears)}
      >
        {!offersLunar && <CalendarFields form={form} />}
        {yearly && <SwitchField form={form} name="countsYears" label={t('dates.countsYears')} />}
        <TimeField form={form} />
        <NoteField form={form} />
      </MoreFields>
    </FormScreen>
  );
}

/** Says from which day the reminder will name the date. */
function useWarningHint(timing: Parameters<typeof firstWarningOf>[0] | null): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { lookAheadDays, reminderOn, mutedSubjects } = useSettings();
  if (timing === null) return undefined;
  const first = firstWarningOf(timing, today, lookAheadDays);
  if (first === null) return t('dates.warn.never');
  const day = format.dayWithWeekday(first);
  return reminderOn && !mutedSubjects.includes('dates')
    ? t('dates.warn.from', { day })
    : t('dates.warn.fromOnceOn', { day });
}
