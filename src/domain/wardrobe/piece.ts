import type { Day } from '@/utils/days';

import { divideRounded, type Money } from '../money';

export const PIECE_TYPES = ['tops', 'bottoms', 'outerwear', 'shoes', 'accessories'] as const;
export type PieceType = (typeof PIECE_TYPES)[number];

export interface Piece {
  id: string;
  name: string;
  type: PieceType;
  brand: string | null;
  /** In the user's own words. */
  colour: string | null;
  price: Money | null;
  /** A bare file name. */
  photo: string | null;
  tags: string[];
}

export interface WornPiece extends Piece {
  /** On how many days it was worn. */
  wears: number;
  lastWorn: Day | null;
}

export const PIECE_ORDERS = ['newest', 'mostWorn', 'leastWorn'] as const;

export interface Arrangement {
  order: (typeof PIECE_ORDERS)[number];
  /** Leaves only what has not been worn for a year, or ever. */
  unworn: boolean;
}

export const NEWEST_FIRST: Arrangement = { order: 'newest', unworn: false };

/** Null with no price, and until it has been worn. */
export const costPerWear = ({ price, wears }: WornPiece): Money | null =>
  price === null || wears === 0 ? null : divideRounded(price, wears);

export interface Outfit<Part extends Piece = WornPiece> {
  id: string;
  name: string;
  pieces: Part[];
}

/** In the order of their types, so that every outfit reads the same way. */
export const inDressingOrder = <Part extends Piece>(pieces: readonly Part[]): Part[] =>
  PIECE_TYPES.flatMap((type) => pieces.filter((piece) => piece.type === type));
