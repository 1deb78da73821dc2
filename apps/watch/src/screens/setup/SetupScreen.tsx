import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LanguageCode } from '../../../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import { formatFileSize } from '../../../../../src/localization/formatters';
import { EdgeButton } from '../../components/EdgeButton';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { useSuggestedLanguageCodes } from '../../install/useSuggestedLanguageCodes';
import { useWatchNavigation } from '../../navigation/routes';
import { useDialogs } from '../../navigation/useDialogs';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { setupCompleted } from '../../store/setupSlice';
import { TextFieldRow } from '../common/TextFieldRow';
import { useInstallLanguage } from '../languages/useInstallLanguage';
import { StepRow } from './StepRow';
import { useKeyboardStatus } from './useKeyboardStatus';

/** The first run, which Home opens again while Nonet is not the system keyboard. */
export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { keyboardSetup } = useWatchRuntime().services;
  const navigation = useWatchNavigation();
  const dispatch = useWatchDispatch();
  const { showStatus } = useDialogs();
  const installLanguage = useInstallLanguage();
  const { isEnabled = false, isSelected = false } = useKeyboardStatus() ?? {};
  const installedCodes = useWatchSelector(
    state => state.languages.installed,
  ).map(({ code }) => code);
  const suggestedCodes = useSuggestedLanguageCodes();
  const [trialText, setTrialText] = useState('');
  const offeredCodes = [...new Set([...suggestedCodes, ...installedCodes])];
  const hasLanguage = installedCodes.length > 0;
  const isReady = isSelected && hasLanguage;

  async function openKeyboardSettings(): Promise<void> {
    if (!(await keyboardSetup.openKeyboardSettings())) {
      showStatus({
        icon: 'cog-outline',
        title: t('common.openSettings'),
        message: t('settings.setup.manualSteps'),
      });
    }
  }

  function finishSetup(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      dispatch(setupCompleted());
    }
  }

  function formatInstallLabel(languageCode: LanguageCode): string {
    return languageCode === 'en'
      ? t('settings.setup.addEnglish')
      : t('settings.setup.addUiLanguage');
  }

  function renderLanguageStep(
    languageCode: LanguageCode,
    index: number,
  ): ReactElement {
    const isInstalled = installedCodes.includes(languageCode);
    return (
      <StepRow
        key={languageCode}
        icon="download"
        label={
          isInstalled
            ? getLanguage(languageCode).name
            : formatInstallLabel(languageCode)
        }
        detail={formatFileSize(getBundledPack(languageCode).archiveSize, t)}
        isDone={isInstalled}
        isNext={isSelected && !hasLanguage && index === 0}
        onPress={() =>
          isInstalled
            ? navigation.navigate('Languages')
            : installLanguage(languageCode)
        }
      />
    );
  }

  return (
    <ScalingList
      title={t('settings.setup.title')}
      footer={
        isReady && <EdgeButton label={t('common.done')} onPress={finishSetup} />
      }
    >
      <StepRow
        icon="power"
        label={t('settings.setup.enable')}
        detail={t('settings.setup.enableHint')}
        isDone={isEnabled}
        isNext
        onPress={openKeyboardSettings}
      />
      <StepRow
        icon="keyboard-outline"
        label={t('settings.setup.select')}
        detail={t('settings.setup.selectHint')}
        isDone={isSelected}
        isNext={isEnabled}
        onPress={openKeyboardSettings}
      />
      {offeredCodes.map(renderLanguageStep)}
      {!hasLanguage && (
        <Row
          icon="cellphone-link"
          label={t('settings.setup.fromPhone')}
          onPress={() => navigation.navigate('Pairing')}
        />
      )}
      {!hasLanguage && (
        <Row
          icon="web"
          label={t('settings.setup.otherLanguages')}
          onPress={() => navigation.navigate('AddLanguage')}
        />
      )}
      <TextFieldRow
        label={t('settings.setup.tryIt')}
        kind="message"
        variant={isReady && trialText === '' ? 'tinted' : 'default'}
        value={trialText}
        onChangeText={setTrialText}
      />
      {!isReady && (
        <PillButton label={t('settings.setup.skip')} onPress={finishSetup} />
      )}
    </ScalingList>
  );
}
