import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { ScalingList } from '../components/ScalingList';
import { useWatchScreen } from '../components/useWatchScreen';
import { ToolbarChip, type ToolbarChipProps } from './ToolbarChip';

/** Text up to this length fits one line in the large size. */
const MAX_LARGE_TEXT_LENGTH = 14;

interface ResultViewProps {
  /** Shown beside Back. */
  toolbarAction: ToolbarChipProps;
  caption: string;
  text: string;
  onBack: () => void;
  /** The buttons below `text`. */
  children: ReactNode;
}

/** A transcript or a translation. It scrolls when `text` is long. */
export function ResultView({
  toolbarAction,
  caption,
  text,
  onBack,
  children,
}: ResultViewProps): ReactElement {
  const { t } = useTranslation();
  const { shape } = useWatchScreen();
  const isShort = text.length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <ScalingList isCentered footer={children}>
      <View style={[styles.toolbar, shape === 'round' && styles.roundToolbar]}>
        <ToolbarChip
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
        />
        <ToolbarChip {...toolbarAction} variant="tinted" />
      </View>
      <View aria-live="polite" style={styles.texts}>
        <AppText numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
        <AppText style={[styles.text, isShort && styles.largeText]}>
          {text}
        </AppText>
      </View>
    </ScalingList>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  // Clears the rim.
  roundToolbar: { marginTop: '6%', marginHorizontal: '15%' },
  texts: { paddingVertical: spacing.xs / 2, paddingHorizontal: '3%' },
  caption: {
    ...watchTypography.secondary,
    marginVertical: spacing.xs / 2,
    color: darkColors.textSecondary,
    textAlign: 'center',
  },
  text: {
    ...watchTypography.title,
    color: darkColors.text,
    fontFamily: fonts.medium,
    textAlign: 'center',
  },
  largeText: { fontSize: 19 },
});
