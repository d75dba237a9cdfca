export function ItemScreen(): null {
  return null;
}
