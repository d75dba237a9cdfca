import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZE, SPACE } from '@/constants/theme';
import type { NoteLine } from '@/domain/records/checklist';
import { PREVIEW_LENGTH } from '@/domain/records/note';
import { useTickNoteLines, useUntickNote } from '@/hooks/records/use-notes';
import { useServices } from '@/hooks/use-app';
import { shortened } from '@/utils/text';

const MORE_AT_ONCE = 50;

interface Props {
  id: string;
  lines: NoteLine[];
  /** How many lines show until more are asked for. */
  glimpse: number;
}

/** A note's lines on its card, with boxes that tick there. */
export function Checklist({ id, lines, glimpse }: Props): ReactElement {
  const { t } = useTranslation();
  const { shell } = useServices();
  const tick = useTickNoteLines();
  const untick = useUntickNote();
  const [shown, setShown] = useState(glimpse);
  const total = lines.filter(({ ticked }) => ticked !== null).length;
  const done = lines.filter(({ ticked }) => ticked).length;

  const renderLine = (line: NoteLine): ReactElement => {
    const { index, ticked } = line;
    const text = shortened(line.text, PREVIEW_LENGTH);
    if (ticked === null)
      return (
        <Text key={index} variant="chip" tone="secondary">
          {text}
        </Text>
      );
    const toggle = (): void => {
      shell.tap();
      tick.run({ id, lines: [line] }, !ticked);
    };
    return (
      <Touchable
        key={index}
        role="checkbox"
        label={text}
        aria-checked={ticked}
        onPress={toggle}
        style={styles.line}
      >
        <View style={styles.box}>
          <Icon
            name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={ticked ? 'accentIcon' : 'outline'}
          />
        </View>
        <Text
          variant="chip"
          tone={ticked ? 'secondary' : 'text'}
          style={[styles.words, ticked && styles.ticked]}
        >
          {text}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.list}>
      {lines.slice(0, shown).map(renderLine)}
      <View style={styles.foot}>
        <Inline spread>
          <Caption tabular>{t('chores.progress', { done, total })}</Caption>
          {done > 0 && <Button variant="plain" label={t('notes.untickAll')} onPress={() => untick.run(id)} />}
          {lines.length > shown && (
            <Button
              variant="plain"
              label={t('home.more', { number: lines.length - shown })}
              onPress={() => setShown(shown + MORE_AT_ONCE)}
            />
          )}
        </Inline>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  box: { width: SIZE.iconSlot, alignItems: 'center' },
  words: { flex: 1 },
  ticked: { textDecorationLine: 'line-through' },
  foot: { minHeight: SIZE.touch, justifyContent: 'center' },
});
