export function SpendingHero(): null {
  return null;
}
