import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Animated, StyleSheet, View, type FlatList } from 'react-native';
import { darkColors } from '../../../../../src/theme/colors';
import { ScrollDecorations } from '../../components/ScrollDecorations';
import { useListScroll } from '../../components/useListScroll';
import { useWatchScreen } from '../../components/useWatchScreen';
import { GridHeading } from './GridHeading';
import {
  COLUMN_COUNT,
  createGridRows,
  getCellSize,
  type GridRow,
  type GridSection,
} from './gridRows';

// Fractions of the screen height. They let the first and last rows clear the rim and the toolbar.
const TOP_PADDING_RATIOS = { round: 0.1, square: 0.03 };
const BOTTOM_PADDING_RATIO = 0.25;

const INITIAL_ROW_COUNT = 7;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

export interface CharacterGridHandle {
  /** Scrolls to the top if no section has `sectionId`. */
  scrollToSection: (sectionId: string) => void;
}

interface CharacterGridProps {
  ref?: Ref<CharacterGridHandle>;
  sections: readonly GridSection[];
  /** Scrolls with the grid. */
  header?: { content: ReactNode; height: number };
  /** Must return a keyed element of the size that `getCellSize` gives. */
  renderCell: (character: string) => ReactElement;
  /** Drawn over the grid, such as a `PanelToolbar`. */
  children: ReactNode;
}

/** A full-screen virtualised grid of emojis or symbols that scrolls with the crown. */
export function CharacterGrid({
  ref,
  sections,
  header,
  renderCell,
  children,
}: CharacterGridProps): ReactElement {
  const screen = useWatchScreen();
  const { width: cellWidth, height: cellHeight } = getCellSize(screen);
  const topPadding = screen.height * TOP_PADDING_RATIOS[screen.shape];
  const headerHeight = header?.height ?? topPadding;
  const rows = useMemo(
    () => createGridRows(sections, headerHeight, cellHeight),
    [sections, headerHeight, cellHeight],
  );

  const listRef = useRef<FlatList<GridRow>>(null);
  function scrollToOffset(offset: number): void {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }
  const { metrics, ...scrollHandlers } = useListScroll(scrollToOffset);
  useImperativeHandle(ref, () => ({
    scrollToSection: sectionId => {
      const heading = rows.find(({ key }) => key === sectionId);
      scrollToOffset(heading ? heading.offset - topPadding : 0);
    },
  }));

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) =>
      'title' in row ? (
        <GridHeading title={row.title} />
      ) : (
        <View style={[styles.row, { width: cellWidth * COLUMN_COUNT }]}>
          {row.characters.map(renderCell)}
        </View>
      ),
    [cellWidth, renderCell],
  );

  return (
    <View style={styles.panel}>
      <Animated.FlatList
        {...scrollHandlers}
        ref={listRef}
        testID="character-grid"
        data={rows}
        renderItem={renderRow}
        getItemLayout={(_rows, index) => ({
          index,
          offset: rows[index].offset,
          length: rows[index].height,
        })}
        ListHeaderComponent={
          <View style={{ height: headerHeight }}>{header?.content}</View>
        }
        contentContainerStyle={{
          paddingBottom: screen.height * BOTTOM_PADDING_RATIO,
        }}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardShouldPersistTaps="always"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={1}
      />
      <ScrollDecorations {...metrics} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: darkColors.background },
  row: { flexDirection: 'row', alignSelf: 'center' },
});
