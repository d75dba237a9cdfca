import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutomaticCard } from '@/components/backup/automatic-card';
import { ExportCard } from '@/components/backup/export-card';
import { JobStatus } from '@/components/backup/job-status';
import { RestorePreview } from '@/components/backup/restore-preview';
import { RestoreSources } from '@/components/backup/restore-sources';
import { PermissionBanner } from '@/components/settings/permission-banner';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useExportFlow, useRestoreBackup } from '@/hooks/backup/use-backup';
import { useSettings } from '@/hooks/use-settings';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { reminderOn } = useSettings();
  const exporting = useExportFlow();
  const flow = useRestoreBackup();
  // Back closes a preview first, and waits for work whose outcome shows only here.
  usePreventRemove(flow.preview !== null || exporting.job.running, flow.cancel);
  return (
    <Screen title={t('backup.title')}>
      {flow.preview ? (
        <RestorePreview flow={flow} preview={flow.preview} />
      ) : (
        <ScrollBody>
          {reminderOn && flow.restored && <PermissionBanner />}
          {flow.cameFromElsewhere && <JobStatus job={flow.checking} label={t('backup.import.working')} />}
          <ExportCard flow={exporting} />
          <AutomaticCard />
          <RestoreSources flow={flow} />
        </ScrollBody>
      )}
    </Screen>
  );
}
