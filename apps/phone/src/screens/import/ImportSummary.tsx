import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordTarget } from '../../../../../src/core/dictionary/wordTable';
import {
  importRows,
  type SkippedLine,
} from '../../../../../src/core/wordList/importRows';
import {
  listFilledCells,
  type Row,
} from '../../../../../src/core/wordList/parseRows';
import { findColumnAmbiguity } from '../../../../../src/core/wordList/rowEntries';
import { countEntries } from '../../../../../src/core/wordList/wordList';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PhoneText } from '../../components/PhoneText';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VirtualRowList } from '../../components/VirtualRowList';
import {
  formatEntryCounts,
  formatEntryError,
} from '../../formatting/wordListMessages';
import { usePhoneNavigation } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { entriesAdded } from '../../store/unsentListSlice';
import { TargetDialog, TargetRow } from '../words/TargetPicker';

const MAX_EXCERPT_LENGTH = 48;

function formatExcerpt(row: Row): string {
  const text = listFilledCells(row).join(', ');
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

export interface ImportSummaryProps {
  fileName: string;
  rows: readonly Row[];
}

/** Shows what a file would add and which lines it would skip, before anything changes. */
export function ImportSummary({
  fileName,
  rows,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = usePhoneNavigation();
  const { store } = usePhoneRuntime();
  const ambiguity = useMemo(() => findColumnAmbiguity(rows), [rows]);
  const [columnMode, setColumnMode] = useState(
    ambiguity?.suggestedMode ?? 'aliases',
  );
  const [target, setTarget] = useState<WordTarget>('personal');
  const [isPickingTarget, setIsPickingTarget] = useState(false);
  const { wordList, skippedLines, hasIgnoredCells } = useMemo(
    () =>
      importRows(rows, {
        target,
        columnMode,
        existingList: store.getState().unsentList,
        importedAt: Date.now(),
      }),
    [rows, target, columnMode, store],
  );
  const { words, aliases } = wordList;
  const isEmpty = countEntries(wordList) === 0;

  function addEntries(): void {
    store.dispatch(entriesAdded(wordList));
    navigation.popTo('Words', { kind: words.length > 0 ? 'words' : 'aliases' });
  }

  function renderSkippedLine(line: SkippedLine): ReactElement {
    return (
      <ListRow
        title={t('phone.import.line', {
          lineNumber: line.lineNumber,
          text: formatExcerpt(line),
        })}
        subtitle={formatEntryError(line.reason, t)}
      />
    );
  }

  return (
    <Screen
      title={t('phone.import.title')}
      footer={
        <Button
          label={t('phone.import.confirm')}
          isDisabled={isEmpty}
          onPress={addEntries}
        />
      }
      dialog={
        isPickingTarget && (
          <TargetDialog
            target={target}
            onSelect={setTarget}
            onClose={() => setIsPickingTarget(false)}
          />
        )
      }
    >
      <VirtualRowList
        items={skippedLines}
        getKey={(_, index) => String(index)}
        renderRow={renderSkippedLine}
      >
        <Notice
          icon={isEmpty ? 'file-alert-outline' : 'file-check-outline'}
          accent={isEmpty ? 'amber' : 'green'}
          title={
            isEmpty
              ? t('phone.import.nothingToAdd')
              : formatEntryCounts(words.length, aliases.length, t)
          }
          message={fileName}
        >
          {hasIgnoredCells && (
            <PhoneText variant="secondary" color="textSecondary">
              {t('phone.import.ignoredColumns')}
            </PhoneText>
          )}
        </Notice>
        <TargetRow target={target} onPress={() => setIsPickingTarget(true)} />
        {ambiguity && (
          <>
            <SectionTitle
              title={t('phone.import.columnQuestion', {
                example: formatExcerpt(ambiguity.exampleRow),
              })}
            />
            <SegmentedControl
              segments={[
                { value: 'words', label: t('phone.words.words') },
                { value: 'aliases', label: t('phone.words.aliases') },
              ]}
              selectedValue={columnMode}
              onSelect={setColumnMode}
            />
          </>
        )}
        {skippedLines.length > 0 && (
          <SectionTitle
            title={t('phone.import.skippedSection', {
              total: skippedLines.length,
            })}
          />
        )}
      </VirtualRowList>
    </Screen>
  );
}
