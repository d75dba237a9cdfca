import { expect, test } from './app';

const figure = (app, name) => expect(app.role('group', name)).toBeVisible();
const row = (app, name) => app.screen.getByRole('button', { name }).first();

async function seed(app, entries) {
  await app.sql(
    `INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
    SELECT hex(randomblob(8)), abs(value ->> 0), value ->> 0 < 0, value ->> 1, value ->> 2, 'manual', '', key
    FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

async function spendFromHome(app, amount) {
  await app.goTo('Home');
  await app.press('Add');
  await app.fill({ Amount: amount });
  await app.choose('Groceries');
  await app.press('Save');
}

test('Stats adds up a month, opens what is behind each figure and shares a report', async ({ app }) => {
  await app.open('/money/stats');
  await seed(app, [
    [3000, 'groceries', '2027-01-02'],
    [-1000, 'groceries', '2027-01-03'],
    [6000, 'transport', '2027-01-08'],
    [4000, 'gifts', '2026-12-08'],
    [12000, 'gifts', '2026-12-20'],
  ]);
  await figure(app, 'Total $80.00');
  await figure(app, 'Daily average $10.00');
  await figure(app, 'vs last month -50%');
  await figure(app, 'vs this time last month +100%');

  await app.press('Groceries 25% · 2 entries $20.00');
  await expect(app.role('heading', 'Groceries')).toBeVisible();
  await expect(app.screen).toContainText('$30.00');
  await app.press('Back');
  await app.press('January 8, 2027 $60.00');
  await expect(app.screen).toContainText(/January 8, 2027.*Transport/);
  await app.press('Back');

  await app.press('December 2026 $160.00');
  await figure(app, 'vs last month —');
  await app.press('Share report');
  await app.press('Send as a message');
  expect(JSON.stringify(await app.page.evaluate(() => window.controls.sentMessage()))).toContain(
    '- Gifts: $160.00 (100%)',
  );
  await app.press('Close');

  await app.role('checkbox', 'Year').click();
  await app.press('Next year');
  await figure(app, 'vs last year -50%');
  await app.press('2027');
  await app.choose('March 2027');
  await expect(app.screen).toContainText('No expenses in March 2027.');
});

test('charts hold with nothing, one value and a month below zero, at any decimals', async ({ app }) => {
  const charts = app.screen.locator('[role=img]:has(svg)');
  const expectCharts = async (count) => {
    await expect(charts).toHaveCount(count);
    expect(await app.screen.innerHTML()).not.toMatch(/NaN|Infinity|(width|height)="-/);
  };

  await app.open('/money/stats');
  await figure(app, 'Total $0.00');
  await expectCharts(1);

  await seed(app, [[1234, 'gifts', '2027-01-02']]);
  await app.sql(`UPDATE settings SET currency = 'JPY'`);
  await figure(app, 'Total ¥1,234');
  await figure(app, 'Daily average ¥154');
  await expectCharts(2);

  await seed(app, [[-1234, 'gifts', '2027-01-03']]);
  await expect(app.button('Gifts 2 entries ¥0')).toBeVisible();
  await expectCharts(2);

  await seed(app, [[-5500, 'health', '2027-01-04']]);
  await app.sql(`UPDATE settings SET currency = 'KWD'`);
  await figure(app, 'Total -KWD 5.500');
  await expect(app.button('Health 1 entry -KWD 5.500')).toBeVisible();
  await expectCharts(2);
});

test('acceptance check 7: a budget of 100 warns at 85 and is over after 20 more', async ({ app }) => {
  const bar = row(app, 'Groceries').locator('[aria-hidden] > [style*=width]');
  await app.open('/money/budgets');
  await app.press('Add first budget');
  await app.fill({ 'Monthly limit': '100' });
  await app.press('Save');
  await expect(row(app, 'Groceries')).toContainText('$0.00 of $100.00');

  await spendFromHome(app, '85');
  await expect(app.toast).toContainText('Groceries is near its limit: $15.00 left');
  await app.press('Budget $85.00 of $100.00');
  await expect(row(app, 'Groceries')).toContainText(/\$0\.62 a day.*Near limit/);
  await expect(bar).toHaveCSS('background-color', 'rgb(122, 95, 0)');

  await spendFromHome(app, '20');
  await expect(app.toast).toContainText('Groceries is $5.00 over budget');
  await app.goTo('Money');
  await expect(row(app, 'Groceries')).toContainText(/\$5\.00 over.*Over budget/);
  await expect(bar).toHaveCSS('background-color', 'rgb(197, 28, 33)');
});

test('a suggested limit is taken, and what is left per day allows for bills to come', async ({ app }) => {
  await app.open();
  await seed(app, [
    [29140, 'utilities', '2026-12-10'],
    [6000, 'utilities', '2027-01-02'],
    [125000, 'housing', '2027-01-01'],
  ]);
  await app.sql(
    `INSERT INTO bills (id, name, kind, amount, category_id, day_of_month, first_month, interval_months, active, created_at)
    VALUES ('power', 'Power', 'electricity', 12000, 'utilities', 20, '2027-01', 1, 1, 0)`,
  );
  await app.press('Add first budget');
  await app.press('Category: Groceries');
  await app.choose('Utilities');
  await app.press('Suggested: $300');
  await app.press('Save');

  await figure(app, 'Spent this month $1,310.00');
  await figure(app, 'Bills still to come $120.00');
  await figure(app, 'Left per day $5.00');
  await app.press('Budget $60.00 of $300.00');
  await row(app, '$5.00 a day, after $120.00 in bills').click();
  // The second of two taps must not take the Undo away.
  await app.button('Delete').evaluate((button) => [button.click(), button.click()]);
  await expect(app.button('Add first budget')).toBeVisible();
  await app.press('Undo');
  await figure(app, 'Left this month $240.00');
});
