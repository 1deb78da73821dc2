import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../../../src/components/IconCircle';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { PhoneText } from '../../components/PhoneText';
import { JobRow } from '../../components/transfer/JobRow';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePalette } from '../../hooks/usePalette';

interface DownloadCardProps {
  onDownload: () => void;
}

export function DownloadCard({ onDownload }: DownloadCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { jobs } = useCompanionState();
  const job = jobs.find(
    ({ kind, state }) => kind === 'backup' && state !== 'done',
  );
  return (
    <Card>
      <View style={styles.intro}>
        <IconCircle
          name="shield-check-outline"
          size={48}
          color={palette.accents.green}
        />
        <PhoneText variant="smallBody" color="textSecondary">
          {t('phone.backup.intro')}
        </PhoneText>
      </View>
      {job ? (
        <>
          <Divider />
          <JobRow job={job} title={t('phone.backup.newBackup')} />
        </>
      ) : (
        <Button
          label={t('phone.backup.download')}
          onPress={onDownload}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.md,
  },
  button: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
