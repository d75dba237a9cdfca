import { memoize } from '@/utils/memoize';
import { tidy } from '@/utils/text';

import { isKnownName } from '../goods/match';
import { type Language, LANGUAGES } from '../language';
import { wordsFor } from './list-words';
import { anyOf, figurePattern, HAN_NUMERAL, NUMBER_WORD } from './numerals';

/** No name and amount are this long together, so a longer line is not searched for one. */
export const LONGEST_PHRASE = 300;

/** The parts of "2 x 500 g pasta", as they were typed. */
interface PhraseParts {
  name: string;
  numeral: string;
  unit?: string;
  packs?: string;
  /** How it is packed, or what follows an amount that stands after the name. */
  remark?: string;
}

export const unitsOf = (languages: readonly Language[]): string =>
  anyOf([...wordsFor('measures', languages), ...wordsFor('counters', languages)]);

const CJK = '[\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uff66-\\uff9f]';
const PAUSE = '(?: ?[,;:=|] ?| [-–—] | )';
/** 一斤半 is one and a half. */
const AND_A_HALF = '(?<half>(?<=斤)半)?';
/** One pack of six. "6 packs" are six, and so few as "2 pack" most likely two. */
const SIX_PACK =
  '(?<packing>(?:\\d+(?:-|er[ -]?)|(?:[4-9]|\\d\\d|four|six|eight|ten|twelve)[ -]?)(?<unit>pack|pk))';
const NAME_LAST = '(?<after>[^%].*)';
/** Chinese, Japanese and Korean need no space before a figure. */
const NAME_FIRST = `(?<before>.+?)(?:(?!(?<=\\d)[,:]\\d)${PAUSE}|(?<=${CJK}|\\))(?=[\\d(]))`;

/**
 * The ways to write an amount beside a name, the surest first: in "2 cans tomatoes 400 g" the count
 * is the amount and the weight is part of the name.
 */
const shapesFor = memoize((language: Language): RegExp[] => {
  const figure = figurePattern(language === 'fr');
  const count = `(?<numeral>${figure})`;
  const amount = (units: string): string =>
    `(?<numeral>${figure}|${NUMBER_WORD})[,;]? ?(?<unit>${units})\\.?`;
  const measure = anyOf(wordsFor('measures'));
  // A German "Fl" is a bottle, unless ounces follow.
  const counter = `${anyOf(wordsFor('counters'))}(?!\\.? ?oz\\b)`;
  const chinese = unitsOf(['zh-Hans', 'zh-Hant']);
  const unspaced = unitsOf(['zh-Hans', 'zh-Hant', 'ja']);
  const link = `(?:${anyOf(wordsFor('links'))}(?: |(?<![a-z])))?`;

  const leading = (front: string): string => `${front}(?:${PAUSE}|(?<=[a-z])(?=${CJK}))${link}${NAME_LAST}`;
  const trailing = (back: string): string[] => [`${NAME_FIRST}${back}`, `${NAME_FIRST}\\(${back}\\)`];
  const joined = (front: string): string => `${front}${AND_A_HALF}(?!子) ?${link}${NAME_LAST}`;
  const multipack = `(?<packs>[1-9]\\d?) ?[x×*] ?${amount(measure)}`;
  const sized = (units: string): string => `(?<size>${figure}[ -]?${measure}\\.?)\\)? (?<unit>${units})\\.?`;

  return [
    leading(`(?<numeral>${figure}|${NUMBER_WORD})(?: ?\\(| ?[x×] ?| )${sized(counter)}`),
    leading(sized(anyOf(wordsFor('containers')))),
    leading(`(?:(?<numeral>${figure}|${NUMBER_WORD})(?: ?[x×] ?| ))${SIX_PACK}s?`),
    leading(SIX_PACK),
    `(?<before>\\D+?)${PAUSE}${SIX_PACK}`,
    `(?:(?<numeral>${figure}|${NUMBER_WORD}) )?(?<packing>(?<unit>${counter}) (?:of|de) \\d+) (?!${measure}\\b|x )(?=.*s$)${NAME_LAST}`,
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
    ...trailing(amount(measure) + AND_A_HALF),
    `(?<before>.+?)${PAUSE}?(?<numeral>${HAN_NUMERAL})(?<unit>${unspaced})${AND_A_HALF}`,
    // In Japanese a numeral and a counter begin a name: 八丁味噌, 九条ねぎ.
    ...(language === 'ja' ? [] : [joined(`(?<numeral>${HAN_NUMERAL})(?<unit>${chinese})`)]),
    `(?<before>.+?)${PAUSE}?(?<unit>[大小]さじ)${count}`,
    `${count}${PAUSE}(?!\\d)${NAME_LAST}`,
    `(?<numeral>${NUMBER_WORD}) (?<after>\\S+)`,
    ...trailing(`(?<!(?:^| )${anyOf(wordsFor('labels'))}\\.? ?)${count}`),
    `${NAME_FIRST}${count} ?(?<unit>${unitsOf(LANGUAGES)})${PAUSE}${NAME_LAST}`,
    `(?<unit>${counter})(?<!s) of ${NAME_LAST}`,
  ].map((shape) => new RegExp(`^${shape}$`, 'i'));
});

/** Full-width letters, digits and signs as plain ones. The length stays, so positions carry over. */
export const narrowed = (text: string): string => text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));

/** Whether there is more to it than figures and punctuation. */
export const hasWords = (text: string): boolean => /[^ -@]/.test(narrowed(text));

/** "Two red peppers" and "an orange juice", but not "four cheese pizza". */
const COUNTED_IN_WORDS = new RegExp(`^(?=(?:an?|un[ae]?|eine?n?) |.*s$)(${NUMBER_WORD}) (.+)$`, 'i');

function matchShapes(phrase: string, language: Language): PhraseParts | null {
  const plain = narrowed(phrase);
  for (const shape of shapesFor(language)) {
    const groups = shape.exec(plain)?.groups;
    if (!groups) continue;
    const { before = '', after = '', numeral = '1', half = '', unit, packs, size, packing } = groups;
    const [name = '', remark] = [phrase.slice(0, before.length), phrase.slice(phrase.length - after.length)]
      .map(tidy)
      .filter(Boolean);
    if (!hasWords(name)) continue;
    return {
      name: size ? `${name} (${size})` : name.replace(/^(\([^()]+\)) (.+)/, '$2 $1'),
      numeral: numeral + half,
      unit: unit?.normalize('NFKC'),
      packs,
      remark: packing ?? remark,
    };
  }
  const [, numeral, name = ''] = COUNTED_IN_WORDS.exec(phrase) ?? [];
  return numeral && isKnownName(name, language) ? { name, numeral } : null;
}

const HEDGE = `(?:${anyOf(wordsFor('hedges'))}\\.?|~) ?`;
const RANGE = ` ?(?:[-–~〜]|${anyOf(wordsFor('ranges'))}) ?`;
const END = '\\d/\\d|[¼½¾]|\\d+(?:[.,]\\d+)?';
const ROUGH_AMOUNT = new RegExp(
  `(?<=^|[ (]|${CJK})(?<!(?:^| )${anyOf(wordsFor('labels'))}\\.? ?)` +
    `(?:(?:${HEDGE})?(?<least>${END})${RANGE}|${HEDGE})(?=(?<most>${END}))`,
  'i',
);
/** With no unit, "socks 39-42" is a size. */
const MOST_COUNTED = 24;

/** Reads "about 400 g" as 400 g, and "2 to 3" as 3, which is sure to be enough. */
function matchRoughly(phrase: string, language: Language): PhraseParts | null {
  const rough = ROUGH_AMOUNT.exec(narrowed(phrase));
  if (!rough) return null;
  const { least = '0', most = '' } = rough.groups ?? {};
  const [from = 0, to = 0] = [least, most].map((end) =>
    /[/¼-¾]/.test(end) ? 0.5 : Number(end.replace(',', '.')),
  );
  const parts = matchShapes(
    phrase.slice(0, rough.index) + phrase.slice(rough.index + rough[0].length),
    language,
  );
  return parts?.numeral.startsWith(most) && from < to && (parts.unit || !from || to <= MOST_COUNTED)
    ? parts
    : null;
}

const WEIGHT = `(?:${END}|\\d+[¼½¾]) ?${anyOf(wordsFor('measures'))}`;
/** The ounces of "200g/7oz flour", and the lesser of "two or three lemons" and 两三个苹果. */
const SECOND_AMOUNT = new RegExp(
  `(?<=${WEIGHT}) ?/ ?${WEIGHT}(?: ${WEIGHT})?(?![a-z])|^${NUMBER_WORD}${RANGE}(?=${NUMBER_WORD} )|` +
    `(?:一(?=[两兩])|[两兩](?=三)|三(?=四)|四(?=五)|五(?=六))(?=.${unitsOf(['zh-Hans', 'zh-Hant'])})`,
  'i',
);

/** Most lines are a name alone, and are spared the search. */
const ANY_AMOUNT = new RegExp(`[\\d¼-¾⅓-⅛]|(?<![a-z])${NUMBER_WORD}|${HAN_NUMERAL}| of `, 'i');

/** Finds the amount in a phrase as people write it. A second one in closing brackets is a size, and stays with the name. */
export function splitPhrase(typed: string, language: Language): PhraseParts | null {
  if (!ANY_AMOUNT.test(narrowed(typed))) return null;
  const phrase = typed.replace(SECOND_AMOUNT, '');
  const match = (text: string): PhraseParts | null =>
    matchRoughly(text, language) ?? matchShapes(text, language);
  const size = / ?[(（][^()（）]*[)）]$/.exec(phrase);
  const parts = size && match(phrase.slice(0, size.index));
  return parts ? { ...parts, name: parts.name + size[0] } : match(phrase);
}

const AMOUNT_ALONE = new RegExp(`^(?:${HEDGE})?[ -@x×]+${unitsOf(LANGUAGES)}?\\.?$`, 'i');

/** Whether it is only "2" or "2 kg". */
export const isAmountAlone = (text: string): boolean => AMOUNT_ALONE.test(narrowed(text));
