import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { usePhotoRoom } from '@/hooks/photos/use-photo';
import { useFormat } from '@/hooks/use-settings';

/** How much room the photos take, once there are any. */
export function PhotoRoomRow(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const room = usePhotoRoom();
  if (!room?.count) return null;

  return (
    <Row
      icon={<IconDisc name="images" />}
      title={t('photos.label')}
      caption={t('photos.stored', { count: room.count })}
      // Rounded up, so that one small photo is not 0 MB.
      figure={t('photos.megabytes', { size: format.number(Math.ceil(room.bytes / 100_000) / 10) })}
    />
  );
}
