import { App, expect, test, watchForFaults } from './app';
import { chooseBackup, downloadBy, replaceAllData } from './backup-page';
import { drawPicture, givePhoto, sizeOf, withExif } from './photo-files';

test('a receipt is photographed, restored on another phone, and found from the repair', async ({
  app,
  page,
  browser,
}) => {
  await app.open('/items/stock');
  await app.press('Add');
  await app.fill({ Name: 'Washing machine' });
  await app.press('More');
  await app.fill({ Note: 'SN-4471' });
  await app.press('Warranty until: None');
  await app.press('2 years');
  await givePhoto(app, 'Take photo', await drawPicture(page, { width: 800, height: 4800 }));
  await expect(app.button('Photo 1 of 1')).toBeVisible();
  await app.press('Save');
  await app.goTo('Records', 'Repairs');
  await app.press('Add');
  await app.fill({ Title: 'Will not spin' });
  await app.press('More');
  await app.press('Item: None');
  await app.press('Washing machine');
  await app.press('Save');
  await expect(app.button('Will not spin')).toBeVisible();
  await app.open('/settings/backup');
  const backup = await downloadBy(app, 'Export backup');

  const otherPhone = await browser.newContext();
  const faults = watchForFaults(otherPhone);
  const other = new App(await otherPhone.newPage());
  await other.open('/settings/backup');
  await chooseBackup(other, backup);
  await replaceAllData(other);
  await other.open('/records/repairs');
  await other.press('Will not spin');
  await expect(other.screen).toContainText(/Under warranty until January 8, 2029.*SN-4471/);
  await other.press('Show receipt');
  const receipt = other.sheet.locator('img');
  await expect.poll(() => sizeOf(receipt)).toEqual([800, 4800]);

  const shownWidth = async () => Math.round((await receipt.boundingBox()).width);
  const { width } = other.page.viewportSize();
  await expect.poll(shownWidth).toBeLessThan(width / 2);
  await other.sheet.dblclick();
  await expect.poll(shownWidth).toBe(width);
  await other.press('Zoom in');
  await expect.poll(shownWidth).toBe(2 * width);
  await otherPhone.close();
  expect(faults).toEqual([]);
});

test('an expense takes rotated, huge and transparent pictures, and says why it cannot take others', async ({
  app,
  page,
}) => {
  const alert = app.sheet.getByRole('alert');
  const cutOut = () => drawPicture(page, { width: 40, height: 40, cutOut: true });
  await app.open('/money/ledger');
  await app.press('Add');
  await app.fill({ Amount: '499' });
  await app.press('More');
  await app.press('Photo');

  await page.evaluate(() => window.controls.allowCamera(false));
  await app.press('Take photo');
  await expect(alert).toContainText('may not use the camera');
  await givePhoto(app, 'Add photo', { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(alert).toContainText('could not be read');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await givePhoto(app, 'Add photo', await cutOut());
  await expect(alert).toContainText('Free some space');

  const fromCamera = withExif(await drawPicture(page, { width: 4800, height: 3600 }), 'Elm Street');
  await givePhoto(app, 'Add photo', fromCamera);
  await givePhoto(app, 'Add photo', await cutOut());
  await app.press('Remove photo 2');
  await app.press('Undo');
  await app.press('Done');
  await app.press('Save');

  await app.press(/2 photos/);
  const images = app.sheet.getByRole('button').locator('img');
  await expect.poll(() => sizeOf(images.first())).toEqual([400, 533]);
  const corner = await images.last().evaluate(async (image) => {
    await image.decode();
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    pen.drawImage(image, 0, 0);
    return pen.getImageData(0, 0, 1, 1).data[3];
  });
  expect(corner).toBe(0);

  await app.press('Photo 1 of 2');
  await expect.poll(() => sizeOf(app.sheet.locator('img'))).toEqual([2121, 2828]);
  expect((await downloadBy(app, 'Share photo')).toString('latin1')).not.toMatch(/Exif|Elm Street/);
  await app.open('/settings');
  await expect(app.screen).toContainText(/2 photos on this phone0\.\d MB/);
});

test('a trip’s receipt stays with its expense, and a note’s photo shows on its card', async ({
  app,
  page,
}) => {
  await app.open('/items/shopping');
  const picture = await drawPicture(page, { width: 60, height: 90 });
  await app.fill({ 'One line': 'Milk' });
  await app.press('Add to list');
  await app.role('checkbox', 'Milk').click();
  await app.press('Finish trip');
  await app.press('More');
  await givePhoto(app, 'Take photo', picture);
  await app.fill({ 'Receipt total': '2.40' });
  await app.press('Save');
  await app.goTo('Home');
  await app.press(/1 photo/);
  await expect(app.button('Photo 1 of 1')).toBeVisible();
  await app.press('Close');

  await app.press('Notes Add first note');
  await app.fill({ Title: 'Fuse box' });
  await givePhoto(app, 'Add photo', picture);
  await app.press('Save');
  await app.goTo('Records', 'Notes');
  await expect.poll(() => sizeOf(app.button(/^Fuse box/).locator('img'))).toEqual([60, 90]);
});
