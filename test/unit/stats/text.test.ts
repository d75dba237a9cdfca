import { getStats } from '@/db/stats/stats';
import { monthsStartingOn } from '@/domain/months';
import { compactAmount } from '@/i18n/compact-amount';
import { formatFor } from '@/i18n/format';
import { i18n, switchLanguage } from '@/i18n/i18n';
import { changeText, reportText } from '@/i18n/stats-text';

import { openHousehold } from '../../support/household';
import { earn, spend } from '../../support/spending';

const formatOf = (locale, currency) =>
  formatFor({ locale, currency }, { tags: [], currency, firstWeekday: 1 }, '2027-01-08');

test.each([
  ['en', 'EUR', 0, '0'],
  ['en', 'EUR', 1, '0.1'],
  ['en', 'EUR', 164049, '1,640'],
  ['en', 'EUR', -1250000, '-12.5k'],
  ['en', 'EUR', 99999900, '1M'],
  ['de', 'KWD', 12500000, '12,5k'],
  ['ja', 'JPY', 9800, '9,800'],
  ['ja', 'JPY', 123456, '12.3万'],
  ['ko', 'KRW', 250000000, '2.5억'],
])('in %s, %s %d is shortened to %s', (locale, currency, amount, text) => {
  expect(compactAmount(formatOf(locale, currency), amount)).toBe(text);
});

test.each([
  [null, '—'],
  [0.124, '+12%'],
  [-0.5, '-50%'],
  [0.001, '0%'],
  [-0.001, '0%'],
])('a change of %s reads %s', (change, text) => {
  expect(changeText(formatOf('en', 'EUR'), change)).toBe(text);
});

test('the report gives the figures and then the categories, the largest first', async () => {
  const home = await openHousehold();
  await spend(home, 20000, 'groceries', '2026-12-20');
  await spend(home, 2500);
  await spend(home, 7500, 'transport');
  switchLanguage('en');
  const stats = await home.read(getStats, { unit: 'month', month: '2027-01' });
  expect(reportText(i18n.t, formatOf('en', 'EUR'), monthsStartingOn(1), stats).split('\n')).toEqual([
    'Spending in January 2027',
    '',
    'Total: €100.00',
    'vs last month: -50%',
    'vs this time last month: —',
    'Daily average: €12.50',
    '',
    '- Transport: €75.00 (75%)',
    '- Groceries: €25.00 (25%)',
  ]);
});

test('the report of a payday month is named by its range, and says what is left over', async () => {
  const home = await openHousehold();
  await home.sql('UPDATE settings SET month_start = 25');
  await earn(home, 240000, '2026-12-25');
  await spend(home, 2500);
  const stats = await home.read(getStats, { unit: 'month', month: '2026-12' });
  expect(reportText(i18n.t, formatOf('en', 'EUR'), monthsStartingOn(25), stats)).toMatch(
    /^Spending in Dec 25 – Jan 24\n\nTotal: €25.00\n[^]*Income: €2,400.00\nLeft over: €2,375.00/,
  );
});
