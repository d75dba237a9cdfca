import { pauseBill, saveBill } from '@/db/bills/bills';
import { listDues } from '@/db/bills/due';
import { confirmBills, skipBills } from '@/db/bills/settling';
import type { Writer } from '@/db/database';
import { type BillDraft, type DueBill, typicalPayment } from '@/domain/bills/bill';
import { addDays, addMonths, dayOfMonth, monthOf } from '@/utils/days';

import { daysAgo, varied } from './history';

type Template = Omit<BillDraft, 'id' | 'dayOfMonth' | 'firstMonth'>;

const METERED = ['water', 'electricity', 'gas'];

/** Two bills wait, the others are upcoming, and one is paused. */
export async function addSampleBills(writer: Writer): Promise<void> {
  const add = async (bill: Template, dueInDays: number, monthsOld: number, by = writer): Promise<string> => {
    const id = writer.newId();
    const due = addDays(writer.today, dueInDays);
    await saveBill(by, {
      ...bill,
      id,
      dayOfMonth: dayOfMonth(due),
      firstMonth: addMonths(monthOf(due), -monthsOld),
    });
    return id;
  };

  const gym = await add(
    { name: 'Gym', kind: 'other', amount: 2900, categoryId: 'leisure', intervalMonths: 1 },
    9,
    14,
    daysAgo(writer, 100),
  );
  await pauseBill(writer, gym);
  await add(
    { name: 'Rent', kind: 'rent', amount: 125000, categoryId: 'housing', intervalMonths: 1 },
    1 - dayOfMonth(writer.today),
    13,
  );
  await add(
    { name: 'Electricity', kind: 'electricity', amount: 8600, categoryId: 'utilities', intervalMonths: 1 },
    -3,
    13,
  );
  await add(
    { name: 'Internet', kind: 'internet', amount: 3999, categoryId: 'utilities', intervalMonths: 1 },
    0,
    13,
  );
  await add({ name: 'Gas', kind: 'gas', amount: 6200, categoryId: 'utilities', intervalMonths: 1 }, 7, 14);
  await add(
    { name: 'Water', kind: 'water', amount: 9400, categoryId: 'utilities', intervalMonths: 3 },
    12,
    12,
  );
  await add(
    { name: 'Home insurance', kind: 'other', amount: 21800, categoryId: 'housing', intervalMonths: 12 },
    66,
    12,
  );
  await add(
    {
      name: 'Veg box',
      kind: 'other',
      amount: 1850,
      categoryId: 'subscriptions',
      intervalMonths: 1,
      intervalWeeks: 2,
    },
    5,
    0,
  );
  await add(
    {
      name: 'Child benefit',
      kind: 'other',
      income: true,
      amount: 25000,
      categoryId: 'benefits',
      intervalMonths: 1,
    },
    10,
    13,
  );

  const past = await listDues(writer, writer.today);
  const isSkipped = (due: DueBill): boolean => due === past.findLast(({ billId }) => billId === gym);
  const isPaid = (due: DueBill): boolean => due.kind === 'rent' || due.dueDate < addDays(writer.today, -3);
  await skipBills(writer, past.filter(isSkipped));
  await confirmBills(
    writer,
    past.filter(isPaid).map((due, time) => ({
      ...typicalPayment(due, writer.today),
      amount: varied(due.amount, METERED.includes(due.kind) ? 0.2 : 0, time),
    })),
  );
}
