import { act, screen } from '@testing-library/react-native';

import { databaseOn } from '@/db/database';

import { fill, find, findText, goTo, press, startApp } from './support/phone';

test('a week of shopping: low, listed, ticked, finished, and right everywhere after a restart', async () => {
  const services = await startApp();
  await goTo('Items', 'Stock');
  await press('Add');
  await fill({ Name: 'Rice', Quantity: '1', Unit: 'kg', 'Minimum stock': '3', Price: '2,40' });
  await press('Save');
  await press('Add to list');
  await find('button', 'Close');
  await press('Add to list');

  await goTo('Shopping');
  await press('Rice: 2 kg');
  await press('Increase Rice');
  await find('button', 'Rice: 3 kg');
  await press('Rice', 'checkbox');
  await press('Finish trip');
  await find('group', 'Total €7.20');
  await press('Save');
  await findText(/€7.20 recorded/);

  screen.unmount();
  await startApp(services);
  expect(await find('button', 'Low 0')).toBeOnTheScreen();
  await goTo('Items', 'Stock');
  expect(await find('button', 'Rice: 4 kg')).toBeOnTheScreen();
  await goTo('Money');
  expect(await find('button', /Groceries/)).toHaveTextContent(/€7.20/);
});

test('a failed write shows an error and keeps the form, and saving again makes one record', async () => {
  const services = await startApp();
  const connection = await services.database.open();
  await press('Add');
  for (const key of ['1', '2', '.', '5']) await press(key);

  await connection.exec('PRAGMA query_only = ON');
  await press('Save');
  expect(await find('alert', /nothing was changed/)).toBeOnTheScreen();

  await connection.exec('PRAGMA query_only = OFF');
  await press('Save');
  await find('tab', 'Home');
  expect(await connection.query('SELECT amount FROM expenses')).toEqual([[1250]]);
});

test('a ticked line stays ticked while the next tick waits for a slow disk', async () => {
  const services = await startApp();
  const database = databaseOn(await services.database.open(), services);
  const stall = () => {
    let resume;
    const stalled = new Promise((resolve) => (resume = resolve));
    void database.exclusive(() => stalled);
    return resume;
  };
  await goTo('Items');
  await fill({ 'One line': '2 Tea, 3 Jam' });
  await press('Add to list');
  await find('checkbox', 'Jam');

  const saveTea = stall();
  await press('Tea', 'checkbox');
  const saveJam = stall();
  await press('Jam', 'checkbox');
  saveTea();
  await findText(/Tea bought/);
  // Longer than the list holds still after a tick.
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  expect(await find('checkbox', 'Tea')).toBeChecked();

  saveJam();
  await findText('All bought');
});
