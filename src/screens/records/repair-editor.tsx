export function RepairEditorScreen(): null {
  return null;
}
