import { readdirSync } from 'node:fs';

import { neutralPicture } from '@/components/pictures/neutral-picture';
import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { PICTURE_FILES } from '@/constants/picture-files';
import { PICTURE_GROUPS } from '@/constants/pictures';
import { AISLES } from '@/domain/goods/good';
import { KINDS } from '@/domain/goods/kinds';
import { LANGUAGES } from '@/domain/language';
import { i18n, switchLanguage } from '@/i18n/i18n';

const NAMES = Object.values(PICTURE_GROUPS).flat().sort();
const namesIn = (folder) => readdirSync(folder).map((file) => file.replace(/\.\w+$/, ''));
const unknownAmong = (names) => names.filter((name) => !NAMES.includes(name));

test('each picture is listed once and rendered, and no file is left over', () => {
  expect(Object.keys(PICTURE_FILES)).toEqual(NAMES);
  expect(namesIn('assets/pictures').sort()).toEqual(NAMES);
  expect(unknownAmong(namesIn('dev/pictures/drawings'))).toEqual([]);
});

test('every picture that a good or a built-in category names exists', () => {
  expect(unknownAmong(Object.values(KINDS).flatMap(({ picture }) => picture ?? []))).toEqual([]);
  expect(unknownAmong(BUILT_IN_CATEGORIES.map(({ icon }) => icon))).toEqual([]);
});

test.each(LANGUAGES)('in %s each picture has a name of its own', (language) => {
  switchLanguage(language);
  const { names } = i18n.getResourceBundle(language, 'translation').pictures;
  expect(Object.keys(names).sort()).toEqual(NAMES);
  expect(Object.values(names).filter((word, at, all) => all.indexOf(word) < at)).toEqual([]);
});

describe('a good with no picture', () => {
  test.each(AISLES)('in %s shows an aisle, even when the category wears an apple', (aisle) => {
    expect(PICTURE_GROUPS.aisles).toContain(neutralPicture({ icon: 'red-apple' }, aisle));
    expect(neutralPicture({ icon: 'red-apple' }, aisle)).not.toBe('paper-bag');
  });

  test.each([
    [{ icon: 'house-with-garden' }, 'own', 'house-with-garden'],
    [{ icon: 'red-apple' }, 'own', 'paper-bag'],
    [{ icon: 'basket' }, 'produce', 'basket'],
    [undefined, 'produce', 'aisle-produce'],
    [undefined, undefined, 'paper-bag'],
  ])('with the category %j of id %s shows %s', (category, id, expected) => {
    expect(neutralPicture(category, id)).toBe(expected);
  });
});
