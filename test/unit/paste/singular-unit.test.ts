import { singularUnit } from '@/domain/paste/singular-unit';

test.each(
  Object.entries({
    boxes: 'box',
    loaves: 'loaf',
    pints: 'pint',
    tubes: 'tube',
    Packungen: 'Packung',
    Tuben: 'Tube',
    rouleaux: 'rouleau',
    unidades: 'unidad',
  }),
)('one of %s is a %s', (plural, singular) => {
  expect(singularUnit(plural)).toBe(singular);
});

test.each(['tube', 'Glas', 'Kasten', 'dozen', 'box', 'glasses', 'kg', '本', ''])(
  '%j stays as typed',
  (unit) => {
    expect(singularUnit(unit)).toBe(unit);
  },
);
