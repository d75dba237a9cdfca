import type { Language } from '../language';

/** How a language builds the name of a good. Patterns see text without capitals or accents. */
export interface Grammar {
  /** Which word says what the thing is: "milk chocolate", but "chocolat au lait". */
  head: 'first' | 'last';
  /** Whether names are joined without a space, as in "Hafermilch". */
  compounds: boolean;
  /** Takes off what differs between the forms of one word. */
  stem: (text: string) => string;
  /** Words after which comes only a remark on the thing: "tuna in oil", "moule à gâteau". */
  links?: RegExp;
}

const UNSPACED: Grammar = { head: 'last', compounds: true, stem: (text) => text };

export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    head: 'last',
    compounds: false,
    stem: (text) =>
      text
        .replace(/'/g, '')
        .replace(/ies?\b/g, 'y')
        .replace(/(o|x|ch|sh|ss)es?\b/g, '$1')
        .replace(/s\b(?<=\w[^s\W]s)/g, ''),
    links: / (?:with|without|for|in|from|to|at|plus|such as|like|if) /,
  },
  de: {
    head: 'last',
    compounds: true,
    stem: (text) =>
      text.replace(/'|\Be[ns]?\b|e(?<=[aou]e)|n\b(?<=e[lr]n)|s\b(?<=(?:[aoytpnldb]|[^ae]i)s)/g, ''),
    links: / (?:mit|ohne|fur|fuer|in|im|zum|zur|vom|von|aus|nach|bei|als) /,
  },
  es: {
    head: 'first',
    compounds: false,
    stem: (text) => text.replace(/z\b/g, 'c').replace(/(\w\w)(?:es|e|s)\b/g, '$1'),
    links: /^(?:de|del|para|con|sin|al|en|sabor)$/,
  },
  fr: {
    head: 'first',
    compounds: false,
    stem: (text) => text.replace(/[sx]\b(?<=\w{3})/g, ''),
    links: /^(?:de|d|du|a|au|pour|avec|san|en|gout|saveur)$/,
  },
  ja: UNSPACED,
  ko: UNSPACED,
  'zh-Hans': { ...UNSPACED, links: /(?<=.)(?:切|依|随|去皮|用于|或)/ },
  'zh-Hant': { ...UNSPACED, links: /(?<=.)(?:切|依|隨|去皮|用於|或)/ },
};

const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

export const toHiragana = (text: string): string =>
  text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE));
