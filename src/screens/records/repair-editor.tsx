import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RepairForm } from '@/components/repairs/repair-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { useRepair } from '@/hooks/records/use-repairs';

export function RepairEditorScreen({ route }: ScreenProps<'RepairEditor'>): ReactElement {
  const id = route.params?.id;
  return id ? <SavedRepair key={id} id={id} /> : <RepairForm />;
}

function SavedRepair({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const repair = useRepair(id);
  return repair ? <RepairForm repair={repair} /> : <AbsentRecord title={t('repairs.edit')} record={repair} />;
}
