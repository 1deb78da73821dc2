import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../../src/components/Icon';
import type { BackupFile } from '../../../../../src/core/companion/phoneCompanion';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowIcon } from '../../components/RowIcon';
import { JobRow } from '../../components/transfer/JobRow';
import { formatEntryCounts } from '../../formatting/wordListMessages';
import { useCompanionState } from '../../hooks/useCompanionState';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePalette } from '../../hooks/usePalette';

interface BackupCardProps {
  backup: BackupFile;
  /** An expanded card shows its actions. */
  isExpanded: boolean;
  onExpand: () => void;
  onRestore: () => void;
  onShare: () => void;
  onDelete: () => void;
}

export function BackupCard({
  backup,
  isExpanded,
  onExpand,
  onRestore,
  onShare,
  onDelete,
}: BackupCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatDate = useDateFormatter();
  const { jobs } = useCompanionState();
  const restoreJob = jobs.find(
    job =>
      job.kind === 'restore' &&
      job.backupId === backup.id &&
      job.state !== 'done',
  );
  const counts = formatEntryCounts(backup.wordCount, backup.aliasCount, t);
  return (
    <Card>
      <ListRow
        title={formatDate(backup.createdAt)}
        subtitle={`${backup.watchName}\n${counts}`}
        leading={<RowIcon icon="folder-zip-outline" accent="amber" />}
        trailing={
          !isExpanded && (
            <Icon name="chevron-down" size={22} color={palette.textSecondary} />
          )
        }
        onPress={isExpanded ? undefined : onExpand}
      />
      {restoreJob && (
        <>
          <Divider />
          <JobRow job={restoreJob} title={t('phone.backup.restore')} />
        </>
      )}
      {isExpanded && !restoreJob && (
        <View style={styles.actions}>
          <Button
            variant="tonal"
            isCompact
            label={t('phone.backup.restore')}
            onPress={onRestore}
            style={styles.restore}
          />
          <IconButton
            icon="share-variant-outline"
            label={t('phone.backup.share')}
            onPress={onShare}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('phone.backup.delete')}
            onPress={onDelete}
            isTrailing
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: 14,
  },
  restore: { flex: 1, marginEnd: spacing.sm },
});
