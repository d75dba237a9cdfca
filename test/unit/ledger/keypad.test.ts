import fc from 'fast-check';

import { afterKey } from '@/domain/ledger/keypad';
import { parseMoney, parseSum } from '@/domain/typed-number';

import { runs } from '../../support/property';

const KEYS = { '.': 'mark', '<': 'erase', '+': 'plus', '-': 'minus' };

const typed = (keys, decimals, mark = '.') =>
  [...keys].reduce((text, key) => afterKey(text, KEYS[key] ?? Number(key), mark, decimals), '');

test.each([
  ['12.50', 2, '12.50'],
  ['12.', 2, '12.'],
  ['.5', 2, '0.5'],
  ['007', 2, '7'],
  ['1..2.3', 2, '1.23'],
  ['1.2345', 2, '1.23'],
  ['1.2345', 3, '1.234'],
  ['9.80', 0, '980'],
  ['12.5<<<4', 2, '14'],
  ['<', 2, ''],
  ['+12+-3.505', 2, '12−3.50'],
  ['1.5+.5', 2, '1.5+0.5'],
  ['12.+03<<', 2, '12'],
  ['99999999999.99', 2, '999999999.99'],
])('the keys %s with %i decimals give "%s"', (keys, decimals, text) => {
  expect(typed(keys, decimals)).toBe(text);
});

test('whatever the keys give is read as the amount that it shows', () => {
  const keys = fc.array(fc.constantFrom(...'0123456789.<'), { maxLength: 20, size: 'max' });
  const marks = fc.constantFrom({ decimal: '.', group: ',' }, { decimal: ',', group: '.' });
  fc.assert(
    fc.property(keys, marks, fc.constantFrom(0, 2, 3), (pressed, mark, decimals) => {
      const text = typed(pressed, decimals, mark.decimal);
      fc.pre(text !== '');
      expect(parseMoney(text, mark, decimals)).toBe(
        Math.round(Number(text.replace(',', '.')) * 10 ** decimals),
      );
    }),
    runs(300),
  );
});

describe('a sum', () => {
  const ENGLISH = { decimal: '.', group: ',' } as const;

  test.each([
    ['12+3.50', 1550],
    ['20 − 0.01 - 4', 1599],
    ['0.1+0.2', 30],
    ['5-8+10', 700],
    ['1,200+$3', 120300],
    ['１２＋３．５', 1550],
    ['12+', 1200],
    ['+12', 1200],
  ])('%s comes to %i', (text, amount) => {
    expect(parseSum(text, ENGLISH, 2)).toBe(amount);
  });

  test.each([
    ['3-5', 'ledger.keypad.belowZero'],
    ['-5+8', 'errors.negative'],
    ['1++2', 'errors.notANumber'],
    ['+', 'errors.notANumber'],
    ['999999999+2', 'errors.tooLarge'],
  ])('%s is refused with %s', (text, reason) => {
    expect(() => parseSum(text, ENGLISH, 2)).toThrow(reason);
  });
});
