import type { CategoryScope } from '@/domain/category';

import type { PictureName } from './pictures';

/** Built-in categories in their first order. The ids are stored, so they never change. */
export const BUILT_IN_CATEGORIES = [
  { id: 'groceries', scope: 'expense', icon: 'shopping-cart' },
  { id: 'eating_out', scope: 'expense', icon: 'fork-and-knife-with-plate' },
  { id: 'transport', scope: 'expense', icon: 'bus' },
  { id: 'housing', scope: 'expense', icon: 'house' },
  { id: 'utilities', scope: 'expense', icon: 'high-voltage' },
  { id: 'household', scope: 'expense', icon: 'couch-and-lamp' },
  { id: 'health', scope: 'expense', icon: 'stethoscope' },
  { id: 'clothing', scope: 'expense', icon: 't-shirt' },
  { id: 'leisure', scope: 'expense', icon: 'video-game' },
  { id: 'education', scope: 'expense', icon: 'books' },
  { id: 'gifts', scope: 'expense', icon: 'wrapped-gift' },
  { id: 'subscriptions', scope: 'expense', icon: 'spiral-calendar' },
  { id: 'travel', scope: 'expense', icon: 'airplane' },
  { id: 'children', scope: 'expense', icon: 'teddy-bear' },
  { id: 'pet_care', scope: 'expense', icon: 'dog-face' },
  { id: 'uncategorized', scope: 'expense', icon: 'dots' },
  { id: 'salary', scope: 'income', icon: 'briefcase' },
  { id: 'bonus', scope: 'income', icon: 'trophy' },
  { id: 'side_income', scope: 'income', icon: 'laptop' },
  { id: 'benefits', scope: 'income', icon: 'classical-building' },
  { id: 'investments', scope: 'income', icon: 'chart-increasing' },
  { id: 'gifts_received', scope: 'income', icon: 'red-envelope' },
  { id: 'other_income', scope: 'income', icon: 'money-bag' },
  { id: 'produce', scope: 'item', icon: 'aisle-produce' },
  { id: 'bakery', scope: 'item', icon: 'aisle-bakery' },
  { id: 'dairy', scope: 'item', icon: 'aisle-dairy' },
  { id: 'meat_fish', scope: 'item', icon: 'aisle-meat-fish' },
  { id: 'staples', scope: 'item', icon: 'aisle-staples' },
  { id: 'snacks', scope: 'item', icon: 'aisle-snacks' },
  { id: 'frozen', scope: 'item', icon: 'snowflake' },
  { id: 'drinks', scope: 'item', icon: 'aisle-drinks' },
  { id: 'cleaning', scope: 'item', icon: 'aisle-cleaning' },
  { id: 'toiletries', scope: 'item', icon: 'aisle-toiletries' },
  { id: 'medicine', scope: 'item', icon: 'aisle-medicine' },
  { id: 'baby', scope: 'item', icon: 'aisle-baby' },
  { id: 'pets', scope: 'item', icon: 'paw' },
  { id: 'fridge', scope: 'place', icon: 'fridge' },
  { id: 'freezer', scope: 'place', icon: 'snowflake' },
  { id: 'pantry', scope: 'place', icon: 'shelves' },
] as const satisfies readonly { id: string; scope: CategoryScope; icon: PictureName }[];

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];

export const GROCERIES: BuiltInCategoryId = 'groceries';
export const SALARY: BuiltInCategoryId = 'salary';
export const UNCATEGORIZED: BuiltInCategoryId = 'uncategorized';
export const OTHER_INCOME: BuiltInCategoryId = 'other_income';

/** What a record with no other category has. These cannot be deleted. */
export const FALLBACK_CATEGORIES: Record<CategoryScope, BuiltInCategoryId | null> = {
  expense: UNCATEGORIZED,
  income: OTHER_INCOME,
  item: null,
  place: null,
};
