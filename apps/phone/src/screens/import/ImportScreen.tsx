import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Row } from '../../../../../src/core/wordList/parseRows';
import { readWordListFile } from '../../../../../src/core/wordList/readWordListFile';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { PhoneText } from '../../components/PhoneText';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateCard } from '../../components/StateCard';
import { formatFileError } from '../../formatting/wordListMessages';
import { usePalette } from '../../hooks/usePalette';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { RefusalNotice } from './ImportNotice';
import { ImportSummary } from './ImportSummary';

type ImportState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; error: unknown }
  | { status: 'read'; fileName: string; rows: Row[] };

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fileExchange, fileStorage } = usePhoneRuntime().services;
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function chooseFile(): Promise<void> {
    setState({ status: 'reading' });
    try {
      const file = await fileExchange.pickFile('text');
      if (file) {
        const rows = await readWordListFile(file, fileStorage);
        setState({ status: 'read', fileName: file.name, rows });
      } else {
        setState({ status: 'idle' });
      }
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  if (state.status === 'read') {
    return (
      <ImportSummary
        fileName={state.fileName}
        rows={state.rows}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <Screen
      title={t('phone.import.title')}
      footer={
        <Button
          label={t('phone.import.chooseFile')}
          isBusy={state.status === 'reading'}
          onPress={chooseFile}
        />
      }
    >
      <ScrollContent>
        {state.status === 'failed' && (
          <RefusalNotice message={formatFileError(state.error, t)} />
        )}
        <StateCard
          icon="file-delimited-outline"
          accent="blue"
          title={t('phone.import.intro')}
          message={t('phone.import.introHint')}
        >
          <PhoneText
            style={[styles.example, { backgroundColor: palette.surfaceMuted }]}
          >
            {t('phone.import.example')}
          </PhoneText>
        </StateCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  example: { padding: spacing.md, borderRadius: 14, lineHeight: 26 },
});
