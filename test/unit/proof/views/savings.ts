import { rowsOf } from '../reference/basics';
import { allMoves } from '../reference/savings';

export const VIEWS = {
  'id, goal, target_date FROM jars': ({ jars }) =>
    rowsOf(jars, ({ goal, targetDate = null }) => [goal, targetDate]),
  'jar_id, amount, date, note FROM jar_moves': (ref) =>
    allMoves(ref).map(({ jarId, amount, date, note }) => [jarId, amount, date, note]),
  'id, status, price, thought_count FROM cravings': ({ cravings }) =>
    rowsOf(cravings, ({ status, price, thoughts }) => [status, price, thoughts]),
};
