import { memoize } from '@/utils/memoize';
import { tidy } from '@/utils/text';

import { type Language, LANGUAGES } from '../language';
import { LIST_WORDS, type ListWords } from './list-words';
import { anyOf, figurePattern, HAN_NUMERAL, NUMBER_WORD } from './numerals';

/** The parts of "2 x 500 g pasta", as they were typed. */
interface PhraseParts {
  name: string;
  numeral: string;
  unit?: string;
  packs?: string;
}

const wordsFor = (
  kind: Exclude<keyof ListWords, 'numbers'>,
  languages: readonly Language[] = LANGUAGES,
): string[] => languages.flatMap((language) => LIST_WORDS[language][kind].split('|'));

const unitsOf = (languages: readonly Language[]): string =>
  anyOf([...wordsFor('measures', languages), ...wordsFor('counters', languages)]);

const CJK = '[\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uff66-\\uff9f]';
const PAUSE = '(?: ?[,;:=|] ?| [-–—] | )';
/** 一斤半 is one and a half. */
const AND_A_HALF = '(?<half>(?<=斤)半)?';
const NAME_LAST = '(?<after>[^%].*)';
/** Chinese, Japanese and Korean need no space before a figure. */
const NAME_FIRST = `(?<before>.+?)(?:(?!(?<=\\d)[,:]\\d)${PAUSE}|(?<=${CJK}|\\))(?=[\\d(]))`;

/**
 * The ways to write an amount beside a name, the surest first: in "2 cans tomatoes 400 g" the count
 * is the amount and the weight is part of the name. Households mix languages, so all words count.
 */
const shapesFor = memoize((language: Language): RegExp[] => {
  const figure = figurePattern(language === 'fr');
  const count = `(?<numeral>${figure})`;
  const amount = (units: string): string =>
    `(?<numeral>${figure}|${NUMBER_WORD})[,;]? ?(?<unit>${units})\\.?`;
  const [measure, counter] = [anyOf(wordsFor('measures')), anyOf(wordsFor('counters'))];
  const chinese = unitsOf(['zh-Hans', 'zh-Hant']);
  const unspaced = unitsOf(['zh-Hans', 'zh-Hant', 'ja']);
  const link = `(?:${anyOf(wordsFor('links'))}(?: |(?<![a-z])))?`;

  const leading = (front: string): string => `${front}(?:${PAUSE}|(?<=[a-z])(?=${CJK}))${link}${NAME_LAST}`;
  const trailing = (back: string): string[] => [`${NAME_FIRST}${back}`, `${NAME_FIRST}\\(${back}\\)`];
  const joined = (front: string): string => `${front}${AND_A_HALF}(?!子) ?${link}${NAME_LAST}`;
  const multipack = `(?<packs>[1-9]\\d?) ?[x×*] ?${amount(measure)}`;

  return [
    leading(multipack),
    ...trailing(multipack),
    `${count} ?(?:x |[×*] ?|x(?=${CJK}))${NAME_LAST}`,
    `[x×]${count} ${NAME_LAST}`,
    `(?<before>.*?[^\\d ,])(?:,? x|(?<=${CJK})x| ?[×*]) ?${count}(?: ?(?<unit>${counter}))?`,
    ...trailing(`[x×]${count}`),
    ...trailing(`${count} ?[x×]`),
    ...trailing(amount(counter)),
    leading(amount(counter)),
    leading(amount(measure)),
    joined(`${count}(?<unit>${unspaced})`),
    joined(`${count} (?<unit>${chinese})`),
    ...trailing(amount(measure)),
    `(?<before>.+?)${PAUSE}?(?<numeral>${HAN_NUMERAL})(?<unit>${unspaced})${AND_A_HALF}`,
    // In Japanese a numeral and a counter begin a name: 八丁味噌, 九条ねぎ.
    ...(language === 'ja' ? [] : [joined(`(?<numeral>${HAN_NUMERAL})(?<unit>${chinese})`)]),
    `${count}${PAUSE}(?!\\d)${NAME_LAST}`,
    `(?<numeral>${NUMBER_WORD}) (?<after>\\S+)`,
    ...trailing(`(?<!(?:^| )${anyOf(wordsFor('labels'))}\\.? ?)${count}`),
    `${NAME_FIRST}${count} ?(?<unit>${unitsOf(LANGUAGES)})${PAUSE}${NAME_LAST}`,
  ].map((shape) => new RegExp(`^${shape}$`, 'i'));
});

/** Full-width letters, digits and signs as plain ones. The length stays, so positions carry over. */
export const narrowed = (text: string): string => text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));

/** Whether there is more to it than figures and punctuation. */
const hasWords = (text: string): boolean => /[^ -@]/.test(narrowed(text));

function matchShapes(phrase: string, language: Language): PhraseParts | null {
  const plain = narrowed(phrase);
  for (const shape of shapesFor(language)) {
    const { before = '', after = '', numeral, half = '', unit, packs } = shape.exec(plain)?.groups ?? {};
    if (!numeral) continue;
    const name = tidy(`${phrase.slice(0, before.length)} ${phrase.slice(phrase.length - after.length)}`);
    if (hasWords(name)) return { name, numeral: numeral + half, unit: unit?.normalize('NFKC'), packs };
  }
  return null;
}

/** Finds the amount in a phrase as people write it. A closing remark in brackets stays with the name. */
export function splitPhrase(phrase: string, language: Language): PhraseParts | null {
  const whole = matchShapes(phrase, language);
  const remark = / ?[(（][^()（）]*[)）]$/.exec(phrase);
  if (whole || !remark) return whole;
  const parts = matchShapes(phrase.slice(0, remark.index), language);
  return parts && { ...parts, name: parts.name + remark[0] };
}

const AMOUNT_ALONE = new RegExp(`^[ -@x×]+${unitsOf(LANGUAGES)}?$`, 'i');

/** Whether it is only "2" or "2 kg". */
export const isAmountAlone = (text: string): boolean => AMOUNT_ALONE.test(narrowed(text));
