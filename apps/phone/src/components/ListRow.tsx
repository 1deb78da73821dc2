import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';
import { PhoneText, type ColorName } from './PhoneText';

/** The size in dp of a row's leading icon or badge. */
export const ROW_ICON_SIZE = 40;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  /** For a row with long text: keeps `leading` and `trailing` beside the title. */
  isTopAligned?: boolean;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  children,
  isTopAligned,
  onPress,
  role = 'button',
  isChecked,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const rowStyle = [styles.row, isTopAligned && styles.topAligned];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <PhoneText variant="label">{title}</PhoneText>
        {subtitle !== undefined && (
          <PhoneText variant="secondary" color={subtitleColor}>
            {subtitle}
          </PhoneText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        rowStyle,
        pressed && { backgroundColor: palette.surfacePressed },
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  topAligned: { alignItems: 'flex-start', paddingVertical: 12 },
  texts: { flex: 1, alignSelf: 'center' },
});
