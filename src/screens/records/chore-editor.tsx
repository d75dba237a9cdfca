import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoreForm } from '@/components/chores/chore-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { useChore } from '@/hooks/records/use-chores';

export function ChoreEditorScreen({ route }: ScreenProps<'ChoreEditor'>): ReactElement {
  const id = route.params?.id;
  return id ? <SavedChore key={id} id={id} /> : <ChoreForm />;
}

function SavedChore({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const chore = useChore(id);
  return chore ? <ChoreForm chore={chore} /> : <AbsentRecord title={t('chores.edit')} record={chore} />;
}
