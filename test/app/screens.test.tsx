import { screen, waitFor } from '@testing-library/react-native';

import { SEGMENTS } from '@/constants/routes';
import { linkingFor } from '@/navigation/links';

import { addSampleHousehold } from '../../dev/sample/household';
import { openHousehold } from '../support/household';
import { phoneFaults } from './support/faults';
import { find, follow, PATIENCE, press, startApp } from './support/phone';

/** Each link with words that show once it has its data, and any button that opens a sheet there. */
const placesWith = (idOf) => [
  ['', 'Left per day', 'Add'],
  ['items/shopping', 'Carrots', 'Add'],
  ['items/stock', 'Cheddar'],
  ['items/wardrobe', 'Rain jacket'],
  ['records/dates', 'Summer in Portugal'],
  ['records/chores', 'Feed the cat'],
  ['records/notes', 'For the babysitter'],
  ['records/repairs', 'Dripping tap'],
  ['money/ledger', 'Bus tickets'],
  ['money/stats', 'Housing'],
  ['money/budgets', 'Left this month', 'Add'],
  ['money/bills', 'Electricity'],
  ['money/savings', 'Times resisted', 'Add'],
  ['money/cravings', 'Suede Chelsea boots', 'Add'],
  ['search', '#school'],
  ['upcoming', 'Electricity'],
  ['trip', 'Sourdough'],
  ['paste', 'Paste list'],
  [`item/${idOf.item}`, 'Apples'],
  [`edit/item/${idOf.item}`, 'Pantry'],
  ['check', 'Lettuce'],
  ['categories/item', 'Toiletries'],
  [`piece/${idOf.piece}`, 'Sunday walk'],
  [`edit/piece/${idOf.piece}`, 'winter'],
  ['edit/outfit', 'Rain jacket'],
  ['edit/date', 'school'],
  ['dates/files', 'Choose file'],
  ['edit/chore', 'Every day'],
  ['edit/note', 'school'],
  ['edit/repair', 'In progress'],
  ['entries', 'Bus tickets'],
  ['trash', 'Parking'],
  [`bill/${idOf.bill}`, 'December 2026'],
  [`edit/bill/${idOf.bill}`, 'Utilities'],
  ['jar/nest_egg', 'Desk lamp'],
  ['balances', 'Settle up', 'Add repayment'],
  ['balances/jonas', 'History'],
  ['settings', 'EUR'],
  ['settings/people', 'Jonas', 'Add person'],
  ['settings/currency', 'JPY'],
  ['settings/backup', 'Safety copies'],
  ['settings/import', 'Choose file'],
  ['settings/about', 'Privacy'],
];

test('every segment and screen draws the sample household as a phone needs it', async () => {
  const home = await openHousehold();
  await home.write(addSampleHousehold);
  const [[item, piece, bill]] = await home.sql(`SELECT
    (SELECT id FROM items WHERE name = 'Apples'),
    (SELECT id FROM pieces WHERE name = 'Merino jumper'),
    (SELECT id FROM bills WHERE name = 'Electricity')`);
  const places = placesWith({ item, piece, bill });
  const screens = Object.keys(linkingFor(home.services).config.screens);
  expect(places).toHaveLength(screens.length + Object.values(SEGMENTS).flat().length);

  await startApp(home.services);
  for (const [path, words, opener] of places) {
    await follow(path);
    await screen.findAllByText(words, {}, PATIENCE);
    if (opener) {
      await press(opener);
      await find('button', 'Save');
    }
    expect({ path, faults: phoneFaults() }).toEqual({ path, faults: [] });

    for (const wayOut of opener ? ['Close', 'Back'] : ['Back']) {
      if (screen.queryByLabelText(wayOut)) await press(wayOut);
      await waitFor(() => expect(screen.queryByLabelText(wayOut)).toBeNull(), PATIENCE);
    }
  }
});
