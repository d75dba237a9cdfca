import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ButtonProps } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PictureName } from '@/constants/pictures';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type Key, OPERATORS } from '@/domain/ledger/keypad';
import { useServices } from '@/hooks/use-app';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';
import { range } from '@/utils/collections';

/** Below this height the keys shrink to a thumb's size, to leave room for what stands above them. */
const TALL_SCREEN = 700;

export interface SaveKey extends Pick<ButtonProps, 'label' | 'onPress'> {
  picture?: PictureName;
}

interface Props {
  /** With none there is no decimal mark. */
  decimals: number;
  save: SaveKey;
  onKey(key: Key): void;
  onClear(): void;
}

export function Keys({ decimals, save, onKey, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shell } = useServices();
  const { marks } = useFormat();
  const keyStyle = [styles.key, useWindowDimensions().height >= TALL_SCREEN && styles.tall];

  const press = (key: Key): void => {
    shell.tap();
    onKey(key);
  };
  const cell = (key: Key, face = String(key), label = face): ReactElement => (
    <Touchable key={key} label={label} onPress={() => press(key)} style={[keyStyle, styles.fill]}>
      <Text variant="tile" maxFontSizeMultiplier={1.4}>
        {face}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      <View style={styles.digits}>
        {[1, 4, 7].map((first) => (
          <View key={first} style={styles.row}>
            {range(3, first).map((digit) => cell(digit))}
          </View>
        ))}
        <View style={styles.row}>
          {decimals > 0 ? cell('mark', marks.decimal, t('ledger.keypad.mark')) : <View style={styles.fill} />}
          {cell(0)}
          <Touchable
            label={t('ledger.keypad.erase')}
            onPress={() => press('erase')}
            onLongPress={onClear}
            style={[keyStyle, styles.fill]}
          >
            <Icon name="backspace-outline" size={24} tone="text" />
          </Touchable>
        </View>
      </View>
      <View style={styles.side}>
        {(['plus', 'minus'] as const).map((key) => (
          <View key={key} style={styles.row}>
            {cell(key, OPERATORS[key], t(`ledger.keypad.${key}`))}
          </View>
        ))}
        <Touchable label={save.label} onPress={save.onPress} style={[styles.key, styles.save]}>
          {save.picture && <Picture name={save.picture} size={28} />}
          <Text variant="row" tone="onAccent" align="center" maxFontSizeMultiplier={1.4}>
            {save.label}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  digits: { flex: 1, gap: SPACE.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
    backgroundColor: theme.page,
  },
  tall: { minHeight: SIZE.row },
  fill: { flex: 1 },
  side: { minWidth: '25%', maxWidth: '45%', gap: SPACE.xs },
  save: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.sm, backgroundColor: theme.accent },
}));
