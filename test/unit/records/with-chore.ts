import { tickTask } from '@/db/records/chore-tasks';
import { getChore, saveChore } from '@/db/records/chores';
import { missedOn, nextDue } from '@/domain/records/chore';
import { catchUp } from '@/workflows/catch-up';

import { openHousehold } from '../../support/household';

export const FRIDAY = '2027-01-08';
export const BINS = {
  id: 'bins',
  title: 'Bins',
  cycle: 'daily',
  every: 1,
  weekdays: [],
  monthDay: null,
  startsOn: FRIDAY,
};

/** A household with one chore, saved on Friday 8 January. */
export async function withChore(schedule?) {
  const home = await openHousehold();
  const chore = { ...BINS, ...schedule };
  await home.write(saveChore, chore);
  return {
    home,
    chore,
    openOn(day) {
      home.clock.set(day);
      return catchUp(home);
    },
    tick: (done = true) =>
      home.write((writer) => tickTask(writer, { choreId: chore.id, date: writer.today }, done)),
    state: () =>
      home.read(async (reader) => {
        const saved = await getChore(reader, chore.id);
        const { today } = reader;
        return {
          task: saved.tasks[today] ?? null,
          missed: missedOn(saved, today),
          next: nextDue(saved, today),
          last: saved.lastDone,
        };
      }),
  };
}
