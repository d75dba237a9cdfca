import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/domain/language';
import { i18n, switchLanguage } from '@/i18n/i18n';

const PLURAL = /_(one|other)$/;

const flatten = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));

function textsOf(language) {
  switchLanguage(language);
  return flatten(i18n.getResourceBundle(language, 'translation'));
}

const placeholdersOf = (text) =>
  [...new Set([...text.matchAll(/{{(\w+)/g)].map(([, name]) => name))].sort().join();

// A singular may spell its number out, as in "every day".
const shapeOf = (texts) =>
  texts
    .map(([key, text]) => `${key}(${placeholdersOf(PLURAL.test(key) ? `${text}{{count}}` : text)})`)
    .sort();

test.each(LANGUAGES)('%s has the keys and placeholders of English, with its own plural forms', (language) => {
  const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
  const expected = textsOf('en').filter(([key]) => hasSingular || !key.endsWith('_one'));
  const texts = textsOf(language);
  expect(shapeOf(texts)).toEqual(shapeOf(expected));
  expect(texts.filter(([, text]) => text === '')).toEqual([]);
});

test('the source uses every key, whole or with one of its own words in a template', () => {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  const words = new Set(source.match(/[\w-]+/g));
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`\n]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '([\\w-]+)')}$`),
  );
  const fits = (key, template) =>
    template
      .exec(key)
      ?.slice(1)
      .every((word) => words.has(word));
  const isUsed = (key) => source.includes(`'${key}'`) || templates.some((template) => fits(key, template));

  const keys = textsOf('en').map(([key]) => key.replace(PLURAL, ''));
  // The app's config reads this one.
  expect(keys.filter((key) => !isUsed(key))).toEqual(['permissions.photos', 'permissions.camera']);
});
