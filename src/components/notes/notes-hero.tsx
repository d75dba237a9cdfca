import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { NoteKind, NoteSummary } from '@/domain/records/note';
import { useFormat } from '@/hooks/use-settings';
import { yearOf } from '@/utils/days';

import { NOTE_SYMBOLS } from './note-icon';

interface Props {
  kind: NoteKind | null;
  count: number;
  /** A moment from this day of an earlier year. */
  memory: NoteSummary | null;
  onOpen(id: string): void;
}

export function NotesHero({ kind, count, memory, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Stack padded gap="xs">
        <Caption>{t('notes.notebook')}</Caption>
        <Figure variant="hero">{t(`notes.count.${kind ?? 'note'}`, { count })}</Figure>
      </Stack>
      {memory && (kind ?? memory.kind) === memory.kind && (
        <Touchable label={null} onPress={() => onOpen(memory.id)}>
          <CardFooter>
            <Inline nowrap gap="md">
              <Icon {...NOTE_SYMBOLS.moment} />
              <Stack fill gap="xxs">
                <Caption>{t('notes.onThisDay', { year: format.year(yearOf(memory.date)) })}</Caption>
                <Text variant="row">{memory.title}</Text>
              </Stack>
              <Icon name="chevron-forward" size={16} />
            </Inline>
          </CardFooter>
        </Touchable>
      )}
    </Card>
  );
}
