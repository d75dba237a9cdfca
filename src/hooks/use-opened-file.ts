import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { PickedFile } from '@/services/files';
import { type FileScreen, useOpenedFileStore } from '@/store/opened-file.store';

/** Gives a screen, once, each file that was opened from elsewhere and is its to preview. */
export function useOpenedFile(screen: FileScreen, onFile: (file: PickedFile) => void, ready = true): void {
  const file = useOpenedFileStore((files) => files[screen]);
  const mayTake = useIsFocused() && ready;
  const take = useEffectEvent(onFile);
  useEffect(() => {
    if (!file || !mayTake) return;
    useOpenedFileStore.setState({}, true);
    take(file);
  }, [file, mayTake]);
}
