import { foldKey, foldSearch } from '@/utils/text';

test.each([
  ['Äpfel', 'äpfel'],
  ['A\u0308pfel', 'äpfel'],
  ['Ｌ', 'l'],
  ['ℓ', 'l'],
  ['ﾐﾙｸ', 'ミルク'],
  [' Olive\u00a0 oil\u200b ', 'olive oil'],
])('%s is the same key as %s', (one, other) => expect(foldKey(one)).toBe(foldKey(other)));

test.each([
  ['Éponge', 'eponge', true],
  ['牛乳', '乳', true],
  ['Œufs', 'oeuf', true],
  ['ハン', 'パン', false],
  ['パン', 'ハ', false],
])('whether %s is found by %s: %s', (text, typed, isFound) =>
  expect(foldSearch(text).includes(foldSearch(typed))).toBe(isFound),
);
