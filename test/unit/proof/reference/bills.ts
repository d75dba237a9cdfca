import { dayIn, monthNumber, remove } from './basics';
import { spendAll } from './ledger';

/** The note that ties an expense to its month's bill. */
export const noteFor = ({ billId, month }) => `${month} of ${billId}`;

export function addDue(ref) {
  for (const bill of Object.values(ref.bills).filter(({ active }) => active)) {
    for (let month = bill.first; dayIn(month, bill.day) <= ref.today; month += bill.every) {
      bill.months[month] ??= { dueDate: dayIn(month, bill.day), status: 'pending' };
    }
  }
}

function dropPending({ months }, test) {
  for (const [month, { status, dueDate }] of Object.entries(months)) {
    if (status === 'pending' && test(dueDate)) delete months[month];
  }
}

export function save(ref, { id, amount, categoryId, dayOfMonth: day, firstMonth, intervalMonths: every }) {
  const [saved, now] = [ref.bills[id], monthNumber(ref.today)];
  const since = saved?.every === every ? saved.first : now;
  const first = Math.max(monthNumber(firstMonth), saved ? Math.min(since, now) : 0);
  if (saved?.active) dropPending(saved, (dueDate) => monthNumber(dueDate) >= since);
  ref.bills[id] = { active: true, months: {}, ...saved, amount, categoryId, day, first, every };
  addDue(ref);
}

function activate(ref, id) {
  ref.bills[id].active = true;
  addDue(ref);
}

export function pause(ref, { id }) {
  ref.bills[id].active = false;
  dropPending(ref.bills[id], (dueDate) => dueDate > ref.today);
  return () => activate(ref, id);
}

export function resume(ref, { id }) {
  const bill = ref.bills[id];
  while (bill.first < monthNumber(ref.today)) bill.first += bill.every;
  activate(ref, id);
}

export function deleteBill(ref, { id }) {
  const undo = remove(ref, 'bills', id);
  return () => {
    undo();
    if (ref.deletedCategories.includes(ref.bills[id].categoryId)) ref.bills[id].categoryId = 'uncategorized';
    addDue(ref);
  };
}

export function reopen(ref, dues) {
  for (const due of dues.filter((one) => !ref.expenses[noteFor(one)])) {
    const { months } = ref.bills[due.billId];
    const month = monthNumber(due.month);
    if (months[month]?.dueDate <= ref.today) months[month].status = 'pending';
    else delete months[month];
  }
  addDue(ref);
}

function settle(ref, dues, status) {
  for (const { billId, dueDate } of dues)
    ref.bills[billId].months[monthNumber(dueDate)] = { dueDate, status };
  return () => reopen(ref, dues);
}

export const skip = (ref, dues) => settle(ref, dues, 'skipped');

export function confirm(ref, payments) {
  const undos = [
    spendAll(
      ref,
      payments.map((payment) => ({ ...payment, categoryId: ref.bills[payment.due.billId].categoryId })),
    ),
    settle(
      ref,
      payments.map(({ due }) => due),
      'confirmed',
    ),
  ];
  return () => undos.forEach((undo) => undo());
}
