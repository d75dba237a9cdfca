import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import type { Language } from '../language';
import type { Good } from './good';
import { GRAMMARS, toHiragana } from './grammar';
import { KINDS, type Kind } from './kinds';
import { DE } from './names/de';
import { EN } from './names/en';
import { ES } from './names/es';
import { FR } from './names/fr';
import { JA } from './names/ja';
import { KO } from './names/ko';
import { ZH_HANS } from './names/zh-Hans';
import { ZH_HANT } from './names/zh-Hant';
import type { Vocabulary } from './vocabulary';

/** Each is a function, so that a language's words are evaluated only when they are needed. */
export const VOCABULARIES: Record<Language, () => Vocabulary> = {
  en: () => EN,
  'zh-Hans': () => ZH_HANS,
  'zh-Hant': () => ZH_HANT,
  ja: () => JA,
  ko: () => KO,
  es: () => ES,
  fr: () => FR,
  de: () => DE,
};

/** One spelling of one name. */
export interface Term {
  name: string;
  spelling: string;
  kind: Kind | 'other' | 'qualifier';
  role: 'common' | 'plain' | 'hint' | 'ending';
}

const ROLES: Record<string, Term['role']> = { '*': 'common', '~': 'hint', '-': 'ending' };

export const termsOf = memoize((language: Language): Term[] => {
  const { goods, others, qualifiers } = VOCABULARIES[language]();
  const lists = Object.entries({ ...goods, other: others, qualifier: qualifiers });
  const terms: Term[] = [];
  for (const [kind, list] of lists as [Term['kind'], string][]) {
    for (const written of list.split(',')) {
      const entry = written.trim();
      const role = ROLES[entry.charAt(0)] ?? 'plain';
      const spellings = (role === 'plain' ? entry : entry.slice(1)).split('/');
      for (const spelling of spellings) terms.push({ name: spellings[0] ?? spelling, spelling, kind, role });
    }
  }
  return terms;
});

/** Every term's spelling in order, between commas. One long text folds far faster than many short ones. */
export const foldedSpellingsOf = memoize((language: Language): string =>
  foldSearch(
    termsOf(language)
      .map((term) => term.spelling)
      .join(','),
  ),
);

/** Terms by their letters alone, without inflection. "Pâte", "pâtes" and "pâté" share a key. */
export const lexiconOf = memoize((language: Language): Map<string, Term[]> => {
  const keys = toHiragana(GRAMMARS[language].stem(foldedSpellingsOf(language)))
    .replace(/[ '&.-]/g, '')
    .split(',');
  const lexicon = new Map<string, Term[]>();
  termsOf(language).forEach((term, index) => {
    const key = keys[index] ?? '';
    lexicon.set(key, lexicon.get(key)?.concat(term) ?? [term]);
  });
  return lexicon;
});

export const goodOf = ({ name, kind }: Term): Good | null =>
  kind === 'other' || kind === 'qualifier' ? null : { name, ...KINDS[kind] };
