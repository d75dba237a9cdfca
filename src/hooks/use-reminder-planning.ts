export function useReminderPlanning(): void {}
