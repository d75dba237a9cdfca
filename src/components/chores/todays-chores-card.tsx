export function TodaysChoresCard(): null {
  return null;
}
