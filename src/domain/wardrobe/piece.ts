export const PIECE_TYPES = ['tops', 'bottoms', 'outerwear', 'shoes', 'accessories'] as const;
export type PieceType = (typeof PIECE_TYPES)[number];
