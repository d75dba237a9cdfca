import type { CategoryScope } from '@/domain/category';

/** Built-in categories in their first order. The ids are stored, so they never change. */
export const BUILT_IN_CATEGORIES = [
  { id: 'groceries', scope: 'expense', icon: 'cart' },
  { id: 'eating_out', scope: 'expense', icon: 'restaurant' },
  { id: 'transport', scope: 'expense', icon: 'bus' },
  { id: 'housing', scope: 'expense', icon: 'home' },
  { id: 'utilities', scope: 'expense', icon: 'flash' },
  { id: 'household', scope: 'expense', icon: 'hammer' },
  { id: 'health', scope: 'expense', icon: 'medkit' },
  { id: 'clothing', scope: 'expense', icon: 'shirt' },
  { id: 'leisure', scope: 'expense', icon: 'game-controller' },
  { id: 'education', scope: 'expense', icon: 'school' },
  { id: 'gifts', scope: 'expense', icon: 'gift' },
  { id: 'uncategorized', scope: 'expense', icon: 'ellipsis-horizontal' },
  { id: 'produce', scope: 'item', icon: 'nutrition' },
  { id: 'bakery', scope: 'item', icon: 'cafe' },
  { id: 'dairy', scope: 'item', icon: 'egg' },
  { id: 'meat_fish', scope: 'item', icon: 'fish' },
  { id: 'staples', scope: 'item', icon: 'basket' },
  { id: 'frozen', scope: 'item', icon: 'snow' },
  { id: 'drinks', scope: 'item', icon: 'wine' },
  { id: 'cleaning', scope: 'item', icon: 'sparkles' },
  { id: 'toiletries', scope: 'item', icon: 'water' },
  { id: 'fridge', scope: 'place', icon: 'thermometer' },
  { id: 'freezer', scope: 'place', icon: 'snow' },
  { id: 'pantry', scope: 'place', icon: 'file-tray-stacked' },
] as const satisfies readonly { id: string; scope: CategoryScope; icon: string }[];

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];

export const GROCERIES: BuiltInCategoryId = 'groceries';

/** The one expense category that cannot be deleted. Items and lines have null instead. */
export const UNCATEGORIZED: BuiltInCategoryId = 'uncategorized';
