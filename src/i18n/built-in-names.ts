import type { BuiltInCategoryId } from '@/constants/categories';

import { CATALOGUES } from './i18n';

/** A built-in category's names in all the languages. None for any other id. */
export const builtInNames = (id: string): string[] =>
  Object.values(CATALOGUES).flatMap((catalogue) => catalogue().builtIn[id as BuiltInCategoryId] ?? []);
