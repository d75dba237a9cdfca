import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'id, name, photo FROM pieces': ({ pieces }) => rowsOf(pieces, ({ name, photo }) => [name, photo]),
  'piece_id, day FROM wears': ({ pieces }) =>
    Object.values(pieces).flatMap(({ id, days = [] }) => days.map((day) => [id, day])),
  'id, name FROM outfits': ({ outfits }) => rowsOf(outfits, ({ name }) => [name]),
  'outfit_id, piece_id FROM outfit_pieces': ({ outfits }) =>
    Object.values(outfits).flatMap(({ id, pieces }) => pieces.map((piece) => [id, piece.id])),
};
