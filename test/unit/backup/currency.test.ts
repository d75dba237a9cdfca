import fc from 'fast-check';

import { previewCurrencyChange } from '@/db/currency';
import { findViolations } from '@/db/invariants/violations';
import { LIMITS } from '@/domain/limits';
import { currencyName, findCurrencies } from '@/i18n/currencies';
import { listSafetyCopies } from '@/workflows/backup/safety-copies';
import { changeCurrency } from '@/workflows/change-currency';

import { columnsOf, openFullHousehold } from '../../support/full-household';
import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';

async function withAmounts(currency, { spent = [], moved = [] }) {
  const home = await openHousehold({ currency });
  await home.sql(
    `INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
      SELECT 'e' || key, value, 0, 'groceries', '2027-01-08', 'manual', '', key FROM json_each(?)`,
    [JSON.stringify(spent)],
  );
  await home.sql(
    `INSERT INTO jar_moves (id, jar_id, amount, date, created_at)
      SELECT 'm' || key, 'reward', value, '2027-01-02', key FROM json_each(?)`,
    [JSON.stringify(moved)],
  );
  return home;
}

test.each([
  ['JPY', 980, 'EUR', 98000],
  ['EUR', 1250, 'JPY', 13],
  ['EUR', 1249, 'JPY', 12],
  ['EUR', 30, 'JPY', 1],
  ['EUR', 1250, 'USD', 1250],
  ['EUR', 1250, 'KWD', 12500],
  ['KWD', 12505, 'EUR', 1251],
])('%s %d minor units become %s %d, as the preview said', async (from, before, to, after) => {
  const home = await withAmounts(from, { spent: [before] });
  expect((await home.read(previewCurrencyChange, to)).examples).toEqual([{ before, after }]);
  await changeCurrency(home, to);
  expect(await home.sql('SELECT currency, amount FROM settings, expenses')).toEqual([[to, after]]);
});

test('the preview counts what rounds and shows only that', async () => {
  const home = await withAmounts('EUR', { spent: [500, 1250, 1250, 30] });
  expect(await home.read(previewCurrencyChange, 'JPY')).toMatchObject({
    rounded: 3,
    examples: [{ before: 1250 }, { before: 30 }],
    correctedJars: 0,
  });
});

test('every money column is rescaled, and no other', async () => {
  const home = await openFullHousehold();
  const definitions = Object.fromEntries(await home.sql('SELECT name, sql FROM sqlite_schema'));
  // A column holds money if its CHECK has the limit of amounts, or if it is named like money.
  const isMoney = (table, column) =>
    !['stock_changes.amount', 'expenses.original_amount'].includes(`${table}.${column}`) &&
    (new RegExp(`["\`]${column}["\`] BETWEEN \\S+ AND ${LIMITS.amount}\\b`).test(definitions[table]) ||
      /(amount|price|cost|goal|limit|total|balance)$/.test(column));
  const valuesOf = async (factor) => {
    const values = {};
    for (const [table, column] of await columnsOf(home)) {
      const scaled = isMoney(table, column) ? ` * ${factor}` : '';
      values[`${table}.${column}`] = await home.sql(
        `SELECT "${column}"${scaled} FROM ${table} ORDER BY rowid`,
      );
    }
    return values;
  };

  const expected = { ...(await valuesOf(10)), 'settings.currency': [['KWD']] };
  await changeCurrency(home, 'KWD');
  expect(await valuesOf(1)).toEqual(expected);
});

test('a jar that rounding would take below zero gets one correcting move', async () => {
  const home = await withAmounts('EUR', { moved: [140, 140, 140, -420, 0] });
  expect((await home.read(previewCurrencyChange, 'JPY')).correctedJars).toBe(1);
  await changeCurrency(home, 'JPY');
  expect((await home.sql('SELECT amount FROM jar_moves WHERE NOT correction')).flat()).toEqual([
    1, 1, 1, -4, 0,
  ]);
  expect(await home.sql('SELECT jar_id, amount, date FROM jar_moves WHERE correction')).toEqual([
    ['reward', 1, '2027-01-08'],
  ]);
});

test('a change fired twice rescales once and makes one safety copy', async () => {
  const home = await withAmounts('JPY', { spent: [980] });
  await Promise.all([changeCurrency(home, 'EUR'), changeCurrency(home, 'EUR')]);
  expect(await home.sql('SELECT amount FROM expenses')).toEqual([[98000]]);
  expect(await listSafetyCopies(home.services)).toMatchObject([{ reason: 'currency' }]);
});

test.each([
  ['an amount', { spent: [1_000_000_001] }],
  ['a jar', { moved: [600_000_000, 600_000_000] }],
])('%s that more decimals would take past the limit refuses the change', async (_, amounts) => {
  const home = await withAmounts('KRW', amounts);
  const before = await dump(home);
  await expect(changeCurrency(home, 'USD')).rejects.toThrow('backup.currency.tooLarge');
  expect(await dump(home)).toEqual(before);
});

test('any run of changes keeps every rule', async () => {
  const route = fc.array(fc.constantFrom('JPY', 'EUR', 'KWD', 'CLF'), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(route, async (codes) => {
      const home = await openFullHousehold();
      for (const code of codes) await changeCurrency(home, code);
      expect(await home.read(findViolations)).toEqual([]);
    }),
    runs(10),
  );
});

test.each([
  ['JPY', 'JPY'],
  [null, 'USD'],
  ['???', 'USD'],
])('on a German phone whose region has %s, the first currency is %s', async (currency, first) => {
  const home = await openHousehold({ currency, tags: ['de-DE'] });
  expect(await home.sql('SELECT currency FROM settings')).toEqual([[first]]);
});

test.each([
  ['yen', 'en', 'JPY'],
  [' ｋｗｄ ', 'ja', 'KWD'],
  ['ユーロ', 'ja', 'EUR'],
  ['schweizer franken', 'de', 'CHF'],
  ['bresilien', 'fr', 'BRL'],
  ['poland', 'ko', 'PLN'],
  ['ron', 'en', 'RON'],
])('“%s” in %s finds %s first', (typed, language, code) => {
  expect(findCurrencies(typed, language)[0].code).toBe(code);
});

test('currencies are named in the language of the app', () => {
  expect(['en', 'de', 'zh-Hans'].map((language) => currencyName('USD', language))).toEqual([
    'US dollar',
    'US-Dollar',
    '美元',
  ]);
});
