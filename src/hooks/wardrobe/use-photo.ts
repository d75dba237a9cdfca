import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { photoNameOf } from '@/domain/wardrobe/photo';
import { useServices } from '@/hooks/use-app';

interface Photo {
  /** Undefined while it is looked for. Null when there is none, or it is missing or unreadable. */
  uri: string | null | undefined;
  /** For the image view to say that it cannot draw the file. */
  reportUnreadable(): void;
}

export function usePhoto(name: string | null): Photo {
  const { photos } = useServices();
  const client = useQueryClient();
  const queryKey = ['photo', name];
  const { data } = useQuery({
    queryKey,
    queryFn: name === null ? skipToken : () => photos.uriOf(name).catch(() => null),
  });
  return { uri: name && data, reportUnreadable: () => void client.setQueryData(queryKey, null) };
}

/** Opens the picker. It gives the name of the photo that was kept, or null on a cancel. */
export function usePickPhoto(): () => Promise<string | null> {
  const { photos, newId } = useServices();
  return async () => {
    const name = photoNameOf(newId());
    return (await photos.pick(name)) ? name : null;
  };
}
