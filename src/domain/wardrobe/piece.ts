export const PIECE_TYPES = ['tops', 'bottoms', 'outerwear', 'shoes', 'accessories'] as const;
export type PieceType = (typeof PIECE_TYPES)[number];

export interface Piece {
  id: string;
  name: string;
  type: PieceType;
  brand: string | null;
  /** In the user's own words. */
  colour: string | null;
  /** A bare file name. */
  photo: string | null;
  tags: string[];
}

export interface Outfit {
  id: string;
  name: string;
  pieces: Piece[];
}

/** In the order of their types, so that every outfit reads the same way. */
export const inDressingOrder = (pieces: readonly Piece[]): Piece[] =>
  PIECE_TYPES.flatMap((type) => pieces.filter((piece) => piece.type === type));
