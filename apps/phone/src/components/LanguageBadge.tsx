import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { usePalette } from '../hooks/usePalette';
import { ROW_ICON_SIZE } from './ListRow';
import { PhoneText } from './PhoneText';

interface LanguageBadgeProps {
  languageCode: LanguageCode;
}

export function LanguageBadge({
  languageCode,
}: LanguageBadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: palette.primaryTint }]}
    >
      <PhoneText variant="smallLabel" color="primaryText">
        {languageCode.toUpperCase()}
      </PhoneText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: ROW_ICON_SIZE,
    height: ROW_ICON_SIZE,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
