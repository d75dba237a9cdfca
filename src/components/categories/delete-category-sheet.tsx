import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui/form/delete-button';
import { FormGroup } from '@/components/ui/form/form-group';
import { SelectRow, SwitchRow } from '@/components/ui/form/rows';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Text } from '@/components/ui/text';
import { FALLBACK_CATEGORIES } from '@/constants/categories';
import type { Category } from '@/domain/category';
import { useCategoryUse, useDeleteCategory } from '@/hooks/use-categories';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { categoryName } from '@/i18n/names';

import { useFilingOptions } from './category-options';

const RECORDS = { item: 'items', place: 'items', expense: 'expenses', income: 'income' } as const;

/** Says what deleting a category moves, and asks where to and whether its budget goes along. */
export function DeleteCategorySheet({ category }: { category: Category }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { close } = useSheet();
  const use = useCategoryUse(category);
  const remove = useDeleteCategory();
  const heirs = useFilingOptions(category.scope).filter(({ value }) => value !== category.id);
  const [heirId, setHeirId] = useState<string | null>(FALLBACK_CATEGORIES[category.scope]);
  const [movesBudget, setMovesBudget] = useState(true);
  if (!use) return null;

  const moving = [
    use.records > 0 && t(`categories.delete.${RECORDS[category.scope]}`, { count: use.records }),
    use.bills > 0 &&
      t(`categories.delete.${category.scope === 'income' ? 'recurring' : 'bills'}`, { count: use.bills }),
  ].filter(Boolean);
  return (
    <Sheet
      title={t('categories.delete.title', { name: categoryName(t, category) })}
      footer={
        <DeleteButton onDelete={() => remove.attempt(category, heirId, movesBudget)} onDeleted={close} />
      }
    >
      <Text variant="chip" tone="secondary">
        {moving.join('\n') || t('categories.delete.unused')}
      </Text>
      {(moving.length > 0 || use.budget !== null) && (
        <FormGroup>
          <SelectRow
            label={t('categories.delete.moveTo')}
            options={heirs}
            value={heirId}
            onChange={setHeirId}
          />
          {use.budget !== null && (
            <SwitchRow
              label={t('budgets.move.label')}
              hint={t(movesBudget ? 'budgets.move.hint' : 'categories.delete.budget', {
                amount: format.money(use.budget),
                heir: heirs.find(({ value }) => value === heirId)?.label,
              })}
              value={movesBudget}
              onChange={setMovesBudget}
            />
          )}
        </FormGroup>
      )}
    </Sheet>
  );
}
