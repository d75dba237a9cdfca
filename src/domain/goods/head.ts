import { foldKey, foldSearch } from '@/utils/text';

import type { Language } from '../language';
import { GRAMMARS, toHiragana } from './grammar';
import { FLAVOURED, FLAVOURS } from './kinds';
import { lexiconOf, type Term } from './lexicon';

const WORDS = /[a-z]+|\d+|[々ぁ-ゖァ-ヺー㐀-鿿가-힣]+/g;
const SCRIPTS = /[ぁ-ゖ][ぁ-ゖー]*|[ァ-ヺー]+|[^ぁ-ゖァ-ヺー]+/g;
const PUNCTUATION = /[,;:()[\]、。【】]| [-–—] /;
/** These turn up by chance inside longer words, as "Ei" does in "Brei" and パン in ジャパン. */
const SHORT = /^(?:.|[ぁ-ゖー]{2}|[a-z]{2,3})$/;
const LONGEST_KEY = 32;

/** A part of a line as the lexicon spells it, with where its words, and its runs of one script, begin. */
interface Phrase {
  letters: string;
  words: number[];
  runs: number[];
}

interface Match {
  terms: Term[];
  start: number;
  end: number;
}

/** Whether a phrase keeps all that a text says. It drops symbols, and scripts that the catalogue has not. */
export const isAllWords = (folded: string): boolean => /^[ '-]*$/.test(folded.replace(WORDS, ''));

export function phraseOf(folded: string, language: Language): Phrase {
  const phrase: Phrase = { letters: '', words: [], runs: [] };
  for (const word of GRAMMARS[language].stem(folded).match(WORDS) ?? []) {
    phrase.words.push(phrase.letters.length);
    for (const run of word.match(SCRIPTS) ?? []) {
      phrase.runs.push(phrase.letters.length);
      phrase.letters += toHiragana(run);
    }
  }
  return phrase;
}

function longestEndingAt(end: number, { letters, words, runs }: Phrase, language: Language): Match | null {
  const lexicon = lexiconOf(language);
  const wordStart = words.findLast((start) => start < end) ?? 0;
  for (let start = Math.max(0, end - LONGEST_KEY); start < end; start++) {
    const inside = !runs.includes(start);
    if (inside && (!GRAMMARS[language].compounds || start < wordStart)) continue;
    const key = letters.slice(start, end);
    const terms = lexicon.get(key)?.filter(({ kind, role }) => {
      const isCounted = /\d/.test(letters.charAt(start - 1));
      if (role === 'ending') return start > 0 && !isCounted;
      if (kind === 'qualifier' || !SHORT.test(key)) return true;
      // One character after a number is its counter: 3碗 buys no bowls.
      if (!inside) return !isCounted || key.length > 1;
      const before = letters.slice(
        runs.findLast((each) => each < start),
        start,
      );
      return lexicon.get(before)?.some((term) => term.kind === 'qualifier');
    });
    if (terms?.length) return { terms, start, end };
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
function matchesFromStart({ letters, words }: Phrase, language: Language): Match[] {
  const lexicon = lexiconOf(language);
  const ends = [...words.slice(1), letters.length];
  const matches: Match[] = [];
  let afterUnknown = false;
  for (const [index, start] of words.entries()) {
    if (start < (matches.at(-1)?.end ?? 0)) continue;
    const word = letters.slice(start, ends[index]);
    const isLink = !!GRAMMARS[language].links?.test(word);
    if (isLink && afterUnknown) break;
    const end = ends.findLast((each) => each > start && lexicon.has(letters.slice(start, each)));
    if (end) matches.push({ terms: lexicon.get(letters.slice(start, end)) ?? [], start, end });
    afterUnknown = !end && !isLink && /\D{3}/.test(word);
  }
  return matches;
}

/** Of terms that share a key, the one that is spelt most as the line is. */
function closestTerm(terms: Term[], line: string): Term | undefined {
  if (terms.length < 2) return terms[0];
  const longestFirst = [...terms].sort((a, b) => b.spelling.length - a.spelling.length);
  const spelt = (fold: typeof foldKey) =>
    longestFirst.find((term) => fold(line).includes(fold(term.spelling)));
  return spelt(foldKey) ?? spelt(foldSearch) ?? terms[0];
}

interface Head {
  term: Term;
  /** How many of the line's words begin within it: none for the end of a compound. */
  words: number;
}

const isOf = (kinds: ReadonlySet<string>, { term }: Head): boolean => kinds.has(term.kind);

function namesIn(clause: string, line: string, language: Language): Head[] {
  const phrase = phraseOf(clause, language);
  const matches = (GRAMMARS[language].head === 'last' ? matchesFromEnd : matchesFromStart)(phrase, language);
  const voided = matches
    .filter(({ terms }) => terms.some(({ kind, role }) => kind === 'qualifier' && role === 'ending'))
    .map(({ start }) => start);
  return matches.flatMap(({ terms, start, end }) => {
    const term = voided.includes(end) ? undefined : closestTerm(terms, line);
    const words = phrase.words.filter((each) => each >= start && each < end).length;
    return term && term.kind !== 'qualifier' ? { term, words } : [];
  });
}

/** The term that says what a line is, from the first of its clauses that has one. */
export function headOf(line: string, language: Language): Head | undefined {
  const { head, links } = GRAMMARS[language];
  const clauses = foldSearch(line)
    .split(PUNCTUATION)
    .flatMap((clause) => (head === 'last' && links ? clause.split(links) : clause));
  let hint: Head | undefined;
  for (const clause of clauses) {
    const names = namesIn(clause, line, language);
    const [first, ...rest] = names.filter(({ term }) => term.role !== 'hint');
    hint ??= names[0];
    if (!first) continue;
    // A list may put the flavour last, as a label does: "Joghurt Erdbeere".
    const mayBeFlavour = head === 'last' && first.words > 0 && isOf(FLAVOURS, first);
    return (mayBeFlavour && rest.find((each) => isOf(FLAVOURED, each))) || first;
  }
  return hint;
}
