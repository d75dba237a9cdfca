import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCategoryOptions } from '@/components/categories/category-options';
import { AmountField, SelectField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import type { Option } from '@/components/ui/option';
import { UNCATEGORIZED } from '@/constants/categories';
import type { Budget } from '@/domain/budgets/budget';
import { useBudgetOverview, useDeleteBudget, useSaveBudget } from '@/hooks/budgets/use-budgets';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';

import { LimitSuggestion } from './limit-suggestion';

/** Changes a budget's limit, or with no budget given sets one for a category. */
export function BudgetSheet({ budget }: { budget?: Budget }): ReactElement | null {
  const budgets = useBudgetOverview()?.budgets;
  const categories = useCategoryOptions('expense');
  if (!budgets || categories.length === 0) return null;
  return <BudgetForm budget={budget} budgets={budgets} categories={categories} />;
}

interface FormProps {
  budget?: Budget;
  budgets: Budget[];
  categories: Option<string>[];
}

function BudgetForm({ budget, budgets, categories }: FormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSaveBudget();
  const remove = useDeleteBudget();
  const [limits] = useState(() => new Map(budgets.map(({ category, limit }) => [category.id, limit])));
  const firstFree = categories.find(({ value }) => !limits.has(value))?.value ?? UNCATEGORIZED;
  const form = useForm({
    schema: (rules) => z.object({ categoryId: z.string(), limit: rules.amount }),
    initial: {
      categoryId: budget?.category.id ?? firstFree,
      limit: format.typedMoney(budget?.limit ?? null),
    },
    save: ({ categoryId, limit }) => save.attempt(categoryId, limit),
  });
  const categoryId = useWatch({ control: form.control, name: 'categoryId' });
  const replaced = limits.get(categoryId);

  return (
    <FormSheet
      title={budget ? categoryName(t, budget.category) : t('budgets.new')}
      form={form}
      onDelete={budget && (() => remove.attempt(budget.category))}
    >
      <FormGroup>
        {!budget && (
          <SelectField
            form={form}
            name="categoryId"
            label={t('fields.category')}
            options={categories}
            hint={replaced ? t('budgets.replaces', { amount: format.money(replaced) }) : undefined}
          />
        )}
        <AmountField form={form} name="limit" label={t('budgets.limit')} />
      </FormGroup>
      <LimitSuggestion
        categoryId={categoryId}
        onTake={(limit) => form.set('limit', format.typedMoney(limit))}
      />
    </FormSheet>
  );
}
