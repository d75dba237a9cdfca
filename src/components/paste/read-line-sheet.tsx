import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { QuantityField } from '@/components/stock/quantity-field';
import { UnitField } from '@/components/stock/unit-field';
import { SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import type { ReadLine } from '@/domain/paste/read-list';
import { sharedText } from '@/domain/paste/shared-text';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { describeError } from '@/i18n/describe-error';

interface Props {
  line: ReadLine;
  allowsZero: boolean;
  /** Gets the line in our own form, which reads back exactly. */
  onSave(text: string): void;
}

/** Corrects how one pasted line was read. */
export function ReadLineSheet({ line, allowsZero, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const doubt = line.problem && line.quantity === 0 ? describeError(line.problem) : undefined;
  const form = useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        quantity: allowsZero ? rules.quantity : rules.positiveQuantity,
        unit: rules.unit,
        note: rules.memo,
        ticked: z.boolean(),
      }),
    initial: {
      name: line.name,
      quantity: doubt ? '' : format.quantity(line.quantity),
      unit: line.unit,
      note: line.note ?? '',
      ticked: line.ticked,
    },
    save: async (corrected) => onSave(sharedText({ ...corrected, shop: line.shop }, format.marks.decimal)),
  });
  const unit = useWatch({ control: form.control, name: 'unit' });
  return (
    <FormSheet title={t('shopping.editLine')} form={form}>
      <FormGroup>
        <TextField form={form} name="name" label={t('fields.name')} placeholder={t('shopping.nameExample')} />
        <QuantityField
          form={form}
          name="quantity"
          label={t('fields.quantity')}
          unit={unit}
          hint={doubt}
          autoFocus={!!doubt}
        />
        <UnitField form={form} name="unit" />
        <TextField form={form} name="note" label={t('fields.note')} placeholder={t('fields.optional')} />
        <SwitchField form={form} name="ticked" label={t('shopping.bought')} />
      </FormGroup>
    </FormSheet>
  );
}
