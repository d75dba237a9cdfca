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
  /** A remark that is never the thing, even when nothing else is known: "something for the coffee". */
  aside?: RegExp;
  /** An unknown word, with any space before it, that is the thing when it follows a good: "banana guard". */
  noun?: RegExp;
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
    links: / (?:in|from|to|at|plus|such as|like|if) /,
    aside: / (?:for|with|without) .*/,
    noun: /^ [a-z]{3,}(?<!ed|ly|less|ful|able|est|ic|ian|wise)$/,
  },
  de: {
    head: 'last',
    compounds: true,
    stem: (text) =>
      text.replace(/'|\Be[ns]?\b|e(?<=[aou]e)|n\b(?<=e[lr]n)|s\b(?<=(?:[aoytpnldb]|[^ae]i)s)/g, ''),
    links: / (?:in|im|zum|zur|vom|von|aus|nach|bei|als) /,
    aside: / (?:fur|fuer|mit|ohne) .*|\bsaft (?:einer|von(?= \d| einer))\b/,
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
  ja: { ...UNSPACED, noun: /^[ァ-ヺー]{3,}$/ },
  ko: { ...UNSPACED, noun: /^ [가-힣]+[기이대함통]$/ },
  'zh-Hans': { ...UNSPACED, links: /(?<=.)(?:切(?<![白钢果]切)|依|随|去皮|用于|或)/ },
  'zh-Hant': { ...UNSPACED, links: /(?<=.)(?:切(?<![白鋼果油]切)|依|隨|去皮|用於|或)/ },
};

const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

export const toHiragana = (text: string): string =>
  text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE));
