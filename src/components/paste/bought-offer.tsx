import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useRecordId } from '@/hooks/use-form';

interface Props {
  count: number;
  /** The id lasts as long as the offer shows, so a double tap adds once. */
  onAccept(id: string): void;
}

/** How a roommate's shopping arrives: ticked lines change nothing until this is pressed. */
export function BoughtOffer({ count, onAccept }: Props): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId(undefined);
  return (
    <Notice tone="positive" icon="checkmark-circle" message={t('paste.bought.offer', { count })}>
      <Button variant="secondary" label={t('paste.bought.accept')} onPress={() => onAccept(id)} />
    </Notice>
  );
}
