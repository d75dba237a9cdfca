import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Divider, type Inset, Surface } from './card';

interface Props<Row> {
  row: Row;
  /** Whether it opens, or ends, its group's card. */
  first: boolean;
  last: boolean;
  /** A tile draws its own card. */
  tile: boolean;
  inset: Inset;
  renderRow(row: Row): ReactNode;
  renderBand?(first: Row): ReactNode;
}

function ListCell<Row>({ row, first, last, tile, inset, renderRow, renderBand }: Props<Row>): ReactElement {
  const styles = useStyles();
  if (tile) return <View style={styles.tile}>{renderRow(row)}</View>;
  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      <Surface value="card">
        {first ? renderBand?.(row) : <Divider inset={inset} />}
        {renderRow(row)}
      </Surface>
    </View>
  );
}

/** One row of a `List`. Rows are compared by content, so one that has only moved is not drawn again. */
export const Cell = memo(
  ListCell,
  (before, now) => replaceEqualDeep(before, now) === before,
) as typeof ListCell;

const useStyles = themedStyles((theme) => ({
  tile: { flexGrow: 1, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
  row: { marginHorizontal: SPACE.xs, backgroundColor: theme.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACE.sm },
}));
