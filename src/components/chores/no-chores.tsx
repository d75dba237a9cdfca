import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useNavigator } from '@/hooks/use-navigator';

export function NoChores(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      message={t('chores.empty')}
      action={{ label: t('chores.addFirst'), onPress: () => navigator.navigate('ChoreEditor') }}
    />
  );
}
