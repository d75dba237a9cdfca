import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Caption } from '@/components/ui/text';
import { usePhotoList } from '@/hooks/photos/use-photo-list';
import { useSheet } from '@/hooks/use-sheet';
import { openSheet } from '@/store/sheets.store';

import { PhotoButtons } from './photo-buttons';
import { PhotoStrip } from './photo-strip';

interface Props {
  names: string[];
  onChange(names: string[]): void;
}

/** Each change goes to the form beneath at once, so closing loses nothing. */
function PhotosSheet({ names: initial, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [names, setNames] = useState(initial);
  const { remove, isFull, ...picking } = usePhotoList(names, (changed) => {
    setNames(changed);
    onChange(changed);
  });
  return (
    <Sheet
      title={t('photos.label')}
      footer={names.length > 0 && <Button label={t('photos.done')} disabled={picking.busy} onPress={close} />}
    >
      {names.length > 0 && <PhotoStrip names={names} onRemove={remove} />}
      {isFull ? (
        <Caption>{t('photos.full', { limit: names.length })}</Caption>
      ) : (
        <PhotoButtons {...picking} />
      )}
    </Sheet>
  );
}

/** The photos of a form that has no room for them, such as the keypad. */
export function PhotosChip({ names, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const count = names.length;
  return (
    <Chip
      icon={count > 0 ? 'camera' : 'camera-outline'}
      label={count > 0 ? t('photos.count', { count }) : t('photos.photo')}
      onPress={() => openSheet(<PhotosSheet names={names} onChange={onChange} />)}
    />
  );
}
