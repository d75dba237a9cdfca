export const AISLES = [
  'produce',
  'bakery',
  'dairy',
  'meat_fish',
  'staples',
  'frozen',
  'drinks',
  'cleaning',
  'toiletries',
  'snacks',
  'medicine',
  'baby',
  'pets',
] as const;
/** The id of a built-in stock category. */
export type Aisle = (typeof AISLES)[number];

/** What the catalogue knows of something that households buy. */
export interface Good {
  name: string;
  aisle: Aisle;
  /** Null when there is no picture of this very thing. */
  picture: string | null;
  place: 'fridge' | 'freezer' | 'pantry' | null;
  /** In days: as bought and in its usual place, once opened, and in the freezer. */
  keeps: { fresh: number | null; opened: number | null; frozen: number | null };
  /** Not used up: a pan, a towel. */
  durable: boolean;
}

/** What is true of a good in any language. */
export type Facts = Omit<Good, 'name'>;
