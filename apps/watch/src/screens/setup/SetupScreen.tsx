import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import { formatFileSize } from '../../../../../src/localization/formatters';
import { EdgeButton } from '../../components/EdgeButton';
import { PillButton } from '../../components/PillButton';
import { Row, type RowProps } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { useWatchNavigation } from '../../navigation/routes';
import { useDialogs } from '../../navigation/useDialogs';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { setupCompleted } from '../../store/setupSlice';
import { TextFieldRow } from '../common/TextFieldRow';
import { useInstallLanguage } from '../languages/packHooks';
import { useKeyboardStatus } from './useKeyboardStatus';

interface StepRowProps extends RowProps {
  isDone: boolean;
  arePreviousStepsDone: boolean;
}

function StepRow({
  isDone,
  arePreviousStepsDone,
  ...rowProps
}: StepRowProps): ReactElement {
  const { t } = useTranslation();
  return isDone ? (
    <Row {...rowProps} icon="check" accent="green" detail={t('common.done')} />
  ) : (
    <Row {...rowProps} variant={arePreviousStepsDone ? 'primary' : 'default'} />
  );
}

/** The first run, which Home opens again while Nonet is not the system keyboard. */
export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { keyboardSetup } = useWatchRuntime().services;
  const navigation = useWatchNavigation();
  const dispatch = useWatchDispatch();
  const { showStatus } = useDialogs();
  const installLanguage = useInstallLanguage();
  const { isEnabled = false, isSelected = false } = useKeyboardStatus() ?? {};
  const hasLanguage = useWatchSelector(
    state => state.languages.installed.length > 0,
  );
  const [trialText, setTrialText] = useState('');
  const isReady = isSelected && hasLanguage;
  const openLanguageList = (): void => navigation.navigate('AddLanguage');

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
        arePreviousStepsDone
        onPress={openKeyboardSettings}
      />
      <StepRow
        icon="keyboard-outline"
        label={t('settings.setup.select')}
        detail={t('settings.setup.selectHint')}
        isDone={isSelected}
        arePreviousStepsDone={isEnabled}
        onPress={openKeyboardSettings}
      />
      <StepRow
        icon="download"
        label={t(
          hasLanguage ? 'settings.languages.add' : 'settings.setup.addEnglish',
        )}
        detail={formatFileSize(getBundledPack('en').archiveSize, t)}
        isDone={hasLanguage}
        arePreviousStepsDone={isSelected}
        onPress={hasLanguage ? openLanguageList : () => installLanguage('en')}
      />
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
          onPress={openLanguageList}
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
