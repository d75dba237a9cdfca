import fc from 'fast-check';

import { LIMITS } from '@/domain/limits';
import { fixedNumber, parseMoney, parseQuantity, plainNumber } from '@/domain/typed-number';

import { runs } from '../../support/property';

const english = { decimal: '.', group: ',' };
const german = { decimal: ',', group: '.' };
const french = { decimal: ',', group: '\u202f' };

describe.each([english, german, french])('with the marks %j', (marks) => {
  test.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['１２．５', 1250],
    ['12。5', 1250],
    [' 12 ', 1200],
    ['.5', 50],
    ['12.', 1200],
    ['€12,50', 1250],
    ['12,50 €', 1250],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['1\u202f234,56', 123456],
    ["1'234.56", 123456],
    ['1.234.567', 123456700],
  ])('%s is %d cents', (typed, cents) => {
    expect(parseMoney(typed, marks, 2)).toBe(cents);
  });

  test.each([
    ['1e9', 'notANumber'],
    ['abc', 'notANumber'],
    ['.', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['1 5', 'notANumber'],
    ['12€50', 'notANumber'],
    ['-5', 'negative'],
    ['−5', 'negative'],
    ['0.1234', 'tooManyDecimals'],
    ['1000000000.01', 'tooLarge'],
  ])('%s is refused as %s', (typed, reason) => {
    expect(() => parseMoney(typed, marks, 2)).toThrow(`errors.${reason}`);
  });

  test('0.250 is a quarter', () => {
    expect([parseQuantity('0.250', marks), parseQuantity('0,250', marks)]).toEqual([250, 250]);
  });

  test('what fills a field reads back the same', () => {
    fc.assert(
      fc.property(fc.nat(LIMITS.quantity), fc.constantFrom(0, 2, 3), (value, decimals) => {
        expect(parseQuantity(plainNumber(value, 3, marks.decimal), marks)).toBe(value);
        expect(parseMoney(fixedNumber(value, decimals, marks.decimal), marks, decimals)).toBe(value);
      }),
      runs(200),
    );
  });
});

test("the language's group mark before three digits groups money", () => {
  expect(parseMoney('1.250', german, 2)).toBe(125000);
  expect(parseMoney('1,980', english, 0)).toBe(1980);
});

test('the other mark before three digits is a decimal mark only where the currency has three', () => {
  expect(parseMoney('1.250', english, 3)).toBe(1250);
  expect(() => parseMoney('1.250', french, 2)).toThrow('errors.ambiguousNumber');
  expect(() => parseMoney('1.000', english, 0)).toThrow('errors.ambiguousNumber');
});

test('German 1.250 as a quantity asks for 1250 or 1,25', () => {
  expect(() => parseQuantity('1.250', german)).toThrow(
    expect.objectContaining({ details: { values: { large: '1250', small: '1,25' } } }),
  );
});

test('12.5 yen is refused', () => {
  expect(() => parseMoney('12.5', english, 0)).toThrow('errors.noDecimals');
});

test('a quantity goes up to a million', () => {
  expect(parseQuantity('1000000', english)).toBe(LIMITS.quantity);
  expect(() => parseQuantity('1000001', english)).toThrow('errors.tooLarge');
});
