import { expect, test } from './app';

/** The names of what the Tab key reaches although it is hidden from screen readers. */
async function hiddenStops(page) {
  const stops = [];
  for (let count = 0; count < 45; count++) {
    await page.keyboard.press('Tab');
    stops.push(...(await page.locator('[aria-hidden="true"] :focus').allTextContents()));
  }
  return stops;
}

test('the keyboard reaches neither a hidden tab or segment, nor what a sheet covers', async ({
  app,
  page,
}) => {
  await app.open('/');
  await app.goTo('Items', 'Stock', 'Money', 'Savings', 'Ledger');
  expect(await hiddenStops(page)).toEqual([]);

  await app.press('Add');
  await expect(app.field('Amount')).toBeFocused();
  expect(await hiddenStops(page)).toEqual([]);

  await app.field('Amount').press('7');
  await page.keyboard.press('Escape');
  await expect(app.dialog).toBeVisible();
  await page.keyboard.type('89');
  await app.press('Keep editing');
  await expect(app.field('Amount')).toHaveValue('7');
});

test('a segment keeps a half-typed line while another is visited', async ({ app }) => {
  await app.open('/items/shopping');
  await app.fill({ 'One line': '2 kg ri' });
  await app.goTo('Stock', 'Shopping');
  await expect(app.field('One line')).toHaveValue('2 kg ri');
});
