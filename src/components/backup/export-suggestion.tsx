import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isExportDue } from '@/domain/backup/backup';
import { useHasRecords } from '@/hooks/backup/use-backup';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat, useSettings, useToday, useUpdateSettings } from '@/hooks/use-settings';

/** The settings decide whether it is due, so on most days Home reads nothing for it. */
export function ExportSuggestion(): ReactElement | null {
  return isExportDue(useSettings(), useToday()) ? <Suggestion /> : null;
}

function Suggestion(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const format = useFormat();
  const today = useToday();
  const { exportedOn } = useSettings();
  const update = useUpdateSettings();
  if (!useHasRecords()) return null;
  return (
    <Notice
      tone="accentText"
      icon="shield-checkmark-outline"
      message={
        exportedOn
          ? t('backup.suggestion.since', { day: format.day(exportedOn) })
          : t('backup.suggestion.never')
      }
    >
      <Button label={t('backup.suggestion.accept')} onPress={() => navigator.navigate('Backup')} />
      <Button
        variant="plain"
        label={t('backup.suggestion.later')}
        onPress={() => update.run({ exportSnoozedOn: today })}
      />
    </Notice>
  );
}
