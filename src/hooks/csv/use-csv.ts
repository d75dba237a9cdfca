import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { importExpenses, sumImport, undoImport } from '@/db/csv/import';
import { expensesOf, type Preview } from '@/domain/csv/preview';
import type { Choices } from '@/domain/csv/read-csv';
import { useSpendingWrite } from '@/hooks/budgets/use-spending-write';
import { useApp } from '@/hooks/use-app';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, showFailure, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { exportExpenses, exportStock } from '@/workflows/csv-export';
import { chooseCsv, previewCsv } from '@/workflows/csv-import';

export interface CsvDraft {
  /** Null until a file is chosen. */
  preview: Preview | null;
  reading: boolean;
  /** Why the last file or correction was refused. */
  error: Error | null;
  choose(): void;
  correct(corrections: Partial<Choices>): void;
  decide(decisions: Partial<Pick<Preview, 'included' | 'addsCategories'>>): void;
  close(): void;
}

/** The file on the Import screen, from being chosen to being imported. */
export function useCsvDraft(): CsvDraft {
  const app = useApp();
  const [preview, setPreview] = useState<Preview | null>(null);
  const lastRead = useRef<Preview | null>(null);
  const { mutate, isPending, error, reset } = useMutation({
    networkMode: 'always',
    // Readings take turns, so a correction made during one builds on its result.
    scope: { id: 'csv' },
    mutationFn: async (read: (last: Preview | null) => Promise<Preview | null>) => {
      const next = await read(lastRead.current);
      if (!next) return;
      lastRead.current = next;
      setPreview(next);
    },
  });
  return {
    preview,
    reading: isPending,
    error,
    choose: () => mutate(() => chooseCsv(app)),
    correct: (corrections) =>
      mutate(async (last) => last && previewCsv(app, last.file, { ...last.corrections, ...corrections })),
    decide: (decisions) => setPreview((current) => current && { ...current, ...decisions }),
    close: () => {
      reset();
      setPreview(null);
    },
  };
}

export const useImportExpenses = (): ActionOf<typeof importExpenses> =>
  useSpendingWrite(importExpenses, {
    message: (id, preview) => i18n.t('csv.imported', { count: expensesOf(preview).length }),
    undo: undoImport,
  });

export const useImportSum = (id: string): Awaited<ReturnType<typeof sumImport>> | undefined =>
  useRead(sumImport, id);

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
