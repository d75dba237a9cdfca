import { importDates, takeDatesBack } from '@/db/records/date-import';
import { useApp } from '@/hooks/use-app';
import { type ActionOf, useAction, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { chooseDateFile, exportDates } from '@/workflows/date-files';

export function useChooseDateFile(): ActionOf<typeof chooseDateFile> {
  const app = useApp();
  return useAction(() => chooseDateFile(app));
}

export const useImportDates = (): ActionOf<typeof importDates> =>
  useWrite(importDates, {
    message: (ids) => i18n.t('dateFiles.imported', { count: ids.length }),
    undo: takeDatesBack,
  });

export function useExportDates(): ActionOf<typeof exportDates> {
  const app = useApp();
  return useAction(() => exportDates(app));
}
