import { expect } from '../app';
import { tour } from './tour';

tour('search', async ({ app, look }) => {
  const box = app.role('searchbox', 'Search');
  await app.open('/search');
  await app.loadSample();
  await expect(app.button('#winter')).toBeVisible();
  await look('search');

  await box.fill('wa');
  await expect(app.role('radio', 'Wardrobe')).toBeVisible();
  await look('search-results');

  await app.sql(
    `INSERT INTO expenses (id, amount, refund, category_id, date, note, source, search_text, created_at)
    VALUES ('long', 99999999999, 0, 'leisure', '2027-01-05', ?1, 'manual', ?1, 0)`,
    ['a yacht with a long name and a long mast '.repeat(2)],
  );
  await box.fill('yacht');
  await expect(app.screen).toContainText('1 expense');
  await look('search-long');

  await box.fill('nowhere');
  await expect(app.screen).toContainText('Nothing has those words');
  await look('search-nothing');
});
