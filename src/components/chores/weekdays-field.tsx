import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { FormRow } from '@/components/ui/form/form-row';
import { useField } from '@/components/ui/form/use-field';
import type { TypedChore } from '@/domain/records/chore-fields';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { toggled } from '@/utils/collections';

import { weekOf } from './cycle-words';

export function WeekdaysField({ form }: { form: Form<TypedChore> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ value, onChange, ...row }] = useField<TypedChore, number[]>({
    form,
    name: 'weekdays',
    label: t('chores.weekdays'),
  });
  return (
    <FormRow stacked {...row}>
      <ChipRow>
        {weekOf(format).map((day) => (
          <Chip
            key={day}
            label={format.weekday(day, 'short')}
            spokenLabel={format.weekday(day, 'long')}
            selected={value.includes(day)}
            onPress={() => onChange(toggled(value, day))}
          />
        ))}
      </ChipRow>
    </FormRow>
  );
}
