import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import type { Language } from '../language';
import { GRAMMARS } from './grammar';
import { lexiconOf, type Term } from './lexicon';

/** A shorter word is too often one letter from another: batter and butter. */
const FEWEST_LETTERS = 7;

const commonTermsOf = memoize((language: Language): [key: string, term: Term][] =>
  [...lexiconOf(language)].flatMap(([key, [term]]) => (term?.role === 'common' ? [[key, term]] : [])),
);

/** Whether one letter added, dropped or changed makes one word the other. */
function isOneSlipFrom(word: string, key: string): boolean {
  const [short, long] = word.length < key.length ? [word, key] : [key, word];
  if (long.length - short.length > 1) return false;
  let same = 0;
  while (same < short.length && short[same] === long[same]) same++;
  return short.endsWith(long.slice(same + 1));
}

/** The common good that a line of one long word is a slip for: "cucmber". */
export function misspeltTerm(line: string, language: Language): Term | undefined {
  const [typed = '', ...more] = foldSearch(line).match(/[a-z]{3,}/g) ?? [];
  if (typed.length < FEWEST_LETTERS || more.length) return undefined;
  const word = GRAMMARS[language].stem(typed);
  return commonTermsOf(language).find(([key]) => key[0] === word[0] && isOneSlipFrom(word, key))?.[1];
}
