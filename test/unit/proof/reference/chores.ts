import { dayIn, daysFrom, monthNumber, plusDays, remove } from './basics';

const weekdayOf = (day) => new Date(day).getUTCDay();
const mondayOf = (day) => plusDays(day, -((weekdayOf(day) + 6) % 7));

const CYCLES = {
  daily: () => true,
  weekly({ weekdays, every, startsOn }, day) {
    if (!weekdays.includes(weekdayOf(day))) return false;
    let first = startsOn;
    while (!weekdays.includes(weekdayOf(first))) first = plusDays(first, 1);
    return daysFrom(mondayOf(first), mondayOf(day)) % (7 * every) === 0;
  },
  monthly: ({ monthDay, every, startsOn }, day) =>
    (monthNumber(day) - monthNumber(startsOn)) % every === 0 && day === dayIn(monthNumber(day), monthDay),
  after_done({ tasks, every, startsOn }, day) {
    const settled = Object.keys(tasks).filter((other) => other < day && tasks[other] !== 'open');
    return day === [startsOn, ...settled.map((other) => plusDays(other, every))].sort().at(-1);
  },
};

const fallsOn = (chore, day) => day >= chore.startsOn && CYCLES[chore.cycle](chore, day);

/** Only today has open tasks. */
export function addTasks({ chores, today }) {
  for (const chore of Object.values(chores)) {
    for (const [day, status] of Object.entries(chore.tasks)) {
      if (status === 'open' && day !== today) delete chore.tasks[day];
    }
    if (fallsOn(chore, today)) chore.tasks[today] ??= 'open';
  }
}

export function save(ref, chore) {
  const saved = ref.chores[chore.id];
  if (saved?.tasks[ref.today] === 'open' && fallsOn(saved, ref.today)) delete saved.tasks[ref.today];
  ref.chores[chore.id] = { ...chore, tasks: saved?.tasks ?? {} };
  addTasks(ref);
}

export const tick = (ref, { choreId, done }) =>
  void (ref.chores[choreId].tasks[ref.today] = done ? 'open' : 'done');

function setTasks(ref, status, days) {
  for (const [id, day] of days) ref.chores[id].tasks[day] ??= status;
  return () => {
    for (const [id, day] of days) if (ref.chores[id].tasks[day] === status) delete ref.chores[id].tasks[day];
    addTasks(ref);
  };
}

export const doToday = (ref, { id }) => setTasks(ref, 'open', [[id, ref.today]]);

function skippedDay(chore, today) {
  if (chore.cycle === 'after_done') return today;
  let day = plusDays(today, -1);
  while (day >= chore.startsOn && !fallsOn(chore, day)) day = plusDays(day, -1);
  return day;
}

export const skip = (ref, missed) =>
  setTasks(
    ref,
    'skipped',
    missed.map(({ id }) => [id, skippedDay(ref.chores[id], ref.today)]),
  );

export function deleteChore(ref, { id }) {
  const undo = remove(ref, 'chores', id);
  return () => {
    undo();
    addTasks(ref);
  };
}
