export function BillEditorScreen(): null {
  return null;
}
