import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FigureLine } from '@/components/ui/figure-line';
import { SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { Caption } from '@/components/ui/text';
import type { FieldRules } from '@/domain/field-rules';
import { nextSolarOf, solarOf } from '@/domain/records/lunar';
import { LUNAR_YEARS, type LunarDay } from '@/domain/records/lunar-day';
import { useFieldRules, useForm } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import type { Day } from '@/utils/days';

export interface TypedLunarDay {
  lunar: LunarDay;
  /** Null for a festival, or a birthday whose year is not known. */
  year: number | null;
}

interface Props extends TypedLunarDay {
  onPick(typed: TypedLunarDay, solar: Day | null): void;
}

/** A lunar day as it is typed, over the solar day that it comes to. With no year, that is its next. */
export function LunarSheet({ year, lunar: { calendar, month, leap, day }, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const solarFor = (typed: TypedLunarDay): Day | null =>
    typed.year === null ? nextSolarOf(typed.lunar, today) : solarOf(typed.lunar, typed.year);
  const schema = (rules: FieldRules) =>
    z
      .object({
        year: z
          .string()
          .transform((typed) => typed.trim() || null)
          .pipe(rules.wholeNumber(LUNAR_YEARS[calendar].first, LUNAR_YEARS[calendar].last).nullable()),
        month: rules.wholeNumber(1, 12),
        leap: z.boolean(),
        day: rules.wholeNumber(1, 30),
      })
      .transform(({ year, ...rest }): TypedLunarDay => ({ lunar: { calendar, ...rest }, year }));
  const form = useForm({
    schema,
    initial: { year: String(year ?? ''), month: String(month), leap, day: String(day) },
    save: async (picked) => onPick(picked, solarFor(picked)),
  });
  const typed = schema(useFieldRules()).safeParse(useWatch({ control: form.control })).data;
  const solar = typed && solarFor(typed);

  return (
    <FormSheet title={t('dates.lunar.label')} form={form}>
      <FormGroup>
        <TextField
          form={form}
          name="year"
          label={t('dates.lunar.year')}
          placeholder={t('fields.optional')}
          inputMode="numeric"
        />
        <TextField form={form} name="month" label={t('dates.lunar.month')} inputMode="numeric" />
        <TextField form={form} name="day" label={t('dates.lunar.day')} inputMode="numeric" />
        <SwitchField form={form} name="leap" label={t('dates.lunar.leap')} />
      </FormGroup>
      <FigureLine
        label={t('dates.lunar.fallsOn')}
        figure={solar ? format.fullDay(solar) : '—'}
        tone="accentText"
      />
      <Caption>{t('dates.lunar.fallback')}</Caption>
    </FormSheet>
  );
}
