import { dayIn, daysFrom, monthNumber, plusDays, remove } from './basics';

const weekdayOf = (day) => new Date(day).getUTCDay();
const weekOf = (day, weekStart) => plusDays(day, -((weekdayOf(day) + 7 - weekStart) % 7));

const settledBefore = ({ tasks }, day) =>
  Object.keys(tasks).filter((other) => other < day && tasks[other] !== 'open');

const isOver = (chore, day) =>
  chore.cycle === 'once' && settledBefore(chore, day).some((other) => other >= chore.startsOn);

/** The turn of a chore that happens once, or some days after it was done, as it stands on a day. */
function onlyTurn(chore, day) {
  const { cycle, dueOn, startsOn, every } = chore;
  const settled = settledBefore(chore, day);
  if (cycle === 'once') return isOver(chore, day) ? null : (dueOn ?? day);
  if (dueOn && settled.every((other) => other < dueOn)) return dueOn;
  return [startsOn, ...settled.map((other) => plusDays(other, every))].sort().at(-1);
}

const CYCLES = {
  daily: () => true,
  weekly({ weekStart, weekdays, every, startsOn }, day) {
    if (!weekdays.includes(weekdayOf(day))) return false;
    let first = startsOn;
    while (!weekdays.includes(weekdayOf(first))) first = plusDays(first, 1);
    return daysFrom(weekOf(first, weekStart), weekOf(day, weekStart)) % (7 * every) === 0;
  },
  monthly: ({ monthDay, every, startsOn }, day) =>
    (monthNumber(day) - monthNumber(startsOn)) % every === 0 && day === dayIn(monthNumber(day), monthDay),
};

const isTurn = (chore, day) => day >= chore.startsOn && CYCLES[chore.cycle](chore, day);

/** The nearest turn of a chore that follows the calendar, going forward or back from a day. */
function turnFrom(chore, day, step) {
  while (!isTurn(chore, day) && (step > 0 || day >= chore.startsOn)) day = plusDays(day, step);
  return isTurn(chore, day) ? day : null;
}

const doneAhead = ({ tasks, early }) =>
  Object.keys(early)
    .flatMap((day) => (tasks[day] === 'done' && early[day]) || [])
    .sort()
    .at(-1);

function fallsOn(chore, day) {
  if (!CYCLES[chore.cycle]) return day === onlyTurn(chore, day);
  return isTurn(chore, day) && (chore.cycle === 'daily' || day !== doneAhead(chore));
}

function missedDay(chore, today) {
  if (chore.cycle === 'daily') return null;
  const due = CYCLES[chore.cycle] ? (turnFrom(chore, today, -1) ?? chore.dueOn) : onlyTurn(chore, today);
  const madeUp =
    CYCLES[chore.cycle] &&
    (due === doneAhead(chore) || settledBefore(chore, today).some((day) => day >= due));
  return due && due < today && !madeUp ? due : null;
}

export function waits(chore, today) {
  if (chore.cycle === 'once' && !chore.dueOn) return false;
  return chore.tasks[today] ? chore.tasks[today] === 'open' : missedDay(chore, today) !== null;
}

/** Only today has open tasks. */
export function addTasks({ chores, today }) {
  for (const chore of Object.values(chores)) {
    for (const [day, status] of Object.entries(chore.tasks)) {
      if (status === 'open' && day !== today) delete chore.tasks[day];
    }
    for (const day of Object.keys(chore.early)) if (!chore.tasks[day]) delete chore.early[day];
    if (fallsOn(chore, today)) chore.tasks[today] ??= 'open';
  }
}

const rhythmOf = ({ cycle, dueOn, every, monthDay, startsOn, weekdays }) =>
  String(cycle === 'once' ? dueOn : [cycle, every, monthDay, startsOn, weekdays]);

function daysAfterEdit(saved, chore, today) {
  if (saved && rhythmOf(saved) === rhythmOf(chore))
    return { startsOn: saved.startsOn, dueOn: saved.dueOn, weekStart: saved.weekStart };
  if (chore.cycle === 'once') {
    const putOff = ['done', 'skipped'].includes(saved?.tasks[today]) && chore.dueOn > today;
    return { startsOn: plusDays(today, putOff ? 1 : 0) };
  }
  const keepsMissed = saved && (chore.startsOn <= today || chore.startsOn === saved.startsOn);
  return { dueOn: keepsMissed ? missedDay(saved, today) : null };
}

export function save(ref, chore) {
  const saved = ref.chores[chore.id];
  if (saved?.tasks[ref.today] === 'open' && fallsOn(saved, ref.today)) delete saved.tasks[ref.today];
  ref.chores[chore.id] = {
    tasks: {},
    early: {},
    ...saved,
    ...chore,
    ...daysAfterEdit(saved, chore, ref.today),
  };
  addTasks(ref);
}

export function tick(ref, { choreId, done, missedOn }) {
  if (missedOn) doToday(ref, { id: choreId });
  ref.chores[choreId].tasks[ref.today] = done ? 'open' : 'done';
}

function setTasks(ref, status, days) {
  const changes = days
    .map(([id, day]) => [id, day, ref.chores[id].tasks[day]])
    .filter(([, , was]) => was !== 'done');
  for (const [id, day] of changes) ref.chores[id].tasks[day] = status;
  return () => {
    for (const [id, day, was] of changes) {
      const { tasks } = ref.chores[id];
      if (tasks[day] !== status) continue;
      if (was) tasks[day] = was;
      else delete tasks[day];
    }
    addTasks(ref);
  };
}

export function doToday(ref, { id }) {
  const [chore, { today }] = [ref.chores[id], ref];
  if (CYCLES[chore.cycle] && !chore.tasks[today]) {
    const [last, next] = [turnFrom(chore, plusDays(today, -1), -1), turnFrom(chore, today, 1)];
    const [late, early] = [last ? daysFrom(last, today) : Infinity, daysFrom(today, next)];
    const covers = missedDay(chore, today) ? early === 1 && late > 1 : early > 0 && early <= late;
    if (covers) chore.early[today] = next;
  }
  return setTasks(ref, 'open', [[id, today]]);
}

const skippedDay = (chore, today) =>
  CYCLES[chore.cycle] && !chore.tasks[today] ? missedDay(chore, today) : today;

export const skip = (ref, chosen) =>
  setTasks(
    ref,
    'skipped',
    chosen.map(({ id }) => [id, skippedDay(ref.chores[id], ref.today)]),
  );

export function deleteChore(ref, { id }) {
  const undo = remove(ref, 'chores', id);
  return () => {
    undo();
    addTasks(ref);
  };
}
