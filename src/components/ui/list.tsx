import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Card, Divider, type Inset, Surface } from './card';

interface Props<Row> {
  /** Undefined while loading. */
  rows: readonly Row[] | undefined;
  keyOf(row: Row): string;
  renderRow(row: Row): ReactNode;
  /** Neighbours in the same group share a card. Without it, all rows do. */
  groupOf?(row: Row): string | null;
  /** The `Band` that opens a group, given its first row. */
  renderBand?(first: Row): ReactNode;
  inset?: Inset;
  /** Lays the rows out as tiles that draw their own cards, this many across. */
  columns?: number;
  /** Cards that scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** An `EmptyState`. */
  empty?: ReactNode;
  loadMore?: () => void;
}

/** Every long list. Only the rows in view are mounted, and their components are reused for others. */
export function List<Row>(props: Props<Row>): ReactElement {
  const {
    rows,
    keyOf,
    renderRow,
    groupOf,
    renderBand,
    inset = 'icon',
    columns,
    header,
    footer,
    empty,
  } = props;
  const styles = useStyles();
  if (!rows) return <View style={styles.loading} />;

  const apart = (row: Row, other: Row | undefined): boolean =>
    other === undefined || groupOf?.(row) !== groupOf?.(other);

  const renderCardRow = (row: Row, index: number): ReactElement => {
    const first = apart(row, rows[index - 1]);
    return (
      <View style={[styles.row, first && styles.first, apart(row, rows[index + 1]) && styles.last]}>
        <Surface value="card">
          {first ? renderBand?.(row) : <Divider inset={inset} />}
          {renderRow(row)}
        </Surface>
      </View>
    );
  };

  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      numColumns={columns}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, !!columns && styles.tile]}>
          {columns ? renderRow(item) : renderCardRow(item, index)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={
        empty ? (
          <View style={styles.block}>
            <Card padded>{empty}</Card>
          </View>
        ) : null
      }
      // By default the first screenful is drawn two rows at a time, with a layout after each pair.
      overrideProps={{ initialDrawBatchSize: 12 }}
      drawDistance={120}
      onEndReached={props.loadMore}
      onEndReachedThreshold={1}
      // Otherwise a row added at the top would arrive above the screen's edge.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The keyboard would cover the last rows. In a browser, `keyboardDismissMode` answers any scroll.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  loading: { flex: 1 },
  content: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.listEnd },
  cell: { paddingHorizontal: SPACE.xs },
  tile: { flexGrow: 1, paddingBottom: SPACE.sm },
  block: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
  row: { backgroundColor: theme.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACE.sm },
}));
