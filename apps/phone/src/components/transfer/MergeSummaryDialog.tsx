import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MergeSummary } from '../../../../../src/core/backup/mergeSummary';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { spacing } from '../../../../../src/theme/spacing';
import { usePalette } from '../../hooks/usePalette';
import { usePhoneNavigation } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { Dialog } from '../Dialog';
import { PhoneText } from '../PhoneText';

interface MergeSummaryDialogProps {
  title: string;
  /** The finished job, which is removed when the dialog closes. */
  jobId: string;
  summary: MergeSummary;
}

export function MergeSummaryDialog({
  title,
  jobId,
  summary,
}: MergeSummaryDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const navigation = usePhoneNavigation();
  const { companion } = usePhoneRuntime();
  const { missingLanguages } = summary;
  const hasMissingLanguages = missingLanguages.length > 0;
  const rows = [
    { label: t('phone.summary.addedWords'), count: summary.addedWordCount },
    {
      label: t('phone.summary.existingWords'),
      count: summary.existingWordCount,
    },
    { label: t('phone.summary.addedAliases'), count: summary.addedAliasCount },
    {
      label: t('phone.summary.replacedAliases'),
      count: summary.replacedAliasCount,
    },
  ];

  function installMissingLanguages(): void {
    companion.removeJob(jobId);
    missingLanguages.forEach(code => companion.installPack(code));
    navigation.navigate('LanguagePacks');
  }

  return (
    <Dialog
      icon="check"
      accent="green"
      title={title}
      message={
        summary.hasRestoredPreferences
          ? t('phone.summary.preferencesRestored')
          : undefined
      }
      action={
        hasMissingLanguages
          ? {
              label: t('phone.summary.installMissing'),
              onPress: installMissingLanguages,
            }
          : undefined
      }
      dismissLabel={t('common.done')}
      onDismiss={() => companion.removeJob(jobId)}
    >
      <View style={[styles.table, { backgroundColor: palette.surfaceMuted }]}>
        {rows.map(({ label, count }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${count}`}
            style={styles.row}
          >
            <PhoneText variant="smallBody" color="textSecondary">
              {label}
            </PhoneText>
            <PhoneText
              variant="label"
              color={count > 0 ? 'text' : 'textSecondary'}
              style={styles.count}
            >
              {count.toLocaleString(i18n.language)}
            </PhoneText>
          </View>
        ))}
      </View>
      {hasMissingLanguages && (
        <PhoneText
          variant="smallBody"
          isCentered
          style={styles.missingLanguages}
        >
          {t('phone.summary.missingLanguages', {
            languages: missingLanguages
              .map(code => getLanguage(code).name)
              .join(', '),
          })}
        </PhoneText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: 10,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: 16,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  count: { flexShrink: 0 },
  missingLanguages: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
});
