export function OutfitEditorScreen(): null {
  return null;
}
