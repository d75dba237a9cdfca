import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { PhotoSource } from '@/domain/photo';
import { useServices } from '@/hooks/use-app';
import { describeError } from '@/i18n/describe-error';

export interface PhotoPicking {
  pick(source: PhotoSource): void;
  busy: boolean;
  /** Why the last try failed. */
  problem: string | undefined;
}

/** Opens the camera or the library, and reports the name of the photo that was kept. */
export function usePickPhoto(pixels: number, onPicked: (name: string) => void): PhotoPicking {
  const { photos, newId } = useServices();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const report = useLatestCallback(onPicked);

  const pick = (source: PhotoSource): void => {
    setBusy(true);
    setProblem(undefined);
    void photos
      .pick(newId(), source, pixels)
      .then(
        (name) => name && report(name),
        (error: unknown) => setProblem(describeError(error)),
      )
      .finally(() => setBusy(false));
  };
  return { pick, busy, problem };
}
