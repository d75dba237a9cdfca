import { foldKey, foldSearch } from '@/utils/text';

import type { Language } from '../language';
import type { Facts, Good } from './good';
import { closestTerm, headOf, phraseOf } from './head';
import { ALSO_COSMETIC, KINDS, type Kind } from './kinds';
import { lexiconOf, VOCABULARIES, type Term } from './lexicon';
import type { Vocabulary } from './vocabulary';

/** The language's own reading wins, unless English knows a longer name: "peanut butter" is no "Butter". */
function termOf(line: string, language: Language): Term | undefined {
  const own = headOf(line, language);
  const mayBeEnglish = language !== 'en' && (own ? /[a-z][ -][a-z]/ : /[a-z]{3}/).test(foldKey(line));
  const english = mayBeEnglish ? headOf(line, 'en') : null;
  return (english && (!own || english.words > Math.max(own.words, 1)) ? english : own)?.term;
}

/** A kind's facts, as changed by what else the line says: frozen peas, dried basil, dog shampoo. */
function factsOf(kind: Kind, says: (sign: keyof Vocabulary['signs']) => boolean): Facts {
  const facts = KINDS[kind];
  const { aisle, place, durable } = facts;
  if (aisle !== 'pets' && says('pets')) return KINDS[durable ? 'petGear' : place ? 'petFood' : 'petCare'];
  if (ALSO_COSMETIC.has(kind) && says('body')) return factsOf('skinCare', says);
  if (aisle === 'toiletries' && says('home')) return { ...facts, aisle: 'cleaning' };
  if (aisle === 'toiletries' && says('baby')) return { ...facts, aisle: 'baby' };
  if (!place || aisle === 'frozen') return facts;
  if (says('fresh')) return kind === 'driedHerb' ? KINDS.herb : kind === 'pasta' ? KINDS.freshPasta : facts;
  if (says('frozen')) {
    const days = facts.keeps.frozen ?? KINDS.frozenFood.keeps.frozen;
    return {
      ...KINDS.frozenFood,
      picture: facts.picture,
      keeps: { fresh: days, opened: null, frozen: days },
    };
  }
  if (
    (aisle === 'produce' || aisle === 'meat_fish' || kind === 'beans' || kind === 'pulses') &&
    says('canned')
  )
    return KINDS.can;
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

/**
 * Equal for two ways of writing one thing: banana and bananas, 玉ねぎ and タマネギ. Only forms of a name
 * that the catalogue knows are joined, so glass and glasses stay apart. It depends on the language and
 * on the catalogue, so it is compared and never stored.
 */
export function sameGoodKey(name: string, language: Language): string {
  const usualForm = (text: string): string | undefined => {
    if (/[^\p{L} '-]/u.test(text)) return undefined;
    for (const each of /[a-z]/.test(text) ? [language, 'en' as const] : [language]) {
      const terms = lexiconOf(each).get(phraseOf(foldSearch(text), each).letters) ?? [];
      const term = closestTerm(terms, text);
      if (term) return term.kind === 'qualifier' ? text : foldKey(term.name);
    }
    return undefined;
  };
  const typed = foldKey(name).replace(/[‘’ʼ]/g, "'");
  return (usualForm(typed) ?? typed).replace(/[^ ,()]+/g, (word) => usualForm(word) ?? word);
}
