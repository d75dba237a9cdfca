import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FormRow } from '@/components/ui/form/form-row';
import { useField } from '@/components/ui/form/use-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import type { TypedChore } from '@/domain/records/chore-fields';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';
import { toggled } from '@/utils/collections';

import { weekOf } from './cycle-words';

/** The narrowest screen on which seven thumbs fit side by side inside a card. */
const ONE_ROW_WIDTH = 7 * SIZE.touch + 2 * (SPACE.sm + SPACE.lg);

export function WeekdaysField({ form }: { form: Form<TypedChore> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const narrow = useWindowDimensions().width < ONE_ROW_WIDTH;
  const [{ value, onChange, ...row }] = useField<TypedChore, number[]>({
    form,
    name: 'weekdays',
    label: t('chores.weekdays'),
  });
  return (
    <FormRow stacked {...row}>
      <View role="group" aria-label={row.label} style={[styles.week, narrow && styles.twoRows]}>
        {weekOf(format).map((day) => {
          const chosen = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              label={format.weekday(day, 'long')}
              aria-checked={chosen}
              onPress={() => onChange(toggled(value, day))}
              style={[styles.target, narrow ? styles.quarter : styles.seventh]}
            >
              <View style={[styles.day, chosen && styles.chosen]}>
                <Text
                  variant={chosen ? 'chipActive' : 'chip'}
                  tone={chosen ? 'onAccent' : 'text'}
                  align="center"
                >
                  {format.weekday(day, narrow ? 'short' : 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FormRow>
  );
}

const useStyles = themedStyles((theme) => ({
  week: { flexDirection: 'row', marginHorizontal: -SPACE.xxs, paddingBottom: SPACE.sm },
  twoRows: { flexWrap: 'wrap' },
  // The gaps between the days belong to their targets.
  target: { padding: SPACE.xxs },
  seventh: { flex: 1 },
  quarter: { minWidth: '25%' },
  day: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: theme.page,
  },
  chosen: { backgroundColor: theme.accent },
}));
