import { saveBill } from '@/db/bills/bills';
import { getBill, listDues } from '@/db/bills/due';
import { confirmBills } from '@/db/bills/settling';
import { typicalPayment } from '@/domain/bills/bill';
import { nextDue } from '@/domain/bills/schedule';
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
export async function openBilledHousehold(options?) {
  const home = await openHousehold(options);
  const waiting = () => home.read((reader) => listDues(reader, reader.today));
  return {
    ...home,
    waiting,
    waitingDays: async () => (await waiting()).map(({ dueDate }) => dueDate),
    waitingAmounts: async () => (await waiting()).map(({ amount }) => amount),
    nextRent: () => home.read(async (reader) => nextDue(await getBill(reader, 'rent'), reader.today)),
    saveRent: (changes = {}, alsoWaiting = false) =>
      home.write(saveBill, { ...RENT, ...changes }, alsoWaiting),
    confirm: (dues) =>
      home.write((writer) =>
        confirmBills(
          writer,
          dues.map((due) => typicalPayment(due, writer.today)),
        ),
      ),
    openOn(day) {
      home.clock.set(day);
      return catchUp(home);
    },
  };
}
