import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormRow } from '@/components/ui/form/form-row';
import { useField } from '@/components/ui/form/use-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { TypedChore } from '@/domain/records/chore-fields';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { themedStyles } from '@/hooks/use-theme';
import { toggled } from '@/utils/collections';

import { weekOf } from './cycle-words';

export function WeekdaysField({ form }: { form: Form<TypedChore> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [{ value, onChange, ...row }] = useField<TypedChore, number[]>({
    form,
    name: 'weekdays',
    label: t('chores.weekdays'),
  });
  return (
    <FormRow stacked {...row}>
      <View role="group" aria-label={row.label} style={styles.week}>
        {weekOf(format).map((day) => {
          const chosen = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              label={format.weekday(day, 'long')}
              aria-checked={chosen}
              onPress={() => onChange(toggled(value, day))}
              style={[styles.day, chosen && styles.chosen]}
            >
              <Text
                variant={chosen ? 'chipActive' : 'chip'}
                tone={chosen ? 'onAccent' : 'text'}
                align="center"
              >
                {format.weekday(day, 'narrow')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FormRow>
  );
}

const useStyles = themedStyles((theme) => ({
  week: { flexDirection: 'row', gap: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  day: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: theme.page,
  },
  chosen: { backgroundColor: theme.accent },
}));
