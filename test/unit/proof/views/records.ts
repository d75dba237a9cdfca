import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'id, title FROM chores': ({ chores }) => rowsOf(chores, ({ title }) => [title]),
  'chore_id, date, status FROM chore_tasks': ({ chores }) =>
    Object.values(chores).flatMap(({ id, tasks }) => Object.entries(tasks).map((task) => [id, ...task])),
  'title, date FROM date_events': ({ dates }) => Object.values(dates).map(({ title, date }) => [title, date]),
  'id, body, open_count FROM notes': ({ notes }) =>
    rowsOf(notes, ({ body, openings = 0 }) => [body, openings]),
};
