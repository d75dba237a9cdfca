import type { Kind } from './kinds';

/**
 * One language's words. Commas part the names in a list, and slashes the spellings of one name.
 * Regular plurals, accents, capitals and the two kana need no spelling of their own.
 *
 * - `*Milk` is common, and is offered first.
 * - `~fillet` is a hint, which counts only when nothing else in the line is a good.
 * - `-powder` is an ending, which counts only after something else.
 */
export interface Vocabulary {
  goods: Partial<Record<Kind, string>>;
  /** Things of no aisle, so that a coffee table is not coffee. */
  others: string;
  /** Sizes, packs and cuts, which leave a good what it is. An ending here voids the name before it: `-free`. */
  qualifiers: string;
  /** What may move a good to another aisle, in a line without capitals or accents. */
  signs: Record<'fresh' | 'frozen' | 'canned' | 'dried' | 'body' | 'home' | 'baby' | 'pets', RegExp>;
}
