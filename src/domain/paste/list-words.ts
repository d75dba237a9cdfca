import { type Language, LANGUAGES } from '../language';

/**
 * The words that a language's shopping lists use. Each list is split at `|`, and case is ignored.
 * `/` parts the spellings of one unit, and `g=` before them says that they are another language's g.
 */
interface ListWords {
  /** Units of weight and volume. */
  measures: string;
  /** Units that count packages or pieces. */
  counters: string;
  /** Those of them that may follow their size with no count, as in "400g tin". */
  containers: string;
  /** What may stand between the unit and the name. */
  links: string;
  /** Words after which a number is part of the name, as in "size 4". */
  labels: string;
  /** What joins the two ends of "2 to 3". */
  ranges: string;
  /** What makes an amount rough. */
  hedges: string;
  /** Words that begin a remark and never a name, as in "pesto, the green one". */
  remarks: string;
  /** What a percentage is of, as in "chocolate, 70% cocoa". */
  contents: string;
  /** What joins two things, the usual word first. */
  ands: string;
  /** What may stand beside a thing and says nothing of it, as in "buy some milk". */
  fillers: string;
  numbers: Record<number, string>;
}

// prettier-ignore
const HAN_NUMBERS = { 1: '一', 2: '二|两|兩', 3: '三', 4: '四', 5: '五', 6: '六', 7: '七', 8: '八', 9: '九' };

// prettier-ignore
export const LIST_WORDS: Record<Language, ListWords> = {
  en: {
    measures: 'mg|g/gr/gm/gram/grams|kg/kgs/㎏/kilo/kilos/kilogram/kilograms|ml/㎖/cc/millilitre/millilitres/milliliter/milliliters|cl|dl|l/ℓ/lt/ltr/ltrs/litre/litres/liter/liters|lb/lbs/pound/pounds|oz/ounce/ounces|fl oz/fl. oz/fl.oz/floz/fluid ounce/fluid ounces|pt/pts/pint/pints|qt/quart/quarts|gal/gallon/gallons',
    counters: 'pc/pcs/piece/pieces/ct|pack/packs/pk/pkt/pkg/packet/packets/package/packages|bag/bags|box/boxes|bottle/bottles|can/cans/tin/tins|jar/jars|carton/cartons|case/cases|crate/crates|roll/rolls|loaf/loaves|bunch/bunches|head/heads|bulb/bulbs|bar/bars|block/blocks|tub/tubs|tube/tubes|tray/trays|pouch/pouches|punnet/punnets|slice/slices|stick/sticks|stalk/stalks|sprig/sprigs|clove/cloves|cup/cups|tbsp/tbs/tablespoon/tablespoons|tsp/teaspoon/teaspoons|pinch/pinches|handful/handfuls|pair/pairs|dozen/dozens/doz',
    containers: 'pack|packet|bag|box|can|tin|jar|carton|bar|block|tub|pouch|punnet',
    links: 'of',
    labels: 'size|type|no|number|factor|spf|stage|omega|x|pack of|box of',
    ranges: 'to|or',
    hedges: 'about|approx|around|roughly|at least',
    remarks: 'the|not|no|if|for|only|any|or|but|with|without|plus|to|at|cut|finely|roughly|thinly|preferably|ideally',
    contents: 'cocoa|fat|lean|alcohol|abv',
    ands: 'and|&|+',
    fillers: 'and|also|some|more|a few|a bit of|a little|a little bit of|buy|get|need|we need|i need|please',
    numbers: { 0.5: 'half|half a', 1: 'a|an|one', 2: 'two|a couple of', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven', 8: 'eight', 9: 'nine', 10: 'ten', 12: 'twelve' },
  },
  de: {
    measures: 'g=gramm|kg=kilogramm|pfund/pfd',
    counters: 'pc=stück/stk/stck/st|pack=packung/packungen/päckchen/paket/pakete/pck/pckg|flasche/flaschen/fl|dose/dosen|glas/gläser|becher|beutel/btl|tüte/tüten|bund/bd|rolle/rollen|scheibe/scheiben|tafel/tafeln|kasten/kästen|kiste/kisten|netz/netze|schale/schalen|kopf/köpfe|tube/tuben|stange/stangen|laib|sack/säcke|paar|dutzend|el/esslöffel|tl/teelöffel|tasse/tassen|prise/prisen|msp|zehe/zehen|knolle/knollen|zweig/zweige|würfel|handvoll',
    containers: 'packung|dose|glas|becher|beutel',
    links: '',
    labels: 'größe|gr|typ|nr|lsf',
    ranges: 'bis|oder',
    hedges: 'ca|circa|etwa|ungefähr|mindestens',
    remarks: 'der|die|das|den|nicht|kein|keine|wenn|falls|für|nur|oder|aber|mit|ohne|zum|in|fein|grob',
    contents: 'kakao|kakaoanteil|fett|vol',
    ands: 'und|&|+',
    fillers: 'und|etwas|noch|einige|ein paar|ein bisschen|bitte|kaufen',
    numbers: { 0.5: 'halbes|halber|ein halbes|ein halber|eine halbe', 1: 'ein|eine|einen', 2: 'zwei', 3: 'drei', 4: 'vier', 5: 'fünf', 6: 'sechs', 7: 'sieben', 8: 'acht', 9: 'neun', 10: 'zehn', 12: 'zwölf' },
  },
  fr: {
    measures: 'g=gramme/grammes|kg=kilogramme/kilogrammes|livre/livres',
    counters: 'pc=pièce/pièces|paquet/paquets|bouteille/bouteilles|boîte/boîtes/boite/boites|pot/pots|sachet/sachets|sac/sacs|brique/briques|botte/bottes|tranche/tranches|rouleau/rouleaux|barquette/barquettes|canette/canettes|bocal/bocaux|tablette/tablettes|plaquette/plaquettes|flacon/flacons|gousse/gousses|douzaine/douzaines|càs/c. à s/c. à soupe/cuillère à soupe/cuillères à soupe|càc/c. à c/c. à café/cuillère à café/cuillères à café|pincée/pincées|brin/brins|verre/verres',
    containers: 'paquet|boîte|pot',
    links: "de|d'|d’",
    labels: 'taille|n°|indice|pack de|lot de',
    ranges: 'à|ou',
    hedges: 'environ|env|au moins',
    remarks: 'celui|celle|ceux|pas|si|pour|ou|mais|avec|sans|en|finement',
    contents: 'cacao|mg|matière grasse|matières grasses',
    ands: 'et|&|+',
    fillers: "et|du|des|de la|de l'|de l’|quelques|un peu de|un peu d'|un peu d’|acheter|svp|stp",
    numbers: { 0.5: 'demi|un demi|une demi', 1: 'un|une', 2: 'deux', 3: 'trois', 4: 'quatre', 5: 'cinq', 6: 'six', 7: 'sept', 8: 'huit', 9: 'neuf', 10: 'dix', 12: 'douze' },
  },
  es: {
    measures: 'g=gramo/gramos/grs|kg=kilogramo/kilogramos|ml=mililitro/mililitros|l=litro/litros/lts|lb=libra/libras',
    counters: 'pc=ud/uds/unidad/unidades/pieza/piezas|paquete/paquetes|botella/botellas|lata/latas|bolsa/bolsas|caja/cajas|bote/botes|tarro/tarros|frasco/frascos|barra/barras|rollo/rollos|manojo/manojos|brik/briks|cartón/cartones|bandeja/bandejas|sobre/sobres|loncha/lonchas|malla/mallas|cabeza/cabezas|docena/docenas|cda/cdas/cucharada/cucharadas|cdta/cdtas/cucharadita/cucharaditas|taza/tazas|vaso/vasos|pizca/pizcas|diente/dientes',
    containers: 'paquete|lata|bote',
    links: 'de',
    labels: 'talla|tipo|nº',
    ranges: 'a|o',
    hedges: 'unos|unas|aprox|al menos',
    remarks: 'que|no|si|para|solo|o|pero|con|sin|en|al',
    contents: 'cacao|grasa',
    ands: 'y|e|&|+',
    fillers: 'y|unos|unas|algo de|un poco de|más|comprar|por favor',
    numbers: { 0.5: 'medio|media', 1: 'un|una', 2: 'dos', 3: 'tres', 4: 'cuatro', 5: 'cinco', 6: 'seis', 7: 'siete', 8: 'ocho', 9: 'nueve', 10: 'diez', 12: 'doce' },
  },
  'zh-Hans': {
    measures: 'g=克|kg=千克/公斤|斤|两|l=升|ml=毫升|lb=磅',
    counters: 'pc=个|盒|包|袋|瓶|罐|箱|桶|条|根|只|支|块|片|把|颗|棵|卷|提|打|板|份|双|串|听|杯|件|张|头|粒|节|瓣|勺|汤匙|茶匙',
    containers: '',
    links: '的',
    labels: '',
    ranges: '到|至|或',
    hedges: '约|大约|大概',
    remarks: '不要|要|如果',
    contents: '',
    ands: '和|跟|与|还有|+',
    fillers: '一些|一点|几个|还有|买|要买|再买|再买点|记得买',
    numbers: { 0.5: '半', ...HAN_NUMBERS },
  },
  'zh-Hant': {
    measures: 'g=公克|kg=公斤|台斤|斤|两=兩|l=公升|ml=毫升|lb=磅',
    counters: 'pc=個|盒|包|袋|瓶|罐|箱|桶|条=條|根|只=隻|支|块=塊|片|把|颗=顆|卷=捲|打|份|双=雙|串|杯|件|张=張|粒|尾|組|入|大匙|小匙',
    containers: '',
    links: '的',
    labels: '',
    ranges: '到|至|或',
    hedges: '約|大約|大概',
    remarks: '不要|要|如果',
    contents: '',
    ands: '和|跟|與|還有|+',
    fillers: '一些|一點|幾個|還有|買|要買|再買|再買點|記得買',
    numbers: { 0.5: '半', ...HAN_NUMBERS },
  },
  ja: {
    measures: 'g=グラム|kg=キロ/キログラム|l=リットル|ml=ミリリットル|合',
    counters: 'pc=個/コ/こ/ケ/ヶ/つ|本|枚|袋|箱|缶|瓶|パック|丁|玉|束|把|株|房|切れ/切|尾|匹|斤|ロール|ケース|セット|ダース|人前',
    containers: '',
    links: 'の',
    labels: 'サイズ',
    ranges: 'から|か',
    hedges: '約',
    remarks: 'あれば|なければ|できれば|いつもの',
    contents: '',
    ands: 'と|+',
    fillers: 'あと',
    numbers: { 0.5: '半', ...HAN_NUMBERS, 1: '一|ひと', 2: '二|ふた', 3: '三|みっ', 4: '四|よっ' },
  },
  ko: {
    measures: 'g=그램|kg=킬로/키로/킬로그램|l=리터|ml=밀리리터|근',
    counters: 'pc=개|병|봉지/봉|팩|캔|통|상자/박스|모|단|판|마리|송이|장|줄|롤|묶음|포기|알|구|세트|인분|큰술|작은술|컵',
    containers: '',
    links: '',
    labels: '사이즈',
    ranges: '에서',
    hedges: '약',
    remarks: '있으면|없으면|가능하면',
    contents: '',
    ands: '와|과|랑|이랑|하고|+',
    fillers: '그리고',
    numbers: { 0.5: '반', 1: '한', 2: '두', 3: '세', 4: '네', 5: '다섯', 6: '여섯', 7: '일곱', 8: '여덟', 9: '아홉', 10: '열', 12: '열두' },
  },
};

/** Every spelling of a kind of word. Households mix languages, so all of them count unless some are named. */
export const wordsFor = (
  kind: Exclude<keyof ListWords, 'numbers'>,
  languages: readonly Language[] = LANGUAGES,
): string[] =>
  languages.flatMap((language) => LIST_WORDS[language][kind].replace(/[^|]+=/g, '').split(/[|/]/));
