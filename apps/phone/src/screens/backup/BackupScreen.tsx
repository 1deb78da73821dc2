import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupFile } from '../../../../../src/core/companion/phoneCompanion';
import {
  isJobActive,
  type TransferErrorCode,
} from '../../../../../src/core/transfer/transferJob';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StateMessage } from '../../components/StateMessage';
import { ConnectionNotice } from '../../components/transfer/ConnectionNotice';
import { KeepOpenHint } from '../../components/transfer/KeepOpenHint';
import { MergeSummaryDialog } from '../../components/transfer/MergeSummaryDialog';
import { useCompanionState } from '../../hooks/useCompanionState';
import { usePairingGuard } from '../../hooks/usePairingGuard';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { BackupCard } from './BackupCard';
import { BackupDialog, type BackupDialogState } from './BackupDialog';
import { DownloadCard } from './DownloadCard';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { companion, services } = usePhoneRuntime();
  const { backups, jobs } = useCompanionState();
  const runIfPaired = usePairingGuard();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [dialogState, setDialogState] = useState<BackupDialogState | null>(
    null,
  );
  const [isImporting, setIsImporting] = useState(false);
  const expandedBackup =
    backups.find(({ id }) => id === selectedId) ?? backups[0];
  const finishedRestore = jobs.find(
    job =>
      job.kind === 'restore' && job.backupId !== null && job.state === 'done',
  );

  function showError(
    title: string,
    errorCode: TransferErrorCode = 'unexpected',
  ): void {
    setDialogState({ kind: 'error', title, errorCode });
  }

  function downloadBackup(): void {
    setSelectedId(null);
    companion.downloadBackup();
  }

  function shareBackup({ path }: BackupFile): void {
    services.fileExchange
      .shareArchive(path)
      .catch(() => showError(t('phone.backup.shareFailed')));
  }

  async function importBackup(): Promise<void> {
    setIsImporting(true);
    try {
      const file = await services.fileExchange.pickFile('zip');
      const result = file && (await companion.importBackup(file));
      if (result?.isValid) {
        setSelectedId(result.value.id);
      } else if (result) {
        showError(t('phone.import.failed'), result.errorCode);
      }
    } catch {
      showError(t('phone.import.failed'));
    } finally {
      setIsImporting(false);
    }
  }

  const dialog = finishedRestore?.summary ? (
    <MergeSummaryDialog
      title={t('phone.backup.restored')}
      jobId={finishedRestore.id}
      summary={finishedRestore.summary}
    />
  ) : (
    dialogState && (
      <BackupDialog state={dialogState} onChange={setDialogState} />
    )
  );

  return (
    <Screen
      title={t('phone.backup.title')}
      footer={jobs.some(isJobActive) && <KeepOpenHint />}
      dialog={dialog}
    >
      <ScrollContent>
        <ConnectionNotice />
        <DownloadCard onDownload={() => runIfPaired(downloadBackup)} />
        {backups.length > 0 ? (
          <SectionTitle title={t('phone.backup.listTitle')} />
        ) : (
          <StateMessage
            icon="folder-zip-outline"
            accent="gray"
            title={t('phone.home.noBackup')}
            message={t('phone.backup.emptyHint')}
          />
        )}
        {backups.map(backup => (
          <BackupCard
            key={backup.id}
            backup={backup}
            isExpanded={backup === expandedBackup}
            onExpand={() => setSelectedId(backup.id)}
            onRestore={() =>
              runIfPaired(() =>
                setDialogState({ kind: 'restore', backupId: backup.id }),
              )
            }
            onShare={() => shareBackup(backup)}
            onDelete={() =>
              setDialogState({ kind: 'delete', backupId: backup.id })
            }
          />
        ))}
        <Button
          variant="plain"
          icon="file-import-outline"
          isCompact
          label={t('phone.backup.import')}
          isBusy={isImporting}
          onPress={importBackup}
        />
      </ScrollContent>
    </Screen>
  );
}
