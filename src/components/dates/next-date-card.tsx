export function NextDateCard(): null {
  return null;
}
