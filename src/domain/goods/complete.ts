import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import type { Language } from '../language';
import type { Good } from './good';
import { toHiragana } from './grammar';
import { foldedSpellingsOf, goodOf, termsOf, type Term } from './lexicon';

/** The same Hangul consonants, as they end a syllable and as they begin one. */
const FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

/** Hangul is taken apart, so that 웅 on the way to 우유 already finds it. */
const asKeystrokes = (folded: string): string =>
  toHiragana(folded)
    .normalize('NFD')
    .replace(/[ᆨ-ᇂ]/g, (final) => INITIALS[FINALS.indexOf(final)] ?? final);

interface Offer {
  term: Term;
  keystrokes: string;
}

const offersOf = memoize((language: Language): Offer[] => {
  const spellings = asKeystrokes(foldedSpellingsOf(language)).split(',');
  return termsOf(language)
    .map((term, index) => ({ term, keystrokes: spellings[index] ?? '' }))
    .filter(
      ({ term: { kind, role } }) =>
        kind !== 'other' && kind !== 'qualifier' && (role === 'common' || role === 'plain'),
    );
});

const PENALTY = { uncommon: 100, laterWord: 200, insideWord: 400 };

function completeIn(language: Language, typed: string, limit: number): Good[] {
  const mayBeInside = !/^[a-z]{1,3}$|^[ᄀ-ᇂぁ-ゖ]$/.test(typed);
  const found: { term: Term; rank: number }[] = [];
  for (const { term, keystrokes } of offersOf(language)) {
    const place = keystrokes.indexOf(typed);
    if (place < 0) continue;
    const penalty =
      place === 0 ? 0 : keystrokes.includes(` ${typed}`) ? PENALTY.laterWord : PENALTY.insideWord;
    if (penalty === PENALTY.insideWord && !mayBeInside) continue;
    const rank = penalty + (term.role === 'common' ? 0 : PENALTY.uncommon) + term.name.length;
    found.push({ term, rank: keystrokes === typed ? 0 : rank });
  }
  const best = new Map<string, Term>();
  for (const { term } of found.sort((a, b) => a.rank - b.rank)) {
    if (best.size >= limit) break;
    best.set(term.name, term);
  }
  return [...best.values()].flatMap((term) => goodOf(term) ?? []);
}

/** Goods whose names go on from what is typed, common ones first. English ones when the language has none. */
export function completeGoods(typed: string, language: Language, limit: number): Good[] {
  const keystrokes = asKeystrokes(foldSearch(typed));
  if (!keystrokes) return [];
  const own = completeIn(language, keystrokes, limit);
  return own.length || language === 'en' || !/^[a-z]{3}/.test(keystrokes)
    ? own
    : completeIn('en', keystrokes, limit);
}
