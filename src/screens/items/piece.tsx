export function PieceScreen(): null {
  return null;
}
