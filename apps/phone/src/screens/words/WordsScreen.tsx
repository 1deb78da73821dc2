import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isEntriesJob,
  type TransferErrorCode,
} from '../../../../../src/core/transfer/transferJob';
import {
  countEntries,
  type WordList,
} from '../../../../../src/core/wordList/wordList';
import { ErrorDialog } from '../../components/ErrorDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { MergeSummaryDialog } from '../../components/transfer/MergeSummaryDialog';
import { formatEntryCounts } from '../../formatting/wordListMessages';
import { useCompanionState } from '../../hooks/useCompanionState';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneDispatch, usePhoneSelector } from '../../store/hooks';
import { entriesAdded, entriesRemoved } from '../../store/unsentListSlice';
import { EntryList } from './EntryList';
import { SendControl } from './SendControl';
import { UndoBar } from './UndoBar';

const UNDO_TIMEOUT_MS = 10_000;

interface Deletion {
  name: string;
  entries: WordList;
}

export function WordsScreen({ route }: ScreenProps<'Words'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const unsentList = usePhoneSelector(state => state.unsentList);
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const [sendErrorCode, setSendErrorCode] = useState<TransferErrorCode | null>(
    null,
  );
  const finishedJob = useCompanionState().jobs.find(
    job => isEntriesJob(job) && job.state === 'done',
  );
  const hasEntries = countEntries(unsentList) > 0;
  const hasSendControl = hasEntries || unsentList.transfer !== null;

  useEffect(() => {
    if (!deletion) {
      return undefined;
    }
    const timer = setTimeout(() => setDeletion(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [deletion]);

  function deleteEntries(name: string, entries: WordList): void {
    dispatch(entriesRemoved(entries));
    setDeletion({ name, entries });
  }

  function deleteAllEntries(): void {
    const { words, aliases } = unsentList;
    deleteEntries(formatEntryCounts(words.length, aliases.length, t), {
      words,
      aliases,
    });
  }

  function undoDeletion({ entries }: Deletion): void {
    dispatch(entriesAdded(entries));
    setDeletion(null);
  }

  const dialog = finishedJob?.summary ? (
    <MergeSummaryDialog
      title={t('phone.words.sent')}
      jobId={finishedJob.id}
      summary={finishedJob.summary}
    />
  ) : (
    sendErrorCode && (
      <ErrorDialog
        title={t('phone.words.sendFailed')}
        errorCode={sendErrorCode}
        onDismiss={() => setSendErrorCode(null)}
      />
    )
  );
  const footer = (deletion || hasSendControl) && (
    <>
      {deletion && (
        <UndoBar
          message={t('phone.words.deleted', { name: deletion.name })}
          onUndo={() => undoDeletion(deletion)}
        />
      )}
      {hasSendControl && <SendControl onError={setSendErrorCode} />}
    </>
  );

  return (
    <Screen
      title={t('phone.words.title')}
      headerAction={
        hasEntries && (
          <IconButton
            icon="delete-sweep-outline"
            label={t('phone.words.deleteAll')}
            onPress={deleteAllEntries}
          />
        )
      }
      footer={footer}
      dialog={dialog}
    >
      <EntryList kind={route.params.kind} onDelete={deleteEntries} />
    </Screen>
  );
}
