import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferErrorCode } from '../../../../../src/core/transfer/transferJob';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Dialog } from '../../components/Dialog';
import { Divider } from '../../components/Divider';
import { ErrorDialog } from '../../components/ErrorDialog';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';

export type BackupDialogState =
  | { kind: 'restore' | 'delete'; backupId: string }
  | { kind: 'error'; title: string; errorCode: TransferErrorCode };

interface BackupDialogProps {
  state: BackupDialogState;
  /** Null closes the dialog. */
  onChange: (state: BackupDialogState | null) => void;
}

export function BackupDialog({
  state,
  onChange,
}: BackupDialogProps): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const [includePreferences, setIncludePreferences] = useState(false);
  const closeDialog = (): void => onChange(null);

  function restoreBackup(backupId: string): void {
    companion.restoreBackup(backupId, { includePreferences });
    closeDialog();
  }

  function deleteBackup(backupId: string): void {
    companion.deleteBackup(backupId).then(closeDialog, () =>
      onChange({
        kind: 'error',
        title: t('phone.backup.deleteFailed'),
        errorCode: 'unexpected',
      }),
    );
  }

  switch (state.kind) {
    case 'restore':
      return (
        <Dialog
          icon="backup-restore"
          accent="blue"
          title={t('phone.backup.restoreTitle')}
          message={t('phone.backup.restoreMessage')}
          action={{
            label: t('phone.backup.confirmRestore'),
            onPress: () => restoreBackup(state.backupId),
          }}
          onDismiss={closeDialog}
        >
          <Divider />
          <ChoiceRow
            role="checkbox"
            title={t('phone.backup.includePreferences')}
            isChecked={includePreferences}
            onPress={() => setIncludePreferences(!includePreferences)}
          />
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog
          icon="trash-can-outline"
          accent="red"
          title={t('phone.backup.deleteTitle')}
          message={t('phone.backup.deleteMessage')}
          action={{
            label: t('common.delete'),
            variant: 'destructive',
            onPress: () => deleteBackup(state.backupId),
          }}
          onDismiss={closeDialog}
        />
      );
    case 'error':
      return (
        <ErrorDialog
          title={state.title}
          errorCode={state.errorCode}
          onDismiss={closeDialog}
        />
      );
  }
}
