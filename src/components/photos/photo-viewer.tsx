import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/theme';
import { useServices } from '@/hooks/use-app';
import { useBack } from '@/hooks/use-back';
import { useSheetExit } from '@/hooks/use-leave-guard';
import { SheetState } from '@/hooks/use-sheet';
import { themedStyles } from '@/hooks/use-theme';
import { showFailure } from '@/hooks/use-write';

import { ZoomablePhoto } from './zoomable-photo';

interface Props {
  names: readonly string[];
  /** The one to begin with. */
  first?: number;
}

/** A record's photos on the whole screen. Show it with `openSheet`, so that it can cover a sheet. */
export function PhotoViewer({ names, first = 0 }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { photos } = useServices();
  const state = use(SheetState);
  const [index, setIndex] = useState(first);
  const leave = useSheetExit(false);
  useBack(state === 'onTop', leave);

  const name = names[index];
  if (state === 'closing' || !name) return null;

  const isAlone = names.length === 1;
  const title = isAlone
    ? t('photos.photo')
    : t('photos.numbered', { number: index + 1, total: names.length });
  const turn = (by: number): void => setIndex((index + by + names.length) % names.length);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={leave}
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <IconButton icon="close" label={t('actions.close')} onPress={leave} />
        <Text role="heading" variant="sheetTitle" align="center" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="share-outline"
          label={t('photos.share')}
          onPress={() => void photos.share(name).catch(showFailure)}
        />
      </View>
      <ZoomablePhoto
        key={name}
        name={name}
        before={
          !isAlone && <IconButton icon="chevron-back" label={t('photos.previous')} onPress={() => turn(-1)} />
        }
        after={
          !isAlone && <IconButton icon="chevron-forward" label={t('photos.next')} onPress={() => turn(1)} />
        }
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  viewer: { ...StyleSheet.absoluteFill, backgroundColor: theme.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.sm,
    marginVertical: SPACE.xs,
  },
  title: { flex: 1 },
}));
