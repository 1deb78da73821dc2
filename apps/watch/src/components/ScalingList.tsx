import {
  Children,
  isValidElement,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, StyleSheet, View, type FlatList } from 'react-native';
import { darkColors } from '../../../../src/theme/colors';
import { ListFooter } from './ListFooter';
import { ListHeader, type ListHeaderProps } from './ListHeader';
import { getListInset } from './rimGeometry';
import { ScalingCell, ScrollMetricsContext } from './ScalingCell';
import { ScrollDecorations } from './ScrollDecorations';
import { useListScroll } from './useListScroll';
import { useWatchScreen } from './useWatchScreen';

const INITIAL_ROW_COUNT = 14;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 9;

interface ScalingListProps<Item> extends ListHeaderProps {
  /** Each child is one row. They come before the rows of `items`. */
  children?: ReactNode;
  items?: readonly Item[];
  /** Must return an element with a `key`. Called only for rows near the viewport. */
  renderItem?: (item: Item, index: number) => ReactElement;
  /** Usually an `EdgeButton`. It follows the last row, or else the bottom edge. */
  footer?: ReactNode;
  /** Centres the rows vertically and keeps their size, for a page of text. */
  isCentered?: boolean;
}

/** A full-screen virtualised list whose rows shrink towards the rim of a round screen. */
export function ScalingList<Item>({
  children,
  items = [],
  renderItem,
  footer,
  isCentered = false,
  ...headerProps
}: ScalingListProps<Item>): ReactElement {
  const screen = useWatchScreen();
  const listRef = useRef<FlatList<number>>(null);
  const { metrics, onScroll, onContentSizeChange } = useListScroll(offset =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );
  const leadingRows = Children.toArray(children).filter(isValidElement);
  const rowCount = leadingRows.length + items.length;
  const rowIndexes = useMemo(() => [...Array(rowCount).keys()], [rowCount]);

  function getRow(index: number): ReactElement | null {
    const itemIndex = index - leadingRows.length;
    return itemIndex < 0
      ? leadingRows[index]
      : renderItem?.(items[itemIndex], itemIndex) ?? null;
  }

  return (
    <View style={styles.container}>
      <ScrollMetricsContext value={metrics}>
        <Animated.FlatList
          ref={listRef}
          data={rowIndexes}
          renderItem={({ index }) => getRow(index)}
          keyExtractor={index => String(getRow(index)?.key)}
          CellRendererComponent={
            screen.shape === 'round' && !isCentered ? ScalingCell : undefined
          }
          ListHeaderComponent={<ListHeader {...headerProps} />}
          ListHeaderComponentStyle={isCentered && styles.stretched}
          ListFooterComponent={<ListFooter {...metrics}>{footer}</ListFooter>}
          ListFooterComponentStyle={styles.footer}
          contentContainerStyle={[
            styles.stretched,
            { paddingHorizontal: getListInset(screen) },
          ]}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={RENDER_WINDOW_SIZE}
          keyboardShouldPersistTaps="always"
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={1}
          onScroll={onScroll}
          onContentSizeChange={onContentSizeChange}
        />
      </ScrollMetricsContext>
      <ScrollDecorations {...metrics} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: darkColors.background },
  stretched: { flexGrow: 1 },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});
