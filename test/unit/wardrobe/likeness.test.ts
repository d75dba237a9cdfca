import { LANGUAGES } from '@/domain/language';
import { colourOf, COLOURS, likenessOf } from '@/domain/wardrobe/likeness';
import { i18n, switchLanguage } from '@/i18n/i18n';

test.each(LANGUAGES)('in %s, the name that a swatch types reads back as that swatch', (language) => {
  switchLanguage(language);
  expect(COLOURS.map((colour) => colourOf(i18n.t(`wardrobe.colours.${colour}`)))).toEqual(COLOURS);
});

test.each([
  ['Cotton T-shirt', 'tops', 'Navy blue', 'tee', 'navy'],
  ['Dress shirt', 'tops', 'multicolored', 'shirt', undefined],
  ['Sweatshirt', 'tops', 'Dunkelgrün', 'sweater', 'green'],
  ['Écharpe rouge', 'accessories', null, 'scarf', 'red'],
  ['连衣裙', 'tops', '粉红', 'dress', 'pink'],
  ['百褶裙', 'bottoms', null, 'skirt', undefined],
  ['Bootcut jeans', 'bottoms', 'Denim', 'trousers', 'blue'],
])('%s among %s, coloured %s, is drawn as a %s in %s', (name, type, colour, shape, drawn) => {
  expect(likenessOf({ name, type, colour })).toEqual({ shape, colour: drawn });
});
