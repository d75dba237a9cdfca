export function FinishTripScreen(): null {
  return null;
}
