import { useQuery } from '@tanstack/react-query';

import { includeSubject } from '@/db/reminder/subjects';
import type { ReminderPermission } from '@/services/reminders';
import { turnReminderOn } from '@/workflows/turn-reminder-on';

import { useServices } from './use-app';
import { type ActionOf, useWorkflow, useWrite } from './use-write';

/** Read again with everything else, so also on returning from the system's settings. */
export function useReminderPermission(): ReminderPermission | undefined {
  const { reminders } = useServices();
  return useQuery({ queryKey: ['now', 'permission'], queryFn: () => reminders.getPermission() }).data;
}

export const useTurnReminderOn = (): ActionOf<typeof turnReminderOn> => useWorkflow(turnReminderOn);

export const useIncludeSubject = (): ActionOf<typeof includeSubject> => useWrite(includeSubject);
