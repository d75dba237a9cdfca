import { MOST_MONEY, refuseIf, remove, serial, sum } from './basics';

export const resistedPrices = (ref) =>
  Object.values(ref.cravings).flatMap(({ status, price }) => (status === 'resisted' ? (price ?? 0) : []));

export const balanceOf = (ref, jarId) =>
  sum(ref.moves.filter((move) => move.jarId === jarId).map(({ amount }) => amount)) +
  (jarId === 'nest_egg' ? sum(resistedPrices(ref)) : 0);

export function checkJars(ref) {
  const balances = Object.keys(ref.jars).map((id) => balanceOf(ref, id));
  refuseIf(balances.some((balance) => balance < 0 || balance > MOST_MONEY));
}

/** A change that is refused, as its Undo is, if it leaves a jar out of range. */
const checked = (change) => (ref, choice) => {
  const undo = change(ref, choice);
  checkJars(ref);
  return () => {
    undo();
    checkJars(ref);
  };
};

function halvesOf(ref, seen) {
  const move = ref.moves.find((one) => ['jarId', 'note', 'amount'].every((key) => one[key] === seen[key]));
  return ref.moves.filter((other) => other.transfer === move.transfer);
}

function dropMoves(ref, moves) {
  ref.moves = ref.moves.filter((move) => !moves.includes(move));
  return () => {
    for (const move of moves) {
      const other = ref.moves.find(({ transfer }) => transfer === move.transfer);
      ref.moves.push(other && other.amount !== -move.amount ? { ...move, transfer: serial() } : move);
    }
  };
}

export const saveJar = (ref, { id, goal }) => void (ref.jars[id] = { goal });

export function deleteJar(ref, { id }) {
  const undos = [
    remove(ref, 'jars', id),
    dropMoves(
      ref,
      ref.moves.filter(({ jarId }) => jarId === id),
    ),
  ];
  return () => undos.forEach((undo) => undo());
}

export const saveMove = checked((ref, { saved, move: { jarId, amount, note }, otherJarId }) => {
  const transfer = serial();
  const added = [jarId, otherJarId].filter(Boolean).map((id) => ({ jarId: id, note, transfer }));
  if (!saved) ref.moves.push(...added);
  for (const half of saved ? halvesOf(ref, saved) : added)
    half.amount = half.jarId === jarId ? amount : -amount;
});

export const deleteMove = checked((ref, seen) => dropMoves(ref, halvesOf(ref, seen)));

export const saveCraving = checked((ref, { id, price, threshold }) => {
  ref.cravings[id] = { status: 'active', thoughts: 0, ...ref.cravings[id], price, threshold };
});

export const saveResisted = checked((ref, { id, price, threshold }) => {
  ref.cravings[id] = { status: 'resisted', thoughts: 0, price, threshold };
  return () => delete ref.cravings[id];
});

export function think(ref, { craving: { id }, count }) {
  const craving = ref.cravings[id];
  if (craving.status === 'active') craving.thoughts = Math.max(0, craving.thoughts + count);
}

export const decide = checked((ref, { craving: { id }, status }) => {
  const before = ref.cravings[id].status;
  ref.cravings[id].status = status;
  return () => (ref.cravings[id].status = before);
});

export const deleteCraving = checked((ref, { id }) => remove(ref, 'cravings', id));
