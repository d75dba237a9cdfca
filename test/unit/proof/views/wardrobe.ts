import { rowsOf } from '../reference/basics';

export const VIEWS = {
  'id, name, photo FROM pieces': ({ pieces }) => rowsOf(pieces, ({ name, photo }) => [name, photo]),
  'id, name FROM outfits': ({ outfits }) => rowsOf(outfits, ({ name }) => [name]),
  'outfit_id, piece_id FROM outfit_pieces': ({ outfits }) =>
    Object.values(outfits).flatMap(({ id, pieces }) => pieces.map((piece) => [id, piece.id])),
};
