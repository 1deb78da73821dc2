import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import type { TransferJob } from '../../../../src/core/transfer/transferJob';
import { formatPercent } from '../../../../src/localization/formatters';
import { darkColors } from '../../../../src/theme/colors';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import { HapticPressable } from '../components/HapticPressable';
import { Paragraph } from '../components/Paragraph';
import { ProgressRing } from '../components/ProgressRing';
import { useIsSmallScreen } from '../components/useWatchScreen';
import { describeJob } from './describeJob';
import { RingValue } from './RingValue';

const CANCEL_BUTTON_SIZE_DP = 32;

const ICONS: Record<TransferJob['kind'], IconName> = {
  pack: 'cellphone-arrow-down',
  backup: 'cellphone-check',
  restore: 'backup-restore',
};

interface TransferProgressProps {
  job: TransferJob;
  onCancel: () => void;
}

export function TransferProgress({
  job,
  onCancel,
}: TransferProgressProps): ReactElement {
  const { t, i18n } = useTranslation();
  const iconSize = useIsSmallScreen() ? 30 : 38;
  const isSending = job.state === 'sending';
  const progress = job.bytesTotal > 0 ? job.bytesDone / job.bytesTotal : 0;
  const description = isSending
    ? describeJob(job, 'sending', t)
    : t('transfer.verifying');

  return (
    <ProgressRing progress={progress} label={description} accent="green">
      <IconCircle
        name={ICONS[job.kind]}
        size={iconSize}
        color={darkColors.success}
      />
      <RingValue>{formatPercent(progress, i18n.language)}</RingValue>
      <View aria-live="polite" style={styles.description}>
        <Paragraph>{description}</Paragraph>
      </View>
      {isSending && (
        <HapticPressable
          aria-label={t('common.cancel')}
          hitSlop={(MIN_TOUCH_TARGET_SIZE - CANCEL_BUTTON_SIZE_DP) / 2}
          style={({ pressed }) => [
            styles.cancelButton,
            pressed && styles.pressed,
          ]}
          onPress={onCancel}
        >
          <Icon name="close" size={18} color={darkColors.text} />
        </HapticPressable>
      )}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  description: { alignSelf: 'stretch' },
  cancelButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CANCEL_BUTTON_SIZE_DP,
    height: CANCEL_BUTTON_SIZE_DP,
    marginTop: spacing.xs,
    borderRadius: CANCEL_BUTTON_SIZE_DP / 2,
    backgroundColor: darkColors.surface,
  },
  pressed: { backgroundColor: darkColors.surfacePressed },
});
