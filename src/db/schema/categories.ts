import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CATEGORY_SCOPES } from '@/domain/category';

import { isCount, isName, isOneOf } from './checks';
import { withTraits } from './traits';

export const categories = withTraits(
  sqliteTable(
    'categories',
    {
      id: text('id').primaryKey(),
      scope: text('scope', { enum: CATEGORY_SCOPES }).notNull(),
      name: text('name'),
      icon: text('icon').notNull(),
      sortOrder: integer('sort_order').notNull(),
    },
    (t) => [isOneOf(t.scope, CATEGORY_SCOPES), isName(t.name), isName(t.icon), isCount(t.sortOrder)],
  ),
  { numbers: { sortOrder: 'plain' }, photos: [], tags: [], search: null, records: null },
);
