import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryField } from '@/components/categories/category-field';
import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { useForm } from '@/hooks/use-form';
import { useAddLines } from '@/hooks/use-shopping';

export function LineSheet({ heading }: { heading?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const add = useAddLines();
  const form = useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        quantity: rules.positiveQuantity,
        unit: rules.unit,
        categoryId: z.string().nullable(),
      }),
    initial: { name: '', quantity: '1', unit: '', categoryId: null },
    save: (values) => add.attempt([values]),
  });
  return (
    <FormSheet title={t('segments.shopping')} heading={heading} form={form} onSaved={form.reset}>
      <FormGroup>
        <TextField form={form} name="name" label={t('fields.name')} autoFocus />
        <TextField form={form} name="quantity" label={t('fields.quantity')} inputMode="decimal" />
        <TextField form={form} name="unit" label={t('fields.unit')} />
        <CategoryField form={form} name="categoryId" scope="item" />
      </FormGroup>
    </FormSheet>
  );
}
