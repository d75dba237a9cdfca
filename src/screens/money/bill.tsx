export function BillScreen(): null {
  return null;
}
