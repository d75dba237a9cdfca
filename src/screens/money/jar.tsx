export function JarScreen(): null {
  return null;
}
