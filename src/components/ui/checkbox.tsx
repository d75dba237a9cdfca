import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/use-app';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  const { shell } = useServices();
  const toggle = (): void => {
    shell.tap();
    onChange(!checked);
  };
  return (
    <Touchable role="checkbox" label={label} aria-checked={checked} onPress={toggle} style={styles.box}>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        tone={checked ? 'accentIcon' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
