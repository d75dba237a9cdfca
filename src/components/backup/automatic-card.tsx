import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, Divided } from '@/components/ui/card';
import { PickerRow, SwitchRow } from '@/components/ui/form/rows';
import { Caption } from '@/components/ui/text';
import { useAutomaticBackup } from '@/hooks/backup/use-automatic-backup';
import { usePhoneState } from '@/hooks/backup/use-phone-state';
import { useFormat } from '@/hooks/use-settings';

import { AutomaticFailure } from './automatic-failure';
import { JobStatus } from './job-status';

export function AutomaticCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const automatic = usePhoneState()?.automatic;
  const { job, picksFolder, turnOn, turnOff } = useAutomaticBackup();
  const last = automatic?.saved[0];
  return (
    <>
      {automatic?.failure && <AutomaticFailure failure={automatic.failure} />}
      <Card>
        <Divided inset="text">
          <SwitchRow
            label={t('backup.automatic.title')}
            hint={t(picksFolder ? 'backup.automatic.toFolder' : 'backup.automatic.toPhone')}
            value={Boolean(automatic)}
            onChange={(on) => (on ? turnOn() : turnOff())}
          />
          {automatic?.folder && (
            <PickerRow label={t('backup.automatic.folder')} shown={automatic.folder.name} onPress={turnOn} />
          )}
        </Divided>
        {(last || job.running || Boolean(job.error)) && (
          <CardFooter>
            {last && <Caption>{t('backup.automatic.last', { day: format.day(last.day) })}</Caption>}
            <JobStatus job={job} label={t('backup.export.working')} />
          </CardFooter>
        )}
      </Card>
    </>
  );
}
