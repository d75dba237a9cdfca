import { find, follow, goTo, press, startApp } from './support/phone';
import { fakeServices } from '../fakes/services';

test('a segment reads nothing before its first visit, and after a write only once it is in view', async () => {
  const services = await fakeServices();
  const query = jest.spyOn(await services.database.open(), 'query');
  const readsOfStats = () => query.mock.calls.filter(([sql]) => sql.includes('json_each("expenses"."tags")'));
  await startApp(services);
  await goTo('Money');
  expect(readsOfStats()).toEqual([]);

  await goTo('Stats');
  await find('group', 'Total €0.00');
  await goTo('Ledger');
  for (const name of ['Add', '7', 'Save']) await press(name);
  await find('button', 'Undo');
  expect(readsOfStats()).toHaveLength(1);

  await goTo('Stats');
  expect(await find('group', 'Total €7.00')).toBeOnTheScreen();
});

test('a link opens its segment without the filter that was left on', async () => {
  await startApp();
  await goTo('Records', 'Notes');
  await press('Wishlist', 'radio');
  await goTo('Home');
  await follow('records/notes');
  expect(await find('radio', 'All')).toBeChecked();
});
