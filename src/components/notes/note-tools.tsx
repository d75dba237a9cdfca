import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { ShareSheet } from '@/components/ui/overlay/share-sheet';
import { SPACE } from '@/constants/theme';
import { tickedLinesOf, withTicks } from '@/domain/records/checklist';
import type { TypedNote } from '@/hooks/records/use-note-form';
import type { Form } from '@/hooks/use-form';
import { openSheet } from '@/store/sheets.store';

interface Props {
  form: Form<TypedNote>;
  onMakeBoxes(body: string): void;
}

/** Above the text, where a long one cannot push them out of reach. */
export function NoteTools({ form, onMakeBoxes }: Props): ReactElement {
  const { t } = useTranslation();
  const [kind, title, body] = useWatch({ control: form.control, name: ['kind', 'title', 'body'] });
  const ticked = tickedLinesOf(body);
  const text = [title.trim(), body.trimEnd()].filter(Boolean).join('\n\n');
  return (
    <View style={styles.tools}>
      <ChipRow scrolls>
        {kind !== 'wishlist' && (
          <Chip icon="checkbox-outline" label={t('notes.checklist')} onPress={() => onMakeBoxes(body)} />
        )}
        {text !== '' && (
          <Chip
            icon="share-outline"
            label={t('notes.share')}
            onPress={() => openSheet(<ShareSheet title={t('notes.share')} text={text} fileName="note.txt" />)}
          />
        )}
        {ticked.length > 0 && (
          <Chip
            icon="refresh"
            label={t('notes.untickAll')}
            onPress={() => form.set('body', withTicks(body, ticked, false))}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ tools: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs } });
