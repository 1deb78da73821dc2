import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../../../src/components/Icon';
import { darkColors } from '../../../../../src/theme/colors';
import {
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../../../../../src/theme/spacing';
import { ROW_RADIUS } from '../../components/rimGeometry';
import { useHaptics } from '../../runtime/useHaptics';

/** Below Android's touch slop, so that the drag starts before the list can scroll. */
const ACTIVATION_DISTANCE_DP = 3;
const ROW_GAP_DP = spacing.xs;

export interface RowDrag {
  fromIndex: number;
  toIndex: number;
}

interface ReorderableRowProps {
  name: string;
  index: number;
  rowCount: number;
  /** The list's current drag, of this row or another. */
  drag: RowDrag | null;
  onDragChange: (drag: RowDrag | null) => void;
  onMove: (toIndex: number) => void;
  children: ReactNode;
}

/** Returns by how many rows the row at `index` moves to make room for the dragged one. */
function getRowShift(index: number, { fromIndex, toIndex }: RowDrag): number {
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

export function ReorderableRow({
  name,
  index,
  rowCount,
  drag,
  onDragChange,
  onMove,
  children,
}: ReorderableRowProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [rowHeight, setRowHeight] = useState(MIN_TOUCH_TARGET_SIZE);
  const rowStride = rowHeight + ROW_GAP_DP;

  function getTargetIndex(translationY: number): number {
    return Math.max(
      0,
      Math.min(rowCount - 1, index + Math.round(translationY / rowStride)),
    );
  }

  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP],
    onUpdate: ({ translationY }) => {
      dragOffset.setValue(translationY);
      const toIndex = getTargetIndex(translationY);
      if (toIndex !== drag?.toIndex) {
        playHaptic('tick');
        onDragChange({ fromIndex: index, toIndex });
      }
    },
    onDeactivate: ({ translationY, canceled }) => {
      dragOffset.setValue(0);
      onDragChange(null);
      if (!canceled) {
        onMove(getTargetIndex(translationY));
      }
    },
  });

  const moveActions = [
    ...(index > 0
      ? [{ name: 'moveUp', label: t('settings.reorder.moveUp') }]
      : []),
    ...(index < rowCount - 1
      ? [{ name: 'moveDown', label: t('settings.reorder.moveDown') }]
      : []),
  ];
  const shiftOffset = drag ? getRowShift(index, drag) * rowStride : 0;

  return (
    <Animated.View
      style={[
        styles.row,
        drag && (drag.fromIndex === index ? styles.dragged : styles.dimmed),
        {
          transform: [{ translateY: dragOffset }, { translateY: shiftOffset }],
        },
      ]}
      onLayout={event => setRowHeight(event.nativeEvent.layout.height)}
    >
      <GestureDetector gesture={gesture}>
        <View
          testID="drag-handle"
          accessible
          role="button"
          aria-label={t('settings.reorder.handle', { name })}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
          style={styles.handle}
        >
          <Icon
            name="drag-horizontal-variant"
            size={18}
            color={darkColors.textSecondary}
          />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginVertical: ROW_GAP_DP / 2,
    borderRadius: ROW_RADIUS,
    backgroundColor: darkColors.surface,
  },
  dragged: { backgroundColor: darkColors.primaryTint },
  dimmed: { opacity: 0.5 },
  handle: {
    justifyContent: 'center',
    paddingLeft: spacing.sm + spacing.xs,
    paddingRight: spacing.sm,
  },
});
