import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import type { Craving } from '@/domain/savings/craving';

import type { Decide } from './use-decide';

export function DecisionButtons({ craving, onDecide }: { craving: Craving; onDecide: Decide }): ReactElement {
  const { t } = useTranslation();
  const named = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: `${label} ${craving.name}`,
  });
  return (
    <Inline>
      <Button
        grow
        variant="secondary"
        {...named(t('cravings.statuses.bought'))}
        onPress={() => onDecide(craving, 'bought')}
      />
      <Button grow {...named(t('cravings.resist'))} onPress={() => onDecide(craving, 'resisted')} />
    </Inline>
  );
}
