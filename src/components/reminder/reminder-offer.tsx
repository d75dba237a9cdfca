export function ReminderOffer(): null {
  return null;
}
