import { act, screen, waitFor } from '@testing-library/react-native';

import { reminderPlanner, turnReminderOn } from '@/workflows/plan-reminder';

import { addSampleStock } from '../../dev/sample/stock';
import { openHousehold } from '../support/household';
import { fill, find, follow, PATIENCE, press, startApp } from './support/phone';

/** A household whose next reminder is about low stock, and the way to tap it. */
async function remindedHousehold() {
  const home = await openHousehold();
  await home.write(addSampleStock);
  await home.sql(`UPDATE settings SET muted_subjects = '["expiring"]'`);
  await turnReminderOn(home);
  await reminderPlanner(home)();
  const { reminders } = home.services;
  const { link } = reminders.on('2027-01-09');
  return { services: home.services, tap: () => act(async () => reminders.tap(link)) };
}

const findLowStock = () => screen.findByRole('radio', { name: 'Low', checked: true }, PATIENCE);

test('a tap that starts the app opens what the reminder spoke of', async () => {
  const { services, tap } = await remindedHousehold();
  await tap();
  await startApp(services);
  expect(await findLowStock()).toBeOnTheScreen();
});

test('a tap while the app runs leaves the open screen, and asks before it drops what was typed', async () => {
  const { services, tap } = await remindedHousehold();
  await startApp(services);
  await follow('categories/item');
  await press('New category');
  await fill({ Name: 'Baking' });

  await tap();
  await press('Keep editing');
  expect(await find('button', 'Save')).toBeOnTheScreen();

  await tap();
  await press('Discard');
  expect(await findLowStock()).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText('Back', { includeHiddenElements: true })).toBeNull());
});
