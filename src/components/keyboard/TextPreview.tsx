import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PreviewText } from '../../core/input/keyboardSnapshot';
import type { KeyboardLayout } from '../../core/touch/keyboardLayout';
import { useFontScale } from '../../hooks/useFontScale';
import { EdgeFade } from './EdgeFade';
import type { KeyboardInteraction } from './keyboardInteraction';
import { getKeyboardScale } from './keyGeometry';
import { PreviewContent } from './PreviewContent';
import { createPreviewGesture } from './previewGesture';
import { findTextOffset, positionLine } from './previewLayout';
import { useTouchSurface } from './useTouchSurface';

const FONT_SIZE = 14.5;
const MIN_FONT_SIZE = 13;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TextPreviewProps {
  layout: KeyboardLayout;
  text: PreviewText;
  hint: string;
  interaction: KeyboardInteraction;
}

/** Keeps every offset. A no-break space also keeps its width at the end of a line. */
function toSingleLine(text: string): string {
  return text.replace(/\n/g, '↵').replace(/\s/g, '\u00A0');
}

export function TextPreview({
  layout,
  text,
  hint,
  interaction,
}: TextPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { preview, screen, strip } = layout;
  const fontSize = Math.max(
    FONT_SIZE * getKeyboardScale(layout),
    MIN_FONT_SIZE,
  );
  const fullText =
    text.textBefore + text.composingText + text.selectedText + text.textAfter;
  const isEmpty = fullText === '';
  const shownText = {
    textBefore: toSingleLine(text.textBefore),
    composingText: toSingleLine(text.composingText),
    selectedText: toSingleLine(text.selectedText),
    textAfter: toSingleLine(isEmpty ? hint : text.textAfter),
  };
  const line = {
    textBeforeCursor:
      shownText.textBefore + shownText.composingText + shownText.selectedText,
    textAfterCursor: shownText.textAfter,
    fontSize: fontSize * useFontScale(),
  };
  const position = positionLine(line, layout);

  // The gesture outlives the renders that a drag causes, so it reads the line through a ref.
  const lineRef = useRef(line);
  useLayoutEffect(() => {
    lineRef.current = line;
  });
  const handleSample = useMemo(
    () =>
      createPreviewGesture({
        onDrag: interaction.moveCursor,
        onTap: x => {
          const cursorX =
            layout.preview.left + positionLine(lineRef.current, layout).cursorX;
          interaction.recomposeWord(
            findTextOffset(lineRef.current, x - cursorX),
          );
        },
      }),
    [interaction, layout],
  );
  const surface = useTouchSurface(screen.width, handleSample);

  return (
    <View
      {...surface.viewProps}
      testID="keyboard-preview"
      accessible
      role="slider"
      aria-label={hint || t('keyboard.preview')}
      aria-valuetext={fullText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        interaction.moveCursor(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={{ height: strip.top }}
    >
      <View style={[styles.viewport, preview]}>
        <PreviewContent
          text={shownText}
          isHint={isEmpty}
          fontSize={fontSize}
          cursorX={position.cursorX}
        />
        {position.overflowsLeft && (
          <EdgeFade side="left" height={preview.height} />
        )}
        {position.overflowsRight && (
          <EdgeFade side="right" height={preview.height} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
