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
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TargetDialog, TargetRow } from '../../components/TargetPicker';
import { VirtualRowList } from '../../components/VirtualRowList';
import { formatEntryError } from '../../formatting/wordListMessages';
import { usePhoneNavigation } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { entriesAdded } from '../../store/unsentListSlice';
import { ImportNotice } from './ImportNotice';

const MAX_EXCERPT_LENGTH = 48;
const NO_ENTRIES = { wordList: { words: [], aliases: [] }, skippedLines: [] };

function formatExcerpt(row: Row): string {
  const text = listFilledCells(row).join(', ');
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

interface ImportSummaryProps {
  fileName: string;
  rows: readonly Row[];
  onChooseFile: () => void;
}

/** Shows what a file would add and which lines it would skip, before anything changes. */
export function ImportSummary({
  fileName,
  rows,
  onChooseFile,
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
  const result = useMemo(
    () =>
      importRows(rows, {
        target,
        columnMode,
        existingList: store.getState().unsentList,
        importedAt: Date.now(),
      }),
    [rows, target, columnMode, store],
  );
  const { wordList, skippedLines } = result.isValid ? result.value : NO_ENTRIES;

  function addEntries(): void {
    store.dispatch(entriesAdded(wordList));
    navigation.popTo('Words', {
      kind: wordList.words.length > 0 ? 'words' : 'aliases',
    });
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
        countEntries(wordList) > 0 ? (
          <Button label={t('phone.import.confirm')} onPress={addEntries} />
        ) : (
          <Button label={t('phone.import.chooseFile')} onPress={onChooseFile} />
        )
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
        <ImportNotice fileName={fileName} result={result} />
        {result.isValid && (
          <TargetRow target={target} onPress={() => setIsPickingTarget(true)} />
        )}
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
