import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { TaskCard } from '@/components/ui/task-card';
import { useCsvExport } from '@/hooks/csv/use-csv';

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const { share, busy } = useCsvExport();
  return (
    <TaskCard icon="share-outline" title={t('csv.export.title')} explanation={t('csv.export.about')}>
      <Inline>
        {(['expenses', 'stock'] as const).map((subject) => (
          <Button
            grow
            key={subject}
            variant="secondary"
            label={t(`csv.export.${subject}`)}
            disabled={busy}
            onPress={() => share(subject)}
          />
        ))}
      </Inline>
    </TaskCard>
  );
}
