import type { Money } from './money';

/** Aisles, the categories of expenses and of income, and storage places are all named, ordered lists. */
export const CATEGORY_SCOPES = ['item', 'expense', 'income', 'place'] as const;
export type CategoryScope = (typeof CATEGORY_SCOPES)[number];

export interface Category {
  id: string;
  scope: CategoryScope;
  /** Null on a built-in category that has not been renamed: its name comes from the catalogues. */
  name: string | null;
  /** The name of its picture. */
  icon: string;
  sortOrder: number;
}

/** A category as its form has it, with the name that it shows. */
export interface CategoryDraft extends Omit<Category, 'sortOrder'> {
  name: string;
}

/** What deleting a category would move or drop. */
export interface CategoryUse {
  /** Items, or entries with those in the trash. */
  records: number;
  bills: number;
  budget: Money | null;
}
