import { and, inArray, isNotNull, lt, or } from 'drizzle-orm';

import { EARLIEST_TRUE_DAY, settledDay, strayDays, withDaySeen } from '@/domain/wrong-clock';
import type { Day } from '@/utils/days';

import type { Writer } from './database';
import { purgeOldTrash } from './ledger/trash';
import { expenses } from './schema/expenses';

/**
 * Brings the Trash to a new day, after the days `seen`. What was deleted under a wrong date counts as
 * deleted today. What is overdue is only hidden until the date has settled, so a correction brings it back.
 */
export async function ageTrash(writer: Writer, seen: readonly Day[]): Promise<void> {
  const { db, today } = writer;
  const { deletedOn } = expenses;
  await db
    .update(expenses)
    .set({ deletedOn: today })
    .where(
      and(
        isNotNull(deletedOn),
        or(lt(deletedOn, EARLIEST_TRUE_DAY), inArray(deletedOn, strayDays(seen, today))),
      ),
    );
  const settled = settledDay(withDaySeen(seen, today));
  if (settled) await purgeOldTrash({ ...writer, today: settled });
}
