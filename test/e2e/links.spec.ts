import { SEGMENTS } from '@/constants/routes';

import { expect, test } from './app';

/** Changes the address of the running app, which is quicker than a start for each link. */
const follow = (app, path) =>
  app.page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

const expectTab = (app, name) => expect(app.role('tab', name)).toHaveAttribute('aria-selected', 'true');

async function everyRow(app) {
  const tables = await app.sql(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`);
  return Promise.all(tables.map(([name]) => app.sql(`SELECT * FROM ${name}`)));
}

test('every documented link opens its place and writes nothing', async ({ app }) => {
  await app.open('/items/stock?filter=low');
  await expect(app.role('radio', 'Low')).toBeChecked();
  const before = await everyRow(app);

  for (const [tab, segments] of Object.entries(SEGMENTS)) {
    for (const segment of segments) {
      await follow(app, `/${tab.toLowerCase()}/${segment}`);
      await expectTab(app, new RegExp(`^${segment}$`, 'i'));
    }
  }

  const landmarks = {
    '/trash': app.role('heading', 'Trash'),
    '/search': app.page.getByRole('searchbox'),
    '/upcoming': app.role('heading', 'Upcoming'),
    '/settings': app.role('heading', 'Settings'),
    '/settings/backup': app.role('heading', 'Backup'),
    '/settings/import': app.button('Choose file'),
    '/': app.role('heading', 'January'),
  };
  for (const [path, landmark] of Object.entries(landmarks)) {
    await follow(app, path);
    await expect(landmark, path).toBeVisible();
  }
  expect(await everyRow(app)).toEqual(before);
});

test('a nonsense link starts the app somewhere sensible', async ({ app }) => {
  const tabs = {
    '/nowhere/at/all': 'Home',
    '/items/ledger': 'Shopping',
    '/money/constructor?segment=__proto__': 'Ledger',
    '/items/stock?filter=%27%20OR%201&x=%E0%A4%A': 'Stock',
  };
  for (const [path, tab] of Object.entries(tabs)) {
    await app.open(path);
    await expectTab(app, tab);
  }
  await expect(app.role('radio', 'All')).toBeChecked();
});

test('a link to a record that does not exist leaves a way back to Home', async ({ app }) => {
  const editors = ['item', 'piece', 'outfit', 'date', 'chore', 'note', 'repair', 'bill'].map(
    (kind) => `edit/${kind}`,
  );
  const paths = [
    ...['item', 'piece', 'bill', 'jar', 'categories', ...editors].map((screen) => `/${screen}/constructor`),
    '/edit/note?kind=poem',
    '/edit/outfit?pieceId=none',
    '/edit/bill?id=a&id=b',
    '/entries?categoryId=a&categoryId=b',
    '/entries?day&month=&year',
    '/entries?day=2027-02-30&month=13&year=x&categoryId=none',
  ];
  await app.open();
  for (const path of paths) {
    await test.step(path, async () => {
      await follow(app, path);
      // This waits in the queue behind the screen's own reads.
      await app.sql('SELECT 1');
      await app.press('Back');
      await expectTab(app, 'Home');
    });
  }
});
