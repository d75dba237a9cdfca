import { expect, test } from './app';
import { stillness } from './tours/in-page';
import { SEGMENTS } from '../../src/constants/routes';

// The segments and the keypad are mounted before they are opened. None may show its age.

const keypadPrepared = ({ page }) => expect(page.locator('[inert] [aria-label="Amount"]')).toBeAttached();

test('a keypad that has waited past midnight saves on the new day, in a category that still exists', async ({
  app,
}) => {
  await app.open('/', '2027-01-08T23:50');
  await keypadPrepared(app);
  await app.sql(`DELETE FROM categories WHERE id = 'groceries'`);
  await app.moveClockTo('2027-02-01T08:00');
  await expect(app.role('heading', 'February')).toBeVisible();

  for (const name of ['Add', '7', 'Save']) await app.press(name);
  await expect(app.toast).toContainText('$7.00');
  expect(await app.sql('SELECT amount, date, category_id FROM expenses')).toEqual([
    [700, '2027-02-01', 'eating_out'],
  ]);
});

test('the second half of a double tap on Add presses no key of the rising keypad', async ({ app }) => {
  await app.open('/');
  await keypadPrepared(app);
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

test('a hidden list drops its hints when their data goes', async ({ app, page }) => {
  await app.open('/items/shopping');
  await app.loadSample();
  const hint = page.getByText('Buy again', { exact: true });
  await expect(hint).toBeAttached();
  await app.goTo('Stock');
  await app.sql('DELETE FROM items');
  await expect(hint).not.toBeAttached();
});

test('hidden segments follow a change, and then open as they would after a restart', async ({
  app,
  page,
}) => {
  await app.open('/');
  await expect(page.getByText('Add first craving')).toBeAttached({ timeout: 60_000 });
  await app.loadSample();
  await expect(page.getByText('Merino jumper')).toBeAttached();
  await app.moveClockTo('2027-02-03T10:00');
  // Hints are the last to follow.
  const [[limit]] = await app.sql(`SELECT monthly_limit / 100 FROM budgets WHERE category_id = 'groceries'`);
  await expect(page.getByText(`$${limit} left in Groceries`)).toBeAttached();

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
  const seen = [];
  for (const place of places) {
    await app.goTo(...place);
    await page.evaluate(stillness);
    seen.push(await wordsInView());
  }

  await page.reload();
  for (const [index, place] of places.entries()) {
    await app.goTo(...place);
    expect(seen[index].length).toBeGreaterThan(3);
    await expect.poll(wordsInView).toEqual(seen[index]);
  }
});
