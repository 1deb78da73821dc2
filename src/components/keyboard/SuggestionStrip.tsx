import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Strip } from '../../core/input/keyboardSnapshot';
import type { KeyboardLayout } from '../../core/touch/keyboardLayout';
import { useFontScale } from '../../hooks/useFontScale';
import type { IconName } from '../Icon';
import { ItemChips } from './ItemChips';
import type { KeyboardInteraction, TrailingChip } from './keyboardInteraction';
import { getKeyboardScale } from './keyGeometry';
import { StripChip } from './StripChip';
import {
  computeScrollOffset,
  computeStripLayout,
  MAX_VISIBLE_CHIP_COUNT,
  type ChipLabel,
} from './stripLayout';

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
  const fontScale = useFontScale();
  const { items, highlightedIndex, trailingChip } = strip;
  const { width, height } = layout.strip;
  const maxFontSize = MAX_FONT_SIZE * getKeyboardScale(layout);
  const pillHeight = height * PILL_HEIGHT_RATIO;
  const trailingText = trailingChip ? t(`keyboard.${trailingChip}`) : '';

  const measuredStrip = useMemo(() => {
    const labels: readonly ChipLabel[] = trailingText
      ? [...strip.items, { kind: 'action', text: trailingText }]
      : strip.items;
    return {
      ...strip,
      ...computeStripLayout(labels, { width, maxFontSize, fontScale }),
    };
  }, [strip, trailingText, width, maxFontSize, fontScale]);
  // Chips that start out of view render after the frame of the key press.
  const deferredStrip = useDeferredValue(measuredStrip);
  const { chipWidths, fontSize } = measuredStrip;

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
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <ItemChips
        strip={measuredStrip}
        endIndex={MAX_VISIBLE_CHIP_COUNT}
        pillHeight={pillHeight}
        interaction={interaction}
      />
      <ItemChips
        strip={deferredStrip}
        startIndex={MAX_VISIBLE_CHIP_COUNT}
        pillHeight={pillHeight}
        interaction={interaction}
      />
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
