import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip, ChipRow } from '@/components/ui/chip';
import type { OnDelete } from '@/components/ui/form/delete-button';
import { AmountField, DayField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormRow } from '@/components/ui/form/form-row';
import { FormSheet } from '@/components/ui/form/form-sheet';
import {
  type Craving,
  CRAVING_TAGS,
  type CravingDetails,
  DEFAULT_THRESHOLD,
  MAX_THRESHOLD,
} from '@/domain/savings/craving';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';
import { toggled } from '@/utils/collections';
import type { Day } from '@/utils/days';

interface Props {
  title: string;
  heading?: ReactNode;
  craving?: Craving;
  /** Only an undecided craving has use for a threshold. */
  undecided: boolean;
  save(details: CravingDetails, decidedOn: Day): Promise<unknown>;
  onDelete?: OnDelete;
  /** Stands above the fields. */
  children?: ReactNode;
}

export function CravingForm({ craving, undecided, save, children, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useRecordId(craving?.id);
  const form = useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        price: rules.optionalAmount,
        threshold: rules.wholeNumber(1, MAX_THRESHOLD),
        tags: z.array(z.enum(CRAVING_TAGS)),
        decidedOn: rules.day,
      }),
    initial: {
      name: craving?.name ?? '',
      price: format.typedMoney(craving?.price ?? null),
      threshold: String(craving?.threshold ?? DEFAULT_THRESHOLD),
      tags: craving?.tags ?? [],
      decidedOn: craving?.decidedOn ?? today,
    },
    save: ({ decidedOn, ...details }) => save({ id, ...details }, decidedOn),
  });
  const tags = useWatch({ control: form.control, name: 'tags' });

  return (
    <FormSheet {...sheet} form={form}>
      {children}
      <FormGroup>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('cravings.example')}
          autoFocus={!craving}
        />
        <AmountField optional form={form} name="price" label={t('fields.price')} />
        {undecided && (
          <TextField
            form={form}
            name="threshold"
            label={t('cravings.threshold')}
            hint={t('cravings.thresholdHint')}
            inputMode="numeric"
          />
        )}
        {craving?.decidedOn && <DayField form={form} name="decidedOn" label={t('fields.date')} />}
        <FormRow stacked label={t('fields.tags')}>
          <ChipRow>
            {CRAVING_TAGS.map((tag) => (
              <Chip
                key={tag}
                label={t(`cravings.tags.${tag}`)}
                selected={tags.includes(tag)}
                onPress={() => form.set('tags', toggled(tags, tag))}
              />
            ))}
          </ChipRow>
        </FormRow>
      </FormGroup>
    </FormSheet>
  );
}
