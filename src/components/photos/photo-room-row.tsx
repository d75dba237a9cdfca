import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { usePhotoRoom } from '@/hooks/photos/use-photo';
import { useFormat } from '@/hooks/use-settings';

/** How much room the photos take. */
export function PhotoRoomRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const room = usePhotoRoom();
  return (
    <Row
      icon={<IconDisc name="images" />}
      title={t('photos.label')}
      caption={t('photos.stored', { count: room?.count ?? 0 })}
      // Rounded up, so that one small photo is not 0 MB.
      figure={room && t('photos.megabytes', { size: format.number(Math.ceil(room.bytes / 100_000) / 10) })}
    />
  );
}
