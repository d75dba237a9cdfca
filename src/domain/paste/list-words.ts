import type { Language } from '../language';

/** The words that a language's shopping lists use. Each list is split at `|`, and case is ignored. */
export interface ListWords {
  /** Units of weight and volume. */
  measures: string;
  /** Units that count packages or pieces. */
  counters: string;
  /** What may stand between the unit and the name. */
  links: string;
  /** Words after which a number is part of the name, as in "size 4". */
  labels: string;
  numbers: Record<number, string>;
}

export const PLURAL_ENDINGS = ['', 's', 'es', 'x', 'e', 'n', 'en'];

// prettier-ignore
const HAN_NUMBERS = { 1: '一', 2: '二|两|兩', 3: '三', 4: '四', 5: '五', 6: '六', 7: '七', 8: '八', 9: '九' };

// prettier-ignore
export const LIST_WORDS: Record<Language, ListWords> = {
  en: {
    measures: 'mg|g|gr|gm|kg|kgs|㎏|ml|㎖|cl|dl|l|ℓ|lt|ltr|cc|gram|grams|kilo|kilos|kilogram|kilograms|litre|litres|liter|liters|lb|lbs|pound|pounds|oz|fl oz|ounce|ounces|pt|pint|pints|qt|quart|quarts|gal|gallon|gallons',
    counters: 'pc|pcs|piece|pieces|ct|pk|pkg|pack|packs|packet|packets|package|packages|bag|bags|box|boxes|bottle|bottles|can|cans|tin|tins|jar|jars|carton|cartons|case|cases|roll|rolls|loaf|loaves|bunch|bunches|head|heads|bar|bars|block|blocks|tub|tubs|tube|tubes|tray|trays|punnet|punnets|slice|slices|stick|sticks|clove|cloves|cup|cups|tbsp|tsp|pair|pairs|doz|dozen',
    links: 'of',
    labels: 'size|type|no|number|factor|spf|stage|omega|x',
    numbers: { 0.5: 'half|half a', 1: 'a|an|one', 2: 'two', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven', 8: 'eight', 9: 'nine', 10: 'ten', 12: 'twelve' },
  },
  de: {
    measures: 'gramm|kilogramm|pfund|pfd',
    counters: 'stück|stk|stck|st|packung|packungen|päckchen|paket|pakete|pck|flasche|flaschen|fl|dose|dosen|glas|gläser|becher|beutel|tüte|tüten|bund|rolle|rollen|scheibe|scheiben|tafel|tafeln|kasten|kästen|kiste|kisten|netz|netze|schale|schalen|kopf|köpfe|tube|tuben|stange|stangen|laib|sack|paar|dutzend',
    links: '',
    labels: 'größe|gr|typ|nr|lsf',
    numbers: { 0.5: 'halbes|halber|ein halbes|ein halber|eine halbe', 1: 'ein|eine|einen', 2: 'zwei', 3: 'drei', 4: 'vier', 5: 'fünf', 6: 'sechs', 7: 'sieben', 8: 'acht', 9: 'neun', 10: 'zehn', 12: 'zwölf' },
  },
  fr: {
    measures: 'gramme|grammes|livre|livres',
    counters: 'pièce|pièces|paquet|paquets|bouteille|bouteilles|boîte|boîtes|boite|boites|pot|pots|sachet|sachets|sac|sacs|brique|briques|botte|bottes|tranche|tranches|rouleau|rouleaux|barquette|barquettes|canette|canettes|bocal|bocaux|tablette|tablettes|plaquette|plaquettes|flacon|flacons|gousse|gousses|douzaine|douzaines',
    links: "de|d'|d’",
    labels: 'taille|n°|indice',
    numbers: { 0.5: 'demi|un demi|une demi', 1: 'un|une', 2: 'deux', 3: 'trois', 4: 'quatre', 5: 'cinq', 6: 'six', 7: 'sept', 8: 'huit', 9: 'neuf', 10: 'dix', 12: 'douze' },
  },
  es: {
    measures: 'gramo|gramos|grs|litro|litros|lts|libra|libras',
    counters: 'ud|uds|unidad|unidades|pieza|piezas|paquete|paquetes|botella|botellas|lata|latas|bolsa|bolsas|caja|cajas|bote|botes|tarro|tarros|frasco|frascos|barra|barras|rollo|rollos|manojo|manojos|brik|briks|cartón|cartones|bandeja|bandejas|sobre|sobres|loncha|lonchas|malla|mallas|cabeza|cabezas|docena|docenas',
    links: 'de',
    labels: 'talla|tipo|nº',
    numbers: { 0.5: 'medio|media', 1: 'un|una', 2: 'dos', 3: 'tres', 4: 'cuatro', 5: 'cinco', 6: 'seis', 7: 'siete', 8: 'ocho', 9: 'nueve', 10: 'diez', 12: 'doce' },
  },
  'zh-Hans': {
    measures: '克|千克|公斤|斤|两|升|毫升|磅',
    counters: '个|盒|包|袋|瓶|罐|箱|桶|条|根|只|支|块|片|把|颗|棵|卷|提|打|板|份|双|串|听|杯|件|张|头|粒|节',
    links: '的',
    labels: '',
    numbers: { 0.5: '半', ...HAN_NUMBERS },
  },
  'zh-Hant': {
    measures: '公克|公斤|台斤|斤|兩|公升|毫升|磅',
    counters: '個|盒|包|袋|瓶|罐|箱|桶|條|根|隻|支|塊|片|把|顆|捲|打|份|雙|串|杯|件|張|粒|尾|組|入',
    links: '的',
    labels: '',
    numbers: { 0.5: '半', ...HAN_NUMBERS },
  },
  ja: {
    measures: 'グラム|キロ|キログラム|リットル|ミリリットル|合',
    counters: '個|コ|こ|ケ|ヶ|つ|本|枚|袋|箱|缶|瓶|パック|丁|玉|束|把|株|房|切れ|切|尾|匹|斤|ロール|ケース|セット|ダース|人前',
    links: 'の',
    labels: 'サイズ',
    numbers: { 0.5: '半', ...HAN_NUMBERS, 1: '一|ひと', 2: '二|ふた', 3: '三|みっ', 4: '四|よっ' },
  },
  ko: {
    measures: '그램|킬로|키로|킬로그램|리터|근',
    counters: '개|병|봉지|봉|팩|캔|통|상자|박스|모|단|판|마리|송이|장|줄|롤|묶음|포기|알|구|세트|인분',
    links: '',
    labels: '사이즈',
    numbers: { 0.5: '반', 1: '한', 2: '두', 3: '세', 4: '네', 5: '다섯', 6: '여섯', 7: '일곱', 8: '여덟', 9: '아홉', 10: '열', 12: '열두' },
  },
};
