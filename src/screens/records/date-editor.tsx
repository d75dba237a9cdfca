import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateForm } from '@/components/dates/date-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { useDateEvent } from '@/hooks/records/use-dates';

export function DateEditorScreen({ route }: ScreenProps<'DateEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const event = useDateEvent(id);
  if (id && !event) return <AbsentRecord title={t('dates.edit')} record={event} />;
  return <DateForm key={event?.id} event={event ?? undefined} />;
}
