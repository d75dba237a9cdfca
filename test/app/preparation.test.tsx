import { screen, waitFor } from '@testing-library/react-native';

import { idleSteps, noteActivity } from '@/store/idle.store';

import { find, goTo, PATIENCE, press, startApp } from './support/phone';
import { fakeServices } from '../fakes/services';

const hiddenText = (text) => screen.findAllByText(text, { includeHiddenElements: true }, PATIENCE);

/** Cravings is the last to be prepared. */
const allPrepared = () => hiddenText('Add first craving');

async function spend(key) {
  await press('Add');
  await press(key);
  await press('Save');
}

test('a prepared segment opens without a statement, and a tap reads only for the one in view', async () => {
  const services = await fakeServices();
  const query = jest.spyOn(await services.database.open(), 'query');
  const statementsWith = (words) => query.mock.calls.filter(([sql]) => sql.includes(words));
  await startApp(services);
  await allPrepared();
  // The weekly safety copy asks this, a few seconds after the start.
  await waitFor(() => expect(statementsWith('SELECT EXISTS')).not.toEqual([]), PATIENCE);

  query.mockClear();
  await goTo('Records', 'Chores', 'Notes', 'Repairs', 'Money', 'Budgets', 'Bills', 'Savings', 'Cravings');
  expect(query).not.toHaveBeenCalled();

  await goTo('Ledger');
  const steps = [...idleSteps];
  idleSteps.clear();
  await spend('7');
  await find('button', 'Undo');
  expect(statementsWith('from "repairs"')).toEqual([]);

  // Repairs name their expenses, so they follow once the app is idle.
  for (const step of steps) idleSteps.add(step);
  noteActivity();
  await waitFor(() => expect(statementsWith('from "repairs"')).not.toEqual([]), PATIENCE);
});

test('a segment that is opened before the app was idle reads again at once', async () => {
  await startApp();
  await goTo('Money', 'Stats', 'Ledger');
  idleSteps.clear();
  await spend('7');
  await goTo('Stats');
  expect(await find('group', 'Total €7.00')).toBeOnTheScreen();
});

test.each([
  ['lasts', true, 'Try again'],
  ['has passed', false, 'Add first piece'],
])(
  'a hidden segment that cannot be read is tried again when opened: the fault %s',
  async (_, lasts, button) => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await fakeServices();
    const connection = await services.database.open();
    const { query } = connection;
    connection.query = (sql, params) =>
      sql.includes('"brand"') ? Promise.reject(new Error('disk I/O error')) : query(sql, params);

    await startApp(services);
    await allPrepared();
    if (!lasts) connection.query = query;
    await goTo('Items', 'Stock', 'Wardrobe');
    expect(await find('button', button)).toBeOnTheScreen();
    quiet.mockRestore();
  },
);
