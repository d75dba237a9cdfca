import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { IconButton } from '../button';
import { Icon } from '../icon';
import { Inline } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface Props {
  title: string;
  /** What an arrow moves by, for its name. */
  unit: 'month' | 'year' | 'years';
  /** An arrow with nowhere to go is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  onPressTitle(): void;
}

/** A month or year between two arrows. */
export function Pager({ title, unit, onPrevious, onNext, onPressTitle }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline nowrap spread>
      <IconButton
        icon="chevron-back"
        label={t(`calendar.previous.${unit}`)}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Touchable label={title} onPress={onPressTitle} style={styles.title}>
        <Text variant="section" align="center" style={styles.words}>
          {title}
        </Text>
        <Icon name="chevron-expand" size={14} />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t(`calendar.next.${unit}`)}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
