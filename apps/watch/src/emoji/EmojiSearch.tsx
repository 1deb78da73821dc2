import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emoji } from '../../../../src/core/emoji/emojiCatalog';
import { searchEmojis } from '../../../../src/core/emoji/searchEmojis';
import { computeKeyboardLayout } from '../../../../src/core/touch/keyboardLayout';
import { StatusView } from '../components/StatusView';
import { useWatchScreen } from '../components/useWatchScreen';
import { CharacterGrid } from '../keyboard/panels/CharacterGrid';
import { getCellSize } from '../keyboard/panels/gridRows';
import { PanelToolbar } from '../keyboard/panels/PanelToolbar';
import { ToolbarButton } from '../keyboard/panels/ToolbarButton';
import { TextEntry } from '../keyboard/TextEntry';
import { EmojiRow, type RenderEmoji } from './EmojiRow';

const STRIP_RESULT_COUNT = 5;

interface EmojiSearchProps {
  emojis: readonly Emoji[];
  renderEmoji: RenderEmoji;
  onBack: () => void;
}

/** Shows results in the keyboard's strip while typing, and in a grid after the action key. */
export function EmojiSearch({
  emojis,
  renderEmoji,
  onBack,
}: EmojiSearchProps): ReactElement {
  const { t } = useTranslation();
  const screen = useWatchScreen();
  const [query, setQuery] = useState('');
  const [isTyping, setIsTyping] = useState(true);
  const characters = useMemo(
    () => searchEmojis(emojis, query).map(({ character }) => character),
    [emojis, query],
  );
  const hasQuery = query.trim() !== '';

  if (isTyping) {
    const { strip } = computeKeyboardLayout(screen);
    const liveResults = (
      <EmojiRow
        // Each query starts scrolled to its best result.
        key={query}
        testID="emoji-results"
        characters={characters}
        cellSize={{
          width: strip.width / STRIP_RESULT_COUNT,
          height: strip.height,
        }}
        emptyText={t('settings.search.noMatches')}
        renderEmoji={renderEmoji}
      />
    );
    return (
      <TextEntry
        kind="word"
        action="search"
        initialText={query}
        placeholder={t('common.search')}
        stripContent={hasQuery ? liveResults : undefined}
        onChangeText={setQuery}
        onSubmit={hasQuery ? () => setIsTyping(false) : onBack}
        onBack={onBack}
      />
    );
  }

  const backAction = {
    label: t('common.back'),
    onPress: () => setIsTyping(true),
  };
  if (characters.length === 0) {
    return (
      <StatusView
        icon="magnify"
        title={t('emoji.noResults')}
        action={backAction}
      />
    );
  }
  return (
    <CharacterGrid
      sections={[{ id: 'results', title: query, characters }]}
      renderCell={character => renderEmoji(character, getCellSize(screen))}
    >
      <PanelToolbar>
        <ToolbarButton
          {...backAction}
          testID="results-back"
          icon="arrow-left"
        />
      </PanelToolbar>
    </CharacterGrid>
  );
}
