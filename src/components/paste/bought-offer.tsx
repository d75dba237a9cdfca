import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { hasArrived, type PastedLine } from '@/domain/paste/pasted-line';
import { useRecordId } from '@/hooks/use-form';

interface Props {
  bought: readonly PastedLine[];
  /** The id lasts as long as the offer shows, so a double tap adds once. */
  onAccept(id: string, again: boolean): void;
}

/** How a roommate's shopping arrives: ticked lines change nothing until this is pressed. */
export function BoughtOffer({ bought, onAccept }: Props): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId(undefined);
  const arrived = bought.filter(hasArrived).length;
  const count = bought.length - arrived;
  return (
    <>
      {count > 0 && (
        <Notice tone="positive" icon="checkmark-circle" message={t('paste.bought.offer', { count })}>
          <Button variant="secondary" label={t('paste.bought.accept')} onPress={() => onAccept(id, false)} />
        </Notice>
      )}
      {arrived > 0 && (
        <Notice
          tone="secondary"
          icon="checkmark-done"
          message={t('paste.bought.arrived', { count: arrived })}
        >
          <Button variant="plain" label={t('paste.bought.again')} onPress={() => onAccept(id, true)} />
        </Notice>
      )}
    </>
  );
}
