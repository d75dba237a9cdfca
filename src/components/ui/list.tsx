import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Keyboard, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACE } from '@/constants/theme';

import { Card, type Inset } from './card';
import { Cell } from './list-cell';

/** How far past the screen's edge rows are kept ready. */
const DRAW_DISTANCE = 120;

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
  shorten?: () => void;
  ref?: Ref<FlashListRef<Row>>;
  /** Gets the size of all that scrolls. */
  onResize?: ScrollViewProps['onContentSizeChange'];
  /** Keeps the focused field above the keyboard. */
  hasFields?: boolean;
}

function FieldScroller(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={SPACE.listEnd} {...props} />;
}

/** Every long list. Only the rows in view are mounted, and their components are reused for others. */
export function List<Row>({ ref, ...props }: Props<Row>): ReactElement {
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
  const [shown, setShown] = useState(false);
  if (!rows) return <View style={styles.loading} />;

  const apart = (row: Row, other: Row | undefined): boolean =>
    other === undefined || groupOf?.(row) !== groupOf?.(other);

  return (
    <FlashList
      ref={ref}
      onContentSizeChange={props.onResize}
      data={rows}
      keyExtractor={keyOf}
      numColumns={columns}
      renderItem={({ item, index }) => (
        <Cell
          row={item}
          first={apart(item, rows[index - 1])}
          last={apart(item, rows[index + 1])}
          tile={!!columns}
          inset={inset}
          renderRow={renderRow}
          renderBand={renderBand}
        />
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
      renderScrollComponent={props.hasFields ? FieldScroller : undefined}
      // The rows in view show first, and those past the edge follow.
      drawDistance={shown ? DRAW_DISTANCE : 0}
      onLoad={() => setShown(true)}
      onStartReached={props.shorten}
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

const styles = StyleSheet.create({
  loading: { flex: 1 },
  content: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.listEnd },
  block: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
});
