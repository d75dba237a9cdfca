import type { Writer } from '@/db/database';
import { createTodaysTasks, tickTask } from '@/db/records/chore-tasks';
import { saveChore } from '@/db/records/chores';
import type { Chore, Schedule } from '@/domain/records/chore';
import { addDays, dayOfMonth, weekdayOf } from '@/utils/days';

import { daysAgo } from './history';

export async function addSampleChores(writer: Writer): Promise<void> {
  const weekdaysAgo = (...counts: number[]): number[] =>
    counts.map((count) => weekdayOf(addDays(writer.today, -count)));
  const monthDayAgo = (count: number): number => dayOfMonth(addDays(writer.today, -count));

  const chores: [title: string, lastDoneAgo: number, schedule?: Partial<Schedule>][] = [
    ['Feed the cat', 0],
    ['Empty the dishwasher', 1],
    ['Put the bins out', 4, { cycle: 'weekly', weekdays: weekdaysAgo(0, 4) }],
    ['Water the plants', 3, { cycle: 'after_done', every: 3 }],
    ['Vacuum downstairs', 6, { cycle: 'weekly', weekdays: weekdaysAgo(6) }],
    ['Change the beds', 16, { cycle: 'weekly', every: 2, weekdays: weekdaysAgo(16) }],
    ['Read the meters', 24, { cycle: 'monthly', monthDay: monthDayAgo(24) }],
    ['Descale the kettle', 50, { cycle: 'monthly', every: 3, monthDay: monthDayAgo(50) }],
  ];

  for (const [title, lastDoneAgo, schedule] of chores) {
    const then = daysAgo(writer, lastDoneAgo);
    const chore: Chore = {
      id: writer.newId(),
      title,
      cycle: 'daily',
      every: 1,
      weekdays: [],
      monthDay: null,
      startsOn: then.today,
      ...schedule,
    };
    await saveChore(then, chore);
    await tickTask(then, { choreId: chore.id, date: then.today }, true);
  }
  const once = { cycle: 'once', every: 1, monthDay: null, startsOn: writer.today } as const;
  await saveChore(writer, { ...once, id: writer.newId(), title: 'Return the parcel', weekdays: [] });
  await createTodaysTasks(writer);
}
