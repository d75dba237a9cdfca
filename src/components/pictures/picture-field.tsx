import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormRow } from '@/components/ui/form/form-row';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import { Icon } from '@/components/ui/icon';
import { isPictureName, Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { openSheet } from '@/store/sheets.store';

import { PictureSheet } from './picture-sheet';

interface Props<Typed extends FieldValues> extends Omit<FieldProps<Typed, string | null>, 'label'> {
  /** What shows while nothing is chosen. With it, the choice can be taken back to null. */
  automatic?: ReactElement;
}

/** A form's row that shows a picture and opens the chooser. */
export function PictureField<Typed extends FieldValues>({ automatic, ...props }: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const [{ value, onChange, ...row }] = useField<Typed, string | null>({
    ...props,
    label: t('pictures.title'),
  });
  const chosen = isPictureName(value) ? value : null;
  const words = chosen ? t(`pictures.names.${chosen}`) : t('pictures.automatic');
  const choose = (): void =>
    openSheet(<PictureSheet value={chosen} optional={!!automatic} onPick={onChange} />);
  return (
    <FormRow {...row}>
      <Touchable label={`${row.label}: ${words}`} onPress={choose} style={styles.picker}>
        {!chosen && <Text tone="secondary">{words}</Text>}
        {chosen ? <Picture name={chosen} /> : automatic}
        <Icon name="chevron-forward" size={16} />
      </Touchable>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
});
