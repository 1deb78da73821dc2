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
import { useHasIconSpace, useIsSmallScreen } from './useWatchScreen';

// In dp. The compact size leaves room for secondary actions.
const SMALL_ICON_SIZES = { regular: 32, compact: 28 };
const LARGE_ICON_SIZES = { regular: 44, compact: 32 };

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
  const iconSizes = useIsSmallScreen() ? SMALL_ICON_SIZES : LARGE_ICON_SIZES;
  const iconSize = children ? iconSizes.compact : iconSizes.regular;
  const hasHeader = Boolean(screenTitle ?? headerProps.onBack);
  // Without a header, the icon is what keeps the title clear of the rim.
  const showsIcon = useHasIconSpace() || !hasHeader;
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
        {icon && showsIcon && (
          <IconCircle name={icon} size={iconSize} color={color} />
        )}
        <Paragraph variant="title">{title}</Paragraph>
        {message !== undefined && <Paragraph>{message}</Paragraph>}
      </View>
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.xs / 4,
    paddingTop: spacing.xs / 2,
  },
});
