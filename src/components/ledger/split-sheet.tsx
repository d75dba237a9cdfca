import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCategoryOptions } from '@/components/categories/category-options';
import { Button } from '@/components/ui/button';
import { AmountField, SelectField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormRow } from '@/components/ui/form/form-row';
import { FormSheet } from '@/components/ui/form/form-sheet';
import type { Option } from '@/components/ui/option';
import { Text } from '@/components/ui/text';
import { type Entry, kindOf } from '@/domain/ledger/expense';
import { MOST_PARTS, partsWithRest } from '@/domain/ledger/split';
import { useSplitExpense } from '@/hooks/ledger/use-entry-changes';
import { useServices } from '@/hooks/use-app';
import { useFieldRules, useForm, useRecordId } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { sumOf } from '@/utils/collections';

/** Divides an entry among categories. The first part is whatever the others leave, so they always sum. */
export function SplitSheet({ entry }: { entry: Entry }): ReactElement | null {
  const categories = useCategoryOptions(kindOf(entry));
  return categories.length > 0 ? <SplitForm entry={entry} categories={categories} /> : null;
}

function SplitForm({ entry, categories }: { entry: Entry; categories: Option<string>[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { newId } = useServices();
  const { optionalSum } = useFieldRules();
  const split = useSplitExpense();
  const unusedCategory = (used: string[]): string =>
    categories.find(({ value }) => !used.includes(value))?.value ?? entry.categoryId;

  const firstId = useRecordId(undefined);
  const form = useForm({
    schema: () =>
      z.object({
        categoryId: z.string(),
        others: z.array(z.object({ id: z.string(), categoryId: z.string(), amount: optionalSum })),
      }),
    initial: {
      categoryId: entry.categoryId,
      others: [{ id: firstId, categoryId: unusedCategory([entry.categoryId]), amount: '' }],
    },
    save: async ({ categoryId, others }) => split.attempt(partsWithRest({ ...entry, categoryId }, others)),
  });
  const { fields, append } = useFieldArray({ control: form.control, name: 'others' });
  const [categoryId, others] = useWatch({ control: form.control, name: ['categoryId', 'others'] });
  const rest = entry.amount - sumOf(others, ({ amount }) => optionalSum.safeParse(amount).data ?? 0);

  const addPart = (): void => {
    const used = [categoryId, ...others.map((other) => other.categoryId)];
    append({ id: newId(), categoryId: unusedCategory(used), amount: '' });
  };

  return (
    <FormSheet title={t('ledger.split.title', { amount: format.money(entry.amount) })} form={form}>
      <FormGroup>
        <SelectField
          form={form}
          name="categoryId"
          label={t('ledger.split.part', { number: 1 })}
          options={categories}
        />
        <FormRow label={t('ledger.split.rest')}>
          <Text
            tabular
            variant="row"
            tone={rest > 0 ? 'text' : 'negative'}
            role="group"
            aria-label={`${t('ledger.split.rest')} ${format.money(rest)}`}
          >
            {format.money(rest)}
          </Text>
        </FormRow>
      </FormGroup>
      {fields.map(({ id }, index) => (
        <FormGroup key={id}>
          <SelectField
            form={form}
            name={`others.${index}.categoryId`}
            label={t('ledger.split.part', { number: index + 2 })}
            options={categories}
          />
          <AmountField
            form={form}
            name={`others.${index}.amount`}
            label={t('fields.amount')}
            optional={index > 0}
          />
        </FormGroup>
      ))}
      {fields.length + 1 < MOST_PARTS && (
        <Button variant="plain" icon="add" label={t('ledger.split.add')} onPress={addPart} />
      )}
    </FormSheet>
  );
}
