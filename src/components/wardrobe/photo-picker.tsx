import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { usePickPhoto } from '@/hooks/wardrobe/use-photo';

import { PhotoCard } from './photo-card';
import type { PictureProps } from './piece-picture';

interface Props extends Pick<PictureProps, 'piece'> {
  onChange(photo: string | null): void;
}

export function PhotoPicker({ piece, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto();
  const [state, setState] = useState<'ready' | 'picking' | 'failed'>('ready');

  const pick = (): void => {
    setState('picking');
    pickPhoto().then(
      (photo) => {
        if (photo) onChange(photo);
        setState('ready');
      },
      () => setState('failed'),
    );
  };

  return (
    <PhotoCard piece={piece} size={132}>
      {state === 'failed' && <Notice tone="negative" message={t('wardrobe.photoFailed')} />}
      <Inline>
        <Button
          grow
          variant="secondary"
          icon="image-outline"
          label={t(piece.photo ? 'wardrobe.changePhoto' : 'wardrobe.addPhoto')}
          disabled={state === 'picking'}
          onPress={pick}
        />
        {piece.photo !== null && (
          <Button grow variant="secondary" label={t('wardrobe.removePhoto')} onPress={() => onChange(null)} />
        )}
      </Inline>
    </PhotoCard>
  );
}
