export function CurrencyScreen(): null {
  return null;
}
