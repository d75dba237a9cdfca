import { expect, test } from './app';
import { WEEKLY_SHOPS } from '../support/weekly-shops';

const line = (app, name) => app.role('checkbox', name);

async function type(app, ...lines) {
  await app.field('One line').click();
  for (const text of lines) {
    await app.page.keyboard.type(text);
    await app.page.keyboard.press('Enter');
  }
}

async function fillStock(app, text) {
  await app.press('Paste list');
  await app.fill({ 'List text': text });
  await app.choose('Stock');
  await app.press('Fill stock');
  await expect(app.role('tab', 'Stock')).toHaveAttribute('aria-selected', 'true');
  await app.goTo('Shopping');
}

async function addInSheet(app, fields) {
  await app.press('Add');
  await app.fill(fields);
  await app.press('Save');
  await expect(app.field('Name')).toHaveValue('');
  await app.press('Close');
}

test('acceptance check 3: a tick raises stock, and Undo restores the line and the stock', async ({ app }) => {
  await app.open('/items/shopping');
  await fillStock(app, 'Milk 1 L');
  await addInSheet(app, { Name: 'Milk', Quantity: '2', Unit: 'L' });

  await line(app, 'Milk').click();
  await app.goTo('Stock');
  await expect(app.button('Milk: 3 L')).toBeVisible();
  await app.press('Undo');
  await expect(app.button('Milk: 1 L')).toBeVisible();
  await app.goTo('Shopping');
  await expect(line(app, 'Milk')).not.toBeChecked();
  await expect(app.button('Milk: 2 L')).toBeVisible();
});

test('acceptance check 4: the same name with another unit is another item', async ({ app }) => {
  await app.open('/items/shopping');
  await fillStock(app, 'Milk 2 L');
  await addInSheet(app, { Name: 'Milk', Quantity: '1', Unit: 'bottle' });
  await line(app, 'Milk').click();
  await app.goTo('Stock');
  await expect(app.button('Milk: 1 bottle')).toBeVisible();
  await expect(app.button('Milk: 2 L')).toBeVisible();
});

test('a week of shopping leaves stock, the ledger and Home right, also after a reload', async ({ app }) => {
  await app.open('/items/stock');
  await app.press('Add');
  await app.fill({ Name: 'Rice', Quantity: '1', Unit: 'kg', 'Minimum stock': '3', Price: '2' });
  await app.press('Save');
  await app.press('Add to list');
  await app.sheet.getByRole('button', { name: 'Add to list' }).click();
  await app.goTo('Shopping');
  await app.press('Rice: 2 kg');
  await app.press('Increase Rice');
  await expect(app.screen).toContainText('About $6');

  await type(app, 'Milk 2 L', '500g of Flour', 'Parsley', 'Wine', 'Soap x3');
  for (const name of ['Rice', 'Milk', 'Flour', 'Parsley', 'Wine']) await line(app, name).click();
  await expect(app.screen).toContainText('1 to buy');

  await app.press('Finish trip');
  await app.fill({ 'Price of Milk': 'one', 'Price of Flour': '1,29' });
  await app.press('Save');
  await expect(app.role('group', 'Milk').getByRole('alert')).toContainText('Type a number');
  await app.fill({ 'Price of Milk': '1.19' });
  await line(app, 'Wine').click();
  await app.role('group', 'Milk').getByRole('button', { name: 'Expiry date' }).click();
  await app.press('3 days');
  await expect(app.role('group', 'Total $9.67')).toBeVisible();
  await expect(app.screen).toContainText('1 line has no price');
  await app.press('Save');
  await expect(app.toast).toContainText('$9.67 recorded');

  const expectAllRight = async () => {
    await expect(line(app, 'Wine')).toBeChecked();
    await expect(app.screen.getByRole('checkbox')).toHaveCount(2);
    await app.goTo('Stock');
    for (const held of ['Rice: 4 kg', 'Milk: 2 L', 'Flour: 500 g'])
      await expect(app.button(held)).toBeVisible();
    await app.goTo('Money');
    await expect(app.button(/Groceries.*\$9\.67/)).toBeVisible();
    await app.goTo('Home');
    await expect(app.screen).toContainText('$9.67');
    for (const tile of ['To buy 1', 'Low 0', 'Expiring 1']) await expect(app.button(tile)).toBeVisible();
    await app.press('To buy 1');
  };
  await expectAllRight();
  await expect(app.page).toHaveURL(/shopping/);
  await app.reload();
  await expectAllRight();
});

test('a double tap ticks one line once, and a bought line can be unticked', async ({ app }) => {
  await app.open('/items/shopping');
  await type(app, '2 Tea', 'Jam');
  await expect(line(app, 'Jam')).toBeVisible();
  await line(app, 'Tea').dblclick({ delay: 100 });
  await expect(app.role('heading', 'Bought')).toBeVisible();
  await expect(line(app, 'Tea')).toBeChecked();
  await expect(line(app, 'Jam')).not.toBeChecked();
  expect(await app.sql('SELECT name, quantity FROM items')).toEqual([['Tea', 2000]]);

  await line(app, 'Tea').click();
  await expect(app.button('Tea: 2')).toBeVisible();
  expect(await app.sql('SELECT name FROM items')).toEqual([]);
});

test('the add sheet suggests from stock and stays open, and a line can be edited and deleted', async ({
  app,
}) => {
  await app.open('/items/shopping');
  await app.loadSample();
  await app.press('Clear list');
  await app.press('Add');
  await app.fill({ Name: 'yog' });
  await app.press('Yoghurt pots At home: 4 pots, expires Wednesday');
  await expect(app.field('Unit')).toHaveValue('pots');
  await app.press('Save');

  await expect(app.field('Name')).toHaveValue('');
  await expect(app.field('Name')).toBeFocused();
  await app.page.keyboard.type('Candles\n');
  await expect(app.field('Name')).toHaveValue('');
  await app.press('Close');
  await expect(app.role('heading', 'Dairy and eggs')).toBeVisible();
  await expect(app.button('Yoghurt $0.65 per pot')).toBeVisible();
  await expect(app.button('Candles: 1')).toBeVisible();

  await app.press('Candles');
  await app.fill({ Quantity: '0' });
  await app.press('Save');
  await expect(app.sheet.getByRole('alert')).toHaveText('Type more than 0.');
  await app.fill({ Quantity: '2', Unit: 'box' });
  await app.press('Save');
  await app.press('Candles');
  await app.press('Delete');
  await expect(app.screen).toContainText('1 to buy');
  await app.press('Undo');
  await expect(app.button('Candles: 2 box')).toBeVisible();
});

test('the sheet shows what it will save, and a saved line goes on following its item', async ({ app }) => {
  await app.open('/items/shopping');
  await fillStock(app, 'Milk 1 L');
  await app.sql(`UPDATE items SET category_id = 'staples', price = 200, price_quantity = 1000`);
  await app.press('Add');
  await app.fill({ Name: 'milk', Quantity: '2' });
  await expect(app.role('group', 'Read as')).toHaveText('Milk 2 L · Staples');
  await app.press('Save');
  await expect(app.field('Name')).toHaveValue('');
  await app.press('Close');

  await app.press('Milk $2.00 per L');
  await app.press('More');
  await app.fill({ Note: 'the green one' });
  await app.press('Save');
  await expect(app.sheet).toBeHidden();
  await app.sql(`UPDATE items SET category_id = 'drinks', price = 500`);
  await expect(app.role('heading', 'Drinks')).toBeVisible();
  await expect(app.button('Milk the green one · $5.00 per L')).toBeVisible();
});

test('several lines in the one-line field stay several, and a shop narrows them', async ({ app }) => {
  await app.open('/items/shopping');
  await app.field('One line').click();
  await app.page.keyboard.insertText('milk\n12 eggs\nplasters @chemist');
  await app.page.keyboard.press('Enter');
  await expect(app.field('List text')).toBeVisible();
  await app.press('Add to list');
  await expect(app.screen.getByRole('checkbox')).toHaveCount(3);
  await app.choose('chemist 1');
  await expect(app.screen.getByRole('checkbox')).toHaveCount(1);
  await type(app, 'bread');
  await expect(app.screen.getByRole('checkbox')).toHaveCount(4);
});

test('one line shows how it was read, and keeps a line that it cannot take', async ({ app }) => {
  await app.open('/items/shopping');
  await fillStock(app, 'Olive oil 1 bottle');
  await app.fill({ 'One line': '牛奶2盒' });
  await expect(app.role('group', 'Read as')).toContainText('牛奶 2 盒');
  await app.fill({ 'One line': '2 oli' });
  await app.press(/^Olive oil bottle/);
  await expect(app.button('Olive oil: 2 bottle')).toBeVisible();

  await type(app, '1,250 g flour');
  await expect(app.screen.getByRole('alert')).toContainText('Type 1250 or 1.25');
  await expect(app.field('One line')).toHaveValue('1,250 g flour');
  await expect(app.field('One line')).toBeFocused();
});

test('a pasted list is corrected in its preview, brings the shopping of a roommate and is shared on', async ({
  app,
}) => {
  await app.open('/items/shopping');
  await type(app, 'Milk 3 L');
  await app.press('Paste list');
  await app.fill({ 'List text': 'For Saturday:\n• eggs x12\n1,250 g flour\n- Milk 1 L\n- [x] Milk 2 L' });
  await app.press('Add to list');
  await expect(app.screen.getByRole('alert')).toContainText('1,250 g flour');
  await app.press('Leave out For Saturday:');
  await expect(app.button('Leave out For Saturday:')).toBeHidden();
  await app.press(/^1,250 g flour/);
  await app.fill({ Quantity: '1250' });
  await app.press('Save');
  await app.press('Add to list');
  await expect(app.field('List text')).toHaveValue('- [x] Milk 2 L');
  await app.press('Add to stock');
  await expect(app.screen).toContainText('3 to buy');
  expect(await app.sql('SELECT name, quantity FROM items')).toEqual([['Milk', 2000]]);

  await app.press('Paste list');
  await app.fill({ 'List text': '- Milk 1 L\n- [x] Milk 2 L' });
  await expect(app.screen).toContainText('1 purchase has already arrived');
  await expect(app.button('Add to stock')).toBeHidden();
  await app.press('Add to list');

  await line(app, 'eggs').click();
  await app.press('Share');
  const sent = async () => {
    await app.press('Send as a message');
    return app.page.evaluate(() => window.controls.sentMessage());
  };
  expect(await sent()).toBe('- Milk 1 L\n- flour 1250 g');
  await app.role('switch', 'Include bought lines').click();
  expect(await sent()).toMatch(
    /^- Milk 1 L\n- flour 1250 g\nBought \(2027-01-08 10:\d\d\):\n- \[x\] eggs 12$/,
  );
});

test('history offers what is due, the last shelf life and a mark on a high price', async ({ app }) => {
  await app.open('/items/shopping');
  await app.loadSample();
  await expect(app.screen).toContainText(/About \$\d+, 3 unpriced.*in Groceries/);
  await app.press('Clear list');
  await app.press('Add 2 due');
  await expect(app.screen).toContainText('2 to buy');
  await app.press('Undo');
  await app.press('Something is not due yet');
  await app.choose('Mozzarella');
  await expect(app.button('Mozzarella 2 packs')).toBeEnabled();
  await app.press('Bananas 6 Bought every 7 days');
  await expect(app.button('Bananas: 6')).toBeVisible();
  await expect(app.button('Bananas 6')).toBeDisabled();

  await app.press('Finish trip');
  await expect(app.role('group', 'Orange juice')).toContainText('Above the usual $1.89 per L');
  const bread = app.role('group', 'Sourdough');
  await expect(bread).not.toContainText(/Above|Expires/);
  await bread.getByRole('button', { name: '6 days, as last time' }).click();
  await expect(bread).toContainText('Expires Jan 14');
  await app.fill({ 'Receipt total': '9.50' });
  await app.press('Save');
  await expect(app.toast).toContainText('$9.50 recorded');
  await expect(app.screen.getByRole('checkbox')).toHaveCount(1);
});

test('under a long list, Bought before is drawn when the end comes near', async ({ app }) => {
  await app.open(`/paste?text=${encodeURIComponent(WEEKLY_SHOPS.en)}`);
  await app.press(/^Add to list/);
  await app.goTo('Items');
  await app.screen.getByRole('checkbox').first().hover();
  await expect(app.role('heading', 'Bought before')).toHaveCount(0);
  await app.page.mouse.wheel(0, 5000);
  await expect(app.role('heading', 'Bought before')).toBeVisible();
});
