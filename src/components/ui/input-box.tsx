import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Surface } from './card';
import { Icon, type IconName } from './icon';
import { Input, type InputProps } from './input';

interface Props extends InputProps {
  icon?: IconName;
  trailing?: ReactNode;
}

/** A field that stands alone, outside a form's rows. Its label is its placeholder unless one is given. */
export function InputBox({ icon, trailing, style, ...input }: Props): ReactElement {
  const styles = useStyles();
  const surface = use(Surface);
  return (
    <View style={[styles.box, styles[surface], !!trailing && styles.tight]}>
      {icon && <Icon name={icon} size={18} />}
      <Input
        placeholder={input.label}
        {...input}
        style={[styles.input, input.multiline && styles.lines, style]}
      />
      {trailing}
    </View>
  );
}

export function SearchBox(input: InputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      icon="search"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...input}
      trailing={
        input.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            label={t('actions.clear')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.field,
  },
  tight: { paddingRight: 0 },
  page: { backgroundColor: theme.card },
  card: { backgroundColor: theme.page },
  input: { flex: 1 },
  lines: { minHeight: 120, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
