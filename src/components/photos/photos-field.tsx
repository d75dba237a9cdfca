import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { FormRow } from '@/components/ui/form/form-row';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import { Inline } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';
import { usePhotoList } from '@/hooks/photos/use-photo-list';

import { PhotoStrip } from './photo-strip';
import { PhotoWait } from './photo-wait';

/** A form's photos. It is one row until there are any. */
export function PhotosField<Typed extends FieldValues>(props: FieldProps<Typed, string[]>): ReactElement {
  const { t } = useTranslation();
  const [{ value, onChange, label, hint }] = useField<Typed, string[]>(props);
  const { pick, remove, busy, isFull, problem } = usePhotoList(value, onChange);
  const look = { tone: 'accentIcon', disabled: busy || isFull } as const;
  return (
    <View>
      <FormRow label={label} hint={isFull ? t('photos.full', { limit: value.length }) : hint} error={problem}>
        <Inline nowrap gap="xs">
          {busy && <PhotoWait />}
          <IconButton
            {...look}
            icon="camera-outline"
            label={t('photos.take')}
            onPress={() => pick('camera')}
          />
          <IconButton
            {...look}
            icon="images-outline"
            label={t('photos.add')}
            onPress={() => pick('library')}
          />
        </Inline>
      </FormRow>
      {value.length > 0 && (
        <View role="group" aria-label={label} style={styles.strip}>
          <PhotoStrip names={value} onRemove={remove} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg } });
