import { useTranslation } from 'react-i18next';

import {
  countMissedChores,
  doChoreToday,
  listTodaysTasks,
  restoreChore,
  skipChores,
  takeTasksBack,
  tickTask,
} from '@/db/records/chore-tasks';
import { deleteChore, getChore, listChores, saveChore } from '@/db/records/chores';
import type { TrackedChore } from '@/domain/records/chore';
import type { Task } from '@/domain/records/chore-agenda';
import { useRead, useReadLater } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';

export const useChores = (): TrackedChore[] | undefined => useRead(listChores);

export const useChore = (id: string): TrackedChore | null | undefined => useRead(getChore, id);

export const useTodaysTasks = (): Task[] | null | undefined => useRead(listTodaysTasks);

export const useMissedChoreCount = (): number | undefined => useReadLater(countMissedChores);

export const useSaveChore = (): ActionOf<typeof saveChore> => useWrite(saveChore);

export const useTickTask = (): ActionOf<typeof tickTask> => useWrite(tickTask);

export function useDeleteChore(): ActionOf<typeof deleteChore> {
  const { t } = useTranslation();
  return useWrite(deleteChore, {
    message: (_, { title }) => t('actions.deleted', { name: title }),
    undo: restoreChore,
  });
}

export function useDoChoreToday(): ActionOf<typeof doChoreToday> {
  const { t } = useTranslation();
  return useWrite(doChoreToday, {
    message: (added, { title }) => added && t('chores.addedToToday', { name: title }),
    undo: takeTasksBack,
  });
}

export function useSkipChores(): ActionOf<typeof skipChores> {
  const { t } = useTranslation();
  return useWrite(skipChores, {
    message: (skipped, [first, second]) =>
      skipped && (second ? t('chores.skippedAll') : t('chores.skipped', { name: first?.title })),
    undo: takeTasksBack,
  });
}
