import { tidy } from '@/utils/text';

import type { Language } from '../language';
import { wordsFor } from './list-words';
import { anyOf } from './numerals';
import { hasWords, isAmountAlone, narrowed, splitPhrase } from './split-phrase';

/** A phrase, and what was said beside its name and amount. */
interface Remarked {
  goods: string;
  note?: string;
  shop?: string;
}

/** At the start a shop is one word. Elsewhere it runs up to an amount or a note. A price or an address is none. */
const SHOP =
  /^@([^ @]+) |@ ?(?![$€£¥₩]|[\d.,]+(?:[ /p]|$)|[\w-]+\.[a-z]{2})([^ @(][^@(,]*?)(?= ?[(,]| x?\d|$)/i;
const BRACKETS = / ?\(([^()]+)\)$/;

export function withoutShop(phrase: string): Remarked {
  const tag = SHOP.exec(narrowed(phrase));
  if (!tag) return { goods: phrase };
  const end = tag.index + tag[0].length;
  const goods = tidy(phrase.slice(0, tag.index).trimEnd() + phrase.slice(end)).replace(/ ?,$/, '');
  return hasWords(goods) ? { goods, shop: tidy(phrase.slice(tag.index + 1, end)) } : { goods: phrase };
}

/** Takes `@chemist` and a closing "(the green one)" out of a phrase. */
export function splitRemarks(phrase: string): Remarked {
  const { goods, shop } = withoutShop(phrase);
  const brackets = BRACKETS.exec(narrowed(goods));
  const rest = goods.slice(0, brackets?.index);
  const note = brackets?.[1] && tidy(goods.slice(-1 - brackets[1].length, -1));
  return note && !isAmountAlone(note) && hasWords(rest) ? { goods: rest, note, shop } : { goods, shop };
}

const REMARK = new RegExp(`^${anyOf(wordsFor('remarks'))}(?: |(?<![a-z]))`, 'i');

/** "70% cocoa" and "3,5 %" say what kind, where "2% milk" is a thing of its own. */
const SHARE = new RegExp(`^[\\d.,]+ ?%(?: (?:de )?${anyOf(wordsFor('contents'))}(?![a-z])|$)`, 'i');

export const isRemark = (text: string): boolean => REMARK.test(text) || SHARE.test(text);

/** What follows a comma is a note if it reads like one, or if the amount has been given by then. */
export function splitAtComma(phrase: string, language: Language): Remarked {
  for (const { index, 0: comma } of [...phrase.matchAll(/, | [-–—] (?!\d)|[，、](?!\d)/g)].slice(0, 3)) {
    const [goods, note] = [tidy(phrase.slice(0, index)), tidy(phrase.slice(index + comma.length))];
    if (
      !hasWords(goods) ||
      isAmountAlone(goods) ||
      note.split(', ').some((part) => isAmountAlone(`1 ${part}`))
    )
      continue;
    if (isRemark(note) || splitPhrase(goods, language)) return { goods, note };
  }
  return { goods: phrase };
}
