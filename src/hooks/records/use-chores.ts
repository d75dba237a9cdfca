import {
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
import { useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const useChores = (): TrackedChore[] | undefined => useRead(listChores);

export const useChore = (id = ''): TrackedChore | null | undefined => useRead(getChore, id);

export const useTodaysTasks = (): Task[] | null | undefined => useRead(listTodaysTasks);

export const useSaveChore = (): ActionOf<typeof saveChore> => useWrite(saveChore);

export const useTickTask = (): ActionOf<typeof tickTask> => useWrite(tickTask);

export const useDeleteChore = (): ActionOf<typeof deleteChore> =>
  useWrite(deleteChore, {
    message: (_, { title }) => i18n.t('actions.deleted', { name: title }),
    undo: restoreChore,
  });

export const useDoChoreToday = (): ActionOf<typeof doChoreToday> =>
  useWrite(doChoreToday, {
    message: (added, { title }) => i18n.t('chores.addedToToday', { name: title }),
    undo: takeTasksBack,
  });

export const useSkipChores = (): ActionOf<typeof skipChores> =>
  useWrite(skipChores, {
    message: (skipped, [first, second]) =>
      second ? i18n.t('chores.skippedAll') : i18n.t('chores.skipped', { name: first?.title }),
    undo: takeTasksBack,
  });
