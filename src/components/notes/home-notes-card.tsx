export function HomeNotesCard(): null {
  return null;
}
