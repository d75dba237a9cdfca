import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOwnBackups } from '@/hooks/backup/use-automatic-backup';
import { useHasRecords } from '@/hooks/backup/use-backup';
import { useNavigator } from '@/hooks/use-navigator';
import { handFileTo } from '@/store/opened-file.store';

/** For an empty app in which the phone's own backup has left one of ours. */
export function RestoreOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const latest = useOwnBackups()?.[0];
  if (useHasRecords() !== false || !latest) return null;

  const preview = (): void => {
    handFileTo('Backup', latest);
    navigator.navigate('Backup');
  };
  return (
    <Notice tone="accentText" icon="archive" message={t('backup.automatic.found')}>
      <Button label={t('backup.copies.restore')} onPress={preview} />
    </Notice>
  );
}
