import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Text } from '@/components/ui/text';
import { useSaveResisted } from '@/hooks/savings/use-cravings';

import { CravingForm } from './craving-form';

/** "I just resisted this": adds a craving that is already resisted. */
export function ResistedSheet({ heading }: { heading?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveResisted();
  const title = t('cravings.justResisted');
  return (
    <CravingForm title={title} heading={heading} undecided={false} save={(details) => save.attempt(details)}>
      {heading ? <Text variant="section">{title}</Text> : null}
      <Caption>{t('cravings.goesToNestEgg')}</Caption>
    </CravingForm>
  );
}
