export function ExportSuggestion(): null {
  return null;
}
