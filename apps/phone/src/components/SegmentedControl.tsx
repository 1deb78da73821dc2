import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { spacing } from '../../../../src/theme/spacing';
import { usePalette } from '../hooks/usePalette';
import { Card } from './Card';
import { PhoneText } from './PhoneText';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <Card role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && { backgroundColor: palette.surfacePressed },
              isSelected && { backgroundColor: palette.primary },
            ]}
          >
            <PhoneText
              variant="smallLabel"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              isCentered
            >
              {label}
            </PhoneText>
          </Pressable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xs },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 44,
    padding: spacing.sm,
    borderRadius: 16,
  },
});
