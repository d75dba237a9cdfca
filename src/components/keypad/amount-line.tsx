import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

/** More characters than this fit a small phone only in smaller type. */
const LONG_AMOUNT = 7;
/** As a share of the font size. */
const DIGIT_WIDTH = 0.66;
const LARGEST_SCALE = 1.2;

interface Props {
  /** The currency's. */
  sign: string;
  placeholder: string;
  value: string;
  onChange(typed: string): void;
  onSubmit(): void;
  onPressIn(): void;
  ref: Ref<TextInput>;
}

/**
 * The amount as it is typed. It is a real field, so that pasting and a hardware keyboard work, but
 * it never calls up the system keyboard. With no composed input to break, it can be controlled.
 */
export function AmountLine({
  sign,
  placeholder,
  value,
  onChange,
  onSubmit,
  onPressIn,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
  const { fontSize } = value.length > LONG_AMOUNT ? TYPE.tile : TYPE.pageTitle;
  const width = Math.max(value.length, placeholder.length) * DIGIT_WIDTH * fontSize * scale + SPACE.xs;
  return (
    <View style={styles.line}>
      <Text variant="tile" tone="accentIcon" maxFontSizeMultiplier={LARGEST_SCALE}>
        {sign}
      </Text>
      <TextInput
        autoFocus
        ref={ref}
        aria-label={t('fields.amount')}
        inputMode="none"
        autoComplete="off"
        maxFontSizeMultiplier={LARGEST_SCALE}
        placeholder={placeholder}
        placeholderTextColor={theme.secondary}
        cursorColor={theme.accentIcon}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onPressIn={onPressIn}
        style={[styles.amount, { width, fontSize }]}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%', marginLeft: 'auto' },
  amount: {
    flexShrink: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    padding: 0,
    color: theme.text,
    fontFamily: TYPE.pageTitle.fontFamily,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
