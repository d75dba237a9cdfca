import { expect } from '../app';
import { tour } from './tour';

const LONG_NAME = 'Annual inspection and service of the heat pump in the cellar of the summer house';

tour('Settings and About', async ({ app, look }) => {
  await app.open('/settings');
  await look('settings');

  for (const [name, row] of Object.entries({ time: /^Reminder time/, sections: /^Remind me of/ })) {
    await app.press(row);
    await look(`settings-${name}`);
    await app.press('Close');
  }

  await app.page.evaluate(() => window.controls.setReminderPermission('denied'));
  await app.role('switch', 'Daily reminder').click();
  await look('settings-denied');

  await app.button(/^Erase/).focus();
  await look('settings-end');

  await app.press(/^About/);
  await look('about');
  await app.press('@babel/runtime MIT');
  await expect(app.sheet).toContainText('Permission is hereby granted');
  await look('licence');
});

tour('Needs attention, the offer and Upcoming', async ({ app, look }) => {
  await app.open('/upcoming');
  await look('upcoming-empty');

  await app.sql(
    `INSERT INTO bills (id, name, kind, amount, category_id, day_of_month, first_month, interval_months, active, created_at)
     VALUES ('long', ?, 'other', 99999999900, 'housing', 5, '2027-01', 1, 1, 0)`,
    [LONG_NAME],
  );
  await expect(app.screen).toContainText('Overdue');
  await look('upcoming-long');

  await app.sql('DELETE FROM bills');
  await app.loadSample();
  await look('upcoming');

  await app.press('Back');
  await expect(app.role('group', 'Needs attention')).toBeVisible();
  await look('attention');
  await app.button('No thanks').focus();
  await look('offer');
});
