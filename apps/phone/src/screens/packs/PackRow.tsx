import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../../src/components/Icon';
import { getBundledPack } from '../../../../../src/core/packs/packCatalog';
import type { TransferJob } from '../../../../../src/core/transfer/transferJob';
import type { LanguageListItem } from '../../../../../src/hooks/useLanguageList';
import { formatFileSize } from '../../../../../src/localization/formatters';
import { LanguageBadge } from '../../components/LanguageBadge';
import { ListRow } from '../../components/ListRow';
import { JobRow } from '../../components/transfer/JobRow';
import { joinDetails } from '../../formatting/details';
import { usePalette } from '../../hooks/usePalette';
import { InstallButton } from './InstallButton';

interface PackRowProps {
  language: LanguageListItem;
  isInstalled: boolean;
  /** The unfinished job that installs this pack. */
  job?: TransferJob;
}

function UnmemoizedPackRow({
  language,
  isInstalled,
  job,
}: PackRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { code, name, translatedName } = language;
  const badge = <LanguageBadge languageCode={code} />;

  if (job) {
    return <JobRow job={job} title={name} leading={badge} />;
  }
  const size = formatFileSize(getBundledPack(code).archiveSize, t);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(translatedName, size)}
      leading={badge}
      trailing={
        isInstalled ? (
          <View
            accessible
            role="img"
            aria-label={t('phone.packs.installed', { language: name })}
          >
            <Icon name="check-circle" size={24} color={palette.accents.green} />
          </View>
        ) : (
          <InstallButton language={language} />
        )
      }
    />
  );
}

export const PackRow = memo(UnmemoizedPackRow);
