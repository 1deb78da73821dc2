import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import {
  PAIRING_CODE_LIFETIME_MS,
  type PairingCode,
} from '../../../../src/core/link/pairingCode';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { Paragraph } from '../components/Paragraph';
import { ProgressRing } from '../components/ProgressRing';
import { RingValue } from '../components/RingValue';
import { useKeepScreenOn } from '../runtime/useKeepScreenOn';

const SECOND_MS = 1000;
const DIGIT_GROUP_LENGTH = 3;
/** The ring narrows above the code. */
const INSTRUCTION_WIDTH_DP = 146;

interface CodeCountdownProps {
  code: PairingCode;
}

function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function groupDigits(digits: string): string {
  return `${digits.slice(0, DIGIT_GROUP_LENGTH)}\u00a0${digits.slice(
    DIGIT_GROUP_LENGTH,
  )}`;
}

export function CodeCountdown({
  code: { digits, expiresAt },
}: CodeCountdownProps): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const remainingMs = Math.max(0, expiresAt - now);
  useKeepScreenOn();

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ProgressRing
      progress={remainingMs / PAIRING_CODE_LIFETIME_MS}
      label={t('pairing.timeLeft')}
    >
      <View style={styles.content}>
        <View style={styles.instruction}>
          <Paragraph>{t('pairing.enterCode')}</Paragraph>
        </View>
        <RingValue testID="pairing-code" aria-label={[...digits].join(' ')}>
          {groupDigits(digits)}
        </RingValue>
        <AppText style={styles.countdown}>
          {t('pairing.expiresIn', { time: formatDuration(remainingMs) })}
        </AppText>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
  },
  instruction: { width: INSTRUCTION_WIDTH_DP },
  countdown: {
    ...watchTypography.secondary,
    color: darkColors.primaryText,
    fontFamily: fonts.medium,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
