import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { TaskCard } from '@/components/ui/task-card';
import { useImportSum, useUndoImport } from '@/hooks/csv/use-csv';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';

/** What an import added. It can be undone here after the toast has gone. */
export function ImportDone({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openSegment = useOpenSegment();
  const undoImport = useUndoImport();
  const sum = useImportSum(id);
  if (!sum?.count) return null;
  return (
    <TaskCard
      icon="checkmark"
      tone="positive"
      title={t('csv.done')}
      explanation={t('csv.summary', { count: sum.count, total: format.money(sum.total) })}
    >
      <Inline>
        <Button grow variant="secondary" label={t('csv.undoImport')} onPress={() => undoImport.run(id)} />
        <Button grow label={t('csv.openLedger')} onPress={() => openSegment('ledger')} />
      </Inline>
    </TaskCard>
  );
}
