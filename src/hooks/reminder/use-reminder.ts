import { useQuery } from '@tanstack/react-query';

import { readAgenda } from '@/db/reminder/agenda';
import { hasAnythingAhead, readTodaysSummary } from '@/db/reminder/forecast';
import { includeSubject } from '@/db/reminder/subjects';
import type { Agenda } from '@/domain/reminder/agenda';
import type { DaySummary } from '@/domain/reminder/summary';
import type { ReminderSubject } from '@/domain/settings';
import { useServices } from '@/hooks/use-app';
import { useRead, useReadLater } from '@/hooks/use-read';
import { useSettings } from '@/hooks/use-settings';
import { type ActionOf, useWorkflow, useWrite } from '@/hooks/use-write';
import type { ReminderPermission } from '@/services/reminders';
import { turnReminderOn } from '@/workflows/plan-reminder';

/** Read again with everything else, so also on returning from the system's settings. */
export function useReminderPermission(): ReminderPermission | undefined {
  const { reminders } = useServices();
  return useQuery({ queryKey: ['now', 'permission'], queryFn: () => reminders.getPermission() }).data;
}

export const useTurnReminderOn = (): ActionOf<typeof turnReminderOn> => useWorkflow(turnReminderOn);

export const useIncludeSubject = (): ActionOf<typeof includeSubject> => useWrite(includeSubject);

export const useTodaysSummary = (subjects: readonly ReminderSubject[]): DaySummary | undefined =>
  useRead(readTodaysSummary, subjects, useSettings().lookAheadDays);

export const useHasAnythingAhead = (): boolean | undefined => useReadLater(hasAnythingAhead);

export const useAgenda = (): Agenda | undefined => useRead(readAgenda);
