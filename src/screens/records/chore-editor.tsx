export function ChoreEditorScreen(): null {
  return null;
}
