export function TrashScreen(): null {
  return null;
}
