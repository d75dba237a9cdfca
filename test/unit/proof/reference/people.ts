import { refuseIf, without } from './basics';

const present = ({ people }) => Object.keys(people).filter((id) => !people[id].archived);

export function savePerson(ref, { id, name, me }) {
  const others = Object.entries(ref.people).flatMap(([key, other]) => (key === id ? [] : other));
  const archived = ref.people[id]?.archived ?? false;
  refuseIf(others.some((other) => other.name.toLowerCase() === name.toLowerCase()));
  const isMe = !archived && (me || others.every((other) => !other.me));
  if (isMe) for (const other of others) other.me = false;
  for (const chore of Object.values(ref.chores)) {
    const { rota = [] } = chore;
    const isEverybodys = rota.length > 1 && present(ref).every((one) => rota.includes(one));
    if (isEverybodys && !rota.includes(id)) chore.rota = [...rota, id];
  }
  ref.people[id] = { name, me: isMe, archived };
}

export function bringBack(ref, id) {
  const person = ref.people[id];
  if (person.archived) Object.assign(person, { me: present(ref).length === 0, archived: false });
}

export function archive(ref, { id }) {
  refuseIf(ref.people[id].me);
  ref.people[id].archived = true;
  return () => bringBack(ref, id);
}

export const mayLeave = (ref, id) => !ref.people[id].me || without(present(ref), id).length === 0;

/** Follows a tick of today's task, or its undoing. */
export function passTurn(ref, choreId, personId?) {
  const chore = ref.chores[choreId];
  const rota = [...(chore.rota ?? [])];
  const bringToFront = (id) => {
    while (rota.includes(id) && rota[0] !== id) rota.push(rota.shift());
  };
  bringToFront(chore.tookTurn?.[ref.today]);
  const isDone = chore.tasks[ref.today] === 'done';
  const turn = isDone && present(ref).length > 1 && rota.find((id) => present(ref).includes(id));
  const tookTurn = turn && (personId ?? turn) === turn ? turn : null;
  if (tookTurn) {
    bringToFront(tookTurn);
    rota.push(rota.shift());
  }
  Object.assign(chore, { rota, tookTurn: { ...chore.tookTurn, [ref.today]: tookTurn } });
}
