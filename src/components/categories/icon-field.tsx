import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormRow } from '@/components/ui/form/form-row';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

// prettier-ignore
const ICONS = [
  'pricetag', 'cart', 'basket', 'restaurant', 'cafe',
  'wine', 'nutrition', 'egg', 'fish', 'ice-cream',
  'home', 'bed', 'file-tray-stacked', 'cube', 'thermometer',
  'snow', 'flash', 'water', 'sparkles', 'hammer',
  'leaf', 'paw', 'happy', 'medkit', 'barbell',
  'shirt', 'gift', 'school', 'game-controller', 'phone-portrait',
  'bus', 'car', 'airplane', 'umbrella', 'ellipsis-horizontal',
] as const satisfies IconName[];

export const FIRST_ICON = ICONS[0];

/** A category's symbol, from a grid five across. */
export function IconField<Typed extends FieldValues>(
  props: Omit<FieldProps<Typed, string>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ value, onChange, ...row }] = useField<Typed, string>({ ...props, label: t('categories.icon') });
  return (
    <FormRow stacked {...row}>
      <View role="radiogroup" aria-label={row.label} style={styles.grid}>
        {ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            label={t(`categories.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={styles.cell}
          >
            <View style={[styles.disc, icon === value && styles.chosen]}>
              <Icon name={icon} size={22} tone={icon === value ? 'onAccent' : 'secondary'} />
            </View>
          </Touchable>
        ))}
      </View>
    </FormRow>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: SPACE.sm },
  cell: { width: '20%', alignItems: 'center' },
  disc: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: theme.accent },
}));
