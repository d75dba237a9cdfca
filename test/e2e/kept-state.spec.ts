import { expect, test } from './app';
import { stillness } from './tours/in-page';
import { SEGMENTS } from '../../src/constants/routes';

// A segment stays mounted after its first visit. None may show its age.

test('the second half of a double tap on Add presses no key of the rising keypad', async ({ app }) => {
  await app.page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open('/');
  await app.button('Add').evaluate(async (add) => {
    const { x, y, width, height } = add.getBoundingClientRect();
    const secondTap = new Promise((resolve) => setTimeout(resolve, 150));
    add.click();
    await secondTap;
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  });
  await app.press('7');
  await expect(app.field('Amount')).toHaveValue('7');
});

test('the second half of a double tap on Save does not pass through the falling keypad', async ({
  app,
  page,
}) => {
  await app.open('/');
  for (const name of ['Add', '7']) await app.press(name);
  await app.button('Save').evaluate((save) => {
    const { x, y, width, height } = save.getBoundingClientRect();
    const look = () => document.elementFromPoint(x + width / 2, y + height / 2).dataset.testid;
    window.underFinger = new Promise((resolve) =>
      new MutationObserver(() => resolve(look())).observe(save.closest('[data-testid="layer"]'), {
        attributeFilter: ['inert'],
      }),
    );
  });
  await app.press('Save');
  expect(await page.evaluate(() => window.underFinger)).toBe('double-tap-shield');
});

test('Home’s cards open Stock without the rows that it held, and Notes without an old search', async ({
  app,
}) => {
  await app.open('/');
  await app.loadSample();
  await app.sql(
    `UPDATE items SET quantity = quantity + 1, min_stock = iif(name = 'Apples', quantity + 2, 0)`,
  );
  await app.press('Low 1');
  await app.press('Increase Apples');
  await app.goTo('Home');
  await app.press('Low 0');
  await expect(app.role('radio', 'Low')).toBeChecked();
  await expect(app.button('Increase Apples')).toBeHidden();

  await app.goTo('Records', 'Notes');
  await app.role('searchbox', 'Search notes').fill('zebra');
  await app.goTo('Home');
  await app.press('Notes');
  await expect(app.role('searchbox', 'Search notes')).toHaveValue('');
});

test('bills to confirm open Bills at the top, wherever it was left', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await app.open('/money/bills');
  await app.loadSample();
  const confirm = app.screen.getByRole('button', { name: /^Confirm all/ });
  await confirm.hover();
  await page.mouse.wheel(0, 2000);
  await expect(confirm).not.toBeInViewport();
  await app.goTo('Home');
  await app.press(/bills? to confirm/);
  await expect(confirm).toBeInViewport();
});

test('Stats is back on the present month from Home, and on the next day', async ({ app }) => {
  await app.open('/money/stats');
  await app.loadSample();
  await app.press('Previous month');
  await expect(app.screen).toContainText('December 2026');
  await app.goTo('Home');
  await app.press(/last month/i);
  await expect(app.screen).toContainText('January 2027');

  await app.press('Previous month');
  await expect(app.screen).toContainText('December 2026');
  await app.moveClockTo('2027-01-09T10:00');
  await expect(app.screen).toContainText('January 2027');
});

test('a new note is not hidden by an old search', async ({ app }) => {
  await app.open('/records/notes');
  await app.role('searchbox', 'Search notes').fill('zebra');
  await app.press('Add');
  await app.fill({ Title: 'Door code' });
  await app.press('Save');
  await expect(app.screen.getByRole('button', { name: 'Door code' })).toBeVisible();
});

test('segments that were hidden during a change open as they would after a restart', async ({
  app,
  page,
}) => {
  await app.open('/');
  const places = Object.entries(SEGMENTS).flatMap(([tab, names]) =>
    names.map((name) => [tab, new RegExp(`^${name}$`, 'i')]),
  );
  // A list reuses its rows, so the order in the page says nothing.
  const wordsInView = () =>
    app.screen.locator('[dir="auto"]').evaluateAll((all) =>
      all
        .filter((words) => words.getBoundingClientRect().bottom < 700)
        .map((words) => words.textContent)
        .sort(),
    );
  for (const place of places) await app.goTo(...place);
  await app.goTo('Home');
  await app.loadSample();
  await app.moveClockTo('2027-02-03T10:00');
  await expect(app.role('heading', 'February')).toBeVisible();

  // Each reads again as it comes into view, so its answers are in by the second round.
  for (const place of places) await app.goTo(...place);
  const seen = [];
  for (const place of places) {
    await app.goTo(...place);
    await page.evaluate(stillness);
    seen.push(await wordsInView());
  }

  await app.reload();
  for (const [index, place] of places.entries()) {
    await app.goTo(...place);
    expect(seen[index].length).toBeGreaterThan(3);
    await expect.poll(wordsInView).toEqual(seen[index]);
  }
});
