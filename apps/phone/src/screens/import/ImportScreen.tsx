import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readWordListFile } from '../../../../../src/core/wordList/readWordListFile';
import { spacing } from '../../../../../src/theme/spacing';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PhoneText } from '../../components/PhoneText';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateCard } from '../../components/StateCard';
import { formatFileError } from '../../formatting/wordListMessages';
import { usePalette } from '../../hooks/usePalette';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { ImportSummary, type ImportSummaryProps } from './ImportSummary';

type ImportState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; error: unknown }
  | { status: 'read'; file: ImportSummaryProps };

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
        setState({ status: 'read', file: { fileName: file.name, rows } });
      } else {
        setState({ status: 'idle' });
      }
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  if (state.status === 'read') {
    return <ImportSummary {...state.file} />;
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
          <Notice
            icon="alert-circle-outline"
            accent="red"
            title={t('phone.import.failed')}
            message={formatFileError(state.error, t)}
          />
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
