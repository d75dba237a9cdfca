import { MOST_MONEY, refuseIf, remove, serial, sum } from './basics';
import { amendExpenseOf, changesBetween, followLedger, recordFor, trashExpenseOf } from './links';

const resisted = (ref) => Object.values(ref.cravings).filter(({ status }) => status === 'resisted');

export const resistedPrices = (ref) => resisted(ref).map(({ price }) => price ?? 0);

export const allMoves = (ref) => [
  ...ref.moves,
  ...resisted(ref).map(({ price, date }) => ({ jarId: 'nest_egg', amount: price ?? 0, date, note: null })),
];

/** Of all its moves, or of those up to a day. */
export const balanceOf = (ref, jarId, day = '9999') =>
  sum(allMoves(ref).flatMap((move) => (move.jarId === jarId && move.date <= day ? move.amount : [])));

export function checkJars(ref) {
  const balances = Object.keys(ref.jars).map((id) => balanceOf(ref, id));
  refuseIf(balances.some((balance) => balance < 0 || balance > MOST_MONEY));
}

function lowestOf(ref, jarId) {
  const later = allMoves(ref).flatMap((move) =>
    move.jarId === jarId && move.date > ref.today ? move.date : [],
  );
  return Math.min(0, ...[ref.today, ...later].map((day) => balanceOf(ref, jarId, day)));
}

/** Runs any action: records then follow the ledger, and no jar may have sunk below zero, today or later. */
export function keepingMoneyRules(ref, change) {
  const { decimals, jars } = ref;
  const lowest = Object.fromEntries(Object.keys(jars).map((id) => [id, lowestOf(ref, id)]));
  const undo = change();
  const onlyRescaled = ref.decimals !== decimals;
  followLedger(ref, { onlyRescaled });
  checkJars(ref);
  const isReplaced = onlyRescaled || ref.jars !== jars;
  refuseIf(!isReplaced && Object.keys(jars).some((id) => lowestOf(ref, id) < (lowest[id] ?? 0)));
  return undo;
}

const findMove = (ref, seen) =>
  ref.moves.find((one) => ['jarId', 'note', 'amount'].every((key) => one[key] === seen[key]));

const halvesOf = (ref, seen) => ref.moves.filter((other) => other.transfer === findMove(ref, seen).transfer);

function dropMoves(ref, moves) {
  ref.moves = ref.moves.filter((move) => !moves.includes(move));
  return () => {
    for (const move of moves) {
      const other = ref.moves.find(({ transfer }) => transfer === move.transfer);
      ref.moves.push({
        ...move,
        transfer: other && other.amount !== -move.amount ? serial() : move.transfer,
      });
    }
  };
}

export function saveJar(ref, { id, goal, targetDate }) {
  refuseIf(targetDate && !goal);
  ref.jars[id] = { goal, targetDate };
}

export function deleteJar(ref, { jar: { id, name }, heirId }) {
  const amount = Math.min(balanceOf(ref, id), balanceOf(ref, id, ref.today));
  const transfer = serial();
  const undos = [
    () => (ref.moves = ref.moves.filter((move) => move.transfer !== transfer)),
    remove(ref, 'jars', id),
    dropMoves(
      ref,
      ref.moves.filter(({ jarId }) => jarId === id),
    ),
  ];
  if (heirId && amount > 0) ref.moves.push({ jarId: heirId, amount, date: ref.today, note: name, transfer });
  return () => undos.forEach((undo) => undo());
}

export function saveMove(ref, { saved, move: { jarId, amount, date, note }, otherJarId }) {
  const transfer = serial();
  const added = [jarId, otherJarId].filter(Boolean).map((id) => ({ jarId: id, note, transfer }));
  const halves = saved ? halvesOf(ref, saved) : added;
  if (saved) {
    const changes = changesBetween({ amount: -saved.amount, date: saved.date }, { amount: -amount, date });
    amendExpenseOf(ref, findMove(ref, saved), changes);
  } else ref.moves.push(...added);
  for (const half of halves) Object.assign(half, { date, amount: half.jarId === jarId ? amount : -amount });
}

export const deleteMove = (ref, seen) => dropMoves(ref, halvesOf(ref, seen));

export function recordTreat(ref, { record, expense }) {
  const { transfer } = findMove(ref, record);
  return recordFor(
    ref,
    () => ref.moves.find((move) => move.transfer === transfer),
    expense,
    'amount',
    'date',
  );
}

export function recordPurchase(ref, { record: { id, status }, expense }) {
  refuseIf(status !== 'bought');
  return recordFor(ref, () => ref.cravings[id], expense, 'price', 'date');
}

export function saveCraving(ref, { id, price, threshold, day }) {
  const saved = ref.cravings[id] ?? { status: 'active', thoughts: 0, price, date: null };
  const date = saved.date && day;
  amendExpenseOf(
    ref,
    saved,
    changesBetween({ amount: saved.price, date: saved.date }, { amount: price, date }),
  );
  ref.cravings[id] = { ...saved, price, threshold, date };
}

export function saveResisted(ref, { id, price, threshold }) {
  ref.cravings[id] = { status: 'resisted', thoughts: 0, price, threshold, date: ref.today };
  return () => delete ref.cravings[id];
}

export function think(ref, { craving: { id }, count }) {
  const craving = ref.cravings[id];
  if (craving.status === 'active') craving.thoughts = Math.max(0, craving.thoughts + count);
}

export function decide(ref, { craving: { id }, status }) {
  const { status: before, date } = ref.cravings[id];
  Object.assign(ref.cravings[id], { status, date: status === 'active' ? null : ref.today });
  const restore = trashExpenseOf(ref, ref.cravings[id]);
  return () => {
    if (ref.cravings[id].status !== status) return;
    Object.assign(ref.cravings[id], { status: before, date });
    restore?.();
  };
}

export const deleteCraving = (ref, { id }) => remove(ref, 'cravings', id);
