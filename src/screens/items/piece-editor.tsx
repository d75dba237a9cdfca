export function PieceEditorScreen(): null {
  return null;
}
