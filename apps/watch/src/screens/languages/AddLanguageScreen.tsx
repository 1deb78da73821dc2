import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import {
  useLanguageList,
  type LanguageListItem,
} from '../../../../../src/hooks/useLanguageList';
import { useObservable } from '../../../../../src/hooks/useObservable';
import { formatFileSize } from '../../../../../src/localization/formatters';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { useWatchSelector } from '../../store/hooks';
import { useInstallLanguage } from './packHooks';

export function AddLanguageScreen({
  navigation,
}: ScreenProps<'AddLanguage'>): ReactElement {
  const { t } = useTranslation();
  const { packLibrary, services } = useWatchRuntime();
  const installStatuses = useObservable(packLibrary.installStatuses);
  const installedLanguages = useWatchSelector(
    state => state.languages.installed,
  );
  const installLanguage = useInstallLanguage();
  const availableLanguages = useLanguageList(services.fileStorage).filter(
    ({ code }) => !installedLanguages.some(language => language.code === code),
  );

  function renderLanguage({ code, name }: LanguageListItem): ReactElement {
    const state = installStatuses[code]?.state;
    return (
      <Row
        key={code}
        icon={state === 'failed' ? 'refresh' : 'download'}
        accent={state === 'failed' ? 'red' : 'blue'}
        label={name}
        detail={
          state
            ? t(`settings.install.${state}`)
            : formatFileSize(getBundledPack(code).archiveSize, t)
        }
        onPress={() => {
          // The progress screen returns to the screen that opened this list.
          navigation.goBack();
          installLanguage(code);
        }}
      />
    );
  }

  return (
    <ScalingList
      title={t('settings.languages.add')}
      items={availableLanguages}
      renderItem={renderLanguage}
    />
  );
}
