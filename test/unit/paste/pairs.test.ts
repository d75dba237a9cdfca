import { addTypedLine, readAgainstStock } from '@/db/paste/paste';
import { textOf } from '@/domain/paste/read-list';
import { sharedText } from '@/domain/paste/shared-text';

import { writtenIn } from './written-in';
import { openShopper } from '../../support/shopper';

let home;
beforeAll(async () => {
  home = await openShopper();
});

const read = (language, text) => home.read(readAgainstStock, writtenIn(language, text));
const shown = (lines) => lines.map((line) => sharedText(line, '.').slice(2));

test.each([
  ['en', 'milk and eggs', ['milk 1', 'eggs 1']],
  ['en', 'milk, eggs, and bread', ['milk 1', 'eggs 1', 'bread 1']],
  ['en', '2 L milk & 6 eggs @Aldi', ['milk 2 L @Aldi', 'eggs 6 @Aldi']],
  ['en', '- [x] bread and orange juice', ['[x] bread 1', '[x] orange juice 1']],
  ['en', 'mac and cheese and milk', ['mac and cheese 1', 'milk 1']],
  ['fr', 'du lait et des œufs', ['lait 1', 'œufs 1']],
  ['de', 'Milch und Eier', ['Milch 1', 'Eier 1']],
  ['es', 'pan y leche', ['pan 1', 'leche 1']],
  ['zh-Hans', '两盒牛奶和和牛', ['牛奶 2 盒', '和牛 1']],
  ['zh-Hans', '牛奶 鸡蛋', ['牛奶 1', '鸡蛋 1']],
  ['ja', '卵ととうふ', ['卵 1', 'とうふ 1']],
  ['ko', '우유랑 계란', ['우유 1', '계란 1']],
])('%s: %s is several things, also once the preview has rewritten it', async (language, text, things) => {
  const lines = await read(language, text);
  expect(shown(lines)).toEqual(things);
  expect(shown(await read(language, textOf(lines)))).toEqual(things);
});

test.each([
  ['en', 'mac and cheese'],
  ['en', 'macaroni & cheese'],
  ['en', 'fish and chips'],
  ['en', 'salt and vinegar crisps'],
  ['en', 'apple and mango juice'],
  ['en', 'leek and potato soup'],
  ['en', 'pasta with tomato and basil'],
  ['en', 'pizza (ham and pineapple)'],
  ['en', 'Head & Shoulders'],
  ['en', '- Milk and eggs 1'],
  ['fr', 'jus de pomme et poire'],
  ['de', 'Apfel- und Birnensaft'],
  ['zh-Hans', '伊利 牛奶'],
  ['ja', 'さといも'],
  ['ko', '사과 주스'],
])('%s: %s is one thing', async (language, text) => {
  expect(await read(language, text)).toHaveLength(1);
});

test('a name that the household has stays whole', async () => {
  await home.buy('Spinach and ricotta');
  await home.write(addTypedLine, 'typed', writtenIn('en', '2 spinach and ricotta'));
  expect((await home.list())[0]).toBe('- Spinach and ricotta 2');
});
