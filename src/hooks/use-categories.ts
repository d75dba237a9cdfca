import { listCategories } from '@/db/categories';
import type { Category, CategoryScope } from '@/domain/category';

import { useRead } from './use-read';

export const useCategories = (scope: CategoryScope): Category[] | undefined => useRead(listCategories, scope);
