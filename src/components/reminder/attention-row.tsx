export function AttentionRow(): null {
  return null;
}
