import { expect, test } from './app';

const row = (app, name) => app.button(new RegExp(`^${name}(?!:)`));
const text = (app, words) => app.screen.getByText(words, { exact: true });
/** The filter chips have the badges' words. */
const badge = (app, words) => text(app, words).and(app.page.locator(':not([role=radio] *)'));

async function addItem(app, fields, expiryDate?) {
  await app.press('Add');
  await app.fill(fields);
  if (expiryDate) {
    await app.press('Expiry date: None');
    await app.choose(expiryDate);
  }
  await app.press('Save');
}

test('acceptance check 2: Rice 1 with minimum 3 is low, and "Add to list" defaults to 2', async ({ app }) => {
  await app.open('/items/stock?filter=nonsense');
  await addItem(app, { Name: 'Rice', Quantity: '1', Unit: 'kg', 'Minimum stock': '3' });
  await addItem(app, { Name: 'Salt' });
  await app.role('searchbox', 'Search stock').fill('sal');
  await expect(row(app, 'Rice')).toBeHidden();

  await app.goTo('Home');
  await app.press('Low 1');
  await expect(app.page).toHaveURL(/\/items\/stock\?filter=low$/);
  await expect(row(app, 'Rice')).toBeVisible();
  await expect(row(app, 'Salt')).toBeHidden();

  await app.press('Add to list');
  await expect(app.field('Quantity')).toHaveValue('2');
  await expect(app.role('radio', '3 kg, to get above the minimum')).toBeVisible();
  await app.press('Add to list');
  await expect(text(app, '2 kg on the list')).toBeVisible();
  await app.press('Undo');
  await expect(text(app, '2 kg on the list')).toBeHidden();
  await app.press('Add all low');
  await expect(text(app, '3 kg on the list')).toBeVisible();

  // The row stays under the finger after the third tap has taken it out of Low.
  await app.button('Increase Rice').click({ clickCount: 5, delay: 30 });
  await app.press('Rice: 6 kg');
  await app.fill({ Quantity: '2,5' });
  await app.field('Quantity').press('Enter');
  await expect(app.button('Rice: 2.5 kg')).toBeVisible();
});

test('acceptance check 5: 6 days away is Expiring in a window of 7, and not in one of 3', async ({ app }) => {
  await app.open('/items/stock');
  await addItem(app, { Name: 'Yoghurt' }, 'January 14, 2027');
  await expect(badge(app, 'Expiring')).toBeVisible();

  await app.goTo('Home');
  await expect(app.button('Expiring 1')).toBeVisible();
  await app.press('Settings');
  await app.role('radiogroup', 'Expiry window').getByRole('radio', { name: '3 days', exact: true }).click();
  await app.press('Back');
  await expect(app.button('Expiring 0')).toBeVisible();
  await app.goTo('Items');
  await expect(row(app, 'Yoghurt')).toBeVisible();
  await expect(badge(app, 'Expiring')).toBeHidden();
});

test('an item keeps several dates, and what is thrown out shows in Stats', async ({ app }) => {
  await app.open('/items/stock');
  await addItem(app, { Name: 'Milk', Quantity: '0', Unit: 'L', Price: '1.19' }, 'January 5, 2027');
  await expect(app.page.getByRole('alert')).toContainText('nothing to expire');
  await app.fill({ Quantity: '1' });
  await app.press('Save');

  await row(app, 'Milk').click();
  await app.press('Add a pack');
  await app.fill({ Quantity: '2' });
  await app.press('Expiry date: None');
  await app.press('1 week');
  await app.press('Save');
  await expect(app.button('Milk: 3 L')).toBeVisible();
  await app.button('Used').dblclick();
  await expect(app.role('group', 'Times used 2')).toBeVisible();
  await app.role('checkbox', 'Favourite').click();
  await app.press('Back');

  await app.choose('Favourites');
  await expect(text(app, '1 L expired')).toBeVisible();
  await app.press('Decrease Milk');
  await expect(app.button('Milk: 2 L')).toBeVisible();
  await app.press('Undo');
  await app.press('Throw out');
  await expect(app.field('Quantity')).toHaveValue('1');
  await app.press('Throw out');
  await expect(text(app, 'Until Jan 15 Fridge')).toBeVisible();
  await expect(app.button('Milk: 2 L')).toBeVisible();

  await app.goTo('Money', 'Stats');
  await expect(row(app, 'Milk')).toContainText('$1.19');
});

test('a rename onto another item merges the two, and a delete can be undone', async ({ app }) => {
  await app.open('/items/stock');
  await addItem(app, { Name: 'Tea', Quantity: '2' });
  await addItem(app, { Name: 'Chai', Quantity: '3' });
  await row(app, 'Chai').click();
  await app.press('Edit');
  await app.fill({ Name: 'tea' });
  await app.press('Save');
  await app.press('Cancel');
  await expect(app.page.getByRole('alert')).toHaveText('Another item has this name and unit.');
  await app.press('Save');
  await app.press('Merge');
  await expect(app.button('Tea: 5')).toBeVisible();
  await expect(app.toast).toContainText('Merged into Tea');

  await app.press('Delete');
  await expect(app.button('Add first item')).toBeVisible();
  await app.press('Undo');
  await expect(app.button('Tea: 5')).toBeVisible();
});

test('a place is made from the form, filters the list, and is renamed, moved and deleted', async ({
  app,
}) => {
  await app.open('/items/stock');
  await app.press('Add');
  await app.fill({ Name: 'Wine' });
  await app.press('Place: Pantry');
  await app.press('New place');
  await app.fill({ Name: 'fridge' });
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toHaveText('This name is already in use.');
  await app.fill({ Name: 'Celar' });
  await app.press('Save');
  await expect(app.button('Place: Celar')).toBeVisible();
  await app.press('Save');

  await app.press('Place');
  await app.choose('Pantry');
  await expect(text(app, 'No item matches.')).toBeVisible();

  await app.press('Categories');
  await app.goTo('Places');
  await app.press('Celar');
  await app.fill({ Name: 'Cellar' });
  await app.press('Save');
  await app.press('Move Cellar up');
  await expect(app.button('Move Pantry down')).toBeDisabled();
  await app.press('Cellar');
  await app.press('Delete');
  await expect(app.sheet).toContainText('1 item will be moved.');
  await app.press('Move to: No place');
  await app.choose('Pantry');
  await app.press('Delete');
  await app.press('Back');
  await expect(row(app, 'Wine')).toContainText('Pantry');
});

test('grams become kilograms in the form, and Finished folds an item away and can list it', async ({
  app,
}) => {
  await app.open('/items/stock');
  await addItem(app, { Name: 'Flour', Quantity: '500', Unit: 'g', Price: '1.29' });
  await row(app, 'Flour').click();
  await app.press('Edit');
  await app.fill({ Unit: 'bags' });
  await app.press('Save');
  await expect(app.dialog).toContainText('500 g becomes 500 bags');
  await app.press('Cancel');
  await app.fill({ Unit: 'kg' });
  await expect(app.field('Quantity')).toHaveValue('0.5');
  await app.press('Save');
  await expect(app.screen).toContainText('$1.29 per 0.5 kg');
  await app.press('Back');

  await app.press('Finished Flour');
  await app.press('Add to list');
  await expect(row(app, 'Flour')).toBeHidden();
  await app.press('Finished items (1)');
  await expect(text(app, '0.5 kg on the list')).toBeVisible();
});

test('on a small phone the stepper is beside the name, and an offer that arrives moves no row', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.open('/items/stock');
  await addItem(app, { Name: 'Cucumber' });
  await expect(text(app, 'Fridge')).toBeVisible();
  const name = await row(app, 'Cucumber').boundingBox();
  expect((await app.button('Increase Cucumber').boundingBox()).y).toBeLessThan(name.y + name.height / 2);

  await app.sql('UPDATE items SET category_id = NULL');
  await expect(app.button(/^File 1 item/)).toBeVisible();
  expect(await row(app, 'Cucumber').boundingBox()).toEqual(name);
});

test('the offer of a check follows once a run of steps has ended', async ({ app }) => {
  await app.open('/items/stock');
  await app.loadSample();
  await app.sql(`DELETE FROM items WHERE name NOT IN ('Lettuce', 'Strawberries')`);
  await expect(app.screen).toContainText('2 items are probably gone');
  await app.press('Decrease Strawberries');
  await expect(app.screen).toContainText('1 item is probably gone');
});
