import { eq } from 'drizzle-orm';

import type { Category, CategoryScope } from '@/domain/category';

import type { Reader } from './database';
import { categories } from './schema/categories';

export const listCategories = ({ db }: Reader, scope: CategoryScope): Promise<Category[]> =>
  db.select().from(categories).where(eq(categories.scope, scope)).orderBy(categories.sortOrder);
