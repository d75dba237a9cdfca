import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RepairForm } from '@/components/repairs/repair-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { useRepair } from '@/hooks/records/use-repairs';

export function RepairEditorScreen({ route }: ScreenProps<'RepairEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const repair = useRepair(id);
  if (id && !repair) return <AbsentRecord title={t('repairs.edit')} record={repair} />;
  return (
    <RepairForm key={repair?.id} repair={repair ?? undefined} itemId={route.params?.itemId || undefined} />
  );
}
