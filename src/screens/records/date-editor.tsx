export function DateEditorScreen(): null {
  return null;
}
