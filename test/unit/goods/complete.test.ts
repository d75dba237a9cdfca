import { completeGoods } from '@/domain/goods/complete';
import type { Language } from '@/domain/language';

const offered = (typed: string, language: Language, limit = 5) =>
  completeGoods(typed, language, limit).map(({ name }) => name);

test.each<[Language, string, string]>([
  ['en', 'm', 'Milk'],
  ['en', 'TOM', 'Tomatoes'],
  ['de', 'apf', 'Äpfel'],
  ['fr', 'oe', 'Œufs'],
  ['es', 'plat', 'Plátanos'],
  ['ja', 'ぎゅうに', '牛乳'],
  ['ja', 'ばな', 'バナナ'],
  ['ko', '웅', '우유'],
  ['zh-Hans', '西红', '西红柿'],
  ['zh-Hant', '高麗', '高麗菜'],
  ['ja', 'mil', 'Milk'],
])('in %s, %s first offers %s', (language, typed, name) => {
  expect(offered(typed, language)[0]).toBe(name);
});

test('offers a later word, and the end of a compound, after the names that begin so', () => {
  const names = offered('milk', 'en', 20);
  expect(names.indexOf('Oat milk')).toBeGreaterThan(names.indexOf('Milkshake'));
  expect(offered('käse', 'de', 8)).toContain('Frischkäse');
});

test('offers a name once, whichever of its spellings match', () => {
  expect(offered('yog', 'en').filter((name) => name === 'Yogurt')).toHaveLength(1);
});

test('keeps to the limit', () => {
  expect(offered('c', 'en', 3)).toHaveLength(3);
});

test.each(['', ' ', 'zzx', 'charger', 'Warburtons'])('offers nothing for "%s"', (typed) => {
  expect(offered(typed, 'en')).toEqual([]);
});
