import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Strip } from '../../core/input/keyboardSnapshot';
import { getTestId, type KeyboardInteraction } from './keyboardInteraction';
import { StripChip } from './StripChip';
import type { StripLayout } from './stripLayout';

interface ItemChipsProps {
  strip: Strip & StripLayout;
  startIndex?: number;
  /** Exclusive. */
  endIndex?: number;
  pillHeight: number;
  interaction: KeyboardInteraction;
}

function UnmemoizedItemChips({
  strip,
  startIndex = 0,
  endIndex,
  pillHeight,
  interaction,
}: ItemChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return strip.items.slice(startIndex, endIndex).map((item, offset) => {
    const { kind, text, dictionaryText } = item;
    const index = startIndex + offset;
    const isHighlighted = index === strip.highlightedIndex;
    return (
      <StripChip
        key={index}
        testID={getTestId(interaction, `suggestion-${index}`)}
        text={text}
        icon={kind === 'alias' ? 'lightning-bolt' : undefined}
        aria-label={kind === 'alias' ? t('keyboard.alias', { text }) : text}
        aria-selected={isHighlighted}
        isHighlighted={isHighlighted}
        width={strip.chipWidths[index]}
        pillHeight={pillHeight}
        fontSize={strip.fontSize}
        onPress={() => interaction.selectStripItem(index)}
        onLongPress={
          dictionaryText === null
            ? undefined
            : () => interaction.longPressWord(dictionaryText)
        }
      />
    );
  });
}

export const ItemChips = memo(UnmemoizedItemChips);
