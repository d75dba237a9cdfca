import { findGood, isKnownName } from '../goods/match';
import type { Language } from '../language';
import { wordsFor } from './list-words';
import { anyOf } from './numerals';
import { splitPhrase } from './split-phrase';

const FILLER = anyOf(wordsFor('fillers'));
const FILLERS = new RegExp(
  `^(?:${FILLER}(?: |(?<![a-z])))+|(?:,? |(?<=[^ -ÿ]))${FILLER}[!！]*$|[!！]+$`,
  'gi',
);

/** "Buy some milk" is milk. In "get well card" and "Some By Mi toner", no good or amount comes next. */
export function withoutFillers(phrase: string, language: Language): string {
  const rest = phrase.replace(FILLERS, '');
  if (rest === phrase || isKnownName(phrase, language)) return phrase;
  const [firstWord = ''] = rest.split(' ');
  const beginsGood = [rest, firstWord].some((words) => isKnownName(words, language));
  return (beginsGood || splitPhrase(rest, language)) && findGood(rest, language) ? rest : phrase;
}
