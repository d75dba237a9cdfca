import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useNavigator } from '@/hooks/use-navigator';

export function NoDates({ offersImport }: { offersImport?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <EmptyState
      icon="calendar-outline"
      message={t('dates.empty')}
      action={{ label: t('dates.addFirst'), onPress: () => navigator.navigate('DateEditor') }}
      alternative={
        offersImport
          ? { label: t('dateFiles.import'), onPress: () => navigator.navigate('DateFiles') }
          : undefined
      }
    />
  );
}
