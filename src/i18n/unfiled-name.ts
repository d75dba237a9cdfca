import type { TFunction } from 'i18next';

import type { CategoryScope } from '@/domain/category';

import { categoryName } from './category-name';

/** What having no category, or no place, is called. */
export const unfiledName = (t: TFunction, scope: CategoryScope): string =>
  scope === 'place' ? t('categories.noPlace') : categoryName(t, null);
