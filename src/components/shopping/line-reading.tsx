import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Icon } from '@/components/ui/icon';
import { Caption, Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { filingOf, type Resolved } from '@/domain/shopping/resolved';
import { useOutcomeWords } from '@/hooks/shopping/use-outcome-words';
import { useFormat } from '@/hooks/use-settings';

const MOST_SHOWN = 4;
const PICTURE = 24;

/** What typed words will become on the list. It keeps a line's room while there are none. */
export function LineReading({ lines }: { lines: readonly Resolved[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outcomeWords = useOutcomeWords('sum');
  return (
    <View role="group" aria-label={t('paste.oneLine.reading')} style={styles.reading}>
      {lines.slice(0, MOST_SHOWN).map((line, index) => (
        <View key={index} style={styles.line}>
          <GoodPicture
            name={line.name}
            picture={line.item?.picture}
            categoryId={filingOf(line).categoryId}
            size={PICTURE}
          />
          <Text variant="chipActive" style={styles.words}>
            {line.name}{' '}
            <Text variant="chipActive" tone="accentText">
              {format.quantity(line.quantity, line.unit)}
            </Text>
            <Caption>{outcomeWords(line).map((words) => ` · ${words}`)}</Caption>
          </Text>
        </View>
      ))}
      {lines.length > MOST_SHOWN && <Icon name="ellipsis-horizontal" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {
    gap: SPACE.xs,
    minHeight: PICTURE + 2 * SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flexShrink: 1 },
});
