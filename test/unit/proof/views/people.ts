import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'id, name, me, archived FROM people': ({ people }) =>
    rowsOf(people, ({ name, me, archived }) => [name, Number(me), Number(archived)]),
  // Only those that a change of currency adds have a note.
  'id, from_id, to_id, amount, date FROM repayments WHERE note IS NULL': ({ repayments }) =>
    rowsOf(repayments, ({ fromId, toId, amount, date }) => [fromId, toId, amount, date]),
  'id, rota FROM chores': ({ chores }) => rowsOf(chores, ({ rota = [] }) => [JSON.stringify(rota)]),
};
