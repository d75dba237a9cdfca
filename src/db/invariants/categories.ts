import { sql } from 'drizzle-orm';

import { BUILT_IN_CATEGORIES, OTHER_INCOME, UNCATEGORIZED } from '@/constants/categories';

import { among } from '../conditions';
import { forbidden, type Invariant, required } from './rules';
import { categories } from '../schema/categories';

export const CATEGORIES_INVARIANTS: Invariant[] = [
  required(
    categories,
    'has_uncategorized',
    sql`${categories.id} = ${UNCATEGORIZED} AND ${categories.scope} = 'expense'`,
  ),
  required(
    categories,
    'has_other_income',
    sql`${categories.id} = ${OTHER_INCOME} AND ${categories.scope} = 'income'`,
  ),
  forbidden(
    categories,
    'own_has_name',
    sql`${categories.name} IS NULL AND NOT ${among(
      categories.id,
      BUILT_IN_CATEGORIES.map(({ id }) => id),
    )}`,
  ),
  // One with a name may be the household's own, from before a built-in took that id.
  forbidden(
    categories,
    'built_in_keeps_scope',
    sql`${categories.name} IS NULL AND EXISTS (SELECT 1 FROM json_each(${JSON.stringify(BUILT_IN_CATEGORIES)})
      WHERE value ->> 'id' = ${categories.id} AND value ->> 'scope' <> ${categories.scope})`,
  ),
];
