import { foldSearch } from '@/utils/text';

import type { Piece, PieceType } from './piece';

// A piece with no photo is drawn from its words, in any of the eight languages. They are written
// here as `foldSearch` leaves them.

const COLOUR_WORDS = {
  black: /black|schwarz|noir|negr[oa]|[黑黒]|ブラック|검정|검은|블랙/,
  white: /white|weiss|blanc|白|ホワイト|흰|하양|하얀|화이트/,
  grey: /gr[ae]y|charcoal|silver|grau|anthra[cz]it|silber|gris|argent|plata|[灰银銀]|グレー|회색|그레이/,
  beige: /beige|beis|crea?m|ivory|sand|camel|\btan\b|ecru|[米杏驼駝]色?|卡其|ベージュ|베이지|아이보리/,
  brown: /brown|braun|marron|brun|cafe|[棕褐茶咖]|ブラウン|갈색|브라운/,
  red: /\bred\b|burgundy|bordeaux|rot\b|rouge|roj[oa]|[红紅赤]|レッド|빨강|빨간|레드/,
  pink: /pink|ros[ae]|粉[红紅]?|ピンク|분홍|핑크/,
  orange: /orange|rust|naranja|[橙橘]|オレンジ|주황|오렌지/,
  yellow: /yellow|mustard|gold|gelb|jaune|dore|amarill|dorad|[黄黃金]|イエロー|노랑|노란|옐로/,
  green: /green|grun|vert|verde|[绿綠緑]|グリーン|초록|녹색|그린/,
  olive: /oliv|kh?aki|caqui|[军軍榄欖][绿綠]|オリーブ|カーキ|올리브|카키/,
  blue: /blue|denim|blau|bleu|azul|[蓝藍青]|水色|ブルー|파랑|파란|하늘|블루/,
  navy: /navy|dark blue|dunkelblau|marin[eo]|藏[青蓝藍]|[深军軍][蓝藍]|紺|ネイビー|남색|네이비/,
  purple: /purple|lila|violet|mauve|morad|紫|パープル|보라|퍼플/,
};

const SHAPE_WORDS = {
  shirt: /shirt|blouse|hemd|bluse|chemis|camisa|blusa|[衬襯]衫|シャツ|ブラウス|셔츠|블라우스/,
  tee: /\bt[- ]?shirt|\btee\b|tシャツ|티셔츠/,
  dress: /dress(?! shirt)|kleid|robe|vestido|裙|洋裝|ワンピース|ドレス|원피스/,
  sweater:
    /sweat|jumper|hood|cardigan|knit|pull|strick|jersey|sueter|sudadera|[毛卫]衣|[针針][织織]|セーター|ニット|パーカー|스웨터|니트|후드/,
  shorts: /short|bermuda|kurze|corto|短[裤褲]|ショート|短パン|반바지/,
  skirt: /skirt|rock|jupe|falda|裙|スカート|치마|스커트/,
  boot: /boot|wellies|stiefel|bott[ei]|bot(a|in)|靴子|[雨长長短]靴|ブーツ|부츠|장화/,
  hat: /\bhat\b|\bcap\b|beanie|mutze|hut\b|bonnet|chapeau|casquette|gorr[oa]|sombrero|帽|キャップ|모자|비니/,
  scarf: /scarf|schal|echarpe|foulard|bufanda|[围圍丝絲]巾|マフラー|スカーフ|목도리|스카프/,
  glasses: /glasses|brille|lunettes|gafas|[镜鏡]|メガネ|サングラス|안경|선글라스/,
  watch: /watch|uhr|montre|reloj|手[表錶]|時計|시계/,
};

export type Colour = keyof typeof COLOUR_WORDS;
export const COLOURS = Object.keys(COLOUR_WORDS) as Colour[];

type NamedShape = keyof typeof SHAPE_WORDS;
export type Shape = NamedShape | 'trousers' | 'coat' | 'sneaker' | 'bag';

const SHAPES: Record<PieceType, { usual: Shape; named: NamedShape[] }> = {
  tops: { usual: 'tee', named: ['shirt', 'tee', 'sweater', 'dress'] },
  bottoms: { usual: 'trousers', named: ['shorts', 'dress', 'skirt'] },
  outerwear: { usual: 'coat', named: [] },
  shoes: { usual: 'sneaker', named: ['boot'] },
  accessories: { usual: 'bag', named: ['hat', 'scarf', 'glasses', 'watch'] },
};

// In both lists the later word is the more exact, so "navy blue" is navy and a "T-shirt" is a tee.

export function colourOf(words: string | null): Colour | undefined {
  const folded = foldSearch(words ?? '');
  return COLOURS.findLast((colour) => COLOUR_WORDS[colour].test(folded));
}

const ANY_COLOUR = new RegExp(
  `(?<![a-z])(?:${COLOURS.map((colour) => COLOUR_WORDS[colour].source.replaceAll('\\b', '')).join('|')})(?:h?[aeo])?[mnrs]?(?![a-z])[色的いの색]*`,
  'g',
);

/** A garment's name, folded and without its colours. */
export const withoutColours = (name: string): string => foldSearch(name).replace(ANY_COLOUR, ' ');

export interface Likeness {
  shape: Shape;
  colour: Colour | undefined;
}

export function likenessOf({ name, type, colour }: Pick<Piece, 'name' | 'type' | 'colour'>): Likeness {
  const folded = foldSearch(name);
  const { usual, named } = SHAPES[type];
  return {
    shape: named.findLast((shape) => SHAPE_WORDS[shape].test(folded)) ?? usual,
    colour: colourOf(colour || name),
  };
}
