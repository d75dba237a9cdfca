import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import type { PhotoPicking } from '@/hooks/photos/use-pick-photo';

import { PhotoWait } from './photo-wait';

interface Props extends PhotoPicking {
  /** The new photo takes the place of one that is there. */
  replaces?: boolean;
}

/** The camera and the library, under the reason why the last try failed. */
export function PhotoButtons({ pick, busy, problem, replaces }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {busy && <PhotoWait />}
      {problem ? <Notice tone="negative" message={problem} /> : null}
      <Inline>
        <Button
          grow
          variant="secondary"
          icon="camera-outline"
          label={t('photos.take')}
          disabled={busy}
          onPress={() => pick('camera')}
        />
        <Button
          grow
          variant="secondary"
          icon="images-outline"
          label={t(replaces ? 'photos.change' : 'photos.add')}
          disabled={busy}
          onPress={() => pick('library')}
        />
      </Inline>
    </>
  );
}
