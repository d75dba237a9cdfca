import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeSheet } from '@/components/ui/calendar/time-sheet';
import { FormGroup } from '@/components/ui/form/form-group';
import { PickerRow, SelectRow, SwitchRow } from '@/components/ui/form/rows';
import { MAX_LOOK_AHEAD, REMINDER_SUBJECTS } from '@/domain/settings';
import { useTurnReminderOn } from '@/hooks/reminder/use-reminder';
import { useFormat, useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { PermissionBanner } from './permission-banner';
import { SettingsSection } from './settings-section';
import { SubjectsSheet } from './subjects-sheet';

const LOOK_AHEADS = [0, 1, 2, 3, 5, 7, 14, MAX_LOOK_AHEAD];

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { reminderOn, reminderTime, mutedSubjects, lookAheadDays } = useSettings();
  const update = useUpdateSettings();
  const turnOn = useTurnReminderOn();
  const total = REMINDER_SUBJECTS.length;

  return (
    <SettingsSection title={t('settings.headings.reminder')}>
      <PermissionBanner />
      <FormGroup>
        <SwitchRow
          label={t('reminder.name')}
          hint={t('settings.reminderHint', { time: format.time(reminderTime) })}
          value={reminderOn}
          onChange={(on) => (on ? turnOn.run() : update.run({ reminderOn: false }))}
        />
        <PickerRow
          label={t('settings.time')}
          shown={format.time(reminderTime)}
          onPress={() =>
            openSheet(
              <TimeSheet
                title={t('settings.time')}
                first={reminderTime}
                onSave={(time) => update.attempt({ reminderTime: time })}
              />,
            )
          }
        />
        <PickerRow
          label={t('settings.sections')}
          shown={
            mutedSubjects.length === 0
              ? t('settings.allSections')
              : t('settings.someSections', { included: total - mutedSubjects.length, total })
          }
          onPress={() => openSheet(<SubjectsSheet />)}
        />
        <SelectRow
          label={t('settings.lookAhead')}
          hint={t('settings.lookAheadHint')}
          options={LOOK_AHEADS.map((count) => ({
            value: count,
            label: count === 0 ? t('settings.sameDay') : t('settings.days', { count }),
          }))}
          value={lookAheadDays}
          onChange={(days) => update.run({ lookAheadDays: days })}
        />
      </FormGroup>
    </SettingsSection>
  );
}
