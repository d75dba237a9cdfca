import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayLeaf } from '@/components/dates/day-leaf';
import { Thumbnail } from '@/components/photos/photo-image';
import { TagList } from '@/components/tags/tag-list';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Inline } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { checklistOf, excerptOf, isEchoOf, type NoteSummary } from '@/domain/records/note';
import { useDayName } from '@/hooks/use-day-name';
import { themedStyles } from '@/hooks/use-theme';

import { Checklist } from './checklist';
import { NoteIcon } from './note-icon';

export function NoteCard({ note, onPress }: { note: NoteSummary; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName();
  const styles = useStyles();
  const lines = checklistOf(note);
  const kind = t(`notes.kinds.${note.kind}`);
  const isUntitled = isEchoOf(note.title, lines[0]?.text ?? excerptOf(note)[0]);
  return (
    <Card>
      <Touchable label={null} onPress={onPress} style={[styles.card, lines.length > 0 && styles.overList]}>
        <Inline nowrap gap="md">
          {note.kind === 'moment' ? <DayLeaf day={note.date} /> : <NoteIcon kind={note.kind} />}
          <Inline fill spread gap="xs">
            <View style={styles.words}>
              <Text variant="row">{isUntitled ? kind : note.title}</Text>
              <Caption>{isUntitled ? dayName(note.date) : `${kind} · ${dayName(note.date)}`}</Caption>
            </View>
            {note.pinned && <Badge tone="accentText" icon="bookmark" label={t('notes.pinned')} />}
          </Inline>
        </Inline>
        {lines.length === 0 && <Excerpt note={note} />}
        {!!note.photos?.length && (
          <Inline>
            {note.photos.map((name) => (
              <Thumbnail key={name} name={name} />
            ))}
          </Inline>
        )}
        <TagList tags={note.tags} />
      </Touchable>
      {lines.length > 0 && <Checklist key={note.id} id={note.id} lines={lines} glimpse={8} />}
    </Card>
  );
}

/** A note reads as plain text, and a moment as a quotation. */
function Excerpt({ note }: { note: NoteSummary }): ReactElement | null {
  const styles = useStyles();
  const lines = excerptOf(note);
  if (lines.length === 0) return null;
  return note.kind === 'moment' ? (
    <View style={styles.quotation}>
      <Text variant="prose">{lines.join('\n')}</Text>
    </View>
  ) : (
    <Text variant="chip" tone="secondary">
      {lines.join('\n')}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { gap: SPACE.md, padding: SPACE.lg },
  overList: { paddingBottom: SPACE.xs },
  words: { flexShrink: 1 },
  quotation: { paddingLeft: SPACE.md, borderLeftWidth: 3, borderLeftColor: theme.accent },
}));
