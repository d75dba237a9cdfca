import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import { FALLBACK_CATEGORIES } from '@/constants/categories';
import type { CategoryScope } from '@/domain/category';
import { useCategories } from '@/hooks/use-categories';
import { categoryName, unfiledName } from '@/i18n/names';

import { pictureOf } from './category-icon';

/** The catalogues have one set of words for places and one for every kind of category. */
export const kindOf = (scope: CategoryScope): 'place' | 'category' =>
  scope === 'place' ? 'place' : 'category';

/** A scope's categories in the user's order, to choose from. */
export function useCategoryOptions(scope: CategoryScope): Option<string>[] {
  const { t } = useTranslation();
  return (useCategories(scope) ?? []).map((category) => ({
    value: category.id,
    label: categoryName(t, category),
    picture: pictureOf(category),
  }));
}

/** Where a record can be filed. Money always has a category; anything else may have null. */
export function useFilingOptions(scope: CategoryScope): Option<string | null>[] {
  const { t } = useTranslation();
  const options = useCategoryOptions(scope);
  const none = { value: null, label: unfiledName(t, scope), picture: pictureOf(null) };
  return FALLBACK_CATEGORIES[scope] ? options : [...options, none];
}
