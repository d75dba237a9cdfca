import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import type { Language } from '../language';
import { GRAMMARS } from './grammar';
import { lexiconOf, type Term } from './lexicon';

/** A shorter word is too often one letter from another: batter and butter. */
const FEWEST_LETTERS = 7;

const keysBeginning = memoize((language: Language, initial: string): string[] =>
  [...lexiconOf(language).keys()].filter((key) => key.startsWith(initial)),
);

/** Whether one letter added, dropped or changed makes one word the other. */
function isOneSlipFrom(word: string, key: string): boolean {
  const [short, long] = word.length < key.length ? [word, key] : [key, word];
  if (long.length - short.length > 1) return false;
  let same = 0;
  while (same < short.length && short[same] === long[same]) same++;
  return short.endsWith(long.slice(same + 1));
}

/** The term that a line of one long word is a slip for, when it can be no other: "cucmber". */
export function misspeltTerm(line: string, language: Language): Term | undefined {
  const [typed = '', ...more] = foldSearch(line).match(/[a-z]{3,}/g) ?? [];
  if (typed.length < FEWEST_LETTERS || more.length) return undefined;
  const word = GRAMMARS[language].stem(typed);
  const terms = keysBeginning(language, word.charAt(0))
    .filter((key) => isOneSlipFrom(word, key))
    .flatMap((key) => lexiconOf(language).get(key) ?? []);
  return terms.every(({ kind }) => kind === terms[0]?.kind) ? terms[0] : undefined;
}
