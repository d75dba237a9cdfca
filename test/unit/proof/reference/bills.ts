import { dayIn, daysFrom, monthNumber, plusDays, remove } from './basics';
import { refiled, replaceExpenseOf, trashExpenseOf } from './links';

const turnOf = ({ first, day, every, weeks }, count) =>
  weeks ? plusDays(dayIn(first, day), 7 * weeks * count) : dayIn(first + every * count, day);

function startOn(bill, turn) {
  bill.first = monthNumber(turn);
  if (bill.weeks) bill.day = Number(turn.slice(8));
}

const eveOf = ({ weeks }, day) => (weeks ? plusDays(day, -1) : dayIn(monthNumber(day) - 1, 31));

function dropPending({ dues }, test) {
  for (const [day, due] of Object.entries(dues)) {
    if (due.status === 'pending' && test(day, due)) delete dues[day];
  }
}

/** A date long before the household's first is taken back at once, and one far ahead on the second day without it. */
function takeBackWrongDates({ today, began }, bill) {
  const { backOn, setOn } = bill;
  const reached = bill.upTo > setOn ? bill.upTo : setOn;
  bill.backOn = null;
  const isRepriced = earlyDuesOf({ today }, bill).some(({ amount }) => amount !== bill.amount);
  if (today < began) return;
  if (daysFrom(setOn, began) > 183) {
    while (turnOf(bill, 0) <= eveOf(bill, today)) startOn(bill, turnOf(bill, 1));
    dropPending(bill, (day) => daysFrom(setOn, day) <= 31);
    bill.setOn = today;
  } else if (backOn && backOn < today && today < reached) {
    Object.assign(bill, asIfRight(bill, backOn), { upTo: eveOf(bill, backOn) });
    dropPending(bill, (day) => day > backOn);
  } else if (daysFrom(today, reached) > (isRepriced ? 0 : 31)) bill.backOn = today;
}

function asIfRight(stored, backOn = stored.backOn) {
  const bill = { ...stored };
  if (!backOn || bill.setOn <= backOn) return bill;
  const ahead = bill.weeks
    ? daysFrom(backOn, bill.setOn) / 7 / bill.weeks
    : (monthNumber(bill.setOn) - monthNumber(backOn)) / bill.every;
  if (turnOf(bill, 0) > backOn) startOn(bill, turnOf(bill, -Math.round(ahead)));
  return { ...bill, setOn: backOn };
}

export function addDue(ref) {
  for (const bill of Object.values(ref.bills)) {
    takeBackWrongDates(ref, bill);
    for (let count = 0; bill.active && turnOf(bill, count) <= ref.today; count++) {
      const turn = turnOf(bill, count);
      if (turn <= bill.upTo) continue;
      const isTaken = Object.keys(bill.dues).some((day) =>
        day.startsWith(bill.weeks ? turn : turn.slice(0, 7)),
      );
      if (!isTaken) bill.dues[turn] = { status: 'pending', amount: bill.amount };
      if (!isTaken || monthNumber(turn) < monthNumber(ref.today)) bill.upTo = turn;
    }
  }
}

/** The dues of all bills, or of those that pass a test. */
export const duesOf = (ref, test = (_) => true) =>
  Object.values(ref.bills)
    .filter(test)
    .flatMap(({ dues }) => Object.entries(dues));

export const waitingBills = (ref) =>
  duesOf(ref, ({ income }) => !income).filter(
    ([day, { status }]) => status === 'pending' && day <= ref.today,
  );

function closePast({ today }, bill) {
  if (bill.upTo && daysFrom(today, bill.upTo) > 31) return;
  bill.upTo = eveOf(bill, today);
  dropPending(bill, (day) => day > today);
}

const hasRhythmOf = (bill, other) => bill.weeks === other.weeks && (bill.weeks || bill.every === other.every);

function changeWaiting({ today }, bill, saved) {
  const waiting = Object.entries(bill.dues).filter(
    ([day, { status }]) => status === 'pending' && day <= today,
  );
  for (const [day, due] of waiting) {
    due.amount = bill.amount;
    const month = monthNumber(day);
    const moved = dayIn(month, bill.day);
    const isAlone = waiting.filter(([other]) => monthNumber(other) === month).length === 1;
    const isTurn = month >= bill.first && (month - bill.first) % bill.every === 0;
    if (bill.weeks || !isAlone || bill.dues[moved] || (moved > today && !isTurn)) continue;
    delete bill.dues[day];
    bill.dues[moved] = due;
  }
  const startOf = (one) => (one.weeks ? turnOf(one, 0) : dayIn(one.first, 1));
  if (hasRhythmOf(bill, saved) && startOf(bill) > startOf(saved))
    dropPending(bill, (day) => day < startOf(bill));
}

const earlyDuesOf = (ref, { dues }) =>
  Object.entries(dues).flatMap(([day, due]) => (due.status === 'pending' && day > ref.today ? due : []));

export function save(ref, { id, alsoWaiting, income, amount, categoryId, ...schedule }) {
  addDue(ref);
  const saved = ref.bills[id] && asIfRight(ref.bills[id]);
  const { dayOfMonth: day, intervalMonths: every, intervalWeeks: weeks } = schedule;
  const fields = { amount, categoryId, day, every, weeks, first: monthNumber(schedule.firstMonth) };
  const bill = (ref.bills[id] = { active: true, income, dues: {}, upTo: '', ...saved, ...fields });
  const keepsTurns = saved && hasRhythmOf(bill, saved) && bill.first === saved.first && day === saved.day;
  if (!keepsTurns) bill.setOn = ref.today;
  if (saved && alsoWaiting) changeWaiting(ref, bill, saved);
  if (saved && (!keepsTurns || [saved, ...earlyDuesOf(ref, saved)].some((one) => one.amount !== amount)))
    closePast(ref, bill);
  addDue(ref);
}

function activate(ref, id) {
  ref.bills[id].active = true;
  addDue(ref);
}

export function pause(ref, { id }) {
  const bill = ref.bills[id];
  bill.active = false;
  if (earlyDuesOf(ref, bill).length > 0) closePast(ref, bill);
  return () => activate(ref, id);
}

export function resume(ref, { id }) {
  ref.bills[id] = { ...asIfRight(ref.bills[id]), setOn: ref.today };
  closePast(ref, ref.bills[id]);
  activate(ref, id);
}

export function deleteBill(ref, { id }) {
  const undo = remove(ref, 'bills', id);
  return () => {
    undo();
    ref.bills[id] = refiled(ref, ref.bills[id]);
    addDue(ref);
  };
}

export function reopen(ref, keys) {
  const undos = keys.flatMap(({ billId, dueDate }) => {
    const { dues, upTo } = ref.bills[billId];
    const due = dues[dueDate];
    if (!due) return [];
    due.status = 'pending';
    if (dueDate > ref.today && dueDate > upTo && !ref.expenses[due.paidBy]) delete dues[dueDate];
    return trashExpenseOf(ref, due) ?? [];
  });
  addDue(ref);
  return () => undos.forEach((undo) => undo());
}

function settle(ref, { billId, dueDate, amount }, status) {
  const { dues } = ref.bills[billId];
  dues[dueDate] = { ...dues[dueDate], amount, status };
}

export function skip(ref, dues) {
  for (const due of dues) settle(ref, due, 'skipped');
  return () => reopen(ref, dues);
}

export function confirm(ref, payments) {
  const undos = payments.map(({ due, ...payment }) => {
    const { categoryId, income } = ref.bills[due.billId];
    settle(ref, due, 'confirmed');
    return replaceExpenseOf(ref, () => ref.bills[due.billId].dues[due.dueDate], {
      ...payment,
      categoryId,
      income,
    });
  });
  return () => {
    if (!undos.map((undo) => undo()).includes(true)) return;
    reopen(
      ref,
      payments.map(({ due }) => due),
    );
  };
}
