import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/form/fields';
import type { FieldProps } from '@/components/ui/form/use-field';
import type { Option } from '@/components/ui/option';
import type { CategoryScope } from '@/domain/category';
import { useCategories } from '@/hooks/use-categories';
import { categoryName } from '@/i18n/category-name';

import { iconOf } from './category-icon';

/** A scope's categories in the user's order, to choose from. */
export function useCategoryOptions(scope: CategoryScope): Option<string>[] {
  const { t } = useTranslation();
  return (useCategories(scope) ?? []).map((category) => ({
    value: category.id,
    label: categoryName(t, category),
    icon: iconOf(category),
  }));
}

interface Props<Typed extends FieldValues> extends Omit<FieldProps<Typed, unknown>, 'label'> {
  scope: CategoryScope;
}

/** Picks a category or a place. An expense always has one; anything else may have null. */
export function CategoryField<Typed extends FieldValues>({ scope, ...field }: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const options: Option<string | null>[] = useCategoryOptions(scope);
  const none = scope === 'place' ? t('fields.none') : categoryName(t, null);
  return (
    <SelectField
      {...field}
      label={t(scope === 'place' ? 'fields.place' : 'fields.category')}
      options={scope === 'expense' ? options : [...options, { value: null, label: none, icon: iconOf(null) }]}
    />
  );
}
