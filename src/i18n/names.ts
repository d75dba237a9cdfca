import type { TFunction } from 'i18next';

import { type BuiltInCategoryId, UNCATEGORIZED } from '@/constants/categories';
import type { Category, CategoryScope } from '@/domain/category';
import type { Jar } from '@/domain/savings/jar';
import { foldKey } from '@/utils/text';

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

/**
 * Where a guess at a built-in category goes, among the household's categories of that scope: to the
 * built-in, or else to their own of that name in any language. Null when they have neither.
 */
export function categoryIdFor(
  builtInId: string,
  categories: readonly Pick<Category, 'id' | 'name'>[],
): string | null {
  if (categories.some(({ id }) => id === builtInId)) return builtInId;
  const names = builtInNames(builtInId).map(foldKey);
  return categories.find(({ name }) => name !== null && names.includes(foldKey(name)))?.id ?? null;
}

export const jarName = (t: TFunction, { kind, name }: Pick<Jar, 'kind' | 'name'>): string =>
  name ?? t(kind === 'reward' ? 'savings.rewardFund' : 'savings.nestEgg');
