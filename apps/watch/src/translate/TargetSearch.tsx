import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import type { TargetLanguage } from '../../../../src/core/online/targetLanguages';
import { darkColors } from '../../../../src/theme/colors';
import { spacing } from '../../../../src/theme/spacing';
import { watchTypography } from '../../../../src/theme/typography';
import { HapticPressable } from '../components/HapticPressable';
import { Paragraph } from '../components/Paragraph';
import { TextEntry } from '../keyboard/TextEntry';

interface TargetSearchProps {
  query: string;
  bestMatch?: TargetLanguage;
  onSelect: (code: string) => void;
  onChangeText: (query: string) => void;
  onSubmit: () => void;
  onBack: () => void;
}

/** A keyboard whose strip offers the best match while the user types. */
export function TargetSearch({
  query,
  bestMatch,
  onSelect,
  ...entryProps
}: TargetSearchProps): ReactElement {
  const { t } = useTranslation();
  const result = (
    <View style={styles.strip}>
      {bestMatch ? (
        <HapticPressable
          aria-label={bestMatch.name}
          style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
          onPress={() => onSelect(bestMatch.code)}
        >
          <AppText numberOfLines={1} style={styles.name}>
            {bestMatch.name}
          </AppText>
        </HapticPressable>
      ) : (
        <Paragraph>{t('settings.search.noMatches')}</Paragraph>
      )}
    </View>
  );
  return (
    <TextEntry
      {...entryProps}
      kind="word"
      action="search"
      initialText={query}
      placeholder={t('common.search')}
      stripContent={query.trim() === '' ? undefined : result}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  chip: {
    justifyContent: 'center',
    height: '88%',
    maxWidth: '92%',
    paddingHorizontal: spacing.md,
    borderRadius: spacing.md,
    backgroundColor: darkColors.primaryTint,
  },
  pressed: { backgroundColor: darkColors.surfacePressed },
  name: { ...watchTypography.label, color: darkColors.primaryText },
});
