import { saveBill } from '@/db/bills/bills';
import { listBillsDue } from '@/db/bills/due';
import { catchUp } from '@/workflows/catch-up';

import { openHousehold } from '../../support/household';

const RENT = {
  id: 'rent',
  name: 'Rent',
  kind: 'rent',
  amount: 125000,
  categoryId: 'housing',
  dayOfMonth: 1,
  firstMonth: '2027-01',
  intervalMonths: 1,
};

/** A household on 8 January 2027, with the steps that tests of bills keep taking. */
export async function openBilledHousehold() {
  const home = await openHousehold();
  const waiting = () => home.read((reader) => listBillsDue(reader, reader.today));
  return {
    ...home,
    waiting,
    waitingDays: async () => (await waiting()).map(({ dueDate }) => dueDate),
    saveRent: (changes = {}) => home.write(saveBill, { ...RENT, ...changes }),
    openOn(day) {
      home.clock.set(day);
      return catchUp(home);
    },
  };
}
