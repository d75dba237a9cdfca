import { foldKey, foldSearch } from '@/utils/text';

import type { Language } from '../language';
import { GRAMMARS } from './grammar';
import { FLAVOURED, FLAVOURS } from './kinds';
import type { Term } from './lexicon';
import { matchesIn, phraseOf, type Match, type Phrase } from './phrase';

const PUNCTUATION = /[,;:()[\]、。【】]| [-–—] /;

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

/** The unknown word that follows a phrase's last name, hints aside, with any space before it. */
function unknownAfter(matches: Match[], { written, words, runs }: Phrase): string {
  const end = matches.find(({ terms }) =>
    terms.some(({ kind, role }) => kind !== 'qualifier' && role !== 'hint'),
  )?.end;
  if (!end || matches.some(({ start }) => start === end)) return '';
  const next = runs.find((start) => start > end);
  return (words.includes(end) ? ' ' : '') + written.slice(end, next);
}

function namesIn(clause: string, line: string, language: Language): Head[] {
  const phrase = phraseOf(clause, language);
  const matches = matchesIn(phrase, language);
  const unknown = unknownAfter(matches, phrase);
  // Typed with a capital, the word is taken for a brand: "Colgate Total".
  if (GRAMMARS[language].noun?.test(unknown) && line.includes(unknown.slice(0, 3))) return [];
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
  const { head, links, aside } = GRAMMARS[language];
  const clauses = foldSearch(line)
    .split(PUNCTUATION)
    .map((clause) => (aside ? clause.replace(aside, '') : clause))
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
