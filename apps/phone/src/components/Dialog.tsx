import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../../src/theme/spacing';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface DialogProps extends StateMessageProps {
  action?: ButtonProps;
  /** Defaults to Cancel. */
  dismissLabel?: string;
  /** Also called by the system Back button and by a press outside the dialog. */
  onDismiss: () => void;
  children?: ReactNode;
}

/** Pass it to the `dialog` prop of a `Screen`. */
export function Dialog({
  action,
  dismissLabel,
  onDismiss,
  children,
  ...messageProps
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  usePreventRemove(true, onDismiss);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      style={[
        styles.overlay,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Card
        role="dialog"
        aria-modal
        aria-label={messageProps.title}
        style={styles.dialog}
      >
        <ScrollView>
          <StateMessage {...messageProps} />
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {action && <Button {...action} />}
          <Button
            variant={action ? 'plain' : 'tonal'}
            label={dismissLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: 'rgba(3, 7, 18, 0.6)',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: spacing.lg,
    borderRadius: 28,
  },
  actions: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.sm },
});
