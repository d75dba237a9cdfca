import type { Language } from '../language';
import { GRAMMARS, toHiragana } from './grammar';
import { lexiconOf, type Term } from './lexicon';

const WORDS = /[a-z]+|\d+|[々ぁ-ゖァ-ヺー㐀-鿿가-힣]+/g;
const SCRIPTS = /[ぁ-ゖ][ぁ-ゖー]*|[ァ-ヺー]+|[^ぁ-ゖァ-ヺー]+/g;
/** These turn up by chance inside longer words, as "Ei" does in "Brei" and パン in ジャパン. */
const SHORT = /^(?:.|[ぁ-ゖー]{2}|[a-z]{2,3})$/;
const LONGEST_KEY = 32;

/** A part of a line as the lexicon spells it, with where its words, and its runs of one script, begin. */
export interface Phrase {
  letters: string;
  /** The same letters, with katakana left as it is. */
  written: string;
  words: number[];
  runs: number[];
}

export interface Match {
  terms: Term[];
  start: number;
  end: number;
}

/** Whether a phrase keeps all that a text says. It drops symbols, and scripts that the catalogue has not. */
export const isAllWords = (folded: string): boolean => /^[ '-]*$/.test(folded.replace(WORDS, ''));

export function phraseOf(folded: string, language: Language): Phrase {
  const phrase: Phrase = { letters: '', written: '', words: [], runs: [] };
  for (const word of GRAMMARS[language].stem(folded).match(WORDS) ?? []) {
    phrase.words.push(phrase.letters.length);
    for (const run of word.match(SCRIPTS) ?? []) {
      phrase.runs.push(phrase.letters.length);
      phrase.letters += toHiragana(run);
      phrase.written += run;
    }
  }
  return phrase;
}

/** The terms spelt by a stretch of a phrase. A lone letter finishes no word: "pan o arroz" holds no paño. */
function termsAt(start: number, end: number, phrase: Phrase, lexicon: Map<string, Term[]>): Term[] {
  const terms = lexicon.get(phrase.letters.slice(start, end)) ?? [];
  return terms.filter(({ spelling }) => !phrase.words.includes(end - 1) || !/[a-zñ]{2}$/i.test(spelling));
}

/** Whether a term whose key lies at this place in the phrase is meant there. */
function isMeant(
  { kind, role }: Term,
  key: string,
  start: number,
  phrase: Phrase,
  language: Language,
): boolean {
  // One character after a number is its counter: 3碗 buys no bowls.
  const afterNumber = /\d/.test(phrase.letters.charAt(start - 1));
  if (role === 'ending') return start > 0 && !afterNumber;
  if (kind === 'qualifier' || !SHORT.test(key)) return true;
  const runStart = phrase.runs.findLast((each) => each <= start);
  if (runStart === start) return !afterNumber || key.length > 1;
  const before = lexiconOf(language).get(phrase.letters.slice(runStart, start)) ?? [];
  return before.some((term) => term.kind === 'qualifier');
}

function longestEndingAt(end: number, phrase: Phrase, language: Language): Match | null {
  const lexicon = lexiconOf(language);
  const wordStart = phrase.words.findLast((start) => start < end) ?? 0;
  for (let start = Math.max(0, end - LONGEST_KEY); start < end; start++) {
    const inCompound = GRAMMARS[language].compounds && start > wordStart;
    if (!inCompound && !phrase.runs.includes(start)) continue;
    const terms = termsAt(start, end, phrase, lexicon).filter((term) =>
      isMeant(term, phrase.letters.slice(start, end), start, phrase, language),
    );
    if (terms.length) return { terms, start, end };
  }
  return null;
}

/** The known names in a phrase, from its end. A word whose end is unknown is passed over whole. */
function matchesFromEnd(phrase: Phrase, language: Language): Match[] {
  const matches: Match[] = [];
  for (let end = phrase.letters.length; end > 0;) {
    const match = longestEndingAt(end, phrase, language);
    if (match) matches.push(match);
    end = match?.start ?? phrase.runs.findLast((start) => start < end) ?? 0;
  }
  return matches;
}

/** The known names in a phrase, from its start. None counts that only describes an unknown thing. */
function matchesFromStart(phrase: Phrase, language: Language): Match[] {
  const { letters, words } = phrase;
  const lexicon = lexiconOf(language);
  const ends = [...words.slice(1), letters.length];
  const matches: Match[] = [];
  let afterUnknown = false;
  for (const [index, start] of words.entries()) {
    if (start < (matches.at(-1)?.end ?? 0)) continue;
    const word = letters.slice(start, ends[index]);
    if (GRAMMARS[language].links?.test(word)) {
      if (afterUnknown) break;
      continue;
    }
    const end = ends.findLast((each) => each > start && termsAt(start, each, phrase, lexicon).length);
    if (end) matches.push({ terms: termsAt(start, end, phrase, lexicon), start, end });
    afterUnknown = !end && /\D{3}/.test(word);
  }
  return matches;
}

/** The known names in a phrase, beginning at the end where the language puts the thing itself. */
export const matchesIn = (phrase: Phrase, language: Language): Match[] =>
  (GRAMMARS[language].head === 'last' ? matchesFromEnd : matchesFromStart)(phrase, language);
