import { getBalances } from '@/db/people/balances';
import { savePerson } from '@/db/people/people';

import { openHousehold } from '../../support/household';

/** Ana, whose phone it is, Ben and Cleo. */
export async function openFlat(names = ['Ana', 'Ben', 'Cleo']) {
  const home = await openHousehold();
  for (const name of names)
    await home.write(savePerson, { id: name.toLowerCase(), name, colour: 'blue', me: false });
  return home;
}

export const paidBy = (id, weights = { ana: 1, ben: 1, cleo: 1 }) => ({
  paidBy: id,
  division: { weights: Object.entries(weights) },
});

export const balancesIn = async (home) =>
  (await home.read(getBalances)).accounts.map(({ balance }) => balance);
