import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import { darkColors, type AccentName } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { EdgeButton, type ButtonAction } from './EdgeButton';
import type { ListHeaderProps } from './ListHeader';
import { Paragraph } from './Paragraph';
import { ScalingList } from './ScalingList';
import { useIsSmallScreen } from './useWatchScreen';

export interface StatusViewProps extends Omit<ListHeaderProps, 'title'> {
  /** Adds the clock and a screen title, as the empty state of a list has. */
  screenTitle?: string;
  icon?: IconName;
  accent?: AccentName;
  /** Shows a spinner. */
  isLoading?: boolean;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** Secondary actions, such as a `PillButton`. */
  children?: ReactNode;
}

/** A full-screen loading, empty, error or success state. It scrolls when its text is long. */
export function StatusView({
  screenTitle,
  icon,
  accent = 'blue',
  isLoading = false,
  title,
  message,
  action,
  children,
  ...headerProps
}: StatusViewProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  const iconSize = isSmallScreen || children ? 32 : 44;
  const isCrowded = isSmallScreen && message !== undefined && Boolean(children);
  const visibleIcon = isCrowded ? undefined : icon;
  const isTitleAtTop = !(
    visibleIcon ||
    isLoading ||
    screenTitle ||
    headerProps.onBack
  );
  const color = darkColors.accents[accent];
  const footer = (children || action) && (
    <>
      {children}
      {action && <EdgeButton {...action} />}
    </>
  );

  return (
    <ScalingList
      {...headerProps}
      title={screenTitle}
      isCentered
      footer={footer}
    >
      <View style={styles.summary} aria-live="polite">
        {isLoading && <ActivityIndicator size={iconSize} color={color} />}
        {visibleIcon && (
          <IconCircle name={visibleIcon} size={iconSize} color={color} />
        )}
        <View style={[styles.title, isTitleAtTop && styles.topTitle]}>
          <Paragraph variant="title">{title}</Paragraph>
        </View>
        {message !== undefined && <Paragraph>{message}</Paragraph>}
      </View>
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs / 2 },
  title: { alignSelf: 'stretch' },
  // Clears the rim of a round screen.
  topTitle: { paddingTop: spacing.md, paddingHorizontal: '8%' },
});
