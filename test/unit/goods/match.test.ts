import { findGood, sameGoodKey } from '@/domain/goods/match';
import type { Language } from '@/domain/language';

const LINES: Record<Language, Record<string, string[]>> = {
  en: {
    produce: [
      '2 garlic cloves, crushed',
      'peppers',
      'baby carrots',
      'fresh oregano',
      'bananas if you can',
      'cucmber',
    ],
    bakery: ['porridge oats', 'Cornflakes'],
    dairy: ['Tesco semi-skimmed milk', 'milk for coffee', 'yoghurt strawberry', 'chocolate milk'],
    meat_fish: ['hot-dogs', 'ground beef', 'fresh tuna'],
    staples: ['pepper', 'peanut butter', 'tomatoes, cans', 'dried basil', 'tuna in olive oil', 'cloves'],
    frozen: ['frozen peas', 'spinach (frozen)'],
    snacks: ['Oat milk chocolate', 'gum sugar free', 'crisps chicken flavour'],
    cleaning: ['tea towels', 'washing up liquid lemon', 'carpet shampoo'],
    toiletries: ['hand cream', 'cuticle oil', 'Dove'],
    medicine: ['cod liver oil', 'plasters'],
    baby: ['Nappies size 4', 'baby shampoo'],
    pets: ['dog shampoo', 'tuna for the cat'],
    unfiled: ['coffee table', 'Apple charger', 'chicken wire', 'batter', 'something for dinner', '', '🙂'],
  },
  de: {
    produce: ['Knoblauchzehen', 'Aepfel', 'Fleischtomaten', 'Paradeiser'],
    dairy: ['Bio-Eier', 'Hafer Milch', 'Joghurt Erdbeere', 'Handkäse'],
    meat_fish: ['Hähnchenbrustfilets', 'Leberkäse', 'Teewurst'],
    staples: ['Tomaten passiert', 'Jasminreis', 'peanut butter'],
    frozen: ['TK Erbsen', 'Zitroneneis'],
    snacks: ['Milchschokolade', 'Katzenzungen'],
    cleaning: ['Scheuermilch', 'Teelichter', 'Glühbirnen', 'Entkalkertabletten'],
    toiletries: ['Sonnenmilch', 'Gesichtsmilch'],
    pets: ['Katzenmilch'],
    unfiled: ['Kaffeemaschine', 'Blumenerde', 'Preis'],
  },
  fr: {
    produce: ['des pommes de terre nouvelles', 'bananes mûres', "2 gousses d'ail", 'bleuets'],
    dairy: ['du lait demi écrémé', 'oeufs', 'pâte', 'riz au lait'],
    meat_fish: ['pâté', 'filets de cabillaud'],
    staples: ['pâtes', 'pates', 'lait de coco', 'tomates en boite', '¼ de c. à c. de poivre'],
    frozen: ['haricots verts surgelés'],
    snacks: ['tablette de chocolat au lait'],
    cleaning: ['eau de javel', 'moule à tarte'],
    toiletries: ['lait corporel', 'crème pour les mains'],
    pets: ['pâté pour chat'],
    unfiled: ['machine à café', 'cloche à fromage'],
  },
  es: {
    produce: ['medio kilo de fresas', 'papa', 'jitomate', 'limones'],
    dairy: ['yogures de fresa', 'un litro de leche'],
    meat_fish: ['lomo de salmón', 'carne molida'],
    staples: ['pasta', 'tomates en lata', 'pastillas de caldo', 'ajo en polvo'],
    frozen: ['guisantes congelados'],
    snacks: ['nuez', 'nueces'],
    cleaning: ['jabón para lavar platos'],
    toiletries: ['pasta de dientes', 'aceite para el pelo', 'lima de uñas'],
    medicine: ['agua oxigenada'],
    pets: ['croquetas para perro'],
    unfiled: ['aceite de motor', 'molinillo de café'],
  },
  ja: {
    produce: ['玉ねぎ', 'タマネギ', 'たまねぎ', 'ｷｬﾍﾞﾂ'],
    bakery: ['食パン6枚切り', '焼きそばパン'],
    dairy: ['明治おいしい牛乳', '卵10個', 'milk'],
    meat_fish: ['鶏もも肉唐揚げ用', 'カレー用豚肉'],
    staples: ['パン粉', 'サバの水煮缶', 'いちごジャム'],
    frozen: ['冷凍うどん'],
    cleaning: ['フライパン'],
    toiletries: ['牛乳石鹸', '化粧水', '歯磨き粉'],
    pets: ['猫のごはん'],
    unfiled: ['ジャパン', 'コーヒーメーカー', '灯油'],
  },
  ko: {
    produce: ['배', '배추', '대파 한단', '풋고추'],
    dairy: ['서울우유', '무가당 두유', '계란30구'],
    meat_fish: ['돼지고기 찌개용'],
    staples: ['김', '김치', '사과 식초', '진라면 매운맛', '곤약'],
    frozen: ['냉동 블루베리'],
    snacks: ['새우깡', '감자칩'],
    toiletries: ['물티슈', '치약', '풋크림'],
    pets: ['강아지 간식'],
    unfiled: ['고무', '자동차', '커피 머신'],
  },
  'zh-Hans': {
    produce: ['牛油果', '土豆', '洋葱切丝', '猫山王榴莲', '山药'],
    dairy: ['鸡蛋两个', '蒙牛纯牛奶'],
    staples: ['米饭3碗', '苹果醋', '黄桃罐头'],
    frozen: ['冷冻鸡胸肉'],
    snacks: ['薯片黄瓜味', '牛奶糖'],
    toiletries: ['洗面奶'],
    baby: ['宝宝沐浴露'],
    unfiled: ['苹果手机', '机油'],
  },
  'zh-Hant': {
    produce: ['高麗菜半顆', '士多啤梨', '蕃茄'],
    dairy: ['義美全脂鮮奶', '優格'],
    staples: ['沙拉油', '米酒', '鮪魚罐頭'],
    snacks: ['土豆', '鳳梨酥'],
    cleaning: ['菜瓜布'],
    toiletries: ['洗面乳'],
    medicine: ['OK繃'],
    pets: ['貓罐頭'],
    unfiled: ['咖啡機'],
  },
};

describe('findGood', () => {
  test('reads a whole English word before the end of a German compound', () => {
    expect(findGood('6 Bananas', 'de')?.picture).toBe('banana');
    expect(findGood('Babyananas', 'de')?.picture).toBe('pineapple');
  });

  test.each<[Language, string]>([
    ['en', 'banana hammock'],
    ['en', '2 egg piercers'],
    ['en', 'something for the coffee'],
    ['de', 'Aufsatz für Sahne'],
    ['ja', '卵セパレーター'],
    ['ko', '마늘 분쇄기'],
  ])('in %s leaves %s unfiled, since the good only describes an unknown thing', (language, line) => {
    expect(findGood(line, language)).toBeNull();
  });

  test.each<[Language, string, string]>([
    ['en', 'milk Horizon', 'Milk'],
    ['en', 'pampers swaddlers', 'Pampers'],
    ['en', 'bananas ripe', 'Bananas'],
    ['en', 'onions chopped', 'Onions'],
    ['en', 'broccoli florets', 'Broccoli'],
    ['de', 'Saft von 1 Limette', 'Limetten'],
    ['de', 'Saft von Aldi', 'Saft'],
    ['es', 'pan o arroz', 'Pan'],
    ['es', 'medicinas para la tos y la fiebre', 'Medicinas'],
    ['es', 'vitamina c', 'Vitamina C'],
    ['ko', '우유 사기', '우유'],
  ])('in %s reads %s as %s', (language, line, name) => {
    expect(findGood(line, language)?.name).toBe(name);
  });

  test.each(Object.entries(LINES))('files lines in %s', (language, aisles) => {
    const filed: Record<string, string[]> = {};
    for (const line of Object.values(aisles).flat()) {
      (filed[findGood(line, language as Language)?.aisle ?? 'unfiled'] ??= []).push(line);
    }
    expect(filed).toEqual(aisles);
  });

  test.each([
    ['milk', { place: 'fridge', keeps: { fresh: 7 }, durable: false }],
    ['bread', { place: 'pantry', keeps: { fresh: 5 } }],
    ['eggs', { keeps: { fresh: 21 } }],
    ['rice', { keeps: { fresh: 730 } }],
    ['cream', { keeps: { opened: 3 } }],
    ['serum', { place: null, keeps: { fresh: null, opened: 365 } }],
    ['chicken', { picture: 'poultry-leg', keeps: { fresh: 2, frozen: 270 } }],
    ['frozen chicken', { picture: 'poultry-leg', place: 'freezer', keeps: { fresh: 270 } }],
    ['canned peaches', { picture: null, place: 'pantry', keeps: { fresh: 730, opened: 4 } }],
    ['frying pan', { durable: true }],
    ['parsnips', { picture: null }],
    ['capers', { picture: null }],
    ['coconut milk', { picture: null }],
    ['tomatoes, cans', { picture: 'canned-food' }],
    ['quiche', { place: 'fridge' }],
    ['chipolatas', { keeps: { fresh: 2 } }],
    ['bacon', { keeps: { fresh: 7, frozen: 30 } }],
  ])('knows how %s keeps', (name, facts) => {
    expect(findGood(name, 'en')).toMatchObject(facts);
  });
});

describe('sameGoodKey', () => {
  test.each<[Language, string, string]>([
    ['en', 'banana', 'Bananas'],
    ['en', 'organic strawberry', 'Organic strawberries'],
    ['en', "Grandma's jam", 'Grandma’s jam'],
    ['en', 'yogurt', 'yoghurt'],
    ['de', 'Tomate', 'Tomaten'],
    ['de', 'Apfel', 'Äpfel'],
    ['de', 'Ei', 'Eier'],
    ['fr', 'oeuf', 'Œufs'],
    ['fr', 'pomme de terre', 'pommes de terre'],
    ['fr', 'pates', 'pâtes'],
    ['es', 'limón', 'limones'],
    ['ja', '玉ねぎ', 'タマネギ'],
    ['ja', 'banana', 'bananas'],
    ['ko', '다진마늘', '다진 마늘'],
  ])('in %s, %s is %s', (language, one, other) => {
    expect(sameGoodKey(one, language)).toBe(sameGoodKey(other, language));
  });

  test.each<[Language, string[]]>([
    ['en', ['glass', 'glasses', 'pepper', 'peppers', 'mint', 'mints']],
    ['en', ['milk', 'oat milk', 'Tesco milk', 'milk 2%', 'milk 1%', 'milk молоко', 'молоко', 'хлеб']],
    ['fr', ['pâte', 'pâtes', 'pâté', 'pate']],
    ['de', ['Eis', 'Eisen', 'Eier', 'Kohl', 'Kohle', 'Reis', 'Reise']],
    ['ja', ['かき', '柿', '牡蠣', 'さけ', '酒', '鮭']],
  ])('in %s, %j all differ', (language, names) => {
    expect(new Set(names.map((name) => sameGoodKey(name, language))).size).toBe(names.length);
  });
});
