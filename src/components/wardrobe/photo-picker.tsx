import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoButtons } from '@/components/photos/photo-buttons';
import { Button } from '@/components/ui/button';
import { PIXELS } from '@/domain/photo';
import { usePickPhoto } from '@/hooks/photos/use-pick-photo';

import { PhotoCard } from './photo-card';
import type { PictureProps } from './piece-picture';

interface Props extends Pick<PictureProps, 'piece'> {
  onChange(photo: string | null): void;
}

export function PhotoPicker({ piece, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const picking = usePickPhoto(PIXELS.plain, onChange);
  return (
    <PhotoCard piece={piece} size={132}>
      <PhotoButtons {...picking} replaces={piece.photo !== null} />
      {piece.photo !== null && (
        <Button variant="plain" label={t('photos.remove')} onPress={() => onChange(null)} />
      )}
    </PhotoCard>
  );
}
