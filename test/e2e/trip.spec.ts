import { expect, test } from './app';

test('typed prices outlast the Undo of a tick and of the trip, and the expense shows what was bought', async ({
  app,
}) => {
  await app.open(`/paste?text=${encodeURIComponent('Milk 2 L\nBread')}`);
  await app.press(/^Add to list/);
  await app.goTo('Items');
  for (const name of ['Milk', 'Bread']) await app.role('checkbox', name).click();
  await app.press('Finish trip');
  await app.fill({ 'Price of Milk': '2.38' });
  await app.press('Undo');
  await expect(app.role('group', 'Bread')).toBeHidden();
  await app.press('More');
  await app.role('switch', 'Line totals').click();
  await expect(app.role('group', 'Total $2.38')).toBeVisible();
  await app.fill({ Shop: 'Aldi' });
  await app.press('Save');

  await expect(app.toast).toContainText('$2.38 recorded');
  await app.press('Undo');
  await app.press('Finish trip');
  await expect(app.field('Price of Milk')).toHaveValue('2.38');
  await app.press('Save');
  await app.goTo('Money');
  await app.press(/Aldi/);
  await expect(app.sheet).toContainText(/What was bought.*Milk2 L\$2\.38/);
});
