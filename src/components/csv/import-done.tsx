import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { TaskCard } from '@/components/ui/task-card';
import { type Imported, useImportSum, useUndoImport } from '@/hooks/csv/use-csv';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';

/** What an import added. It can be undone here after the toast has gone. */
export function ImportDone({ imported }: { imported: Imported }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openSegment = useOpenSegment();
  const undoImport = useUndoImport();
  const sum = useImportSum(imported.id);
  const updated = imported.postings.length;
  if (!sum || sum.expenses + sum.incomes + updated === 0) return null;

  const lines = [
    sum.expenses > 0 && t('csv.summary', { count: sum.expenses, total: format.money(sum.total) }),
    sum.incomes > 0 && t('csv.incomeSummary', { count: sum.incomes, total: format.money(sum.income) }),
    updated > 0 && t('csv.updated', { count: updated }),
  ];
  return (
    <TaskCard
      icon="checkmark"
      tone="positive"
      title={t('csv.done')}
      explanation={lines.filter(Boolean).join('\n')}
    >
      <Inline>
        <Button
          grow
          variant="secondary"
          label={t('csv.undoImport')}
          onPress={() => undoImport.run(imported)}
        />
        <Button grow label={t('csv.openLedger')} onPress={() => openSegment('ledger')} />
      </Inline>
    </TaskCard>
  );
}
