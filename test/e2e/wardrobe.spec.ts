import { expect, test } from './app';
import { chooseFile } from './choose-file';

const outfit = (app, name) => app.page.getByRole('button', { name: new RegExp(`^${name}`) });
const photoWidth = (app) => app.screen.locator('img').evaluate((image) => image.naturalWidth);

async function largePicture(page) {
  const address = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1536, height: 2048 });
    Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' }).fillRect(200, 200, 1100, 1600);
    return canvas.toDataURL();
  });
  return Buffer.from(address.split(',')[1], 'base64');
}

async function addOutfit(app, name, pieces) {
  await app.press('Add');
  await app.fill({ Name: name });
  for (const piece of pieces) await app.role('checkbox', piece).click();
  await app.press('Save');
}

test('acceptance check 11: a piece in two outfits is deleted, and neither lists it', async ({
  app,
  page,
}) => {
  await app.open('/items/wardrobe');
  await app.press('Add first piece');
  await app.fill({ Name: 'Linen shirt' });
  await chooseFile(app, 'Add photo', 'shirt.png', await largePicture(page));
  await expect(app.button('Change photo')).toBeVisible();
  await app.press('Save');
  await expect(app.button('Linen shirt')).toBeVisible();

  await app.choose('Bottoms');
  await app.press('Add');
  await app.fill({ Name: 'Jeans' });
  await app.choose('Navy');
  await expect(app.field('Colour')).toHaveValue('Navy');
  await app.press('Save');
  await expect(app.button('Jeans')).toBeVisible();
  await expect(app.button('Linen shirt')).toBeHidden();

  await app.choose('Outfits');
  await addOutfit(app, 'Office', ['Jeans', 'Linen shirt']);
  await addOutfit(app, 'Beach', ['Linen shirt']);
  await expect(outfit(app, 'Beach')).toContainText('Linen shirt');

  await app.reload();
  await expect.poll(() => photoWidth(app)).toBe(400);
  await app.press('Linen shirt');
  await expect(outfit(app, 'Office')).toContainText('Linen shirt · Jeans');
  await expect(outfit(app, 'Beach')).toBeVisible();
  await app.press('Delete');

  await app.choose('Outfits');
  await expect(outfit(app, 'Office')).toContainText('Jeans');
  await expect(outfit(app, 'Beach')).toContainText('empty');
  await expect(app.screen).not.toContainText('Linen shirt');
  await app.press('Undo');
  await expect(outfit(app, 'Beach')).toContainText('Linen shirt');
});

test('wear counts from an outfit and from the calendar, and 1,000 outfits are not all mounted', async ({
  app,
}) => {
  await app.open('/items/wardrobe');
  await app.press('Add');
  await app.fill({ Name: 'Wool coat', Price: '90' });
  await app.press('Save');
  await app.choose('Outfits');
  await addOutfit(app, 'Office', ['Wool coat']);
  await app.press('Wore today: Office');
  await expect(app.button('Worn today: Office')).toBeDisabled();
  await app.sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1000)
    INSERT INTO outfits SELECT i, 'Look ' || i, i FROM n`);
  await app.sql('INSERT OR IGNORE INTO outfit_pieces SELECT outfits.id, pieces.id FROM outfits, pieces');

  await app.choose('All pieces');
  await app.press('Wool coat');
  await app.press('Days worn');
  const january = (day) => app.role('checkbox', `January ${day}, 2027`);
  for (const day of [2, 3, 4, 5]) await january(day).click();
  await expect(january(3)).toBeChecked();
  await expect(january(9)).toBeDisabled();
  await january(3).click();
  await app.press('Close');
  await expect(app.role('group', 'Cost per wear $22.50')).toBeVisible();
  await expect(outfit(app, 'Office')).toBeVisible();
  expect(await outfit(app, 'Look').count()).toBeLessThan(10);
});

test('a photo that is unreadable or missing gets a message, and the piece is kept', async ({ app }) => {
  await app.open('/items/wardrobe');
  await app.press('Add');
  await app.fill({ Name: 'Raincoat' });
  await chooseFile(app, 'Add photo', 'coat.jpg', 'not a picture');
  await expect(app.screen.getByRole('alert')).toContainText('could not be read');
  await app.press('Save');

  await app.press('Raincoat');
  await app.sql(`UPDATE pieces SET photo = 'gone.jpg'`);
  await expect(app.screen).toContainText('photo is missing');
  await app.press('Edit');
  await app.press('Remove photo');
  await app.press('Save');
  await expect(app.role('heading', 'Raincoat')).toBeVisible();
  await expect(app.screen).not.toContainText('photo is missing');
});
