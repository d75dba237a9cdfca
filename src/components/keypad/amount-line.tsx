import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles, useTheme } from '@/hooks/use-theme';

/** More characters than this fit a small phone only in smaller type. */
const LONG_AMOUNT = 7;

interface Props {
  value: string;
  onChange(typed: string): void;
  onSubmit(): void;
  onPressIn(): void;
  ref: Ref<TextInput>;
  /** Chips, at the right. */
  children?: ReactNode;
}

/**
 * The amount as it is typed. It is a real field, so that pasting and a hardware keyboard work, but
 * it never calls up the system keyboard. With no composed input to break, it can be controlled.
 */
export function AmountLine({ value, onChange, onSubmit, onPressIn, ref, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormat();
  return (
    <View style={styles.line}>
      <Text variant="tile" tone="accentIcon" maxFontSizeMultiplier={1.2}>
        {format.symbol}
      </Text>
      <TextInput
        autoFocus
        ref={ref}
        aria-label={t('fields.amount')}
        inputMode="none"
        autoComplete="off"
        maxFontSizeMultiplier={1.2}
        placeholder={format.typedMoney(0)}
        placeholderTextColor={theme.secondary}
        cursorColor={theme.accentIcon}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onPressIn={onPressIn}
        style={[styles.amount, value.length > LONG_AMOUNT && styles.long]}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  amount: {
    flexGrow: 1,
    width: '40%',
    minHeight: SIZE.touch,
    padding: 0,
    color: theme.text,
    fontFamily: TYPE.pageTitle.fontFamily,
    fontSize: TYPE.pageTitle.fontSize,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  long: { width: '50%', fontSize: TYPE.tile.fontSize },
}));
