import { memoize } from '@/utils/memoize';

import { GRAMMARS } from '../goods/grammar';
import { findGood, isKnownName } from '../goods/match';
import type { Language } from '../language';
import { wordsFor } from './list-words';
import { anyOf } from './numerals';
import { type ReadLine, readList, type Writing } from './read-list';
import { withoutShop } from './remarks';

const MOST_ANDS = 5;

const andsFor = memoize((language: Language): RegExp => {
  const and = anyOf(wordsFor('ands', [language, 'en']));
  return new RegExp(` ${and} |(?<=[^ -ÿ])${and} ?(?=[^ -/:-ÿ])`, 'gi');
});

/** Whether the first thing only begins the second: "apple and mango juice", or "jus de pomme et poire". */
function shareAWord(first: string, second: string, language: Language): boolean {
  const endsWithThing = GRAMMARS[language].head === 'last';
  const [short, long] = endsWithThing ? [first, second] : [second, first];
  const words = long.split(' ');
  if (words.length < 2 || (endsWithThing && short.endsWith('s'))) return false;
  const [flavour = '', swapped] = endsWithThing
    ? [words[0], [short, ...words.slice(1)]]
    : [words.at(-1), [...words.slice(0, -1), short]];
  return (
    isKnownName(swapped.join(' '), language) ||
    findGood(flavour, language)?.aisle === findGood(short, language)?.aisle
  );
}

/** The goods that a text joins with "and". Null unless the catalogue knows each of them, and not the pair. */
function goodsIn(
  text: string,
  writing: Writing,
  read: (part: string) => ReadLine | undefined,
): ReadLine[] | null {
  const { language } = writing;
  const asGood = (part: string): ReadLine | null => {
    const line = read(part);
    return line && isKnownName(line.name, language) && findGood(line.name, language) ? line : null;
  };
  const [usualAnd] = wordsFor('ands', [language]);
  for (const { index, 0: and } of text.matchAll(andsFor(language))) {
    const first = asGood(text.slice(0, index));
    const [second, ...others] = (first && goodsIn(text.slice(index + and.length), writing, read)) ?? [];
    if (!first || !second) continue;
    const isOneThing =
      [usualAnd, 'and'].some((word) => isKnownName(`${first.name} ${word} ${second.name}`, language)) ||
      shareAWord(first.name, second.name, language);
    if (!isOneThing) return [first, second, ...others];
  }
  const whole = asGood(text);
  return whole && [whole];
}

/** "Milk and eggs" is two lines, and "mac and cheese" one. A line in our own form is never taken apart. */
export function splitAtAnd(line: ReadLine, writing: Writing): ReadLine[] {
  const { phrase, shop, ticked, stamp } = line;
  const ands = phrase?.match(andsFor(writing.language));
  if (!phrase || !ands || ands.length > MOST_ANDS) return [line];
  const read = (part: string): ReadLine | undefined => {
    const text = [ticked && '[x]', part, shop && `@${shop}`].filter(Boolean).join(' ');
    const [only, another] = readList({ ...writing, text }) ?? [];
    return only && !another ? { ...only, stamp } : undefined;
  };
  const goods = goodsIn(withoutShop(phrase).goods, writing, read) ?? [];
  return goods.length > 1 ? goods : [line];
}
