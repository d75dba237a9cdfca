import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { usePhoto } from '@/hooks/photos/use-photo';
import { openSheet } from '@/store/sheets.store';

import { type PictureProps, PiecePicture } from './piece-picture';

interface Props extends Pick<PictureProps, 'piece'> {
  size: number;
  children: ReactNode;
}

/** A piece's large picture, which opens the viewer. It says so when the photo is missing or cannot be read. */
export function PhotoCard({ piece, size, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { photo } = piece;
  const { uri } = usePhoto(photo, 'full');
  const picture = <PiecePicture whole piece={piece} size={size} />;
  return (
    <Card>
      <View style={styles.inset}>
        {photo !== null && uri !== null ? (
          <Touchable label={t('photos.view')} onPress={() => openSheet(<PhotoViewer names={[photo]} />)}>
            {picture}
          </Touchable>
        ) : (
          picture
        )}
      </View>
      <Stack padded gap="md">
        {photo !== null && uri === null && <Notice message={t('wardrobe.photoLost')} />}
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ inset: { alignItems: 'center', paddingTop: SPACE.lg } });
