import type { ReactElement } from 'react';

import { IconDisc, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { NoteKind } from '@/domain/records/note';

export const NOTE_SYMBOLS = {
  note: { name: 'document-text', tone: 'secondary' },
  wishlist: { name: 'heart', tone: 'negative' },
  moment: { name: 'sparkles', tone: 'accentIcon' },
} as const satisfies Record<NoteKind, { name: IconName; tone: Tone }>;

export function NoteIcon({ kind }: { kind: NoteKind }): ReactElement {
  return <IconDisc {...NOTE_SYMBOLS[kind]} />;
}
