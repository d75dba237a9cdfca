import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { openSheet } from '@/store/sheets.store';

import { Thumbnail } from './photo-image';
import { PhotoViewer } from './photo-viewer';

interface Props {
  names: readonly string[];
  onRemove?: (name: string) => void;
}

/** A record's thumbnails, each of which opens the viewer. */
export function PhotoStrip({ names, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline>
      {names.map((name, index) => (
        <View key={name} style={onRemove && styles.removable}>
          <Touchable
            label={t('photos.numbered', { number: index + 1, total: names.length })}
            onPress={() => openSheet(<PhotoViewer names={names} first={index} />)}
          >
            <Thumbnail name={name} />
          </Touchable>
          {onRemove && (
            <Touchable
              label={t('photos.removeNumbered', { number: index + 1 })}
              onPress={() => onRemove(name)}
              style={styles.corner}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} tone="text" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((theme) => ({
  // The cross is centred on the picture's corner, and must lie inside its parent to be tapped on Android.
  removable: { paddingTop: SIZE.touch / 2, paddingRight: SIZE.touch / 2 },
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  cross: { padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: theme.muted },
}));
