import { expect } from '../app';
import { tour } from './tour';

const LONG_NAME = 'Saving up for the long journey round the world that we promised the two children';

const row = (app, name) => app.page.getByRole('button', { name }).first();

tour('money before anything is recorded', async ({ app, look }) => {
  await app.open();
  await expect(app.button('Add first expense')).toBeVisible();
  await look('home-hero-empty');
  await app.goTo('Money', 'Stats');
  await look('stats-empty');
  await app.goTo('Savings');
  await expect(app.button('Add first jar')).toBeVisible();
  await look('savings-empty');
  await app.goTo('Cravings');
  await app.press('Add first craving');
  await look('craving-form');
});

tour('the sample’s spending and budgets', async ({ app, look }) => {
  await app.open();
  await app.loadSample();
  await expect(app.page.getByRole('group', { name: /Left per day \$/ })).toBeVisible();
  await look('home-hero');

  await app.goTo('Money', 'Stats');
  await look('stats');
  await app.press('Previous month');
  await app.role('heading', 'By category').evaluate((heading) => heading.scrollIntoView());
  await look('stats-categories');
  await app.role('heading', 'By day').evaluate((heading) => heading.scrollIntoView());
  await look('stats-calendar');
  await app.role('checkbox', 'Year').click();
  await look('stats-year');

  await app.goTo('Budgets');
  await look('budgets');
  await row(app, 'Leisure').click();
  await look('budget-form');
});

tour('the sample’s savings and cravings', async ({ app, look }) => {
  await app.open('/money/savings');
  await app.loadSample();
  await look('savings');
  await row(app, 'Summer holiday').click();
  await look('jar');
  await app.press('Move');
  await look('jar-transfer');
  await app.press('Close');
  await app.press('Back');

  await app.goTo('Cravings');
  await expect(app.screen).toContainText('You already have: Chelsea boots');
  await look('cravings');
  await row(app, 'Suede Chelsea boots').click();
  await expect(app.sheet).toContainText('You already have: Chelsea boots');
  await look('craving');
});

tour('money with long names and nine-digit amounts', async ({ app, look }) => {
  await app.open('/money/stats');
  await app.sql(`UPDATE categories SET name = ? WHERE id = 'groceries'`, [LONG_NAME]);
  await app.sql(`INSERT INTO expenses (id, amount, refund, category_id, date, source, search_text, created_at) VALUES
    ('a', 99999999999, 0, 'groceries', '2027-01-05', 'manual', '', 1),
    ('b', 100, 0, 'gifts', '2026-12-05', 'manual', '', 2),
    ('c', 40000000000, 1, 'gifts', '2026-11-05', 'manual', '', 3)`);
  await app.sql(`INSERT INTO budgets (category_id, monthly_limit) VALUES ('groceries', 12345678900)`);
  await app.sql(
    `INSERT INTO jars (id, kind, name, goal, target_date, created_at) VALUES ('j', 'goal', ?, 99999999999, '2027-03-01', 1)`,
    [LONG_NAME],
  );
  await app.sql(
    `INSERT INTO jar_moves (id, jar_id, amount, date, created_at) VALUES ('m', 'j', 12345678900, '2027-01-05', 1)`,
  );
  await app.sql(
    `INSERT INTO cravings (id, name, price, thought_count, threshold, tags, status, search_text, created_at)
    VALUES ('c', ?, 55555555500, 1000, 999, '["over_budget","not_needed","wait_sale","never_tried"]', 'active', '', 1)`,
    [LONG_NAME],
  );

  for (const segment of ['Stats', 'Budgets', 'Savings', 'Cravings']) {
    await app.goTo(segment);
    await expect(app.screen).toContainText(LONG_NAME);
    await look(`${segment.toLowerCase()}-long`);
  }
});
