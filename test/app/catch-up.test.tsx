import { waitFor } from '@testing-library/react-native';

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
