export function BackupScreen(): null {
  return null;
}
