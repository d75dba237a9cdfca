import { expect } from '../app';
import { tour } from './tour';

const LONG_NAME = 'Extra virgin olive oil from the small grove behind grandmother’s house in Crete.';

const row = (app, name) => app.page.getByRole('button', { name: new RegExp(`^${name}(?!:)`) });

const centre = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

tour('stock', async ({ app, look }) => {
  await app.open('/items/stock');
  await expect(app.button('Add first item')).toBeVisible();
  await look('stock-empty');

  await app.loadSample();
  await expect(row(app, 'Apples')).toBeVisible();
  await expect(app.button(/^Still have these/)).toBeVisible();
  await look('stock');
  await app.press(/^Still have these/);
  await app.role('checkbox', /^Lettuce/).click();
  await look('stock-check');
  await app.press('Save');

  await app.choose('Low');
  await expect(app.button('Add all low')).toBeVisible();
  await app.button('Add to list').first().click();
  await look('stock-add-to-list');
  await app.press('Close');

  await app.choose('Expired');
  await row(app, 'Milk').click();
  await expect(app.button('Add a pack')).toBeVisible();
  await look('item');
  await row(app, 'Thu, Jan 7').click();
  await look('item-pack');
  await app.press('Close');
  await app.button('Opened today').last().click();
  await look('item-opened');
  await app.press('Close');
  await app.press('Edit');
  await expect(app.field('Name')).toHaveValue('Milk');
  await look('item-editor');

  await app.open('/items/stock');
  await app.role('searchbox', 'Search stock').fill('olive');
  await row(app, 'Olive oil').click();
  await centre(app.role('heading', 'History'));
  await look('item-prices');
  await app.open('/money/stats');
  await centre(row(app, 'Spinach'));
  await look('waste');
  await app.goTo('Home');
  await centre(app.button(/^Expired \d/));
  await look('stock-tiles');
});

tour('stock with long names and large figures', async ({ app, look }) => {
  await app.open('/items/stock');
  await app.press('Add first item');
  await app.press('More');
  await app.fill({
    Name: LONG_NAME,
    Quantity: '999999.999',
    Unit: 'family-size bottles',
    'Minimum stock': '1000000',
    Price: '999999999.99',
    'Price is for': '999999.999',
    'Times used': '2',
  });
  await app.press('Purchase date: None');
  await app.press('Yesterday');
  await app.press('Save');
  await expect(row(app, LONG_NAME)).toBeVisible();
  await look('stock-long');

  await row(app, LONG_NAME).click();
  await centre(app.button('Used'));
  await look('item-long');
});

tour('picture grids with long words', async ({ app, look }) => {
  const text = 'Mehrkornbrötchen\nHähnchenbrustfilet\nSpülmaschinentabs\nMilk\nLettuce';
  await app.open(`/paste?text=${encodeURIComponent(text)}`);
  await app.press(/^Add to list/);
  await app.goTo('Items');
  await app.page.evaluate(() => window.controls.tickWholeList());
  await app.press('Finish trip');
  await app.press('Save');
  await centre(app.button('Spülmaschinentabs 1'));
  await look('bought-before-long');
  await app.sql(`UPDATE items SET place_id = 'fridge'`);
  await app.goTo('Stock');
  await app.press('Stocktake');
  await app.choose('Fridge');
  await app.role('checkbox', /^Milk/).click();
  await look('stocktake-long');
});

tour('categories', async ({ app, look }) => {
  await app.open('/categories/expense');
  await app.loadSample();
  await look('categories');
  await app.press('Groceries');
  await look('category');
  await app.press('Delete');
  await expect(app.role('heading', 'Delete Groceries?')).toBeVisible();
  await look('category-delete');
});

tour('a trip that replaces earlier stock', async ({ app, look }) => {
  await app.open('/items/shopping');
  await app.loadSample();
  await app.page.evaluate(() => window.controls.tickWholeList());
  await app.press('Finish trip');
  await app.press('More');
  await app.role('switch', 'Usual dates').click();
  await centre(app.role('switch', 'Usual dates'));
  await look('trip-earlier-stock');
});
