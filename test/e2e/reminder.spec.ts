import { expect, test } from './app';

const control = (app, name, value?) =>
  app.page.evaluate(([call, input]) => window.controls[call](input), [name, value]);
const planned = (app) => control(app, 'plannedReminders');
const nextReminder = (app) => expect.poll(async () => (await planned(app))[0]);

async function addRepair(app) {
  await app.goTo('Records', 'Repairs');
  await app.press('Add');
  await app.fill({ Title: 'Dripping tap' });
  await app.press('Save');
  await app.goTo('Home');
}

test('acceptance check 6: a date 10 days ahead with a warning of 7 is in the reminder 7 days before', async ({
  app,
}) => {
  await app.open('/records/dates');
  await app.press('Add');
  await app.fill({ Title: 'Party' });
  await app.press(/^Date:/);
  await app.choose('January 18, 2027');
  await app.choose('7 days');
  await app.press('Save');
  await app.goTo('Home');
  await app.press('Remind me');

  const first = {
    day: '2027-01-11',
    time: '09:00',
    title: '1 thing needs attention',
    body: 'Party: in 7 days',
  };
  await nextReminder(app).toMatchObject(first);
  await expect(app.button('Remind me')).toBeHidden();
  await expect(app.role('group', 'Needs attention')).toBeHidden();

  for (const time of ['00:05', '23:50']) {
    await app.moveClockTo(`2027-01-11T${time}`);
    await app.reload();
    await expect(app.button('1 date soon')).toBeVisible();
    await expect(app.screen).toContainText('in 7 days');
  }
  await nextReminder(app).toMatchObject({ day: '2027-01-12', body: 'Party: in 6 days' });
});

test('a tap opens its section and filter: over a screen, over a half-filled sheet and from a cold start', async ({
  app,
}) => {
  await app.open('/settings');
  await app.sql(
    `INSERT INTO items (id, name, unit, name_key, unit_key, quantity, min_stock, search_text, created_at)
     VALUES ('rice', 'Rice', 'kg', 'rice', 'kg', 1000, 3000, 'rice', 0)`,
  );
  await app.role('switch', 'Daily reminder').click();
  await nextReminder(app).toMatchObject({ day: null, body: '1 item low' });
  const [{ link }] = await planned(app);

  const expectLowStock = async () => {
    await expect(app.role('radio', 'Low')).toBeChecked();
    await expect(app.screen).toContainText('Rice');
  };

  await app.press(/^Language/);
  await control(app, 'tapReminder', link);
  await expectLowStock();

  await app.choose('All');
  await app.goTo('Money', 'Cravings');
  await app.press('Add');
  await app.fill({ Name: 'Boots' });
  await control(app, 'tapReminder', link);
  await app.press('Keep editing');
  await expect(app.field('Name')).toHaveValue('Boots');
  await control(app, 'tapReminder', link);
  await app.press('Discard');
  await expectLowStock();

  await app.goTo('Records', 'Repairs');
  await app.press('Add');
  await app.fill({ Title: 'Door' });
  await control(app, 'tapReminder', link);
  await app.press('Discard');
  await expectLowStock();

  await app.goTo('Home');
  await Promise.all([app.page.waitForEvent('load'), control(app, 'startByReminder', link)]);
  await expectLowStock();

  await app.open('/');
  await expect(app.role('tab', 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('with permission denied, Settings leads to the system settings and Home still shows everything', async ({
  app,
}) => {
  await app.open();
  await control(app, 'setReminderPermission', 'denied');
  await addRepair(app);
  await app.press('Remind me');

  await expect(app.screen).toContainText('Notifications are turned off');
  await app.press('Open system settings');
  expect(await control(app, 'systemSettingsOpened')).toBe(true);
  await app.press('Back');
  await app.press('1 open repair');
  await expect(app.screen).toContainText('Dripping tap');
  expect(await planned(app)).toEqual([]);

  await app.goTo('Home');
  await app.press('Settings');
  await control(app, 'setReminderPermission', 'granted');
  await control(app, 'resume');
  await expect(app.button('Open system settings')).toBeHidden();
  await nextReminder(app).toMatchObject({ body: '1 open repair' });
});

test('the offer can be declined, and the time, the sections and the switch each change the plan', async ({
  app,
}) => {
  await app.open();
  await addRepair(app);
  await app.press('No thanks');
  await expect(app.button('Remind me')).toBeHidden();

  await app.press('Settings');
  await app.role('switch', 'Daily reminder').click();
  await app.press(/^Reminder time/);
  await app.choose(/^8:00\sPM/);
  await app.choose(':30');
  await app.press('Save');
  await nextReminder(app).toMatchObject({ time: '20:30', body: '1 open repair' });

  await app.press('Remind me of: Everything');
  await app.role('switch', 'Open repairs').click();
  await nextReminder(app).toBeUndefined();
  await app.role('switch', 'Open repairs').click();
  await nextReminder(app).toBeDefined();
  await app.press('Close');

  await app.role('switch', 'Daily reminder').click();
  await nextReminder(app).toBeUndefined();
});

test('Upcoming lists the coming days, and a row opens its record', async ({ app }) => {
  await app.open();
  await app.loadSample();
  await app.press('Upcoming');
  await expect(app.role('group', /bills to pay \$/)).toBeVisible();
  await app
    .button(/Expires/)
    .first()
    .click();
  await expect(app.page).toHaveURL(/\/item\//);
});

test('leaving at once after a write plans the reminder, even with timers stopped as on Android', async ({
  app,
}) => {
  await app.open('/settings');
  await app.role('switch', 'Daily reminder').click();
  await app.press('Back');
  await app.goTo('Records', 'Repairs');
  await app.press('Add');
  await app.fill({ Title: 'Dripping tap' });
  await app.page.evaluate('window.setTimeout = () => 0');
  await app.press('Save');
  await expect(app.button('Save')).toBeHidden();
  expect(await planned(app)).toEqual([]);

  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await nextReminder(app).toMatchObject({ body: '1 open repair' });
});
