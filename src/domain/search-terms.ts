import { foldSearch } from '@/utils/text';

/** One typed word, which a record must have. */
export interface Term {
  /** Folded, and without a tag's `#`. */
  word: string;
  tag: boolean;
}

/** What may stand inside a word, or be left out of it: "Wi-Fi" is "wifi", and 妈妈的生日 is 妈妈生日. */
export const JOINERS = { latin: ['-', '‐', "'", '.'], unspaced: ['的', 'の', '・'] };

const MOST_TERMS = 12;
const LONGEST_SPLIT = 20;

const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const HAN = /[\u3400-\u9fff]/;
const KATAKANA = /[\u30a1-\u30fa]/;
/** Han with hiragana or Hangul, katakana, or anything else. A change of script starts a new word. */
const SCRIPT_RUNS =
  /[\u3040-\u309f\u3400-\u9fff\uac00-\ud7af][々ー\u3040-\u309f\u3400-\u9fff\uac00-\ud7af]*|[\u30a0-\u30ff]+|[^\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+/g;
/** Between two words. Before more hiragana, の is a syllable. */
const PARTICLE = /(.)(?:[的・](?=.)|の(?=[^\u3040-\u309f]))/g;

export const termsOf = (typed: string): Term[] =>
  foldSearch(typed)
    .replace(/#(?=\p{L})/gu, ' #')
    .replace(/(\d) (?=[$€£¥₩₹])|([$€£¥₩₹]) (?=\d)/g, '$1$2')
    .split(' ')
    .filter(Boolean)
    .slice(0, MOST_TERMS)
    .map((word) => (/^#./.test(word) ? { word: word.slice(1), tag: true } : { word, tag: false }));

export const isUnspaced = (word: string): boolean => UNSPACED.test(word);

/**
 * What a text must hold to match a word typed in a language without spaces: one piece of each list. Each letter
 * must stand beside one of its neighbours, which finds the word's parts in any order and with anything between
 * them. A Han character at either end may be a word of its own.
 */
export function piecesOf(word: string): string[][] {
  if (word.length > LONGEST_SPLIT) return [[word]];
  const runs = word
    .replace(PARTICLE, '$1 ')
    .split(' ')
    .flatMap((part) => part.match(SCRIPT_RUNS) ?? []);
  return runs.flatMap((run) => {
    if (run.length < 3 || !isUnspaced(run) || KATAKANA.test(run)) return [[run]];
    return [...run].map((letter, place) => {
      const pairs = [run.substring(place - 1, place + 1), run.substring(place, place + 2)].filter(
        ({ length }) => length === 2,
      );
      return pairs.length === 1 && HAN.test(letter) ? [letter] : pairs;
    });
  });
}
