import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'id, status, cost FROM repairs': ({ repairs }) => rowsOf(repairs, ({ status, cost }) => [status, cost]),
};
