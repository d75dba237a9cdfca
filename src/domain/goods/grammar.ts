import type { Language } from '../language';

/** How a language builds the name of a good. Patterns see text without capitals or accents. */
export interface Grammar {
  /** Which word says what the thing is: "milk chocolate", but "chocolat au lait". */
  head: 'first' | 'last';
  /** Whether names are joined without a space, as in "Hafermilch". */
  compounds: boolean;
  /** Letters that differ between the forms of one word. */
  inflection?: RegExp;
  /** Words after which comes only a remark on the thing: "tuna in oil", "moule à gâteau". */
  links?: RegExp;
}

const UNSPACED: Grammar = { head: 'last', compounds: true };

export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    head: 'last',
    compounds: false,
    inflection: /'s?|(?:ies|ie|y|i)\b|es\b(?<=(?:o|x|ch|sh|ss)es)|e\b(?<=(?:o|ch|ss)e)|s\b(?<=\w[^s\W]s)/g,
    links: / (?:with|without|for|in|from|to|at|plus|such as|like|if|on) /,
  },
  de: {
    head: 'last',
    compounds: true,
    inflection: /'|\Be[ns]?\b|e(?<=[aou]e)|n\b(?<=e[lr]n)|s\b(?<=(?:[aoytpnl]|[^ae]i)s)/g,
    links: / (?:mit|ohne|fur|fuer|in|im|zum|zur|vom|von|aus|nach|bei|als) /,
  },
  es: {
    head: 'first',
    compounds: false,
    inflection: /(?:ces|z|es|e|s)\b(?<=\w{3})/g,
    links: /^(?:de|del|para|con|sin|al|en|sabor)$/,
  },
  fr: {
    head: 'first',
    compounds: false,
    inflection: /[sx]\b(?<=\w{3})/g,
    links: /^(?:de|d|du|a|au|pour|avec|san|en|gout|saveur)$/,
  },
  ja: UNSPACED,
  ko: UNSPACED,
  'zh-Hans': UNSPACED,
  'zh-Hant': UNSPACED,
};

const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

export const toHiragana = (text: string): string =>
  text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE));

export const uninflect = (folded: string, { inflection }: Grammar): string =>
  inflection ? folded.replace(inflection, '') : folded;
