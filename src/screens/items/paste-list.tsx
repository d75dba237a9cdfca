export function PasteListScreen(): null {
  return null;
}
