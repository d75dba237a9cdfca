import { CUPBOARD } from './cupboard';
import { FRESH } from './fresh';
import { HOUSEHOLD } from './household';

/** The facts of each kind of good. Every language files its own names under these kinds. */
export const KINDS = { ...FRESH, ...CUPBOARD, ...HOUSEHOLD };
export type Kind = keyof typeof KINDS;

/** Kinds that come in flavours or scents, and the kinds that those are named after. */
export const FLAVOURED = new Set<Kind>([
  'yogurt',
  'creamCheese',
  'biscuit',
  'dessert',
  'iceCream',
  'juice',
  'softDrink',
  'drink',
  'tea',
  'jam',
  'cereal',
  'crisps',
  'pizza',
  'soup',
  'stock',
  'cleaner',
  'laundry',
  'washingUp',
  'soap',
  'shampoo',
  'showerGel',
  'toothpaste',
  'babyFood',
  'catFood',
  'dogFood',
  'petFood',
]);
export const FLAVOURS = new Set<Kind>([
  'apple',
  'orange',
  'lemon',
  'lime',
  'banana',
  'mango',
  'peach',
  'cherries',
  'strawberries',
  'raspberries',
  'blueberries',
  'berries',
  'fruit',
  'tomato',
  'pepper',
  'herb',
  'ginger',
  'vegetable',
  'honey',
  'salt',
  'chocolate',
  'baking',
  'chicken',
  'beef',
  'salmon',
  'salami',
  'cannedFish',
]);

/** Foods that lend their names to skin care: hand cream, body milk. */
export const ALSO_COSMETIC = new Set<Kind>([
  'cream',
  'milk',
  'longLifeMilk',
  'butter',
  'oil',
  'water',
  'salt',
  'spice',
  'dessert',
]);

/** What a kind that is usually dried or tinned is when a line calls it fresh. */
export const WHEN_FRESH: Partial<Record<Kind, Kind>> = {
  driedHerb: 'herb',
  pasta: 'freshPasta',
  noodles: 'freshNoodles',
  cannedFish: 'fish',
};
