import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PERSON_FILLS, RADIUS, SIZE, THEMES } from '@/constants/theme';
import type { Person } from '@/domain/people/person';
import { truncate } from '@/utils/text';

interface Props {
  person: Pick<Person, 'name' | 'colour'>;
  size?: number;
}

/** A person's initial on their colour. Always decoration: the name stands beside it. */
export function Avatar({ person, size = SIZE.iconSlot }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: PERSON_FILLS[person.colour] }]}
    >
      <Text variant="chipActive" maxFontSizeMultiplier={1} style={styles.initial}>
        {truncate(person.name.trim().toUpperCase(), 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  initial: { color: THEMES.dark.text },
});
