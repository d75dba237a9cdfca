export function QuickAddSheet(): null {
  return null;
}
