import { spawn } from 'node:child_process';

import { expect, isolatedTest as test } from './app';

test.use({ viewport: { width: 1200, height: 900 } });

test('the dev server runs the app beside its panel', async ({ app, page, request, baseURL }) => {
  // With an empty cache, Metro first transforms every module.
  test.setTimeout(900_000);
  const port = Number(new URL(baseURL).port) + 1;
  const address = `http://localhost:${port}`;
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    detached: true,
    stdio: 'ignore',
  });
  try {
    await expect(() => request.get(address)).toPass({ timeout: 120_000 });
    await app.open(address);
    await app.press('Load sample household');
    await expect(page.getByText('Loaded.')).toBeVisible({ timeout: 60_000 });

    // A development build reports faults that a production build keeps quiet about.
    await app.goTo('Items', 'Stock', 'Wardrobe', 'Records', 'Chores', 'Notes', 'Repairs');
    await app.goTo('Money', 'Stats', 'Budgets', 'Bills', 'Savings', 'Cravings', 'Home');
    await app.press('Add');
    await app.press('Close');
    await app.press('+30 days');
    await expect(app.role('heading', 'February')).toBeVisible();

    await page.setViewportSize({ width: 390, height: 844 });
    await expect(page.getByRole('complementary')).toHaveCount(0);
  } finally {
    process.kill(-server.pid);
  }
});

test('a second tab says that it must wait, and takes over when the first closes', async ({
  app,
  context,
}) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Cubbybook is open in another tab.')).toBeVisible();
  await app.page.close();
  await expect(second.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a reload while the database is busy opens the app, not the recovery screen', async ({ app, page }) => {
  await app.open();
  const slow =
    'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 20000000) SELECT count(*) FROM n';
  await page.evaluate((statement) => {
    void window.controls.sql(statement);
    return new Promise((resolve) => setTimeout(resolve, 300));
  }, slow);
  await page.reload();
  await expect(app.role('tab', 'Home')).toBeVisible({ timeout: 60_000 });
});
