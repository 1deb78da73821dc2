import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '../../../../../src/core/wordList/importRows';
import { countEntries } from '../../../../../src/core/wordList/wordList';
import { Notice } from '../../components/Notice';
import { PhoneText } from '../../components/PhoneText';
import {
  formatEntryCounts,
  formatEntryError,
} from '../../formatting/wordListMessages';

interface RefusalNoticeProps {
  message: string;
}

export function RefusalNotice({ message }: RefusalNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-circle-outline"
      accent="red"
      title={t('phone.import.failed')}
      message={message}
    />
  );
}

interface ImportNoticeProps {
  fileName: string;
  result: ImportResult;
}

/** Says how many entries a file adds, or which limit it exceeds. */
export function ImportNotice({
  fileName,
  result,
}: ImportNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (!result.isValid) {
    return <RefusalNotice message={formatEntryError(result.errorCode, t)} />;
  }
  const { wordList, hasIgnoredCells } = result.value;
  if (countEntries(wordList) === 0) {
    return (
      <Notice
        icon="file-alert-outline"
        accent="amber"
        title={t('phone.import.nothingToAdd')}
        message={fileName}
      />
    );
  }
  return (
    <Notice
      icon="file-check-outline"
      accent="green"
      title={formatEntryCounts(
        wordList.words.length,
        wordList.aliases.length,
        t,
      )}
      message={fileName}
    >
      {hasIgnoredCells && (
        <PhoneText variant="secondary" color="textSecondary">
          {t('phone.import.ignoredColumns')}
        </PhoneText>
      )}
    </Notice>
  );
}
