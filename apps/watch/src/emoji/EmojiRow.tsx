import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import type { CellSize } from '../keyboard/panels/gridRows';

const INITIAL_CELL_COUNT = 6;
/** In row widths. */
const RENDER_WINDOW_SIZE = 3;

export type RenderEmoji = (
  character: string,
  cellSize: CellSize,
) => ReactElement;

interface EmojiRowProps {
  testID: string;
  characters: readonly string[];
  cellSize: CellSize;
  emptyText: string;
  renderEmoji: RenderEmoji;
}

/** One horizontally scrolling row that fills its parent. */
export function EmojiRow({
  testID,
  characters,
  cellSize,
  emptyText,
  renderEmoji,
}: EmojiRowProps): ReactElement {
  if (characters.length === 0) {
    return (
      <View testID={testID} style={[styles.centered, styles.emptyRow]}>
        <AppText numberOfLines={1} style={styles.emptyText}>
          {emptyText}
        </AppText>
      </View>
    );
  }
  return (
    <FlatList
      testID={testID}
      horizontal
      data={characters}
      keyExtractor={character => character}
      renderItem={({ item }) => renderEmoji(item, cellSize)}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.centered}
    />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  emptyRow: {
    alignSelf: 'center',
    minWidth: '50%',
    maxWidth: '100%',
    marginVertical: spacing.xs / 2,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.md,
    backgroundColor: darkColors.surfaceMuted,
  },
  emptyText: {
    ...watchTypography.secondary,
    color: darkColors.textSecondary,
    textAlign: 'center',
  },
});
