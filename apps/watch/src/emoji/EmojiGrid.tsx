import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Emoji } from '../../../../src/core/emoji/emojiCatalog';
import { EMOJI_CATEGORY_IDS } from '../../../../src/core/emoji/emojiFiles';
import { useWatchScreen } from '../components/useWatchScreen';
import {
  CharacterGrid,
  type CharacterGridHandle,
} from '../keyboard/panels/CharacterGrid';
import { GridHeading } from '../keyboard/panels/GridHeading';
import {
  COLUMN_COUNT,
  getCellSize,
  HEADING_HEIGHT,
} from '../keyboard/panels/gridRows';
import { useWatchSelector } from '../store/hooks';
import { EmojiRow, type RenderEmoji } from './EmojiRow';
import { SEARCH_AREA_HEIGHT, SearchButton } from './SearchButton';

interface EmojiGridProps {
  ref: Ref<CharacterGridHandle>;
  emojis: readonly Emoji[];
  renderEmoji: RenderEmoji;
  onSearch: () => void;
  children: ReactNode;
}

/** Recents that the panel opened with keep their order, so that tapping one twice inserts it twice. */
function useRecentEmojis(): string[] {
  const recentEmojis = useWatchSelector(state => state.recents.emojis);
  const [initialEmojis] = useState(recentEmojis);
  return [
    ...recentEmojis.filter(character => !initialEmojis.includes(character)),
    ...initialEmojis.filter(character => recentEmojis.includes(character)),
  ];
}

/** The search button, the Recent row and every category, in one list. */
export function EmojiGrid({
  emojis,
  renderEmoji,
  onSearch,
  ...gridProps
}: EmojiGridProps): ReactElement {
  const { t } = useTranslation();
  const screen = useWatchScreen();
  const cellSize = getCellSize(screen);
  const recentEmojis = useRecentEmojis();
  const sections = useMemo(
    () =>
      EMOJI_CATEGORY_IDS.map(id => ({
        id,
        title: t(`emoji.categories.${id}`),
        characters: emojis
          .filter(({ categoryId }) => categoryId === id)
          .map(({ character }) => character),
      })),
    [emojis, t],
  );
  const renderCell = useCallback(
    (character: string) => renderEmoji(character, getCellSize(screen)),
    [renderEmoji, screen],
  );

  const header = {
    height: SEARCH_AREA_HEIGHT + HEADING_HEIGHT + cellSize.height,
    content: (
      <>
        <SearchButton onPress={onSearch} />
        <GridHeading title={t('emoji.recent')} />
        <View
          style={[styles.recentRow, { width: cellSize.width * COLUMN_COUNT }]}
        >
          <EmojiRow
            testID="emoji-recents"
            characters={recentEmojis}
            cellSize={cellSize}
            emptyText={t('emoji.noRecents')}
            renderEmoji={renderEmoji}
          />
        </View>
      </>
    ),
  };
  return (
    <CharacterGrid
      {...gridProps}
      sections={sections}
      header={header}
      renderCell={renderCell}
    />
  );
}

const styles = StyleSheet.create({
  recentRow: { flex: 1, alignSelf: 'center' },
});
