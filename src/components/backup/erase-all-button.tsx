import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useEraseAll } from '@/hooks/backup/use-backup';
import { useNavigator } from '@/hooks/use-navigator';
import { ask } from '@/store/dialog.store';

import { JobStatus } from './job-status';

export function EraseAllButton(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { key } = useRoute();
  // Every other screen is made anew, since any may hold half-typed text.
  const [erasing, erase] = useEraseAll(() =>
    navigator.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Settings', key }] }),
  );

  const askAndErase = async (): Promise<void> => {
    const agreed = await ask({
      title: t('backup.erase.title'),
      message: t('backup.erase.message'),
      confirmLabel: t('backup.erase.confirm'),
      destructive: true,
    });
    if (agreed) erase();
  };

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('backup.erase.action')}
        disabled={erasing.running}
        onPress={askAndErase}
      />
      <JobStatus job={erasing} label={t('backup.erase.working')} />
    </>
  );
}
