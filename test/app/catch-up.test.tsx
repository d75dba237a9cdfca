import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { find, PATIENCE, press, startApp } from './support/phone';
import { withChore } from '../unit/records/with-chore';

test('a write just after midnight does not cost the new day its catch-up', async () => {
  const { home, state } = await withChore();
  await startApp(home.services);
  await find('checkbox', 'Bins');
  home.clock.set('2027-01-09');
  await press('Bins', 'checkbox');
  await waitFor(
    async () => expect(await state()).toMatchObject({ task: 'open', last: '2027-01-08' }),
    PATIENCE,
  );
});

test('a return to the app follows the phone’s language', async () => {
  const { home } = await withChore();
  AppState.addEventListener.mockClear();
  await startApp(home.services);
  await find('button', 'Settings');
  const locale = home.services.locale();
  home.services.locale = () => ({ ...locale, tags: ['de-DE'] });
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await find('button', 'Einstellungen')).toBeOnTheScreen();
});
