import { expect } from '../app';
import { tour } from './tour';

tour('choosing a picture for a new category', async ({ app, look }) => {
  await app.open('/categories/income');
  await app.press('New category');
  await app.fill({ Name: 'Market stall' });
  await app.press('Picture: Label');
  await expect(app.role('radio', 'Label')).toBeChecked();
  await look('pictures');

  await app.choose('Fruit and vegetables');
  await expect(app.role('radio', 'Leek')).toBeVisible();
  await app.role('searchbox', 'Search pictures').fill('HONEY');
  await expect(app.sheet.getByRole('radio')).toHaveCount(1);
  await app.choose('Honey');
  await app.press('Save');

  const picture = app.button('Market stall').locator('img');
  await expect(picture).toHaveAttribute('src', /honey-pot/);
  await expect(picture).toHaveJSProperty('naturalWidth', 144);
});
