import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../../src/components/IconCircle';
import type { LanguageCode } from '../../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../../src/core/languages/languages';
import { formatPercent } from '../../../../src/localization/formatters';
import { darkColors } from '../../../../src/theme/colors';
import { Paragraph } from '../components/Paragraph';
import { ProgressRing } from '../components/ProgressRing';
import { RingValue } from '../components/RingValue';
import { StatusView } from '../components/StatusView';
import type { InstallStatus } from '../packs/packLibrary';
import { useWatchRuntime } from '../runtime/WatchProvider';

interface InstallStatusViewProps {
  languageCode: LanguageCode;
  status: InstallStatus;
  onBack: () => void;
}

/** The progress or the failure of a bundled pack's install. */
export function InstallStatusView({
  languageCode,
  status,
  onBack,
}: InstallStatusViewProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { packLibrary } = useWatchRuntime();

  if (status.state === 'failed') {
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
        onBack={onBack}
      />
    );
  }
  const label = t('settings.install.installing');
  return (
    <ProgressRing progress={status.progress} label={label}>
      <IconCircle name="download" size={40} color={darkColors.accents.blue} />
      <RingValue>{formatPercent(status.progress, i18n.language)}</RingValue>
      <Paragraph>{`${getLanguage(languageCode).name}\n${label}`}</Paragraph>
    </ProgressRing>
  );
}
