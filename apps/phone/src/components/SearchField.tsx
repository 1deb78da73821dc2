import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Icon } from '../../../../src/components/Icon';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../../../src/theme/spacing';
import {
  MAX_FONT_SCALE,
  phoneTypography,
} from '../../../../src/theme/typography';
import { usePalette } from '../hooks/usePalette';
import { Card } from './Card';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={styles.field}>
      <Icon name="magnify" size={22} color={palette.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('phone.clearSearch')}
          onPress={() => onChange('')}
          isTrailing
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: 16,
  },
  input: {
    ...phoneTypography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
