import { useEffect, useRef, useState } from 'react';

import type { TextChoices } from '@/domain/csv/formats/source';
import { decide, type Group } from '@/domain/csv/groups';
import type { Layout } from '@/domain/csv/layout';
import type { Decision, Preview } from '@/domain/csv/preview';
import { useApp } from '@/hooks/use-app';
import type { PickedFile } from '@/services/files';
import { hideToast } from '@/store/toast.store';
import { openCsv, previewCsv, type ReadOptions } from '@/workflows/csv-import';

export interface CsvDraft {
  /** Null until a file is read. */
  preview: Preview | null;
  /** From 0 to 1 while a file is being read, and otherwise null. */
  progress: number | null;
  /** Why the last file or correction was refused. */
  error: unknown;
  choose(): void;
  open(file: PickedFile): void;
  correct(table: number, corrections: Partial<Layout>): void;
  correctText(corrections: TextChoices): void;
  decide(group: Group, decision: Decision): void;
  addCategories(adds: boolean): void;
  /** Stops any reading, and drops the preview. */
  close(): void;
}

type Reading = (onProgress: (share: number) => void) => Promise<Preview>;

/** The file on the Import screen, from being chosen to being imported. */
export function useCsvDraft(): CsvDraft {
  const app = useApp();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [status, setStatus] = useState<Pick<CsvDraft, 'progress' | 'error'>>({ progress: null, error: null });
  /** The one reading that is still wanted. Any other ends at its next pause. */
  const wanted = useRef<Reading | null>(null);
  /** All corrections so far, with any that is still being read. */
  const asked = useRef<ReadOptions>({});
  useEffect(() => () => void (wanted.current = null), []);

  const read = (reading: Reading): void => {
    wanted.current = reading;
    const report = (progress: number | null): void => {
      if (wanted.current !== reading) throw new Error('The reading was cancelled');
      setStatus({ progress, error: null });
    };
    report(0);
    reading(report)
      .then((next) => {
        report(null);
        setPreview(next);
      })
      .catch((error: unknown) => wanted.current === reading && setStatus({ progress: null, error }));
  };

  const open = (file: PickedFile): void => {
    // Its Undo could change the ledger that the preview is compared with.
    hideToast();
    asked.current = {};
    setPreview(null);
    read((onProgress) => openCsv(app, file, { onProgress }));
  };

  const readAgain = (changed: ReadOptions): void => {
    if (!preview) return;
    const options = { text: preview.text, ...asked.current, ...changed };
    asked.current = options;
    const source = options.text === preview.text ? preview.source : undefined;
    // The rows are new ones, but the categories that were chosen for their payees still hold.
    const ruleChanges = preview.ruleChanges.map(({ treatment, ...filing }) => filing);
    read(async (onProgress) => ({
      ...(await previewCsv(app, preview.file, { ...options, source, onProgress })),
      ruleChanges,
    }));
  };

  return {
    preview,
    ...status,
    open,
    choose: () =>
      void app.services.files.pick().then(
        (file) => file && open(file),
        (error: unknown) => setStatus({ progress: null, error }),
      ),
    correct(table, changed) {
      const { corrections } = asked.current;
      readAgain({ corrections: { ...corrections, [table]: { ...corrections?.[table], ...changed } } });
    },
    correctText: (changed) => readAgain({ text: { ...asked.current.text, ...changed } }),
    decide: (group, decision) => setPreview((current) => current && decide(current, group, decision)),
    addCategories: (addsCategories) => setPreview((current) => current && { ...current, addsCategories }),
    close() {
      wanted.current = null;
      setStatus({ progress: null, error: null });
      setPreview(null);
    },
  };
}
