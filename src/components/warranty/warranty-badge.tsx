import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useFormat } from '@/hooks/use-settings';
import type { Day } from '@/utils/days';

/** Whether a warranty covers a day. It covers its last. */
export function WarrantyBadge({ until, on }: { until: Day; on: Day }): ReactElement {
  const { t } = useTranslation();
  const day = useFormat().fullDay(until);
  return on <= until ? (
    <Badge tone="positive" icon="shield-checkmark" label={t('warranty.covered', { day })} />
  ) : (
    <Badge icon="shield-outline" label={t('warranty.ended', { day })} />
  );
}
