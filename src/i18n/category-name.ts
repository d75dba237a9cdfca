import type { TFunction } from 'i18next';

import { type BuiltInCategoryId, UNCATEGORIZED } from '@/constants/categories';
import type { Category } from '@/domain/category';

/** A built-in category is translated until the user renames it. No category reads "Uncategorized". */
export const categoryName = (
  t: TFunction,
  category: Pick<Category, 'id' | 'name'> | null | undefined,
): string => category?.name ?? t(`builtIn.${(category?.id ?? UNCATEGORIZED) as BuiltInCategoryId}`);
