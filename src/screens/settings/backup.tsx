import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportCard } from '@/components/backup/export-card';
import { RestorePreview } from '@/components/backup/restore-preview';
import { RestoreSources } from '@/components/backup/restore-sources';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useExportBackup, useRestoreBackup } from '@/hooks/backup/use-backup';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const [exporting, exportBackup] = useExportBackup();
  const flow = useRestoreBackup();
  // Back closes a preview first, and waits for work whose outcome shows only here.
  usePreventRemove(flow.preview !== null || exporting.running, flow.cancel);
  return (
    <Screen title={t('backup.title')}>
      {flow.preview ? (
        <RestorePreview flow={flow} preview={flow.preview} />
      ) : (
        <ScrollBody>
          <ExportCard job={exporting} onExport={exportBackup} />
          <RestoreSources flow={flow} />
        </ScrollBody>
      )}
    </Screen>
  );
}
