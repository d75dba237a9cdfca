import fc from 'fast-check';

import { sharesOf, sumShares } from '@/domain/people/division';
import { balancesAfter, fewestPayments, planAfter, settles } from '@/domain/people/settle';

import { runs } from '../../support/property';

const sum = (numbers) => [...numbers].reduce((total, number) => total + number, 0);
const named = (amounts) => new Map(amounts.map((amount, index) => [`p${index}`, amount]));

const anAmount = fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 1e11 }));
const aDivision = fc
  .tuple(fc.array(anAmount, { minLength: 1, maxLength: 20 }), fc.nat())
  .map(([weights, first]) => ({ weights: [...named(weights)], first: first % weights.length }));
const someBalances = (fewest, most, max = 9) =>
  fc
    .array(fc.integer({ min: -max, max }), { minLength: fewest - 1, maxLength: most - 1 })
    .map((amounts) => named([...amounts, 0 - sum(amounts)]));

/** Tries passing the first debt to each other person. */
function fewestByForce([first, ...others]) {
  if (first === undefined) return 0;
  if (first === 0) return fewestByForce(others);
  return 1 + Math.min(...others.map((amount, index) => fewestByForce(others.with(index, amount + first))));
}

test('shares sum to the amount, and each is within a cent of its exact part', () =>
  fc.assert(
    fc.property(anAmount, aDivision, (amount, division) => {
      const shares = sharesOf(amount, division);
      const total = sum(division.weights.map(([, weight]) => weight));
      expect(sum(shares.values())).toBe(amount);
      for (const [id, weight] of division.weights)
        expect(Math.abs(shares.get(id) - (amount * weight) / total)).toBeLessThan(1);
    }),
    runs(200),
  ));

test('many amounts divided at once come to the sum of their shares', () =>
  fc.assert(
    fc.property(fc.array(anAmount), aDivision, (amounts, division) => {
      for (const [id, share] of sumShares(amounts, division))
        expect(share).toBe(sum(amounts.map((amount) => sharesOf(amount, division).get(id))));
    }),
    runs(100),
  ));

test('four payments settle +50, +40, +30, −60, −50 and −10', () => {
  expect(fewestPayments(named([50, 40, 30, -60, -50, -10]))).toHaveLength(4);
});

test('twelve people in three hidden circles take nine payments', () => {
  const circles = [1, 100, 10_000].flatMap((unit) => [7 * unit, 5 * unit, -9 * unit, -3 * unit]);
  expect(fewestPayments(named(circles.sort()))).toHaveLength(9);
});

test('no way to settle takes fewer payments', () =>
  fc.assert(
    fc.property(someBalances(2, 8), (balances) => {
      expect(fewestPayments(balances)).toHaveLength(fewestByForce([...balances.values()]));
    }),
    runs(200),
  ));

test('up to twenty are settled by debtors alone, and making a payment leaves the others', () =>
  fc.assert(
    fc.property(someBalances(8, 20, 300), (balances) => {
      const plan = fewestPayments(balances);
      expect(settles(plan, balances)).toBe(true);
      expect(plan.length).toBeLessThan(balances.size);
      for (const paid of plan) {
        const rest = planAfter(plan, balances, paid);
        expect(balances.get(paid.fromId)).toBeLessThan(0);
        expect(rest).toEqual(plan.filter((other) => other !== paid));
        expect(settles(rest, balancesAfter(balances, [paid]))).toBe(true);
      }
    }),
    runs(40),
  ));
