export function EntriesScreen(): null {
  return null;
}
