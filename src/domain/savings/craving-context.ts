import { foldSearch } from '@/utils/text';

import type { Money } from '../money';
import { type Jar, lackOf } from './jar';
import { withoutColours } from '../wardrobe/likeness';

const SMALLEST_SHARE = 0.01;
/** From this length a word is also known at the end of a compound, as "Jacke" is in "Winterjacke". */
const SHORTEST_ENDING = 4;
/** Kana, Han and Hangul, in which no space need mark a word. */
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

interface GoalShare {
  jar: Jar;
  /** The price over what the jar lacks. From 1 on, the price would complete it. */
  share: number;
}

/** A price set against the nearest goal that it would not complete, or else the largest that it would. */
export function goalShareOf(price: Money | null, jars: readonly Jar[]): GoalShare | null {
  if (price === null) return null;
  const open = jars.filter((jar) => lackOf(jar) > 0).sort((a, b) => lackOf(a) - lackOf(b));
  const jar = open.find((candidate) => lackOf(candidate) >= price) ?? open.at(-1);
  if (!jar) return null;
  const share = price / lackOf(jar);
  return share < SMALLEST_SHARE ? null : { jar, share };
}

/** A name's folded words, without a plural's "s". Numbers and words such as "of" say too little. */
export const tellingWordsOf = (name: string): string[] =>
  foldSearch(name)
    .split(/[^\p{L}\p{M}]+/u)
    .filter((word) => word.length > 2 || UNSPACED.test(word))
    .map((word) => (word.length > 3 ? word.replace(/s$/, '') : word));

function holdsWord(word: string, part: string): boolean {
  if (UNSPACED.test(part)) return part.length > 1 ? word.includes(part) : word.endsWith(part);
  return part.length >= SHORTEST_ENDING ? word.endsWith(part) : word === part;
}

const holdsAll = (words: string[], parts: string[]): boolean =>
  parts.length > 0 && parts.every((part) => words.some((word) => holdsWord(word, part)));

/** One name must hold all of the other's words: "Black wool coat" is like "Wool coat", not "Black tea". */
export function areAlike(one: string, other: string): boolean {
  const [a, b] = [tellingWordsOf(one), tellingWordsOf(other)];
  return holdsAll(a, b) || holdsAll(b, a);
}

/** Something in stock, or a piece and how often it was worn. */
export interface Owned {
  name: string;
  wears: number | null;
}

/** A garment in another colour is still the same garment. */
export const isLikeCraving = ({ name, wears }: Owned, craving: string): boolean =>
  areAlike(name, craving) || (wears !== null && areAlike(withoutColours(name), withoutColours(craving)));
