import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import {
  languagesReordered,
  type InstalledLanguage,
} from '../../store/languagesSlice';
import { usePackProblem } from './packProblems';
import { useDeleteLanguage } from './useDeleteLanguage';
import { useInstallLanguage } from './useInstallLanguage';
import { useLanguageStatus } from './useLanguageStatus';

interface LanguageDetailsProps {
  language: InstalledLanguage;
}

function LanguageDetails({ language }: LanguageDetailsProps): ReactElement {
  const { code, wordCount } = language;
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const isFirst = useWatchSelector(
    state => state.languages.installed[0] === language,
  );
  const problem = usePackProblem(language);
  const status = useLanguageStatus(language);
  const installLanguage = useInstallLanguage();
  const deleteLanguage = useDeleteLanguage(code);

  return (
    <ScalingList title={getLanguage(code).name}>
      <Paragraph>{`${status}\n${t('common.wordCount', {
        count: wordCount,
      })}`}</Paragraph>
      {problem && (
        <Row
          icon="download"
          label={t(
            problem === 'damaged'
              ? 'settings.languages.reinstall'
              : 'settings.languages.update',
          )}
          variant="primary"
          onPress={() => installLanguage(code)}
        />
      )}
      {!isFirst && (
        <Row
          icon="arrow-collapse-up"
          label={t('settings.reorder.moveToTop')}
          onPress={() => dispatch(languagesReordered([code]))}
        />
      )}
      <Row
        icon="trash-can-outline"
        label={t('common.delete')}
        variant="destructive"
        onPress={deleteLanguage}
      />
    </ScalingList>
  );
}

export function LanguageScreen({
  route,
}: ScreenProps<'Language'>): ReactElement | null {
  const language = useWatchSelector(state =>
    state.languages.installed.find(
      ({ code }) => code === route.params.languageCode,
    ),
  );
  // A deleted language is gone before its screen has finished closing.
  return language ? <LanguageDetails language={language} /> : null;
}
