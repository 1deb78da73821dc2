import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import { useObservable } from '../../../../../src/hooks/useObservable';
import { StatusView } from '../../components/StatusView';
import { InstallStatusView } from '../../install/InstallStatusView';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';

/** Follows an install that `useInstallLanguage` has started. */
export function InstallScreen({
  navigation,
  route,
}: ScreenProps<'Install'>): ReactElement {
  const { languageCode } = route.params;
  const { t } = useTranslation();
  const { packLibrary } = useWatchRuntime();
  const status = useObservable(packLibrary.installStatuses)[languageCode];

  return status ? (
    <InstallStatusView
      languageCode={languageCode}
      status={status}
      onBack={navigation.goBack}
    />
  ) : (
    <StatusView
      icon="check"
      accent="green"
      title={t('settings.install.done', {
        name: getLanguage(languageCode).name,
      })}
      message={t('common.wordCount', {
        count: getBundledPack(languageCode).wordCount,
      })}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    />
  );
}
