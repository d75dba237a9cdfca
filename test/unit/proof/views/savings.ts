import { rowsOf } from '../reference/basics';
import { resistedPrices } from '../reference/savings';

export const VIEWS = {
  'id, goal FROM jars': ({ jars }) => rowsOf(jars, ({ goal }) => [goal]),
  'jar_id, amount, note FROM jar_moves': (ref) => [
    ...ref.moves.map(({ jarId, amount, note }) => [jarId, amount, note]),
    ...resistedPrices(ref).map((price) => ['nest_egg', price, null]),
  ],
  'id, status, price, thought_count FROM cravings': ({ cravings }) =>
    rowsOf(cravings, ({ status, price, thoughts }) => [status, price, thoughts]),
};
