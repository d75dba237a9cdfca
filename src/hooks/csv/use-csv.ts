import { useMutation } from '@tanstack/react-query';

import { importExpenses, type ImportSum, sumImport, undoImport } from '@/db/csv/import';
import { tallyOf } from '@/domain/csv/preview';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { useApp } from '@/hooks/use-app';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, showFailure, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { exportExpenses, exportStock } from '@/workflows/csv-export';

export type { Imported } from '@/db/csv/import';

export const useImportExpenses = (): ActionOf<typeof importExpenses> =>
  useSpendingWrite(importExpenses, {
    message({ postings }, preview) {
      const { expenses, incomes } = tallyOf(preview);
      if (expenses + incomes === 0)
        return postings.length > 0
          ? i18n.t('csv.updated', { count: postings.length })
          : i18n.t('csv.nothingNew');
      return i18n.t(incomes > 0 ? 'csv.importedEntries' : 'csv.imported', { count: expenses + incomes });
    },
    undo: undoImport,
  });

export const useImportSum = (id: string): ImportSum | null | undefined => useRead(sumImport, id);

export const useUndoImport = (): ActionOf<typeof undoImport> => useWrite(undoImport);

type Exported = 'expenses' | 'stock';

export function useCsvExport(): { share(subject: Exported): void; busy: boolean } {
  const app = useApp();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: (subject: Exported) => (subject === 'stock' ? exportStock(app) : exportExpenses(app)),
    onError: showFailure,
  });
  return { share: mutate, busy: isPending };
}
