import { isHeading, readList, readNameField, textOf, unflattened } from '@/domain/paste/read-list';
import { sharedText } from '@/domain/paste/shared-text';

import { writtenIn } from './written-in';

const read = (text, language = 'en') =>
  readList(writtenIn(language, text)).map(({ name, quantity, unit, ticked, note, shop }) =>
    [ticked && '✓', name, String(quantity / 1000), unit, note && `(${note})`, shop && `@${shop}`]
      .filter(Boolean)
      .join('|'),
  );

const SPLIT = {
  en: {
    'some milk': 'milk|1',
    'we need more milk, please!': 'milk|1',
    'get 2 kg rice': 'rice|2|kg',
    'get well card': 'get well card|1',
    'Some By Mi toner': 'Some By Mi toner|1',
    'a couple of lemons': 'lemons|2',
    'two red peppers': 'red peppers|2',
    'an orange juice': 'orange juice|1',
    '6 pack of beer': 'beer|1|pack|(6 pack)',
    'beer 6 pack': 'beer|1|pack|(6 pack)',
    'butter 2 pack': 'butter|2|pack',
    'a six pack of beer': 'beer|1|pack|(six pack)',
    '2 6-packs of beer': 'beer|2|pack|(6-pack)',
    '2 boxes of 12 eggs': 'eggs|2|boxes|(boxes of 12)',
    '2 cans of 7 Up': '7 Up|2|cans',
    '6 packs of crisps': 'crisps|6|packs',
    '2 pack of butter': 'butter|2|pack',
    '3 kg onions': 'onions|3|kg',
    'onions 3KG': 'onions|3|KG',
    '250g of brown sugar': 'brown sugar|250|g',
    '2 kg offal': 'offal|2|kg',
    '2 lbs. beef': 'beef|2|lbs',
    'limes x4': 'limes|4',
    '2 x oat milk': 'oat milk|2',
    'limes (4)': 'limes|4',
    'Juice: 2 L': 'Juice|2|L',
    'Juice - 2 L,': 'Juice|2|L',
    'Juice\t1,5\tL': 'Juice|1.5|L',
    'Juice;2;L': 'Juice|2|L',
    'juice 2 L (no bits)': 'juice|2|L|(no bits)',
    'juice 2 L no bits': 'juice|2|L|(no bits)',
    '"Juice","2","L"': 'Juice|2|L',
    '**Juice**: 2 L': 'Juice|2|L',
    '```text\nJuice 2 L\n```': 'Juice|2|L',
    'flour 1 500 g': 'flour|1500|g',
    'Omega 3 500 mg': 'Omega 3|500|mg',
    '4 large lemons': 'large lemons|4',
    '2 T-shirts': 'T-shirts|2',
    'two avocados': 'avocados|2',
    'a dozen eggs': 'eggs|1|dozen',
    'half a kilo of cherries': 'cherries|0.5|kilo',
    '3/4 lb ham': 'ham|0.75|lb',
    '1 1/2 cups sugar': 'sugar|1.5|cups',
    'plums 2¼ kg': 'plums|2.25|kg',
    'pasta 2x500g': 'pasta|1000|g',
    '2 cans tomatoes 400g': 'tomatoes 400g|2|cans',
    'Cola 1.5L x6': 'Cola 1.5L|6',
    '7 Up 2 L': '7 Up|2|L',
    '00 flour 1kg': '00 flour|1|kg',
    'Rice 0 kg': 'Rice|0|kg',
    '12) Foil 2 rolls': 'Foil|2|rolls',
    '- 2 kg rice': 'rice|2|kg',
    '- [ ] 3 lemons': 'lemons|3',
    '- [X] bread': '✓|bread|1',
    '✅ eggs x6': '✓|eggs|6',
    '[08/01, 10:02] Anna: juice 2 l': 'juice|2|l',
    '2 Dosen Mais': 'Mais|2|Dosen',
    '3 to 4 carrots': 'carrots|4',
    '2-3 pears': 'pears|3',
    'lemons 2 or 3': 'lemons|3',
    'sugar 2 - 3 kg': 'sugar|3|kg',
    'Omega 3 - 2 packs': 'Omega 3|2|packs',
    'about 300 g mince': 'mince|300|g',
    '12 fl oz cream': 'cream|12|fl oz',
    'cream 12 fl. oz.': 'cream|12|fl. oz',
    '2 kg beef, cut in 4 pieces': 'beef|2|kg|(cut in 4 pieces)',
    '1 onion, peeled, chopped': 'onion|1|(peeled, chopped)',
    'pesto, the green one': 'pesto|1|(the green one)',
    'pesto (green, not red, please)': 'pesto|1|(green, not red, please)',
    'pesto (the green one) x2': 'pesto|2|(the green one)',
    '400g tin of tomatoes': 'tomatoes (400g)|1|tin',
    'two 400 g cans chickpeas': 'chickpeas (400 g)|2|cans',
    '200g/7oz flour': 'flour|200|g',
    '1kg/2lb 4oz potatoes': 'potatoes|1|kg',
    'two or three lemons': 'lemons|3',
    '100 g chocolate, 70% cocoa': 'chocolate|100|g|(70% cocoa)',
    '500 g bottle gourd': 'bottle gourd|500|g',
    'loaf of bread': 'bread|1|loaf',
    '3 x 400g tins of tomatoes': 'tomatoes (400g)|3|tins',
    'Tomatoes 2 cans (400 g)': 'Tomatoes (400 g)|2|cans',
    '1 onion, sliced into 8 wedges': 'onion|1|(sliced into 8 wedges)',
    '4 steaks, about 150 g each': 'steaks|4|(about 150 g each)',
    '1/2 to 1 tsp salt': 'salt|1|tsp',
    '1 cup (240 ml) milk': 'milk (240 ml)|1|cup',
    '2 tablespoons honey': 'honey|2|tablespoons',
    '[x] - Leeks': '✓|Leeks|1',
    '| What | How much |\n| :-- | --: |\n| Rice | 2 kg |': 'Rice|2|kg',
    '| Rice | 2 | kg | basmati |': 'Rice|2|kg|(basmati)',
    'plasters @chemist': 'plasters|1|@chemist',
    '@chemist 2 boxes plasters': 'plasters|2|boxes|@chemist',
    'plasters @ corner shop 2 boxes (blue)': 'plasters|2|boxes|(blue)|@corner shop',
    'milk 2 L @7-Eleven': 'milk|2|L|@7-Eleven',
  },
  de: {
    '- 6 x 1,5 l Cola': 'Cola|9|l',
    'ein paar Äpfel': 'Äpfel|1',
    '1 Paar Socken': 'Socken|1|Paar',
    'Bier 6er-Pack': 'Bier|1|Pack|(6er-Pack)',
    '0,5 kg Möhren': 'Möhren|0.5|kg',
    'Quark 20% 3 Becher': 'Quark 20%|3|Becher',
    'Eier 10 Stk.': 'Eier|10|Stk',
    'Mehl Type 405 1 kg': 'Mehl Type 405|1|kg',
    'ein halbes Pfund Butter': 'Butter|0.5|Pfund',
    '2 Zwiebel(n)': 'Zwiebel|2',
    '1 Dose/n Mais': 'Mais|1|Dose',
    '2 TL Zimt': 'Zimt|2|TL',
    '1 Tasse Reis': 'Reis|1|Tasse',
    'ca. 250 g Pilze': 'Pilze|250|g',
    '3 (200 g) Becher Sahne': 'Sahne (200 g)|3|Becher',
    '0.250 kg Hefe': 'Hefe|0.25|kg',
  },
  fr: {
    'du lait': 'lait|1',
    'de l’huile': 'huile|1',
    'Des Lys': 'Des Lys|1',
    '3 boîtes de thon': 'thon|3|boîtes',
    "une douzaine d'œufs": 'œufs|1|douzaine',
    '200 g dés de jambon': 'dés de jambon|200|g',
    '2 c. à soupe de miel': 'miel|2|c. à soupe',
    'farine 1 500 g': 'farine|1500|g',
    ['2 boîtes de maïs'.normalize('NFD')]: 'maïs|2|boîtes',
  },
  es: { '2 botellas de agua': 'agua|2|botellas', 'medio kilo de fresas': 'fresas|0.5|kilo' },
  'zh-Hans': {
    买点葱: '葱|1',
    买姜: '姜|1',
    记得买酱油: '酱油|1',
    酸奶4杯: '酸奶|4|杯',
    一斤半猪肉: '猪肉|1.5|斤',
    '2斤半猪肉': '猪肉|2.5|斤',
    猪肉两斤半: '猪肉|2.5|斤',
    '2盒半熟芝士': '半熟芝士|2|盒',
    半斤猪肉: '猪肉|0.5|斤',
    鸡蛋十二个: '鸡蛋|12|个',
    五百克牛肉: '牛肉|500|克',
    '500g五花肉': '五花肉|500|g',
    '创可贴2盒＠药店': '创可贴|2|盒|@药店',
    '2 包子': '包子|2',
    '1、可乐*3': '可乐|3',
  },
  'zh-Hant': { 兩瓶醬油: '醬油|2|瓶', '雞蛋：１０顆': '雞蛋|10|顆' },
  ja: {
    'ヨーグルト ふたつ': 'ヨーグルト|2|つ',
    'もやし ひと袋': 'もやし|1|袋',
    '・玉ねぎ３個': '玉ねぎ|3|個',
    '2 玉ねぎ': '玉ねぎ|2',
    '麦茶　１．５Ｌ': '麦茶|1.5|L',
    'トマト2〜3個': 'トマト|3|個',
    'みりん 大さじ2': 'みりん|2|大さじ',
    '牛乳２本（低脂肪）': '牛乳|2|本|(低脂肪)',
    豆腐一丁: '豆腐|1|丁',
    'もやし×2': 'もやし|2',
  },
  ko: { '라면 5봉지': '라면|5|봉지', '사과 세개': '사과|3|개', '대파 반 단': '대파|0.5|단' },
};

const NAMES = {
  en: [
    '1% milk',
    'Vitamin D3',
    'Omega 3',
    'WD-40',
    'Coke 0',
    '80/20 mince',
    'socks 39-42',
    'Tomatoes, cherry',
    'Milk, semi-skimmed',
    'eggs pack of 12',
    'nappies size 3-4',
    '2-in-1 shampoo',
    'write to ann@example.org',
    'apples @ 1.20/kg',
    'nappies size 4',
    'five spice powder',
    'al dente pasta',
    'Tomatoes, peeled',
    'call 0176 123456789',
    'sand 2000000 kg',
    '12',
    '---',
  ],
  de: ['Mehl Type 405', 'Windeln Gr. 4'],
  'zh-Hans': ['三明治', '五花肉', '十三香', '7喜'],
  ja: ['八丁味噌', '九条ねぎ', '鍋のふた', 'ひとくちカツ'],
  ko: ['만두', '세제'],
};

describe.each(Object.entries(SPLIT))('in %s', (language, cases) => {
  test.each(Object.entries(cases))('%s is %s', (line, parts) => {
    expect(read(line, language)).toEqual([parts]);
  });
});

describe.each(Object.entries(NAMES))('in %s', (language, names) => {
  test.each(names)('%s is only a name', (name) => {
    expect(read(name, language)).toEqual([`${name}|1`]);
  });
});

test.each([
  ['- Chanel 5 2 flacons', 'Chanel 5|2|flacons'],
  ['- Beer 2 6-pack', 'Beer|2|6-pack'],
  ['- Mehl 1.250 kg', 'Mehl|1.25|kg'],
  ['- Mehl 1,250 kg', 'Mehl|1.25|kg'],
  ['- 7 Up 2', '7 Up|2'],
  ['- 6 pack beer 2', '6 pack beer|2'],
  ['- Tee (Minze) 1', 'Tee (Minze)|1'],
  ['- Nappies size 4 2 packs (not size 3) @Shop Süd', 'Nappies size 4|2|packs|(not size 3)|@Shop Süd'],
])('our own form is split at its last free-standing number in any language: %s', (line, parts) => {
  expect([read(line, 'en'), read(line, 'de')]).toEqual([[parts], [parts]]);
});

test.each([
  'Nappies size 4',
  '2 packs nappies size 4',
  '2 cans tomatoes 400 g',
  '2 x tomatoes 400 g',
  'pasta 2 x 500 g',
  'eggs x 12',
  'flour 1 1/2 cups',
  'limes 2 or 3',
  'sugar 2 - 3 kg',
  'Pilze ca. 250 g',
  '**Milk**: 2 L',
  'Milk 2 L organic',
  '2 kg beef, cut in 4 pieces',
  '2 peppers, cut in 4',
])('a dash or a box before %s changes nothing', (line) => {
  const [plain] = read(line);
  expect(read(`- ${line}\n- [ ] ${line}\n- [x] ${line}`)).toEqual([plain, plain, `✓|${plain}`]);
});

test('a stamp is no line, and stays with its purchases when the text is rewritten', () => {
  const text = '- Tea 1\nGekauft (2027-01-08 10:02–10:31):\n- [x] Jam 1\n- [x] Eggs 6';
  const lines = readList(writtenIn('en', text));
  expect(lines.map(({ name }) => name)).toEqual(['Tea', 'Jam', 'Eggs']);
  expect(textOf(lines)).toBe(text);
});

test('a dashed line whose tail could be no unit is read like any other', () => {
  expect(read('- Milk 2 L but only if the organic one is there')).toEqual([
    'Milk|2|L|(but only if the organic one is there)',
  ]);
});

test('one line may list several things', () => {
  expect(read('milk, rolls, 6 eggs')).toEqual(['milk|1', 'rolls|1', 'eggs|6']);
  expect(read('milk, eggs')).toEqual(['milk|1', 'eggs|1']);
  expect(read('1,5 l Milch, 2 kg Äpfel', 'de')).toEqual(['Milch|1.5|l', 'Äpfel|2|kg']);
  expect(read('牛奶2盒，3个苹果', 'zh-Hans')).toEqual(['牛奶|2|盒', '苹果|3|个']);
  expect(read('Tomatoes, peeled, 400 g')).toEqual(['Tomatoes, peeled|400|g']);
});

test('line ends, blank lines, indents and invisible marks make no difference', () => {
  expect(read('\ufeff  tea\r\n\r\n\t2\u00a0kg  rice\u200b \rjam\n')).toEqual(['tea|1', 'rice|2|kg', 'jam|1']);
});

test.each([
  ['1.250 kg Mehl', 'errors.ambiguousNumber'],
  ['Mehl 1,500 g', 'errors.ambiguousNumber'],
  ['a'.repeat(81), 'errors.tooLong'],
  ['1 '.repeat(5000).trim(), 'errors.tooLong'],
])('a line that cannot be saved is kept whole, with the cause (%#)', (line, key) => {
  expect(readList(writtenIn('de', line))).toMatchObject([{ source: line, problem: { key } }]);
});

test('the limit is 1,000 lines, blank ones aside', () => {
  expect(readList(writtenIn('en', 'tea\n\n'.repeat(1000)))).toHaveLength(1000);
  expect(readList(writtenIn('en', 'tea\n'.repeat(1001)))).toBeNull();
  expect(readList(writtenIn('en', 'tea'.repeat(1_000_000)))).toBeNull();
});

test('a name that begins like a multipack is shared so that it reads back', () => {
  expect(read(sharedText({ name: '2 x', quantity: 4000, unit: 'm planks', ticked: false }, '.'))).toEqual([
    '2 x|4|m planks',
  ]);
});

test('headings are kept, and can be told from goods', () => {
  const lines = readList(writtenIn('en', '# Saturday\n**Fruit:**\nLimes: 4\n【野菜】\n#2 pencils\n日用品：'));
  expect(lines.map(isHeading)).toEqual([true, true, false, true, false, true]);
});

test.each([
  ['- Milk 2 L - [x] Eggs 6', '- Milk 2 L\n- [x] Eggs 6'],
  ['・牛乳 ・卵', '・牛乳\n・卵'],
  ['Milk\nEggs', 'Milk\nEggs'],
  ['- Milk 2 L', null],
  ['Juice - 2 L', null],
])('%j in a single-line field was the list %j', (text, list) => {
  expect(unflattened(text)).toBe(list);
});

test('an amount typed in a name counts only with a unit, and while the other fields are untouched', () => {
  const saved = (typed) => readNameField({ quantity: 1000, unit: '', ...typed }, writtenIn('en', ''));
  expect(saved({ name: '2 kg rice' })).toMatchObject({ name: 'rice', quantity: 2000, unit: 'kg' });
  for (const typed of [
    { name: '7 Up' },
    { name: 'Cola 2 L', quantity: 6000 },
    { name: 'Cola 2 L', unit: 'bottle' },
  ])
    expect(saved(typed)).toMatchObject(typed);
});

test.each([
  ['zh-Hans', '牛奶 鸡蛋 面包', ['牛奶|1', '鸡蛋|1', '面包|1']],
  ['zh-Hans', '牛奶2盒 鸡蛋10个', ['牛奶|2|盒', '鸡蛋|10|个']],
  ['zh-Hans', '蒙牛 酸奶 2盒', ['蒙牛 酸奶|2|盒']],
  ['zh-Hans', '买两三个苹果，猪肉1斤半', ['苹果|3|个', '猪肉|1.5|斤']],
  ['ja', '牛乳 卵 パン', ['牛乳|1', '卵|1', 'パン|1']],
  ['ja', '買い物袋', ['買い物袋|1']],
  ['ko', '딸기 우유', ['딸기 우유|1']],
])('in %s, a message such as %s is read', (language, text, lines) => {
  expect(read(text, language)).toEqual(lines);
});
