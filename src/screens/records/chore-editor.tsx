import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoreForm } from '@/components/chores/chore-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { useChore } from '@/hooks/records/use-chores';

export function ChoreEditorScreen({ route }: ScreenProps<'ChoreEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const chore = useChore(id);
  if (id && !chore) return <AbsentRecord title={t('chores.edit')} record={chore} />;
  return <ChoreForm key={chore?.id} chore={chore ?? undefined} />;
}
