import { foldKey, foldSearch, truncate } from '@/utils/text';

import type { Language } from '../language';
import type { Facts, Good } from './good';
import { headOf } from './head';
import { ALSO_COSMETIC, KINDS, WHEN_FRESH, type Kind } from './kinds';
import { lexiconOf, VOCABULARIES, type Term } from './lexicon';
import { misspeltTerm } from './misspelt';
import { isAllWords, phraseOf } from './phrase';
import type { Vocabulary } from './vocabulary';

const ONE_WORD = /^[^a-z]*[a-z]+[^a-z]*$/;

/**
 * The language's own reading wins, unless English knows a longer name: in German, "peanut butter" is no
 * Butter and "bananas" no compound of Ananas.
 */
function termOf(line: string, language: Language): Term | undefined {
  const own = headOf(line, language);
  const folded = foldSearch(line);
  const isPartOfOnlyWord = language === 'de' && own?.words === 0 && ONE_WORD.test(folded);
  const wordsToBeat = !own || isPartOfOnlyWord ? 0 : Math.max(own.words, 1);
  const mayBeEnglish = language !== 'en' && (wordsToBeat ? /[a-z][ -][a-z]/ : /[a-z]/).test(folded);
  const english = mayBeEnglish ? headOf(line, 'en') : undefined;
  return (english && english.words > wordsToBeat ? english : own)?.term ?? misspeltTerm(line, language);
}

/** A kind's facts, as changed by what else the line says: frozen peas, dried basil, dog shampoo. */
function factsOf(kind: Kind, says: (sign: keyof Vocabulary['signs']) => boolean): Facts {
  const facts = KINDS[kind];
  const { aisle, place, durable } = facts;
  if (aisle !== 'pets' && says('pets')) return KINDS[durable ? 'petGear' : place ? 'petFood' : 'petCare'];
  if (ALSO_COSMETIC.has(kind) && says('body')) return factsOf('skinCare', says);
  if ((aisle === 'toiletries' || kind === 'pills') && says('home'))
    return KINDS[durable ? 'utensil' : 'household'];
  if (aisle === 'toiletries' && says('baby')) return { ...facts, aisle: 'baby' };
  if (!place || aisle === 'frozen') return facts;
  if (says('fresh')) return KINDS[WHEN_FRESH[kind] ?? kind];
  if (says('frozen')) {
    const days = facts.keeps.frozen ?? KINDS.frozenFood.keeps.frozen;
    return {
      ...KINDS.frozenFood,
      picture: facts.picture,
      keeps: { fresh: days, opened: null, frozen: days },
    };
  }
  const mayBeCanned = aisle === 'produce' || aisle === 'meat_fish' || kind === 'beans' || kind === 'pulses';
  if (mayBeCanned && says('canned')) return kind === 'tomato' ? KINDS.cannedTomatoes : KINDS.can;
  return aisle === 'produce' && says('dried') ? KINDS.driedFood : facts;
}

/** What a line of a shopping list is, or null when that is not sure. docs/goods.md has the rules. */
export function findGood(name: string, language: Language): Good | null {
  const term = termOf(name, language);
  if (!term || term.kind === 'other' || term.kind === 'qualifier') return null;
  // A sign within the good's own name is none: a hot dog is not for pets.
  const rest = foldSearch(name).replace(foldSearch(term.spelling), ' ');
  const vocabularies = [VOCABULARIES[language](), ...(/[a-z]/.test(rest) ? [VOCABULARIES.en()] : [])];
  return {
    name: term.name,
    ...factsOf(term.kind, (sign) => vocabularies.some(({ signs }) => signs[sign].test(rest))),
  };
}

/** The name that a text is a spelling or plural of. Null when it is unknown, or could be two things. */
function usualForm(text: string, language: Language): string | null {
  const folded = foldSearch(text);
  if (!isAllWords(folded)) return null;
  const terms = lexiconOf(language).get(phraseOf(folded, language).letters);
  if (!terms) return language !== 'en' && /[a-z]{3}/.test(text) ? usualForm(text, 'en') : null;
  const namesOf = (some: Term[]) => [
    ...new Set(some.map(({ name, kind }) => (kind === 'qualifier' ? text : foldKey(name)))),
  ];
  const candidates = [terms, terms.filter(({ spelling }) => foldSearch(spelling) === folded)].map(namesOf);
  return candidates.find((names) => names.length === 1)?.[0] ?? null;
}

/** Whether all of a text is one name of the catalogue: "orange juice" is, and "vinegar crisps" is not. */
export const isKnownName = (text: string, language: Language): boolean =>
  usualForm(foldKey(text), language) !== null;

/** Bounds the search for a name's other forms: "veg" may be vegetables, and is no vegan sausage roll. */
export function formsOf(name: string): { start: string; longest: number } {
  const folded = foldSearch(name);
  return { start: truncate(folded, folded.length > 4 ? 3 : 2), longest: 4 * folded.length };
}

/**
 * Equal for two ways of writing one thing: banana and bananas, 玉ねぎ and タマネギ. Only forms of a name
 * that the catalogue knows are joined, so glass and glasses stay apart. It depends on the language and
 * on the catalogue, so it is compared and never stored.
 */
export function sameGoodKey(name: string, language: Language): string {
  const typed = foldKey(name).replace(/[‘’ʼ]/g, "'");
  return (usualForm(typed, language) ?? typed).replace(
    /[^ ,()]+/g,
    (word) => usualForm(word, language) ?? word,
  );
}
