import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardSnapshot } from '../../core/input/keyboardSnapshot';
import type { KeyboardLayout, KeyId } from '../../core/touch/keyboardLayout';
import { darkColors } from '../../theme/colors';
import {
  getTestId,
  NO_INTERACTION,
  type KeyboardInteraction,
} from './keyboardInteraction';
import { KeyGrid } from './KeyGrid';
import { SuggestionStrip } from './SuggestionStrip';
import { SwipeTrail } from './SwipeTrail';
import { TextPreview } from './TextPreview';

interface KeyboardViewProps {
  layout: KeyboardLayout;
  snapshot: KeyboardSnapshot;
  /** Without it the keyboard is only a picture. */
  interaction?: KeyboardInteraction;
  /** Must keep its identity between renders. */
  hiddenKeys?: readonly KeyId[];
  /** Replaces the suggestions. */
  stripContent?: ReactNode;
  /** Drawn over the keys. */
  children?: ReactNode;
}

export function KeyboardView({
  layout,
  snapshot,
  interaction = NO_INTERACTION,
  hiddenKeys,
  stripContent,
  children,
}: KeyboardViewProps): ReactElement {
  const { width, height } = layout.screen;
  return (
    <View
      testID={getTestId(interaction, 'keyboard')}
      style={[styles.keyboard, { width, height }]}
    >
      <KeyGrid
        layout={layout}
        mode={snapshot.mode}
        shift={snapshot.shift}
        action={snapshot.field.action}
        allowsOnlineActions={snapshot.allowsOnlineActions}
        hiddenKeys={hiddenKeys}
        interaction={interaction}
      />
      <TextPreview
        layout={layout}
        text={snapshot.preview}
        hint={snapshot.field.hint}
        interaction={interaction}
      />
      <View style={[styles.strip, layout.strip]}>
        {stripContent ?? (
          <SuggestionStrip
            layout={layout}
            strip={snapshot.strip}
            interaction={interaction}
          />
        )}
      </View>
      <SwipeTrail layout={layout} trail={interaction.swipeTrail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: { backgroundColor: darkColors.background, userSelect: 'none' },
  strip: { position: 'absolute' },
});
