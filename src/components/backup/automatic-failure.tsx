import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { FolderFailure } from '@/domain/backup/automatic';
import { useAutomaticBackup } from '@/hooks/backup/use-automatic-backup';

export function AutomaticFailure({ failure }: { failure: FolderFailure }): ReactElement {
  const { t } = useTranslation();
  const { job, picksFolder, retry, turnOn } = useAutomaticBackup();
  return (
    <Notice tone="negative" message={t('backup.automatic.failed', { reason: t(`backup.folder.${failure}`) })}>
      <Button variant="secondary" label={t('backup.recovery.retry')} disabled={job.running} onPress={retry} />
      {picksFolder && (
        <Button
          variant="secondary"
          label={t('backup.automatic.changeFolder')}
          disabled={job.running}
          onPress={turnOn}
        />
      )}
    </Notice>
  );
}
