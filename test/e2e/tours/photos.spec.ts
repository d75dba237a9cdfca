import { expect } from '../app';
import { drawPicture, givePhoto } from '../photo-files';
import { tour } from './tour';

tour('photos and warranties', async ({ app, page, look }) => {
  await app.open('/items/stock');
  await app.loadSample();
  await app.role('searchbox', 'Search stock').fill('VC-4471');
  await app
    .button(/^Vacuum cleaner/)
    .first()
    .click();
  await app.press('Edit');
  await givePhoto(app, 'Take photo', await drawPicture(page, { width: 600, height: 1500 }));
  await givePhoto(app, 'Add photo', await drawPicture(page, { width: 90, height: 60, cutOut: true }));
  await app.button('Remove photo 2').scrollIntoViewIfNeeded();
  await look('item-papers-editor');

  await app.press('Save');
  await expect(app.button('New repair')).toBeVisible();
  await look('item-papers');

  await app.press('New repair');
  await expect(app.button('Show receipt')).toBeVisible();
  await look('repair-of-item');

  await app.press('Show receipt');
  await expect(app.sheet.locator('img')).toBeVisible();
  await look('photo-viewer');
});
