import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../../../src/components/IconCircle';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import { useObservable } from '../../../../../src/hooks/useObservable';
import { formatPercent } from '../../../../../src/localization/formatters';
import { darkColors } from '../../../../../src/theme/colors';
import { RingValue } from '../../companion/RingValue';
import { Paragraph } from '../../components/Paragraph';
import { ProgressRing } from '../../components/ProgressRing';
import { StatusView } from '../../components/StatusView';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';

/** Follows an install that `useInstallLanguage` has started. */
export function InstallScreen({
  navigation,
  route,
}: ScreenProps<'Install'>): ReactElement {
  const { languageCode } = route.params;
  const { t, i18n } = useTranslation();
  const { packLibrary } = useWatchRuntime();
  const status = useObservable(packLibrary.installStatuses)[languageCode];
  const { name } = getLanguage(languageCode);

  if (status?.state === 'installing') {
    return (
      <ProgressRing
        progress={status.progress}
        label={t('settings.install.installing')}
      >
        <IconCircle name="download" size={40} color={darkColors.accents.blue} />
        <RingValue>{formatPercent(status.progress, i18n.language)}</RingValue>
        <Paragraph>{`${name}\n${t('settings.install.installing')}`}</Paragraph>
      </ProgressRing>
    );
  }
  if (status?.state === 'failed') {
    return (
      <StatusView
        icon="alert-outline"
        accent="red"
        title={t('settings.install.failed')}
        message={t(`settings.install.errors.${status.errorCode}`)}
        action={{
          label: t('common.retry'),
          onPress: () => packLibrary.installBundledPack(languageCode),
        }}
      />
    );
  }
  return (
    <StatusView
      icon="check"
      accent="green"
      title={t('settings.install.done', { name })}
      message={t('common.wordCount', {
        count: getBundledPack(languageCode).wordCount,
      })}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    />
  );
}
