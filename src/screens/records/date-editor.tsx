import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateForm } from '@/components/dates/date-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { useDateEvent } from '@/hooks/records/use-dates';

export function DateEditorScreen({ route }: ScreenProps<'DateEditor'>): ReactElement {
  const id = route.params?.id;
  return id ? <SavedDate key={id} id={id} /> : <DateForm />;
}

function SavedDate({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const event = useDateEvent(id);
  return event ? <DateForm event={event} /> : <AbsentRecord title={t('dates.edit')} record={event} />;
}
