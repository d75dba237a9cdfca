import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { MOST_PHOTOS, PIXELS } from '@/domain/photo';
import { i18n } from '@/i18n/i18n';
import { hideToast, showToast, useToastStore } from '@/store/toast.store';

import { type PhotoPicking, usePickPhoto } from './use-pick-photo';

interface PhotoList extends PhotoPicking {
  isFull: boolean;
  remove(name: string): void;
}

/** The Undo changes a form, so it cannot outlast it. */
function withdrawUndo(): void {
  if (useToastStore.getState().toast?.message === i18n.t('photos.removed')) hideToast();
}

/** Adds to and removes from the photos of a form. */
export function usePhotoList(names: string[], onChange: (names: string[]) => void): PhotoList {
  const insert = useLatestCallback((name: string, index: number) => {
    if (names.length >= MOST_PHOTOS || names.includes(name)) return;
    onChange([...names.slice(0, index), name, ...names.slice(index)]);
  });
  const picking = usePickPhoto(PIXELS.legible, (name) => insert(name, names.length));
  useEffect(() => withdrawUndo, []);

  return {
    ...picking,
    isFull: names.length >= MOST_PHOTOS,
    remove(name) {
      onChange(names.filter((other) => other !== name));
      showToast({ message: i18n.t('photos.removed'), undo: () => insert(name, names.indexOf(name)) });
    },
  };
}
