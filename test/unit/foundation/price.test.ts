import { costOf, defaultPriceQuantity } from '@/domain/price';

const goods = (quantity, price, priceQuantity = 1000) => ({ quantity, price, priceQuantity });

test.each([
  ['750 g at 1.29 per 500 g', [goods(750_000, 129, 500_000)], 194],
  ['two lines of 0.5 × 0.99', [goods(500, 99), goods(500, 99)], 99],
  ['0.35 kg × 3.50', [goods(350, 350)], 123],
  ['2 × 1.19, 2.49 and an unpriced line', [goods(2000, 119), goods(1000, 249), goods(1000, null, null)], 487],
  ['a third and a sixth of a cent', [goods(1000, 1, 3000), goods(1000, 1, 6000)], 1],
])('%s is summed exactly and rounded once', (_, lines, total) => {
  expect(costOf(lines)).toBe(total);
});

test("a price is for one unit, but for the line's own grams or millilitres", () => {
  expect(defaultPriceQuantity('L', 2000)).toBe(1000);
  expect(defaultPriceQuantity('G', 500_000)).toBe(500_000);
});
