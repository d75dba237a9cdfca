import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Button, type ButtonProps } from './button';
import { Icon, IconDisc, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';

/** Makes the `EmptyState` inside it one row, of this title and its action. */
export const FoldedAs = createContext<string | null>(null);

interface Props {
  icon: IconName;
  message: string;
  /** Usually "Add first…". */
  action?: ButtonProps;
  /** Another way to start. */
  alternative?: ButtonProps;
}

/** Stands inside a card, where its rows would be. */
export function EmptyState({ icon, message, action, alternative }: Props): ReactElement {
  const title = use(FoldedAs);
  if (title && action)
    return (
      <Row
        chevron
        title={title}
        caption={action.label}
        icon={<IconDisc name={icon} tone="secondary" />}
        onPress={action.onPress}
      />
    );
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={32} tone="outline" />
      <Text variant="chip" tone="secondary" align="center">
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
      {alternative && <Button variant="plain" {...alternative} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.lg },
});
