import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup } from '@/components/ui/form/form-group';
import { SwitchRow } from '@/components/ui/form/rows';
import { Sheet } from '@/components/ui/overlay/sheet';
import { REMINDER_SUBJECTS } from '@/domain/settings';
import { useIncludeSubject } from '@/hooks/reminder/use-reminder';
import { useSettings } from '@/hooks/use-settings';

export function SubjectsSheet(): ReactElement {
  const { t } = useTranslation();
  const { mutedSubjects } = useSettings();
  const include = useIncludeSubject();
  return (
    <Sheet title={t('settings.sections')}>
      <FormGroup>
        {REMINDER_SUBJECTS.map((subject) => (
          <SwitchRow
            key={subject}
            label={t(`settings.subjects.${subject}`)}
            value={!mutedSubjects.includes(subject)}
            onChange={(included) => include.run(subject, included)}
          />
        ))}
      </FormGroup>
    </Sheet>
  );
}
