import { eq, gte } from 'drizzle-orm';

import type { Writer } from '@/db/database';
import { listPeople, savePerson } from '@/db/people/people';
import { saveRepayment } from '@/db/people/repayments';
import { shareEntries } from '@/db/people/sharing';
import { chores } from '@/db/schema/chores';
import { expenses } from '@/db/schema/expenses';
import { usualSharingOf } from '@/domain/people/sharing';
import { addDays } from '@/utils/days';

/** The two grown-ups, who began to split costs and take turns two weeks ago. */
export async function addSamplePeople(writer: Writer): Promise<void> {
  const { db, today } = writer;
  const [nora, jonas] = ['nora', 'jonas'];
  await savePerson(writer, { id: nora, name: 'Nora', colour: 'teal', me: true });
  await savePerson(writer, { id: jonas, name: 'Jonas', colour: 'purple', me: false });

  const { division } = usualSharingOf(await listPeople(writer));
  const recent = await db
    .select({ id: expenses.id })
    .from(expenses)
    .where(gte(expenses.date, addDays(today, -14)));
  await shareEntries(
    writer,
    recent.map(({ id }, index) => ({ id, division, paidBy: index % 2 === 0 ? nora : jonas })),
  );
  await saveRepayment(writer, {
    id: writer.newId(),
    fromId: jonas,
    toId: nora,
    amount: 5000,
    date: addDays(today, -3),
    note: null,
  });
  await db
    .update(chores)
    .set({ rota: [jonas, nora] })
    .where(eq(chores.title, 'Vacuum downstairs'));
}
