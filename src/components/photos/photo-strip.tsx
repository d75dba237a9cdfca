import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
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
  return (
    <Inline>
      {names.map((name, index) => (
        <View key={name}>
          <Touchable
            label={t('photos.numbered', { number: index + 1, total: names.length })}
            onPress={() => openSheet(<PhotoViewer names={names} first={index} />)}
          >
            <Thumbnail name={name} />
          </Touchable>
          {onRemove && (
            <IconButton
              icon="close-circle"
              tone="secondary"
              label={t('photos.removeNumbered', { number: index + 1 })}
              onPress={() => onRemove(name)}
            />
          )}
        </View>
      ))}
    </Inline>
  );
}
