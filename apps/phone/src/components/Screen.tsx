import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../../src/theme/spacing';
import { IconButton } from './IconButton';
import { PhoneText } from './PhoneText';
import { StorageNotice } from './StorageNotice';

/** Like Android's nonlinear font scaling, this enlarges a title less than body text. */
const MAX_TITLE_FONT_SCALE = 1.1;

interface ScreenProps {
  title: string;
  /** Replaces the Back button. */
  headerIcon?: ReactNode;
  headerAction?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Covers the screen and hides it from accessibility services. */
  dialog?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  headerIcon,
  headerAction,
  footer,
  dialog,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // An edge-to-edge window is not resized for the keyboard, so Android needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View
        aria-hidden={Boolean(dialog)}
        // Otherwise Android reattaches every child when `aria-hidden` changes.
        collapsable={false}
        style={[styles.fill, safeAreaStyle]}
      >
        <View style={styles.header}>
          {headerIcon ?? (
            <IconButton
              icon="arrow-left"
              color="text"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <PhoneText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </PhoneText>
          {headerAction}
        </View>
        <StorageNotice />
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {isFocused && dialog}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flex: 1, marginVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    padding: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
