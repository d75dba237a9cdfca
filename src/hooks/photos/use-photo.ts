import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-app';

interface Photo {
  /** Undefined while it is looked for. Null when there is none, or it is missing or unreadable. */
  uri: string | null | undefined;
  /** For the image view to say that it cannot draw the file. */
  reportUnreadable(): void;
}

export function usePhoto(name: string | null, size: 'thumbnail' | 'full'): Photo {
  const { photos } = useServices();
  const client = useQueryClient();
  const queryKey = ['photo', name, size];
  // On a full disk no thumbnail can be made, and the photo itself stands in.
  const find = (file: string): Promise<string | null> =>
    size === 'full' ? photos.uriOf(file) : photos.thumbnailOf(file).catch(() => photos.uriOf(file));
  const { data } = useQuery({
    queryKey,
    queryFn: name === null ? skipToken : () => find(name).catch(() => null),
  });
  return { uri: name && data, reportUnreadable: () => void client.setQueryData(queryKey, null) };
}

/** All photos on the phone, with those that only the trash or a safety copy still needs. */
export function usePhotoRoom(): { count: number; bytes: number } | undefined {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['photo room'],
    queryFn: async () => ({ count: (await photos.list()).length, bytes: await photos.totalSize() }),
    // Picking and sweeping change it without a write.
    refetchOnMount: 'always',
    throwOnError: false,
  }).data;
}
