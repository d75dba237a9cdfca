import { listExchanges } from '@/db/ledger/habits';
import { keepingAmount, readPaid } from '@/domain/ledger/exchange';
import { parseRate } from '@/domain/typed-number';

import { spend } from './spend';
import { openHousehold } from '../../support/household';

const ENGLISH = { decimal: '.', group: ',' } as const;
const GERMAN = { decimal: ',', group: '.' } as const;

test.each([
  ['1200', 'JPY', '0.0061', 2, 732],
  ['10+2.50', 'EUR', '163.4', 0, 2043],
  ['1.005', 'KWD', '1', 2, 101],
  ['100', 'VND', '0.000037', 2, 1],
])('%s %s at %s, with %i decimals at home, is %i', (typed, currency, rate, decimals, amount) => {
  expect(readPaid(typed, { currency, rate }, ENGLISH, decimals)).toMatchObject({
    amount,
    originalCurrency: currency,
    rate,
  });
});

test('an amount that converts to more than the ledger holds is refused', () => {
  expect(() => readPaid('999999999', { currency: 'EUR', rate: '27000' }, ENGLISH, 0)).toThrow(
    'errors.tooLarge',
  );
});

test('a rate is read with either mark, unless it could be a thousand times as much', () => {
  expect([parseRate('0,00610', GERMAN), parseRate('1.085', ENGLISH), parseRate('1.450,5', GERMAN)]).toEqual([
    '0.0061',
    '1.085',
    '1450.5',
  ]);
  expect(() => parseRate('1.450', GERMAN)).toThrow('errors.ambiguousNumber');
  expect(() => parseRate('0.0', ENGLISH)).toThrow('errors.notPositive');
});

test('an edit converts anew only when the foreign amount or the rate has changed', () => {
  const stored = { amount: 731, originalAmount: 1200, originalCurrency: 'JPY', rate: '0.0061' };
  const edited = (typed) =>
    keepingAmount(readPaid(typed, { currency: 'JPY', rate: '0.0061' }, ENGLISH, 2), stored).amount;
  expect([edited('1200'), edited('1000')]).toEqual([731, 610]);
});

test('each currency’s last rate is remembered', async () => {
  const home = await openHousehold();
  const paid = (originalCurrency, rate) => ({ originalAmount: 100, originalCurrency, rate });
  await spend(home, paid('JPY', '0.0069'), paid('CHF', '1.07'), paid('JPY', '0.0061'), {});
  expect(await home.read(listExchanges)).toEqual([
    { currency: 'JPY', rate: '0.0061' },
    { currency: 'CHF', rate: '1.07' },
  ]);
});
