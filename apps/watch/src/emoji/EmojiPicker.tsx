import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  Emoji,
  EmojiCatalog,
} from '../../../../src/core/emoji/emojiCatalog';
import { darkColors } from '../../../../src/theme/colors';
import type { CharacterGridHandle } from '../keyboard/panels/CharacterGrid';
import type { PanelProps } from '../keyboard/panels/panelProps';
import { useHaptics } from '../runtime/useHaptics';
import { useWatchDispatch } from '../store/hooks';
import { emojiUsed } from '../store/recentsSlice';
import { CategoryPicker } from './CategoryPicker';
import { EditToast } from './EditToast';
import { EmojiCell } from './EmojiCell';
import { EmojiGrid } from './EmojiGrid';
import type { RenderEmoji } from './EmojiRow';
import { EmojiSearch } from './EmojiSearch';
import { EmojiToolbar } from './EmojiToolbar';
import { SkinTonePicker } from './SkinTonePicker';

interface EmojiPickerProps extends PanelProps {
  catalog: EmojiCatalog;
}

/** Search, categories and skin tones are layers over the grid, which keeps its scroll offset. */
export function EmojiPicker({
  catalog,
  controller,
  snapshot,
  onClose,
}: EmojiPickerProps): ReactElement {
  const dispatch = useWatchDispatch();
  const playHaptic = useHaptics();
  const gridRef = useRef<CharacterGridHandle>(null);
  const [view, setView] = useState<'grid' | 'search' | 'categories'>('grid');
  const [skinToneEmoji, setSkinToneEmoji] = useState<Emoji>();
  const { emojis, emojisByCharacter } = catalog;
  const { allowsLearning } = snapshot;

  const insertEmoji = useCallback(
    (character: string) => {
      controller.insertText(character);
      if (allowsLearning) {
        dispatch(emojiUsed(character));
      }
      setSkinToneEmoji(undefined);
      setView('grid');
    },
    [allowsLearning, controller, dispatch],
  );

  const showSkinTones = useCallback(
    (character: string) => {
      playHaptic('longPress');
      setSkinToneEmoji(emojisByCharacter.get(character));
    },
    [emojisByCharacter, playHaptic],
  );

  const renderEmoji = useCallback<RenderEmoji>(
    (character, cellSize) => {
      const emoji = emojisByCharacter.get(character);
      return (
        <EmojiCell
          key={character}
          {...cellSize}
          character={character}
          label={emoji?.name ?? character}
          onSelect={insertEmoji}
          onLongPress={emoji?.skinTones.length ? showSkinTones : undefined}
        />
      );
    },
    [emojisByCharacter, insertEmoji, showSkinTones],
  );

  function showCategory(categoryId: string): void {
    gridRef.current?.scrollToSection(categoryId);
    setView('grid');
  }

  const isSkinToneOpen = skinToneEmoji !== undefined;
  return (
    <>
      <View
        style={styles.layer}
        collapsable={false}
        aria-hidden={view !== 'grid' || isSkinToneOpen}
      >
        <EmojiGrid
          ref={gridRef}
          emojis={emojis}
          renderEmoji={renderEmoji}
          onSearch={() => setView('search')}
        >
          <EditToast layout={controller.layout} snapshot={snapshot} />
          <EmojiToolbar
            onBack={onClose}
            onOpenCategories={() => setView('categories')}
            onBackspace={() => controller.pressKey('backspace')}
          />
        </EmojiGrid>
      </View>
      {view !== 'grid' && (
        <View
          style={styles.layer}
          collapsable={false}
          aria-hidden={isSkinToneOpen}
        >
          {view === 'search' ? (
            <EmojiSearch
              emojis={emojis}
              renderEmoji={renderEmoji}
              onBack={() => setView('grid')}
            />
          ) : (
            <CategoryPicker
              onSelect={showCategory}
              onBack={() => setView('grid')}
            />
          )}
        </View>
      )}
      {isSkinToneOpen && (
        <View style={styles.layer}>
          <SkinTonePicker
            emoji={skinToneEmoji}
            onSelect={insertEmoji}
            onBack={() => setSkinToneEmoji(undefined)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    backgroundColor: darkColors.background,
  },
});
