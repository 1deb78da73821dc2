import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EdgeButton } from '../../components/EdgeButton';
import { PillButton } from '../../components/PillButton';
import { ScalingList } from '../../components/ScalingList';
import { useDialogs } from '../../navigation/useDialogs';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';

interface EntryFormProps {
  title: string;
  hasChanges: boolean;
  /** Calls `closeForm` once the entry is saved. */
  onSave: (closeForm: () => void) => void;
  /** The entry that is being edited. Omitted for a new one. */
  storedEntry?: { name: string; onDelete: () => void };
  children: ReactNode;
}

/** Adds, edits or deletes a word or an alias. */
export function EntryForm({
  title,
  hasChanges,
  onSave,
  storedEntry,
  children,
}: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  const closeForm = useDiscardGuard(hasChanges);

  return (
    <ScalingList
      title={title}
      footer={
        <EdgeButton
          label={t('common.save')}
          onPress={() => onSave(closeForm)}
        />
      }
    >
      {children}
      {storedEntry && (
        <PillButton
          label={t('common.delete')}
          variant="destructive"
          onPress={() =>
            showConfirmation({
              title: t('settings.form.deleteQuestion', {
                name: storedEntry.name,
              }),
              confirmLabel: t('common.delete'),
              onConfirm: () => {
                storedEntry.onDelete();
                closeForm();
              },
            })
          }
        />
      )}
    </ScalingList>
  );
}
