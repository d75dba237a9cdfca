import { LIST_WORDS } from './list-words';
import { ONE, type Quantity } from '../quantity';
import { type NumberMarks, parseQuantity } from '../typed-number';

const VALUES = new Map(
  Object.values(LIST_WORDS).flatMap(({ numbers }) =>
    Object.entries(numbers).flatMap(([value, words]) =>
      words.split('|').map((word) => [word, Number(value)] as const),
    ),
  ),
);

/** A pattern for any of the words. The longest come first, so that "gram" is not read as "g". */
export const anyOf = (words: readonly string[]): string =>
  `(?:${[...new Set(words)]
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replace(/[.+]/g, '\\$&')})`;

const isHan = (word: string): boolean => /[\u3400-\u9fff]/.test(word);
const HAN_DIGIT = anyOf([...VALUES.keys()].filter(isHan));

/** 两, 十二, 五百. */
export const HAN_NUMERAL = `(?:${HAN_DIGIT}百(?:${HAN_DIGIT}十)?|${HAN_DIGIT}?十${HAN_DIGIT}?|${HAN_DIGIT})`;

/** "two", "une", "한". */
export const NUMBER_WORD = `${anyOf([...VALUES.keys()].filter((word) => !isHan(word)))}(?![a-z])`;

// Only kitchen fractions, so that "80/20 mince" and "50/50 bread" stay names.
const FRACTION = '(?:(?:\\d+ )?(?:1/[2-8]|2/3|3/[48])|(?:\\d+ ?)?[¼½¾⅓⅔⅛])';

/**
 * 2, 1,5, 1 500, 1/2, 1½. A leading zero, as in "00 flour", makes no number. Where a space is not the
 * group mark, "Omega 3 500 mg" holds two numbers.
 */
export function figurePattern(spaceGroups: boolean): string {
  const spaced = spaceGroups ? '\\d \\d{3}' : '1 \\d{3}';
  return `(?:${FRACTION}|(?!0\\d)(?:${spaced}|\\d+(?:['’]\\d{3}| 0\\d\\d)*)(?:[.,]\\d+)*|\\.\\d+)`;
}

function hanValue(numeral: string): number {
  let [total, digit] = [0, 0];
  for (const character of numeral) {
    const place = { 十: 10, 百: 100 }[character];
    if (place) total += (digit || 1) * place;
    digit = VALUES.get(character) ?? 0;
  }
  return total + digit;
}

/** Reads what one of the patterns above matched. Throws a `RuleError` for a figure that is no quantity. */
export function quantityOf(numeral: string, marks: NumberMarks): Quantity {
  if (/.半$/.test(numeral)) return quantityOf(numeral.slice(0, -1), marks) + ONE / 2;
  const spelled = isHan(numeral) ? hanValue(numeral) : VALUES.get(numeral.toLowerCase());
  if (spelled !== undefined) return spelled * ONE;

  const fraction = /^(\d*?) *(\d)[/⁄](\d)$/.exec(numeral.replace(/[¼-¾⅓-⅛]/, ' $&').normalize('NFKC'));
  if (!fraction) return parseQuantity(numeral, marks);
  const [, whole, top, bottom] = fraction;
  const thousandths = Math.round((ONE * Number(top)) / Number(bottom));
  return parseQuantity(`${whole}${marks.decimal}${thousandths}`, marks);
}
