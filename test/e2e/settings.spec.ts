import { expect, test } from './app';

const TITLES = {
  简体中文: '设置',
  繁體中文: '設定',
  한국어: '설정',
  日本語: '設定',
  Español: 'Ajustes',
  Français: 'Réglages',
  Deutsch: 'Einstellungen',
};

test('the language changes at once, also that of a planned reminder, and leaves the currency alone', async ({
  app,
}) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/settings');
  await app.sql(
    `INSERT INTO repairs (id, title, status, opened_on, search_text, created_at)
     VALUES ('tap', 'Tap', 'open', '2027-01-08', 'tap', 0)`,
  );
  await app.role('switch', 'Daily reminder').click();

  let chosen = 'Follow the system';
  for (const [language, title] of Object.entries(TITLES)) {
    await app.press(new RegExp(`: ${chosen}$`));
    await app.choose(language);
    await expect(app.role('heading', title)).toBeVisible();
    chosen = language;
  }
  await expect
    .poll(() => app.page.evaluate(() => window.controls.plannedReminders()[0]?.body))
    .toBe('1 Reparatur offen');

  await app.reload();
  await expect(app.button('Währung: USD')).toBeVisible();
  await app.press('Sprache: Deutsch');
  await app.choose('Wie das System');
  await expect(app.role('heading', 'Settings')).toBeVisible();
});

test('the theme follows the system until it is fixed', async ({ app }) => {
  const [light, dark] = ['rgb(240, 240, 243)', 'rgb(0, 0, 0)'];
  const expectPage = (colour) => expect(app.screen).toHaveCSS('background-color', colour);
  await app.open('/settings');
  await expectPage(light);
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await expectPage(dark);

  await app.choose('Light');
  await expectPage(light);
  await app.reload();
  await expectPage(light);
  await app.choose('System');
  await expectPage(dark);
});

test.describe('on a phone set to Taiwan', () => {
  test.use({ locale: 'zh-TW' });

  test('the first start is in Traditional Chinese, with its currency', async ({ app }) => {
    await app.open('/settings');
    await expect(app.button('貨幣: TWD')).toBeVisible();
  });
});
