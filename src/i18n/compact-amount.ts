import type { Language } from '@/domain/language';
import type { Money } from '@/domain/money';

import type { Format } from './format';

const FIRST_SHORTENED = 10_000;

const inPowersOf = (base: number, suffixes: string[]): { size: number; suffix: string }[] =>
  suffixes.map((suffix, index) => ({ size: base ** (index + 1), suffix }));

// On iOS, Hermes ignores Intl's compact notation.
const SCALES: Record<Language, ReturnType<typeof inPowersOf>> = {
  en: inPowersOf(1000, ['k', 'M', 'B']),
  es: inPowersOf(1000, ['k', 'M']),
  fr: inPowersOf(1000, ['k', 'M', 'Md']),
  de: inPowersOf(1000, ['k', 'M', 'Mrd']),
  ja: inPowersOf(10_000, ['万', '億']),
  ko: inPowersOf(10_000, ['만', '억']),
  'zh-Hans': inPowersOf(10_000, ['万', '亿']),
  'zh-Hant': inPowersOf(10_000, ['萬', '億']),
};

/** An amount in about five characters, with no currency, for a bar or a calendar cell: `1,640` or `12.5k`. */
export function compactAmount(format: Format, amount: Money): string {
  const units = Math.abs(amount) / 10 ** format.decimals;
  // Rounding comes first, so that 999,999 is 1M and not 1,000k.
  const rounded = Number(units.toPrecision(3));
  const scale = SCALES[format.language].findLast(({ size }) => size <= rounded);
  const signed = (value: number): string => format.number(Math.sign(amount) * value);

  if (scale && rounded >= FIRST_SHORTENED) return signed(rounded / scale.size) + scale.suffix;
  return signed(units < 1 ? Math.max(0.1, units) : Math.round(units));
}
