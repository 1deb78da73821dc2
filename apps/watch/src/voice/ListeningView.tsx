import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../../src/core/languages/languages';
import type { SpeechLanguageCode } from '../../../../src/core/online/speechLanguages';
import { MAX_RECORDING_DURATION_MS } from '../../../../src/core/online/speechRecognizer';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { BackButton } from '../components/BackButton';
import { FittedText } from '../components/FittedText';
import { Paragraph } from '../components/Paragraph';
import { ProgressRing } from '../components/ProgressRing';
import { useWatchScreen } from '../components/useWatchScreen';
import { useKeepScreenOn } from '../runtime/useKeepScreenOn';
import { MicrophoneButton } from './MicrophoneButton';

/** The ring narrows below the microphone. */
const CAPTION_WIDTH_RATIO = 0.68;

export interface ListeningLanguages {
  languageCodes: readonly SpeechLanguageCode[];
  /** An enabled language that cannot be recognised. */
  unsupportedCode?: LanguageCode;
}

interface ListeningViewProps extends ListeningLanguages {
  level: number;
  elapsedMs: number;
  onFinish: () => void;
  onCancel: () => void;
}

/** Several names would not fit inside the ring. */
function formatLanguages(languageCodes: readonly LanguageCode[]): string {
  return languageCodes.length === 1
    ? getLanguage(languageCodes[0]).name
    : languageCodes.join(', ').toUpperCase();
}

export function ListeningView({
  languageCodes,
  unsupportedCode,
  level,
  elapsedMs,
  onFinish,
  onCancel,
}: ListeningViewProps): ReactElement {
  const { t } = useTranslation();
  const captionWidth = useWatchScreen().width * CAPTION_WIDTH_RATIO;
  useKeepScreenOn();
  return (
    <ProgressRing
      progress={elapsedMs / MAX_RECORDING_DURATION_MS}
      label={t('voice.listening')}
    >
      <View style={styles.content}>
        <BackButton label={t('common.cancel')} onPress={onCancel} />
        <Paragraph variant="title">{t('voice.listening')}</Paragraph>
        <MicrophoneButton
          level={level}
          label={t('voice.finish')}
          onPress={onFinish}
        />
        <FittedText
          availableWidth={captionWidth}
          style={[styles.caption, unsupportedCode && styles.warning]}
        >
          {unsupportedCode
            ? t('voice.unsupported', {
                language: getLanguage(unsupportedCode).name,
              })
            : t('voice.finish')}
        </FittedText>
        <AppText style={styles.caption}>
          {formatLanguages(languageCodes)}
        </AppText>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.sm + spacing.xs,
    paddingBottom: spacing.lg,
  },
  caption: {
    ...watchTypography.secondary,
    color: darkColors.textSecondary,
    textAlign: 'center',
  },
  warning: { color: darkColors.warning },
});
