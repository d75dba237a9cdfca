import type { TFunction } from 'i18next';

import { type BuiltInCategoryId, UNCATEGORIZED } from '@/constants/categories';
import type { Category, CategoryScope } from '@/domain/category';
import type { Jar } from '@/domain/savings/jar';

import { CATALOGUES } from './i18n';

/** A built-in category is translated until the user renames it. No category reads "Uncategorized". */
export const categoryName = (
  t: TFunction,
  category: Pick<Category, 'id' | 'name'> | null | undefined,
): string => category?.name ?? t(`builtIn.${(category?.id ?? UNCATEGORIZED) as BuiltInCategoryId}`);

/** What having no category, or no place, is called. */
export const unfiledName = (t: TFunction, scope: CategoryScope): string =>
  scope === 'place' ? t('categories.noPlace') : categoryName(t, null);

/** A built-in category's names in all the languages. None for any other id. */
export const builtInNames = (id: string): string[] =>
  Object.values(CATALOGUES).flatMap((catalogue) => catalogue().builtIn[id as BuiltInCategoryId] ?? []);

export const jarName = (t: TFunction, { kind, name }: Pick<Jar, 'kind' | 'name'>): string =>
  name ?? t(kind === 'reward' ? 'savings.rewardFund' : 'savings.nestEgg');
