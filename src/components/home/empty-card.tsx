import type { ReactElement, ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/card';
import { FoldedAs } from '@/components/ui/empty-state';
import type { SegmentName } from '@/constants/routes';
import { useIsStartingOut } from '@/hooks/use-home';
import { useOpenSegment } from '@/hooks/use-navigator';

interface Props {
  title: string;
  segment: SegmentName;
  /** An `EmptyState`. */
  children: ReactNode;
}

/** A card of Home with nothing to show. It introduces its section at first, and folds once the app is in use. */
export function EmptyCard({ title, segment, children }: Props): ReactElement | null {
  const openSegment = useOpenSegment();
  const startingOut = useIsStartingOut();
  if (startingOut === undefined) return null;

  return (
    <Card>
      {startingOut && <CardHeader title={title} onPress={() => openSegment(segment)} />}
      <FoldedAs value={startingOut ? null : title}>{children}</FoldedAs>
    </Card>
  );
}
