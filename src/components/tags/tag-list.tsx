import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Inline } from '@/components/ui/layout';

export function TagList({ tags }: { tags: readonly string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Inline gap="xs">
      {tags.map((tag) => (
        <Badge key={tag} label={`#${tag}`} />
      ))}
    </Inline>
  );
}
