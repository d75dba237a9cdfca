import { expect } from '../app';
import { tour } from './tour';

const LONG = 'Grandmother’s hand-knitted winter cardigan with the wooden buttons and two pockets'.slice(
  0,
  80,
);

tour('the wardrobe', async ({ app, look }) => {
  const named = (name) => app.page.getByRole('button', { name: new RegExp(`^${name}`) });
  await app.open('/items/wardrobe');
  await expect(app.button('Add first piece')).toBeVisible();
  await look('wardrobe-empty');

  await app.loadSample();
  await expect(named('Merino jumper')).toBeVisible();
  await look('wardrobe');

  await app.choose('Outfits');
  await app.sql(`INSERT INTO outfits (id, name, created_at) VALUES ('bare', ?, 0)`, [LONG]);
  await expect(named('Sunday walk')).toBeVisible();
  await look('outfits');

  await named('Sunday walk').click();
  await expect(app.role('checkbox', 'Merino jumper')).toBeChecked();
  await look('outfit-builder');
  await app.press('Back');

  await app.choose('All pieces');
  await named('Merino jumper').click();
  await app.sql(`UPDATE pieces SET name = ? WHERE name = 'Merino jumper'`, [LONG]);
  await expect(app.role('heading', LONG)).toBeVisible();
  await look('piece-long');

  await app.press('Days worn');
  await expect(app.role('checkbox', 'January 3, 2027')).toBeChecked();
  await look('days-worn');
  await app.press('Close');

  await app.press('Edit');
  await expect(app.field('Brand')).toBeVisible();
  await look('piece-editor');
});
