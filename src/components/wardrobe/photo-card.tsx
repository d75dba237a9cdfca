import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SPACE } from '@/constants/theme';
import { usePhoto } from '@/hooks/wardrobe/use-photo';

import { type PictureProps, PiecePicture } from './piece-picture';

interface Props extends Pick<PictureProps, 'piece' | 'size'> {
  children: ReactNode;
}

/** A piece's large picture. It says so when the photo is missing or cannot be read. */
export function PhotoCard({ piece, size, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { uri } = usePhoto(piece.photo);
  return (
    <Card>
      <View style={size !== undefined && styles.inset}>
        <PiecePicture whole piece={piece} size={size} />
      </View>
      <Stack padded gap="md">
        {piece.photo !== null && uri === null && <Notice message={t('wardrobe.photoLost')} />}
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ inset: { alignItems: 'center', paddingTop: SPACE.lg } });
