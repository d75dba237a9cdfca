import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, type RowProps } from '@/components/ui/row';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

/** Something that the app offers to do, between the Stock list and the tab bar. */
export function OfferBar(row: RowProps): ReactElement {
  return (
    <View style={useStyles().bar}>
      <Row chevron={!!row.onPress} {...row} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    margin: SPACE.sm,
    marginTop: SPACE.xs,
    borderWidth: 1,
    borderColor: theme.accent,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
}));
