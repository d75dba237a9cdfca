import { expect, test } from './app';

const box = (app) => app.role('searchbox', 'Search');

/** For each group, the query for one record's name. */
const NAMES = {
  Stock: 'SELECT name FROM items',
  Wardrobe: 'SELECT name FROM pieces',
  Dates: 'SELECT title FROM date_events',
  Chores: 'SELECT title FROM chores',
  Notes: 'SELECT title FROM notes',
  Repairs: 'SELECT title FROM repairs',
  Bills: 'SELECT name FROM bills',
  Savings: `SELECT name FROM jars WHERE kind = 'goal'`,
  Cravings: 'SELECT name FROM cravings',
};

test('each kind of result opens its record', async ({ app }) => {
  await app.open();
  await app.loadSample();
  await app.press('Search');
  for (const [group, query] of Object.entries(NAMES)) {
    const [[name]] = await app.sql(query);
    await box(app).fill(name.toUpperCase());
    await app.choose(group);
    await app.screen.getByRole('button', { name }).first().click();
    if (query.includes('title')) await expect(app.field('Title')).toHaveValue(name);
    else await expect(app.role('heading', name)).toBeVisible();
    await app.press(group === 'Cravings' ? 'Close' : 'Back');
  }
});

test('expenses come with their count and total, and all of them can be reached', async ({ app, page }) => {
  await app.open('/search');
  await app.sql(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 60)
    INSERT INTO expenses (id, amount, refund, category_id, date, note, source, search_text, created_at)
    SELECT 'e' || i, 250, 0, 'household', '2027-01-04', 'Éponge ' || i, 'manual', 'eponge ' || i, 100 - i FROM n`);
  await box(app).pressSequentially('eponge');
  await expect(app.role('heading', 'Ledger 60 expenses $150.00')).toBeVisible();

  await app.press('Show all 60 matches');
  const last = page.getByRole('button', { name: 'Éponge 60' });
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await last.click({ timeout: 500 });
  }).toPass();
  await app.press('Delete');
  await expect(last).toBeHidden();

  await box(app).fill('nowhere');
  await expect(app.screen).toContainText('Nothing has those words');
});
