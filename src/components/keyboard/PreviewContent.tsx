import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { PreviewText } from '../../core/input/keyboardSnapshot';
import { darkColors } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import { AppText } from '../AppText';

const CURSOR_WIDTH = 2;
const CURSOR_HEIGHT_RATIO = 1.1;

/** In dp. Exceeds any excerpt, so that neither side of the cursor is ellipsized. */
const SIDE_WIDTH = 4000;

interface PreviewContentProps {
  text: PreviewText;
  isHint: boolean;
  fontSize: number;
  cursorX: number;
}

/** One line of text that extends both ways from the cursor. The parent clips it. */
export function PreviewContent({
  text,
  isHint,
  fontSize,
  cursorX,
}: PreviewContentProps): ReactElement {
  const textStyle = [styles.text, isHint && styles.hint, { fontSize }];
  return (
    <View style={[styles.line, { left: cursorX - SIDE_WIDTH }]}>
      <View style={[styles.side, styles.leftSide]}>
        <AppText numberOfLines={1} style={textStyle}>
          {text.textBefore}
          <Text testID="preview-composing" style={styles.composing}>
            {text.composingText}
          </Text>
          <Text testID="preview-selection" style={styles.selection}>
            {text.selectedText}
          </Text>
        </AppText>
      </View>
      {text.selectedText === '' && (
        <View
          testID="preview-cursor"
          style={[styles.cursor, { height: fontSize * CURSOR_HEIGHT_RATIO }]}
        />
      )}
      <View style={styles.side}>
        <AppText numberOfLines={1} style={textStyle}>
          {text.textAfter}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 2,
    bottom: 0,
    width: 2 * SIDE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { flex: 1, flexDirection: 'row' },
  leftSide: { justifyContent: 'flex-end' },
  text: { color: darkColors.text, fontFamily: fonts.medium },
  hint: { color: darkColors.textSecondary },
  composing: { color: darkColors.primaryText, textDecorationLine: 'underline' },
  selection: {
    color: darkColors.onPrimary,
    backgroundColor: darkColors.primary,
  },
  cursor: {
    width: CURSOR_WIDTH,
    marginHorizontal: 0.5,
    borderRadius: CURSOR_WIDTH / 2,
    backgroundColor: darkColors.primaryText,
  },
});
