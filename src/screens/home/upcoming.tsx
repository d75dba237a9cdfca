export function UpcomingScreen(): null {
  return null;
}
