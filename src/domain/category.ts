/** Stock categories, expense categories and storage places are all named, ordered lists. */
export const CATEGORY_SCOPES = ['item', 'expense', 'place'] as const;
export type CategoryScope = (typeof CATEGORY_SCOPES)[number];

export interface Category {
  id: string;
  scope: CategoryScope;
  /** Null on a built-in category that has not been renamed: its name comes from the catalogues. */
  name: string | null;
  icon: string;
  sortOrder: number;
}
