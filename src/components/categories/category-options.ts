import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import type { CategoryScope } from '@/domain/category';
import { useCategories } from '@/hooks/use-categories';
import { categoryName, unfiledName } from '@/i18n/names';

import { iconOf } from './category-icon';

/** The catalogues have one set of words for places and one for both kinds of category. */
export const kindOf = (scope: CategoryScope): 'place' | 'category' =>
  scope === 'place' ? 'place' : 'category';

/** A scope's categories in the user's order, to choose from. */
export function useCategoryOptions(scope: CategoryScope): Option<string>[] {
  const { t } = useTranslation();
  return (useCategories(scope) ?? []).map((category) => ({
    value: category.id,
    label: categoryName(t, category),
    icon: iconOf(category),
  }));
}

/** Where a record can be filed. An expense always has a category; anything else may have null. */
export function useFilingOptions(scope: CategoryScope): Option<string | null>[] {
  const { t } = useTranslation();
  const options = useCategoryOptions(scope);
  const none = unfiledName(t, scope);
  return scope === 'expense' ? options : [...options, { value: null, label: none, icon: iconOf(null) }];
}
