import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACE } from '@/constants/theme';
import { fitted, type Size } from '@/domain/photo';
import { usePhoto } from '@/hooks/photos/use-photo';
import { useZoom } from '@/hooks/photos/use-zoom';

import { PhotoImage } from './photo-image';

const STEP = 2;

interface Props {
  name: string;
  /** Buttons on either side of those that zoom. */
  before: ReactNode;
  after: ReactNode;
}

/** A whole photo in the room that is left, over its buttons. */
export function ZoomablePhoto({ name, before, after }: Props): ReactElement {
  const { t } = useTranslation();
  const { uri, reportUnreadable } = usePhoto(name, 'full');
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const [natural, setNatural] = useState<Size>();
  const size = fitted(natural ?? frame, frame, Infinity);
  const { gesture, style, zoomBy } = useZoom(frame, size);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
          style={styles.frame}
        >
          {uri === null && <EmptyState icon="image-outline" message={t('photos.lost')} />}
          {uri ? (
            <Animated.View aria-hidden style={[size, styles.picture, !natural && styles.loading, style]}>
              <PhotoImage
                uri={uri}
                allowDownscaling={false}
                onLoad={({ source }) => setNatural(source)}
                onError={reportUnreadable}
              />
            </Animated.View>
          ) : null}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        {before}
        <IconButton
          icon="remove-circle-outline"
          label={t('photos.zoomOut')}
          onPress={() => zoomBy(1 / STEP)}
        />
        <IconButton icon="add-circle-outline" label={t('photos.zoomIn')} onPress={() => zoomBy(STEP)} />
        {after}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
  loading: { opacity: 0 },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xl, padding: SPACE.sm },
});
