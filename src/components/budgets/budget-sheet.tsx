import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCategoryOptions } from '@/components/categories/category-options';
import { Button } from '@/components/ui/button';
import { AmountField, SwitchField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormRow } from '@/components/ui/form/form-row';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { SelectRow } from '@/components/ui/form/rows';
import type { Option } from '@/components/ui/option';
import { type AnyBudget, categoryIdOf } from '@/domain/budgets/budget';
import type { Category } from '@/domain/category';
import {
  useBudgetOverview,
  useDeleteBudget,
  useResetCarryOver,
  useSaveBudget,
} from '@/hooks/budgets/use-budgets';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { budgetName, carriedText } from '@/i18n/ledger-text';

import { LimitSuggestion } from './limit-suggestion';

interface Props {
  /** Null for the total budget. With none given, the sheet asks. */
  category?: Category | null;
}

/** Sets or changes a budget, from this month on. */
export function BudgetSheet({ category }: Props): ReactElement | null {
  const budgets = useBudgetOverview(null)?.budgets;
  const categories = useCategoryOptions('expense');
  if (!budgets || categories.length === 0) return null;
  return <BudgetForm category={category} budgets={budgets} categories={categories} />;
}

interface FormProps extends Props {
  budgets: AnyBudget[];
  categories: Option<string>[];
}

function BudgetForm({ category, budgets, categories }: FormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSaveBudget();
  const reset = useResetCarryOver();
  const remove = useDeleteBudget();
  const [before] = useState(() => new Map(budgets.map((budget) => [categoryIdOf(budget), budget])));
  const asks = category === undefined;
  const firstId = (asks ? categories.find(({ value }) => !before.has(value))?.value : category?.id) ?? null;
  const edited = before.get(firstId);

  const form = useForm({
    schema: (rules) =>
      z.object({ categoryId: z.string().nullable(), limit: rules.amount, carryOver: z.boolean() }),
    initial: {
      categoryId: firstId,
      limit: format.typedMoney(edited?.monthlyLimit ?? null),
      carryOver: edited?.carryOver ?? false,
    },
    save: ({ categoryId, limit, carryOver }) => save.attempt(categoryId, limit, carryOver),
  });
  const [categoryId, carryOver] = useWatch({ control: form.control, name: ['categoryId', 'carryOver'] });
  const replaced = before.get(categoryId);
  const carried = budgets.find((budget) => categoryIdOf(budget) === categoryId)?.carried ?? 0;

  const choose = (id: string | null): void => {
    form.set('categoryId', id);
    if (before.get(id)?.carryOver) form.set('carryOver', true);
  };

  return (
    <FormSheet
      title={asks ? t('budgets.new') : budgetName(t, category)}
      form={form}
      onDelete={!asks && edited ? () => remove.attempt(category) : undefined}
    >
      <FormGroup>
        {asks && (
          <SelectRow
            label={t('fields.category')}
            options={[{ value: null, label: t('budgets.total'), icon: 'wallet-outline' }, ...categories]}
            hint={replaced && t('budgets.replaces', { amount: format.money(replaced.monthlyLimit) })}
            value={categoryId}
            onChange={choose}
          />
        )}
        <AmountField
          form={form}
          name="limit"
          label={t('budgets.limit')}
          hint={
            replaced ? t('budgets.fromThisMonth') : categoryId === null ? t('budgets.totalHint') : undefined
          }
        />
        <SwitchField
          form={form}
          name="carryOver"
          label={t('budgets.carry.label')}
          hint={t('budgets.carry.hint')}
        />
        {carryOver && carried !== 0 && (
          <FormRow label={carriedText(t, format, carried)}>
            <Button
              variant="plain"
              label={t('budgets.carry.reset')}
              spokenLabel={`${t('budgets.carry.reset')}: ${carriedText(t, format, carried)}`}
              onPress={() => reset.run(categoryId)}
            />
          </FormRow>
        )}
      </FormGroup>
      <LimitSuggestion
        categoryId={categoryId}
        onTake={(limit) => form.set('limit', format.typedMoney(limit))}
      />
    </FormSheet>
  );
}
