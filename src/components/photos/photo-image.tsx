import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADIUS, THEMES } from '@/constants/theme';
import { usePhoto } from '@/hooks/photos/use-photo';
import { themedStyles } from '@/hooks/use-theme';

const THUMBNAIL = 72;

interface Props extends Pick<ImageProps, 'onLoad' | 'onError' | 'allowDownscaling' | 'contentFit'> {
  uri: string;
}

/** Fills its parent. What is transparent shows white in both themes, as on paper. */
export function PhotoImage({ uri, ...image }: Props): ReactElement {
  return (
    <Image
      {...image}
      source={{ uri }}
      accessibilityLabel=""
      // A copy in the disk cache would outlive the photo.
      cachePolicy="memory"
      recyclingKey={uri}
      style={useStyles().paper}
    />
  );
}

/** A small square of a photo. Always decoration. */
export function Thumbnail({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const { uri, reportUnreadable } = usePhoto(name, 'thumbnail');
  return (
    <View aria-hidden style={styles.thumbnail}>
      {uri === null && <Icon name="alert-circle-outline" />}
      {uri ? <PhotoImage uri={uri} onError={reportUnreadable} /> : null}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  paper: { ...StyleSheet.absoluteFill, backgroundColor: THEMES.light.card },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: theme.muted,
    backgroundColor: theme.muted,
    overflow: 'hidden',
  },
}));
