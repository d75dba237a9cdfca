import { expect, test } from './app';

test('acceptance check 1: a fresh install shows empty cards on Home, and no sample data', async ({ app }) => {
  await app.open();
  await expect(app.screen.getByRole('button', { name: /^Add first/ })).toHaveText(
    ['expense', 'item', 'chore', 'date', 'note'].map((record) => `Add first ${record}`),
  );

  const filled = [];
  for (const [table] of await app.sql(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`)) {
    if ((await app.sql(`SELECT 1 FROM "${table}"`)).length > 0) filled.push(table);
  }
  // The built-in categories, the nest egg and the reward fund are not sample data.
  expect(filled).toEqual(['categories', 'jars', 'settings']);
});

const LAST_EVENING_OF_JANUARY = [
  `INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at)
   VALUES ('shop', 12000, 0, 'groceries', '2027-01-31', 'manual', '', 0)`,
  `INSERT INTO budgets (category_id, monthly_limit) VALUES ('groceries', 10000)`,
  `INSERT INTO bills (id, name, kind, amount, category_id, day_of_month, first_month, interval_months, active, created_at)
   VALUES ('rent', 'Rent', 'rent', 90000, 'housing', 1, '2027-02', 1, 1, 0)`,
  `INSERT INTO items (id, name, unit, name_key, unit_key, quantity, search_text, created_at)
   VALUES ('milk', 'Milk', 'L', 'milk', 'l', 1000, 'milk', 0)`,
  `INSERT INTO packs (item_id, expiry_date, quantity) VALUES ('milk', '2027-01-31', 1000)`,
  `INSERT INTO chores (id, title, cycle, every, weekdays, month_day, starts_on, search_text, created_at)
   VALUES ('cat', 'Feed the cat', 'daily', 1, '[]', NULL, '2027-01-31', '', 0),
          ('bins', 'Bins', 'weekly', 1, '[0]', NULL, '2027-01-31', '', 0),
          ('meters', 'Read the meters', 'monthly', 1, '[]', 1, '2027-01-31', '', 0)`,
  `INSERT INTO date_events (id, title, date, yearly, pinned, tags, search_text, created_at)
   VALUES ('party', 'Party', '2027-01-31', 0, 0, '[]', '', 0), ('trip', 'Trip', '2027-02-13', 0, 0, '[]', '', 0)`,
];

test('left open across midnight at the end of a month, every card moves on', async ({ app, page }) => {
  const button = (name) => app.screen.getByRole('button', { name });
  const cat = app.role('checkbox', 'Feed the cat');
  const attention = app.role('group', 'Needs attention');

  await app.open('/', '2027-01-31T23:00');
  for (const statement of LAST_EVENING_OF_JANUARY) await app.sql(statement);
  await cat.click();
  await expect(cat).toBeChecked();
  await expect(attention).toContainText('budget');
  for (const name of [
    /Spent this month \$120\.00/,
    /\$120\.00 of \$100\.00/,
    'Expiring 1',
    'Expired 0',
    /Party.*Today/,
  ]) {
    await expect(button(name)).toBeVisible();
  }

  // Only the clock moves. Nothing tells the app.
  await page.evaluate(() => (localStorage.clockOffset = new Date('2027-02-01T00:00').getTime() - Date.now()));

  await expect(app.role('heading', 'February')).toBeVisible();
  await expect(attention).toContainText('bill');
  await expect(attention).not.toContainText('budget');
  for (const name of [
    /Spent this month \$0\.00/,
    /\$0\.00 of \$100\.00/,
    'Expiring 0',
    'Expired 1',
    '1 missed',
    /Trip.*in 12 days/,
  ]) {
    await expect(button(name)).toBeVisible();
  }
  await expect(cat).not.toBeChecked();
  await expect(app.role('checkbox', 'Read the meters')).toBeVisible();
  await expect(button('Bins')).toContainText('was due Jan 31');
});

test('with the first record the welcome goes, and each empty card folds into one row', async ({ app }) => {
  await app.open();
  await expect(app.screen).toContainText('Welcome');
  await expect(app.button('Arrange Home')).toBeHidden();
  await expect(app.button('Today’s chores')).toBeVisible();

  for (const name of ['Add first expense', '5', 'Save']) await app.press(name);
  await expect(app.button('Arrange Home')).toBeVisible();
  await expect(app.screen).not.toContainText('Welcome');
  await expect(app.button('Today’s chores')).toBeHidden();
  await expect(app.screen.getByRole('button', { name: /Add first/ })).toContainText(
    ['budget', 'line', 'chore', 'date', 'note'].map((record) => `Add first ${record}`),
  );

  await app.press('Today’s chores Add first chore');
  await app.fill({ Title: 'Feed the cat' });
  await app.press('Save');
  await expect(app.button('Today’s chores')).toBeVisible();
});

test('the welcome stays dismissed, and the cards stay as they were arranged', async ({ app }) => {
  await app.open();
  for (const name of ['Dismiss welcome', 'Arrange Home', 'Move up: Today’s chores']) await app.press(name);
  const spending = app.role('checkbox', 'Spending and budget');
  await spending.click();
  await expect(spending).not.toBeChecked();

  await app.open();
  await expect(app.screen.getByRole('button', { name: /^Add first/ })).toHaveText(
    ['chore', 'item', 'date', 'note'].map((record) => `Add first ${record}`),
  );
  await expect(app.screen).not.toContainText('Welcome');
});
