import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Strip } from '../../core/input/keyboardSnapshot';
import type { KeyboardLayout } from '../../core/touch/keyboardLayout';
import type { IconName } from '../Icon';
import {
  getTestId,
  type KeyboardInteraction,
  type TrailingChip,
} from './keyboardInteraction';
import { getKeyboardScale } from './keyGeometry';
import { StripChip } from './StripChip';
import {
  computeScrollOffset,
  computeStripLayout,
  type ChipLabel,
} from './stripLayout';
import { useFontScale } from './textWidth';

const MAX_FONT_SIZE = 14.5;
const PILL_HEIGHT_RATIO = 0.8;

const TRAILING_CHIP_ICONS: Record<TrailingChip, IconName> = {
  addWord: 'plus',
  installLanguage: 'download',
};

interface SuggestionStripProps {
  layout: KeyboardLayout;
  strip: Strip;
  interaction: KeyboardInteraction;
}

export function SuggestionStrip({
  layout,
  strip,
  interaction,
}: SuggestionStripProps): ReactElement {
  const { t } = useTranslation();
  const { items, highlightedIndex, trailingChip } = strip;
  const { width, height } = layout.strip;
  const trailingText = trailingChip ? t(`keyboard.${trailingChip}`) : '';
  const labels: readonly ChipLabel[] = trailingChip
    ? [...items, { kind: 'action', text: trailingText }]
    : items;
  const { fontSize, chipWidths } = computeStripLayout(labels, {
    width,
    maxFontSize: MAX_FONT_SIZE * getKeyboardScale(layout),
    fontScale: useFontScale(),
  });
  const pillHeight = height * PILL_HEIGHT_RATIO;

  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = computeScrollOffset(
    chipWidths,
    highlightedIndex ?? 0,
    width,
  );
  // Depends on `items` so that new candidates also undo the user's own scrolling.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset, items]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="keyboard-strip"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {items.map(({ kind, text, dictionaryText }, index) => (
        <StripChip
          key={index}
          testID={getTestId(interaction, `suggestion-${index}`)}
          text={text}
          icon={kind === 'alias' ? 'lightning-bolt' : undefined}
          aria-label={kind === 'alias' ? t('keyboard.alias', { text }) : text}
          aria-selected={index === highlightedIndex}
          isHighlighted={index === highlightedIndex}
          width={chipWidths[index]}
          pillHeight={pillHeight}
          fontSize={fontSize}
          onPress={() => interaction.selectStripItem(index)}
          onLongPress={
            dictionaryText === null
              ? undefined
              : () => interaction.longPressWord(dictionaryText)
          }
        />
      ))}
      {trailingChip && (
        <StripChip
          testID={`chip-${trailingChip}`}
          text={trailingText}
          icon={TRAILING_CHIP_ICONS[trailingChip]}
          aria-label={trailingText}
          isHighlighted={items.length === 0}
          width={chipWidths[items.length]}
          pillHeight={pillHeight}
          fontSize={fontSize}
          onPress={() => interaction.pressTrailingChip(trailingChip)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
