import { listRecentTags } from '@/db/tags';

import { useRead } from './use-read';

export const useRecentTags = (): string[] | undefined => useRead(listRecentTags);
