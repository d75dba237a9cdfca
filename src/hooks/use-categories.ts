import {
  deleteCategory,
  getCategoryUse,
  listCategories,
  moveCategory,
  restoreCategory,
  saveCategory,
} from '@/db/categories';
import type { Category, CategoryScope, CategoryUse } from '@/domain/category';
import { i18n } from '@/i18n/i18n';
import { categoryName } from '@/i18n/names';

import { useRead } from './use-read';
import { type ActionOf, useWrite } from './use-write';

export const useCategories = (scope: CategoryScope): Category[] | undefined => useRead(listCategories, scope);

/** The categories of expenses and of income. */
export function useMoneyCategories(): Category[] | undefined {
  const [ofExpenses, ofIncome] = [useCategories('expense'), useCategories('income')];
  return ofExpenses && ofIncome && [...ofExpenses, ...ofIncome];
}

export const useCategoryUse = (category: Category): CategoryUse | undefined =>
  useRead(getCategoryUse, category);

export const useSaveCategory = (): ActionOf<typeof saveCategory> => useWrite(saveCategory);

export const useMoveCategory = (): ActionOf<typeof moveCategory> => useWrite(moveCategory);

export const useDeleteCategory = (): ActionOf<typeof deleteCategory> =>
  useWrite(deleteCategory, {
    message: (_, category) => i18n.t('actions.deleted', { name: categoryName(i18n.t, category) }),
    undo: restoreCategory,
    untilNextWrite: true,
  });
