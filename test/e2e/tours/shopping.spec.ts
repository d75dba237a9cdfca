import { expect } from '../app';
import { tour } from './tour';

const LONG_NAME = 'Hand-reared organic free-range heritage breed chicken thighs from the farm shops';

tour('shopping, empty and at its limits', async ({ app, look }) => {
  await app.open('/items/shopping');
  await expect(app.button('Add first line')).toBeVisible();
  await look('shopping-empty');

  await app.press('Add first line');
  await app.press('More');
  await app.fill({
    Name: LONG_NAME,
    Quantity: '999999.999',
    Unit: 'family-size trays',
    Price: '999999999.99',
    'Price is for': '999999.999',
  });
  await look('line-sheet-long');
  await app.press('Save');
  await expect(app.field('Name')).toHaveValue('');
  await app.press('Close');
  await expect(app.screen).toContainText('About');
  await look('shopping-long');

  await app.role('checkbox', LONG_NAME).click();
  await app.press('Finish trip');
  await expect(app.field('Receipt total')).toBeVisible();
  await look('finish-trip-long');
});

tour('shopping in the sample household', async ({ app, look }) => {
  await app.open('/items/shopping');
  await app.loadSample();
  await expect(app.screen).toContainText('unpriced');
  await look('shopping');

  await app.fill({ 'One line': '2 ch' });
  await expect(app.screen).toContainText('Cheddar');
  await look('one-line');
  await app.fill({ 'One line': '' });

  await app.press('Add');
  await expect(app.sheet).toContainText('Apples');
  await look('line-sheet');
  await app.press('Close');

  await app.press('Share');
  await expect(app.sheet).toContainText('- Milk 2 L');
  await look('share-list');
  await app.press('Close');

  await app.press('Clear list');
  await expect(app.screen).toContainText('All bought');
  await app.button(/^Bananas 6/).scrollIntoViewIfNeeded();
  await look('bought-before');

  await app.press('Finish trip');
  await app.button('6 days, as last time').first().click();
  await look('finish-trip');
});

tour('pasting a list', async ({ app, look }) => {
  await app.open('/paste');
  await look('paste-empty');
  await app.fill({
    'List text': `Saturday:\n1,250 g flour\n2 kg rice\n- ${LONG_NAME} 999999.999 family-size trays\n- [x] Milk 2 L`,
  });
  await expect(app.button('Add to stock')).toBeVisible();
  await look('paste');
});
