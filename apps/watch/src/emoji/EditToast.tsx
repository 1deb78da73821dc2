import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_INTERACTION } from '../../../../src/components/keyboard/keyboardInteraction';
import { TextPreview } from '../../../../src/components/keyboard/TextPreview';
import type { KeyboardSnapshot } from '../../../../src/core/input/keyboardSnapshot';
import type { KeyboardLayout } from '../../../../src/core/touch/keyboardLayout';
import { darkColors } from '../../../../src/theme/colors';

const VISIBLE_DURATION_MS = 1200;
/** Of the screen height. It covers the search button, or a category's heading. */
const HEIGHT_RATIO = 0.18;

interface EditToastProps {
  layout: KeyboardLayout;
  snapshot: KeyboardSnapshot;
}

/** Shows the field's text for a moment after each edit, because the panel covers the keyboard's preview. */
export function EditToast({
  layout,
  snapshot,
}: EditToastProps): ReactElement | null {
  const { textBefore } = snapshot.preview;
  const [toast, setToast] = useState({ textBefore, isVisible: false });
  if (toast.textBefore !== textBefore) {
    setToast({ textBefore, isVisible: true });
  }

  useEffect(() => {
    if (!toast.isVisible) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setToast({ ...toast, isVisible: false }),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return toast.isVisible ? (
    <View
      style={[styles.toast, { height: layout.screen.height * HEIGHT_RATIO }]}
    >
      <TextPreview
        layout={layout}
        text={snapshot.preview}
        hint={snapshot.field.hint}
        interaction={NO_INTERACTION}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: darkColors.background,
    pointerEvents: 'none',
  },
});
