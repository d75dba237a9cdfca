import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACE, TYPE } from '@/constants/theme';
import { type ListText, problemOf, type ReadLine, readList } from '@/domain/paste/read-list';
import { quantityMeant, type Suggestion } from '@/domain/shopping/suggestion';
import type { Goods } from '@/domain/stock/item';
import { useReading } from '@/hooks/paste/use-paste';
import { useSuggestions } from '@/hooks/shopping/use-shopping';
import { useFormat } from '@/hooks/use-settings';

import { SuggestionStrip } from './suggestion-strip';

const MOST_SHOWN = 8;

interface Props {
  typed: ListText;
  onPick(goods: Goods): void;
}

/** How the line is being read, and what its name might be short for. */
export function OneLineReading({ typed, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const read = (useReading(typed) ?? []).filter(({ problem }) => !problem);
  // A suggestion brings its own unit, so it starts from the line as typed and not as stock completed it.
  const [first, second] = readList(typed) ?? [];
  if (!first || problemOf(first, 'shopping')) return null;
  return (
    <>
      <View role="group" aria-label={t('paste.oneLine.reading')} style={styles.reading}>
        <Icon name="return-down-forward" size={18} />
        {read.slice(0, MOST_SHOWN).map(({ name, quantity, unit }, index) => (
          <Text key={index} variant="chipActive" style={styles.line}>
            {name}{' '}
            <Text variant="chipActive" tone="accentText">
              {format.quantity(quantity, unit)}
            </Text>
          </Text>
        ))}
        {read.length > MOST_SHOWN && <Icon name="ellipsis-horizontal" size={18} />}
      </View>
      {!second && <Completions line={first} onPick={onPick} />}
    </>
  );
}

function Completions({ line, onPick }: { line: ReadLine } & Pick<Props, 'onPick'>): ReactElement {
  const pick = (known: Suggestion): void =>
    onPick({
      name: known.name,
      unit: line.unit || known.unit,
      quantity: line.unit ? line.quantity : quantityMeant(line.quantity, known),
    });
  return <SuggestionStrip suggestions={useSuggestions(line.name)} onPick={pick} />;
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    minHeight: TYPE.chipActive.lineHeight + 2 * SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  line: { flexShrink: 1 },
});
