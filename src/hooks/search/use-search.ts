import { useState } from 'react';

import { listHits, searchHousehold } from '@/db/search/search';
import type { Hit, SearchGroup, SearchResults } from '@/domain/search';
import { type Paged, usePagedRead, useRead } from '@/hooks/use-read';

/** One search runs at a time. Of what is typed meanwhile, only the last text is searched for. */
export function useSearch(typed: string): SearchResults | undefined {
  const [asked, setAsked] = useState(typed);
  const results = useRead(searchHousehold, asked);
  if (asked !== typed && results?.typed === asked) setAsked(typed);
  return results;
}

export const useHits = (group: SearchGroup, typed: string): Paged<Hit> =>
  usePagedRead(listHits, group, typed);
